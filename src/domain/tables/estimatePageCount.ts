import type { PrintedTable } from './layOutPrintedTable';

/** What an A4 page holds of 9 pt text. */
const PAGE_CAPACITIES = {
  portrait: { lineCount: 62, lineLength: 120 },
  landscape: { lineCount: 42, lineLength: 180 },
};
/** A row's grid cells with their padding. */
const GRID_LINE_COUNT = 2;

/** The length of `table` as a PDF or DOCX, to two significant figures. */
export function estimatePageCount({ isLandscape, rows }: PrintedTable): number {
  const { lineCount, lineLength } = PAGE_CAPACITIES[isLandscape ? 'landscape' : 'portrait'];
  const detailLineCount = rows
    .flatMap((row) => row.details.flatMap(({ text }) => text.split('\n')))
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / lineLength)), 0);
  const pageCount = Math.ceil((rows.length * GRID_LINE_COUNT + detailLineCount) / lineCount);
  return Number(pageCount.toPrecision(2));
}
