import { MAX_HEADING_LENGTH, classifyHeading } from '../classifyHeading';
import { type DocumentLine, getLineText, hasSameStyle } from '../documentLine';
import { splitIntoRuns } from '../textShape';

const MAX_HEADING_LINE_DISTANCE = 1.7;

function continuesHeading(line: DocumentLine, previous: DocumentLine): boolean {
  if (line.rightEdge === null || (line.spaceBefore ?? Infinity) > MAX_HEADING_LINE_DISTANCE)
    return false;
  if (line.isListItem || previous.isListItem) return false;
  const previousText = getLineText(previous);
  const text = getLineText(line);
  if (previousText.length + text.length >= MAX_HEADING_LENGTH) return false;
  if (!hasSameStyle(line, previous)) return false;
  const isOpen =
    /(?:&| and)$/i.test(previousText) ||
    /^(?:&|and )/i.test(text) ||
    !classifyHeading(previousText);
  return isOpen && classifyHeading(`${previousText} ${text}`)?.isExact === true;
}

/** Joins a heading that wrapped in a narrow column, such as "PROFESSIONAL" above "SKILLS". */
export function joinWrappedHeadings(lines: readonly DocumentLine[]): DocumentLine[] {
  return splitIntoRuns(
    lines,
    (line, previous, run) => run.length > 1 || !continuesHeading(line, previous),
  ).map(([first, second]) =>
    second
      ? {
          ...first,
          cells: first.cells
            .slice(0, 1)
            .map((cell) => ({ ...cell, text: `${getLineText(first)} ${getLineText(second)}` })),
        }
      : first,
  );
}
