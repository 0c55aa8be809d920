import { groupIntoRows } from './buildSegments';
import { crossesBoundary, findColumnBand, isHeadingSegment, takeSide } from './findColumnBand';
import type { Row } from './pageLayout';
import type { PageRows } from './removePageFurniture';

/** Rows of one page that are read from top to bottom. */
export interface TextBlock {
  rows: Row[];
  /** The page width when the block spans the page, else null. */
  pageWidth: number | null;
  /** The block is a column that starts beside or just below the name. */
  startsColumn?: boolean;
}

/** Columns that may continue on the next page. Each is a list of blocks, one for each page. */
interface OpenColumns {
  boundary: number;
  left: TextBlock[];
  right: TextBlock[];
  mainSide: 'left' | 'right';
}

/** The narrow column is aligned again, since the other column's baselines shaped its rows. */
function takeColumn(rows: readonly Row[], boundary: number, side: 'left' | 'right'): Row[] {
  return groupIntoRows(takeSide(rows, boundary, side).flat());
}

/** Splits rows that hold further columns, such as two short sections side by side. */
function splitIntoBlocks(rows: Row[], pageWidth: number | null): TextBlock[] {
  if (rows.length === 0) return [];
  const band = findColumnBand(rows);
  if (!band) return [{ rows, pageWidth }];
  const bandRows = rows.slice(band.startIndex, band.endIndex);
  const [leftRows, rightRows] = [
    takeColumn(bandRows, band.boundary, 'left'),
    takeColumn(bandRows, band.boundary, 'right'),
  ];
  if (leftRows.length === 0 || rightRows.length === 0) return [{ rows, pageWidth }];
  return [
    ...splitIntoBlocks(rows.slice(0, band.startIndex), pageWidth),
    ...splitIntoBlocks(leftRows, null),
    ...splitIntoBlocks(rightRows, null),
    ...splitIntoBlocks(rows.slice(band.endIndex), pageWidth),
  ];
}

function countCharacters(blocks: readonly TextBlock[]): number {
  return blocks
    .flatMap((block) => block.rows.flat())
    .reduce((sum, { text }) => sum + text.length, 0);
}

function closeColumns(columns: OpenColumns | null): TextBlock[] {
  if (!columns) return [];
  const isRightFirst = columns.mainSide === 'right' && columns.right[0]?.startsColumn;
  return isRightFirst ? [...columns.right, ...columns.left] : [...columns.left, ...columns.right];
}

/** The side that a page without columns continues: the one that holds all its text, else the main one. */
function findContinuedSide(rows: readonly Row[], columns: OpenColumns): 'left' | 'right' {
  if (rows.some((row) => crossesBoundary(row, columns.boundary))) return columns.mainSide;
  return rows.some(([first]) => first.left < columns.boundary) ? 'left' : 'right';
}

/** Puts the rows of all pages in reading order. A column is read to its end, across pages. */
export function orderColumns(pages: readonly PageRows[]): TextBlock[] {
  const blocks: TextBlock[] = [];
  let columns: OpenColumns | null = null;
  for (const [pageIndex, { rows, width }] of pages.entries()) {
    const band = findColumnBand(rows, columns?.boundary);
    const rowsAbove = rows.slice(0, band?.startIndex);
    if (columns && rowsAbove.length > 0) {
      columns[findContinuedSide(rowsAbove, columns)].push(...splitIntoBlocks(rowsAbove, null));
    } else {
      blocks.push(...(band ? splitIntoBlocks(rowsAbove, width) : [{ rows, pageWidth: width }]));
    }
    if (!band) continue;

    const bandRows = rows.slice(band.startIndex, band.endIndex);
    const isTopBand = pageIndex === 0 && !rowsAbove.some(([first]) => isHeadingSegment(first));
    const readSide = (side: 'left' | 'right'): TextBlock[] =>
      splitIntoBlocks(takeColumn(bandRows, band.boundary, side), null).map((block, index) => ({
        ...block,
        startsColumn: isTopBand && index === 0,
      }));
    const [left, right] = [readSide('left'), readSide('right')];
    if (columns) {
      columns.left.push(...left);
      columns.right.push(...right);
    } else {
      const isRightMain =
        band.boundary < width * 0.45 && countCharacters(right) > countCharacters(left);
      columns = { boundary: band.boundary, left, right, mainSide: isRightMain ? 'right' : 'left' };
    }
    if (band.endIndex < rows.length) {
      blocks.push(...closeColumns(columns), ...splitIntoBlocks(rows.slice(band.endIndex), width));
      columns = null;
    }
  }
  return [...blocks, ...closeColumns(columns)];
}
