import { type DocumentLine, getLineText } from '../documentLine';
import { completesDate, findDateRange } from '../findDateRange';

const MIN_FULL_RATIO = 0.75;

/** The separator at the start of `line` when it belongs to the list or the date range on `previous`. */
function findWrappedSeparator(
  previous: DocumentLine | undefined,
  line: DocumentLine | undefined,
): string | undefined {
  const text = line?.cells[0]?.text ?? '';
  const separator = /^[·•|–—-](?= \S)/.exec(text)?.[0];
  const lastCell = previous?.cells[previous.cells.length - 1];
  if (!separator || !previous?.rightEdge || !lastCell) return undefined;
  if (/[–—-]/.test(separator))
    return text.length < 20 && completesDate(lastCell.text, text) ? separator : undefined;

  const isFull =
    lastCell.right - lastCell.left > (previous.rightEdge - lastCell.left) * MIN_FULL_RATIO;
  const isList =
    lastCell.text.split(` ${separator} `).length > 2 && !lastCell.text.startsWith(separator);
  return isFull && isList && !findDateRange(getLineText(previous)) ? separator : undefined;
}

/** A separator that wrapped to the start of a line looks like a list marker. This moves it back. */
export function moveWrappedSeparators(lines: readonly DocumentLine[]): DocumentLine[] {
  const separators = lines.map((line, index) => findWrappedSeparator(lines[index - 1], line));
  return lines.map((line, index) => {
    const leading = separators[index];
    const trailing = separators[index + 1];
    if (!leading && !trailing) return line;
    const cells = line.cells.map((cell, cellIndex) => {
      const text = leading && cellIndex === 0 ? cell.text.slice(2) : cell.text;
      return {
        ...cell,
        text: trailing && cellIndex === line.cells.length - 1 ? `${text} ${trailing}` : text,
      };
    });
    return { ...line, cells };
  });
}
