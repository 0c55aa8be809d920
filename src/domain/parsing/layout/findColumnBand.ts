import { classifyHeading } from '../classifyHeading';
import { containsContactDetail } from '../contactPatterns';
import { isDateText } from '../findDateRange';
import { isLocation } from '../locations';
import { splitIntoRuns } from '../textShape';
import type { Row, Segment } from './pageLayout';

/** Consecutive rows that a vertical gap divides into two independent columns. */
export interface ColumnBand {
  /** Segments that start at or after this position are in the right column. */
  boundary: number;
  startIndex: number;
  endIndex: number;
}

const POSITION_TOLERANCE = 2;
const MIN_BAND_ROW_COUNT = 3;
const MIN_UNTITLED_ROW_COUNT = 8;
const MAX_CANDIDATE_COUNT = 12;

const headingCache = new WeakMap<Segment, boolean>();

export function isHeadingSegment(segment: Segment): boolean {
  const isHeading =
    headingCache.get(segment) ??
    (classifyHeading(segment.text)?.isExact === true &&
      !/^\p{Ll}.*[.,]$|[.,]$/u.test(segment.text));
  headingCache.set(segment, isHeading);
  return isHeading;
}

/** Dates and locations beside an entry belong to its row, not to a column of their own. */
function isEntryDetail({ text }: Segment): boolean {
  return text.length < 50 && (isDateText(text) || isLocation(text));
}

/** The left edges that several segments share, most shared first. */
function listCandidateBoundaries(rows: readonly Row[]): number[] {
  const edges = rows.flatMap((row) => row.map((segment) => segment.left)).sort((a, b) => a - b);
  return splitIntoRuns(edges, (edge, previous) => edge - previous > POSITION_TOLERANCE)
    .slice(1)
    .map((run) => ({ boundary: run[0] - POSITION_TOLERANCE / 2, count: run.length }))
    .filter(
      ({ boundary, count }) =>
        count > 1 ||
        rows.some((row) =>
          row.some(
            (segment) =>
              Math.abs(segment.left - boundary) < POSITION_TOLERANCE && isHeadingSegment(segment),
          ),
        ),
    )
    .filter(({ boundary }) => boundary > (edges[0] ?? 0) + 50)
    .sort((left, right) => right.count - left.count)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ boundary }) => boundary);
}

export function crossesBoundary(row: Row, boundary: number): boolean {
  return row.some((segment) => segment.left < boundary && segment.right > boundary);
}

/** The part of each row on one side of `boundary`. */
export function takeSide(rows: readonly Row[], boundary: number, side: 'left' | 'right'): Row[] {
  return rows.flatMap((row): Row[] => {
    const [first, ...rest] = row.filter((segment) => segment.left < boundary === (side === 'left'));
    return first ? [[first, ...rest]] : [];
  });
}

/** Headings that stand alone in their row and have other text below them. */
function listColumnHeadings(rows: readonly Row[]): Segment[] {
  const isHeadingRow = (row?: Row): boolean => row?.length === 1 && isHeadingSegment(row[0]);
  return rows
    .filter((row, index) => isHeadingRow(row) && rows[index + 1] && !isHeadingRow(rows[index + 1]))
    .map(([heading]) => heading);
}

function isIndependent(rows: readonly Row[]): boolean {
  const contentCount = rows.filter(
    ([first]) => !isHeadingSegment(first) && !isEntryDetail(first),
  ).length;
  return contentCount >= rows.length * 0.4;
}

function areColumns(leftRows: Row[], rightRows: Row[], continuesColumns: boolean): boolean {
  if (leftRows.length === 0 || rightRows.length === 0) return false;
  const [leftHeadings, rightHeadings] = [
    listColumnHeadings(leftRows),
    listColumnHeadings(rightRows),
  ];
  const isSameLevel = (left: Segment, right: Segment): boolean =>
    Math.abs(left.size - right.size) < 0.3 && left.face === right.face;
  if (leftHeadings.some((left) => rightHeadings.some((right) => isSameLevel(left, right))))
    return true;
  if (!isIndependent(leftRows) || !isIndependent(rightRows)) return false;
  if (continuesColumns || Math.min(leftHeadings.length, rightHeadings.length) > 1) return true;

  // A sidebar without headings: contact details, or lines that ignore the other side's baselines.
  const [shortRows, longRows] =
    leftRows.length < rightRows.length ? [leftRows, rightRows] : [rightRows, leftRows];
  if (longRows.length < MIN_UNTITLED_ROW_COUNT || listColumnHeadings(longRows).length === 0)
    return false;
  if (longRows === rightRows && leftRows.some(([first]) => containsContactDetail(first.text)))
    return true;
  const baselines = new Set(longRows.map(([first]) => Math.round(first.baseline)));
  const alignedCount = shortRows.filter(([{ baseline }]) =>
    [-1, 0, 1].some((offset) => baselines.has(Math.round(baseline) + offset)),
  ).length;
  return shortRows.length >= MIN_BAND_ROW_COUNT && alignedCount < shortRows.length / 2;
}

/** Gives the full-width sections above and below the columns their own first and last rows back. */
function trimBand(rows: readonly Row[], band: ColumnBand): ColumnBand {
  const { boundary } = band;
  const bandRows = rows.slice(band.startIndex, band.endIndex);
  const hasRightSide = (row: Row): boolean => row.some((segment) => segment.left >= boundary);
  const rightHeadingIndex = bandRows.findIndex((row) =>
    row.some((segment) => segment.left >= boundary && isHeadingSegment(segment)),
  );
  const rowsAboveHeading = takeSide(
    bandRows.slice(0, Math.max(0, rightHeadingIndex)),
    boundary,
    'right',
  );
  const followsSection =
    rows.slice(0, band.startIndex).some(([first]) => isHeadingSegment(first)) ||
    (rowsAboveHeading.length > 0 && rowsAboveHeading.every(([first]) => isEntryDetail(first)));
  const startIndex = band.startIndex + (followsSection ? Math.max(0, rightHeadingIndex) : 0);

  const lastHeadingIndex = bandRows.map(([first]) => isHeadingSegment(first)).lastIndexOf(true);
  const rowsAfterHeading = takeSide(bandRows.slice(lastHeadingIndex), boundary, 'right');
  const startsFullWidthSection =
    band.endIndex < rows.length &&
    lastHeadingIndex > 0 &&
    !bandRows.slice(lastHeadingIndex, lastHeadingIndex + 1).some(hasRightSide) &&
    rowsAfterHeading.every(([first]) => isEntryDetail(first));
  return {
    boundary,
    startIndex,
    endIndex: startsFullWidthSection ? band.startIndex + lastHeadingIndex : band.endIndex,
  };
}

function listBands(rows: readonly Row[], boundary: number): ColumnBand[] {
  const freeIndexes = rows.flatMap((row, index) => (crossesBoundary(row, boundary) ? [] : [index]));
  return splitIntoRuns(freeIndexes, (index, previous) => index > previous + 1)
    .filter((run) => run.length >= MIN_BAND_ROW_COUNT - 1)
    .map((run) => ({ boundary, startIndex: run[0], endIndex: run[0] + run.length }));
}

/**
 * Finds the tallest band of two columns. A gap alone is not enough, because gutters of dates and
 * headings leave one too: each side must have content that does not depend on the other.
 * `previousBoundary` is the boundary on the previous page, whose columns may continue here.
 */
export function findColumnBand(rows: readonly Row[], previousBoundary?: number): ColumnBand | null {
  const isBand = (band: ColumnBand): boolean => {
    const bandRows = rows.slice(band.startIndex, band.endIndex);
    return areColumns(
      takeSide(bandRows, band.boundary, 'left'),
      takeSide(bandRows, band.boundary, 'right'),
      band.boundary === previousBoundary && bandRows.length > rows.length / 2,
    );
  };
  const getRowCount = (band: ColumnBand): number => band.endIndex - band.startIndex;
  const band = [...(previousBoundary ? [previousBoundary] : []), ...listCandidateBoundaries(rows)]
    .flatMap((boundary) => listBands(rows, boundary))
    .sort((left, right) => getRowCount(right) - getRowCount(left))
    .find(isBand);
  const trimmedBand = band && trimBand(rows, band);
  return trimmedBand && getRowCount(trimmedBand) > 0 ? trimmedBand : null;
}
