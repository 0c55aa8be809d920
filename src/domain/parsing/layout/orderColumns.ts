import { groupIntoRows } from './buildRows';
import {
  type ColumnBand,
  type Side,
  crossesBoundary,
  findColumnBand,
  takeSide,
} from './findColumnBand';
import type { PageRows, Row } from './pageLayout';
import { isHeadingSegment } from './segmentKind';

/** Rows of one page that are read from top to bottom. */
export interface TextBlock {
  rows: Row[];
  /** The position that the block's text could reach: the next column, or the page margin. */
  rightLimit: number;
  /** The block is a column that starts beside or just below the name. */
  startsColumn?: boolean;
}

/** Columns that may continue on the next page. Each is a list of blocks from all its pages. */
interface OpenColumns extends Record<Side, TextBlock[]> {
  boundary: number;
  mainSide: Side;
}

const USUAL_COLUMN_GAP = 18;
const MAX_SIDEBAR_RATIO = 0.45;

/** The rows of a column are grouped again, since the other column's baselines shaped them. */
function takeColumn({ rows, rightLimit }: TextBlock, band: ColumnBand, side: Side): TextBlock {
  return {
    rows: groupIntoRows(
      takeSide(rows.slice(band.startIndex, band.endIndex), band.boundary, side).flat(),
    ),
    rightLimit: side === 'left' ? band.boundary - USUAL_COLUMN_GAP : rightLimit,
  };
}

/** Splits a block that holds further columns, such as two short sections side by side. */
function splitBlock(block: TextBlock): TextBlock[] {
  const { rows } = block;
  if (rows.length === 0) return [];
  const band = findColumnBand(rows);
  if (!band) return [block];
  const columns = [takeColumn(block, band, 'left'), takeColumn(block, band, 'right')];
  if (columns.some((column) => column.rows.length === 0)) return [block];
  return [
    { ...block, rows: rows.slice(0, band.startIndex) },
    ...columns,
    { ...block, rows: rows.slice(band.endIndex) },
  ].flatMap(splitBlock);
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

/** Adds rows that have no columns to the side that holds all their text, or else to the main one. */
function continueColumn(columns: OpenColumns, block: TextBlock): void {
  const { boundary } = columns;
  if (block.rows.some((row) => crossesBoundary(row, boundary))) {
    columns[columns.mainSide].push(...splitBlock(block));
  } else if (block.rows.some(([first]) => first.left < boundary)) {
    columns.left.push(...splitBlock({ ...block, rightLimit: boundary - USUAL_COLUMN_GAP }));
  } else {
    columns.right.push(...splitBlock(block));
  }
}

/** Puts the rows of all pages in reading order. A column is read to its end, across pages. */
export function orderColumns(pages: readonly PageRows[]): TextBlock[] {
  const leftMargin = pages
    .flatMap(({ rows }) => rows)
    .reduce((margin, [first]) => Math.min(margin, first.left), Infinity);
  const blocks: TextBlock[] = [];
  let columns: OpenColumns | null = null;
  for (const [pageIndex, { rows, width }] of pages.entries()) {
    const page = { rows, rightLimit: width - leftMargin };
    const band = findColumnBand(rows, columns?.boundary);
    const above = { ...page, rows: rows.slice(0, band?.startIndex) };
    if (columns) continueColumn(columns, above);
    else blocks.push(...(band ? splitBlock(above) : [page]));
    if (!band) continue;

    const isTopBand = pageIndex === 0 && !above.rows.some(([first]) => isHeadingSegment(first));
    const readSide = (side: Side): TextBlock[] =>
      splitBlock(takeColumn(page, band, side)).map((block, index) => ({
        ...block,
        startsColumn: isTopBand && index === 0,
      }));
    const [left, right] = [readSide('left'), readSide('right')];
    const isRightMain =
      band.boundary < width * MAX_SIDEBAR_RATIO && countCharacters(right) > countCharacters(left);
    columns ??= {
      boundary: band.boundary,
      left: [],
      right: [],
      mainSide: isRightMain ? 'right' : 'left',
    };
    columns.left.push(...left);
    columns.right.push(...right);
    if (band.endIndex < rows.length) {
      blocks.push(
        ...closeColumns(columns),
        ...splitBlock({ ...page, rows: rows.slice(band.endIndex) }),
      );
      columns = null;
    }
  }
  return [...blocks, ...closeColumns(columns)];
}
