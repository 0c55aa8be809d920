import type { DocumentLine, TextCell } from '../documentLine';
import { getOrganizationScore, getTitleScore } from '../entries/fieldScores';
import { isLocation } from '../locations';

/** A `spaceBefore` that is larger than the line distance of any entry. */
const ENTRY_SPACE = 3;
const FULL_NAME_PATTERN = /^\p{Lu}[\p{L}.'’-]*(?: [\p{L}.'’-]+){1,4}$/u;

/** Letters after a comma, as in "Ana Ruiz, RN", are not part of the name. */
function isPersonName({ text }: TextCell): boolean {
  const [name = ''] = text.split(',');
  return (
    FULL_NAME_PATTERN.test(name) &&
    getTitleScore(name) < 2 &&
    getOrganizationScore(name) < 2 &&
    !isLocation(text)
  );
}

function findNearestIndex(columns: readonly TextCell[], { left }: TextCell): number {
  const distances = columns.map((column) => Math.abs(column.left - left));
  return distances.indexOf(Math.min(...distances));
}

/** Reorders the lines of references that stand side by side, so that each is read to its end. */
export function orderReferenceColumns(lines: readonly DocumentLine[]): readonly DocumentLine[] {
  const columns = lines[0]?.cells ?? [];
  if (columns.length < 2 || (lines[1]?.cells.length ?? 0) < 2 || !columns.every(isPersonName))
    return lines;
  const left = columns[0]?.left ?? 0;
  return columns.flatMap((_, columnIndex) =>
    lines.flatMap((line, lineIndex) =>
      line.cells
        .filter(
          (cell, cellIndex) =>
            columnIndex ===
            (line.cells.length === columns.length ? cellIndex : findNearestIndex(columns, cell)),
        )
        .map((cell) => ({
          ...line,
          cells: [{ text: cell.text, left, right: left + cell.right - cell.left }],
          spaceBefore: lineIndex === 0 ? ENTRY_SPACE : line.spaceBefore,
          rightEdge: null,
          leadLength: 0,
          links: [],
        })),
    ),
  );
}
