import { cleanText } from '@/domain/parsing/lines/cleanText';
import {
  isListMarker,
  removeListMarker,
  startsWithListMarker,
} from '@/domain/parsing/lines/listMarkers';

interface BulletSplit {
  /** The text of the edited bullet, followed by the texts of the bullets to insert after it. */
  texts: string[];
  /** The caret's index in the last of `texts`. */
  caretIndex: number;
}

/** Word processors also break lines with a vertical tab or a Unicode separator. */
const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\u2028\u2029]/;
/** Markers that also start a typed phrase: "> 99% uptime", "+ 20% sales", "§ 1983 claims", "3. ". */
const AMBIGUOUS_MARKER_PATTERN = /[\w+>§]/;

function cleanLine(line: string): string {
  return cleanText(line).replace(/\t+/g, ' ').trim();
}

/** In a list with markers, a line without one that starts in lower case continues the item above. */
function parsePastedLines(lines: string[]): string[] {
  const items: string[] = [];
  let isInMarkedItem = false;
  for (const line of lines.map(cleanLine)) {
    const text = removeListMarker(line).trim();
    const hasMarker = text !== line;
    const startsInLowerCase = text.charAt(0) !== text.charAt(0).toUpperCase();
    if (isInMarkedItem && !hasMarker && startsInLowerCase) {
      items.push(`${items.pop()} ${text}`);
    } else {
      if (text) items.push(text);
      isInMarkedItem = hasMarker && text !== '';
    }
  }
  return items;
}

/** Interprets the change of a bullet's input from `previousText` to `text`: typing, Enter or a paste. */
export function splitBulletText(previousText: string, text: string): BulletSplit {
  const lines = text.split(LINE_BREAK_PATTERN);
  // One change may hold both Enter and the keyboard's autocorrection of the last word.
  const isEnterAtEnd = lines[1] === '' && !startsWithListMarker(cleanLine(text));
  const isEnter = lines.length === 2 && (isEnterAtEnd || lines.join('') === previousText);
  if (isEnter && previousText.trim()) {
    return { texts: lines.map((line) => line.trim()), caretIndex: 0 };
  }
  // Templates print their own marker, so a typed one would be printed twice.
  const isTypedMarker =
    text === `${previousText} ` &&
    isListMarker(previousText) &&
    !AMBIGUOUS_MARKER_PATTERN.test(text);
  if (isTypedMarker) return { texts: [''], caretIndex: 0 };
  const isPastedListItem =
    previousText === '' && text.length > 1 && startsWithListMarker(cleanLine(text));
  if (lines.length === 1 && !isPastedListItem) return { texts: [text], caretIndex: text.length };

  const items = parsePastedLines(lines);
  return {
    texts: items.length > 0 ? items : [''],
    caretIndex: items[items.length - 1]?.length ?? 0,
  };
}
