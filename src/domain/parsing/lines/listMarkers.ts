import type { DocumentLine, TextCell } from '../documentLine';

const GLYPH_MARKER = '[•●○◦▪▫■□‣⁃∙·⋅◆◇♦❖➢➣➤►▶▸▹→⇒✓✔☑★✦»›]';
/** Characters that are also text, and so are markers only before a space or a capital. */
const TEXT_MARKER = '[-–—*§](?: +|$)|[+>](?: +(?![\\d$€£ ])|$)|-(?=[A-Z])|o(?: +(?=[A-Z])|$)';
const NUMBER_MARKER = '(?:\\d{1,2}[.)]|\\[\\d{1,3}\\])(?: +|$)';
const MARKER_PATTERN = new RegExp(`^(?:${GLYPH_MARKER} *|${TEXT_MARKER}|${NUMBER_MARKER})`);
/** A row of dots or stars is a rating. */
const RATING_PATTERN = new RegExp(`^${GLYPH_MARKER} ?${GLYPH_MARKER}`);

function getMarkerLength(text: string): number {
  const marker = MARKER_PATTERN.exec(text);
  return marker && !RATING_PATTERN.test(text) ? marker[0].length : 0;
}

export function isListMarker(text: string): boolean {
  return text !== '' && getMarkerLength(text) === text.length;
}

export function startsWithListMarker(text: string): boolean {
  return getMarkerLength(text) > 0;
}

function removeMarker(cell: TextCell): TextCell {
  return { ...cell, text: cell.text.slice(getMarkerLength(cell.text)) };
}

/** Attaches each marker that is a cell of its own to the text after it. */
function attachMarkers(cells: readonly TextCell[]): TextCell[] {
  return cells.flatMap((cell, index) => {
    const previous = cells[index - 1];
    if (isListMarker(cell.text)) return [];
    const isMarked = previous && isListMarker(previous.text);
    // Between two cells a dash or a dot is a separator, unless the row is a grid of list items.
    return isMarked && (index === 1 || startsWithListMarker(cells[0]?.text ?? ''))
      ? [{ ...cell, text: `• ${cell.text}`, left: previous.left }]
      : [cell];
  });
}

/**
 * Replaces written list markers with `isListItem`. A marker in a later cell, as in a grid of items
 * or beside a date gutter, starts a line of its own.
 */
export function extractListMarkers(line: DocumentLine): DocumentLine[] {
  if (!line.cells.some(({ text }) => startsWithListMarker(text))) return [line];
  const lines: DocumentLine[] = [];
  for (const cell of line.cells.some(({ text }) => isListMarker(text))
    ? attachMarkers(line.cells)
    : line.cells) {
    const currentLine = lines[lines.length - 1];
    const isMarked =
      startsWithListMarker(cell.text) && !(currentLine && /^[–—+\d]/.test(cell.text));
    if (currentLine && !isMarked) {
      currentLine.cells.push(cell);
    } else {
      lines.push({
        ...line,
        links: currentLine ? [] : line.links,
        startsColumn: !currentLine && line.startsColumn,
        cells: [isMarked ? removeMarker(cell) : cell],
        leadLength: currentLine ? 0 : Math.max(0, line.leadLength - getMarkerLength(cell.text)),
        isListItem: isMarked || line.isListItem,
      });
    }
  }
  return lines;
}

/** Removes a leading list marker. "-5% churn" and "3.5x" keep their start. */
export function removeListMarker(text: string): string {
  const trimmedText = text.trimStart();
  return startsWithListMarker(trimmedText)
    ? trimmedText.slice(getMarkerLength(trimmedText)).trimStart()
    : text;
}
