import { splitIntoRuns } from '../textShape';
import { areColumns } from './areColumns';
import type { Row } from './pageLayout';
import { getSegmentKind, isHeadingSegment } from './segmentKind';

/** Consecutive rows that a vertical gap divides into two independent columns. */
export interface ColumnBand {
  /** Segments that start at or after this position are in the right column. */
  boundary: number;
  startIndex: number;
  endIndex: number;
}

export type Side = 'left' | 'right';

const POSITION_TOLERANCE = 2;
const MIN_COLUMN_WIDTH = 50;
const MIN_BAND_ROW_COUNT = 2;
const MAX_CANDIDATE_COUNT = 12;

/** The left edges of headings and those that several segments share, most shared first. */
function listCandidateBoundaries(rows: readonly Row[]): number[] {
  const segments = rows.flat().sort((first, second) => first.left - second.left);
  const minBoundary = (segments[0]?.left ?? 0) + MIN_COLUMN_WIDTH;
  return splitIntoRuns(
    segments,
    (segment, previous) => segment.left - previous.left > POSITION_TOLERANCE,
  )
    .filter((run) => run[0].left > minBoundary && (run.length > 1 || isHeadingSegment(run[0])))
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(([first]) => first.left - POSITION_TOLERANCE / 2);
}

export function crossesBoundary(row: Row, boundary: number): boolean {
  return row.some((segment) => segment.left < boundary && segment.right > boundary);
}

/** The part of each row on one side of `boundary`. */
export function takeSide(rows: readonly Row[], boundary: number, side: Side): Row[] {
  const isLeft = side === 'left';
  return rows
    .map((row) => row.filter(({ left }) => left < boundary === isLeft))
    .filter((row): row is Row => row.length > 0);
}

function hasOnlyEntryDetails(rows: readonly Row[]): boolean {
  return rows.every(([first]) => getSegmentKind(first) === 'entryDetail');
}

/** Gives the full-width sections above and below the columns their own last and first rows back. */
function trimBand(
  rows: readonly Row[],
  { boundary, startIndex, endIndex }: ColumnBand,
): ColumnBand {
  const bandRows = rows.slice(startIndex, endIndex);
  const takeRightSide = (start: number, end?: number): Row[] =>
    takeSide(bandRows.slice(start, end), boundary, 'right');

  const firstHeadingIndex = Math.max(
    0,
    bandRows.findIndex((row) =>
      row.some((segment) => segment.left >= boundary && isHeadingSegment(segment)),
    ),
  );
  const rowsAboveHeading = takeRightSide(0, firstHeadingIndex);
  const followsSection =
    rows.slice(0, startIndex).some(([first]) => isHeadingSegment(first)) ||
    (rowsAboveHeading.length > 0 && hasOnlyEntryDetails(rowsAboveHeading));

  const lastHeadingIndex = bandRows.map(([first]) => isHeadingSegment(first)).lastIndexOf(true);
  const precedesSection =
    endIndex < rows.length &&
    lastHeadingIndex > 0 &&
    takeRightSide(lastHeadingIndex, lastHeadingIndex + 1).length === 0 &&
    hasOnlyEntryDetails(takeRightSide(lastHeadingIndex));
  return {
    boundary,
    startIndex: startIndex + (followsSection ? firstHeadingIndex : 0),
    endIndex: precedesSection ? startIndex + lastHeadingIndex : endIndex,
  };
}

function listBands(rows: readonly Row[], boundary: number): ColumnBand[] {
  const bands: ColumnBand[] = [];
  let startIndex = 0;
  for (let endIndex = 0; endIndex <= rows.length; endIndex += 1) {
    const row = rows[endIndex];
    if (row && !crossesBoundary(row, boundary)) continue;
    if (endIndex - startIndex >= MIN_BAND_ROW_COUNT) bands.push({ boundary, startIndex, endIndex });
    startIndex = endIndex + 1;
  }
  return bands;
}

function getRowCount({ startIndex, endIndex }: ColumnBand): number {
  return endIndex - startIndex;
}

/** Finds the tallest band. The columns of the previous page, split at `previousBoundary`, may continue. */
export function findColumnBand(rows: readonly Row[], previousBoundary?: number): ColumnBand | null {
  const isBand = (band: ColumnBand): boolean => {
    const bandRows = rows.slice(band.startIndex, band.endIndex);
    return areColumns(
      takeSide(bandRows, band.boundary, 'left'),
      takeSide(bandRows, band.boundary, 'right'),
      band.boundary === previousBoundary && bandRows.length > rows.length / 2,
    );
  };
  const band = [...(previousBoundary ? [previousBoundary] : []), ...listCandidateBoundaries(rows)]
    .flatMap((boundary) => listBands(rows, boundary))
    .sort((first, second) => getRowCount(second) - getRowCount(first))
    .find(isBand);
  if (!band) return null;
  const trimmedBand = band.boundary === previousBoundary ? band : trimBand(rows, band);
  return getRowCount(trimmedBand) > 0 ? trimmedBand : null;
}
