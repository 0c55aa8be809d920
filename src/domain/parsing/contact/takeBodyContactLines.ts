import { isReferencesHeading } from '../classifyHeading';
import { containsContactDetail, findEmail } from '../contactPatterns';
import { type DocumentLine, getLineText } from '../documentLine';
import { isProse } from '../entries/isProse';
import type { LineSection } from '../groupIntoSections';
import { listWords, splitAtWhitespace } from '../textShape';

const MAX_LINES_ABOVE_EMAIL = 4;
const MAX_NAME_WORD_COUNT = 5;
const MIN_NAME_SIZE_RATIO = 1.3;

function isContactLine(line: DocumentLine): boolean {
  return containsContactDetail(getLineText(line)) && !isProse(getLineText(line));
}

function isEmailLine(line: DocumentLine): boolean {
  return isContactLine(line) && findEmail(getLineText(line)) !== undefined;
}

/** True for a short line that is much larger than `emailLine`, or that shares a word with its address. */
function isNameLine(line: DocumentLine, emailLine: DocumentLine): boolean {
  const text = getLineText(line);
  const localPart = findEmail(getLineText(emailLine))?.split('@')[0]?.toLowerCase() ?? '';
  const isInEmail = listWords(text).some((word) => word.length > 2 && localPart.includes(word));
  return (
    splitAtWhitespace(text).length <= MAX_NAME_WORD_COUNT &&
    (isInEmail || line.size > emailLine.size * MIN_NAME_SIZE_RATIO)
  );
}

/** Takes the contact details, and the name above them, out of the section where a footer or a text box left them. */
export function takeBodyContactLines(sections: readonly LineSection[]): DocumentLine[] {
  const section = sections.find(
    ({ heading, lines }) => !isReferencesHeading(heading) && lines.some(isEmailLine),
  );
  const emailLine = section?.lines.find(isEmailLine);
  if (!section || !emailLine) return [];
  const emailIndex = section.lines.indexOf(emailLine);
  const linesAbove = section.lines.slice(
    Math.max(0, emailIndex - MAX_LINES_ABOVE_EMAIL),
    emailIndex,
  );
  const nameIndex = linesAbove.findIndex((line) => isNameLine(line, emailLine));
  const takenLines = new Set([
    ...(nameIndex < 0 ? [] : linesAbove.slice(nameIndex)),
    ...section.lines.filter(isContactLine),
  ]);
  section.lines = section.lines.filter((line) => !takenLines.has(line));
  return [...takenLines];
}
