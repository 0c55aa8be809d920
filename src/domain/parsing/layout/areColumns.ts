import { containsContactDetail } from '../contactPatterns';
import { isUpperCase } from '../textShape';
import type { Row, Segment } from './pageLayout';
import { getSegmentKind, isHeadingSegment } from './segmentKind';

const MIN_CONTENT_RATIO = 0.4;
const MIN_MAIN_ROW_COUNT = 8;
const MIN_SIDEBAR_ROW_COUNT = 4;
/** A sidebar starts within this many rows of the top of the main column. */
const MAX_SIDEBAR_OFFSET = 6;
/** Unrelated columns share about half of their baselines by chance, within this fraction of the font size. */
const BASELINE_TOLERANCE = 0.3;
const MAX_ALIGNED_RATIO = 0.7;

function isHeadingRow(row?: Row): boolean {
  return row?.length === 1 && isHeadingSegment(row[0]);
}

/** Headings that stand alone in their row and have other text below them. */
function listColumnHeadings(rows: readonly Row[]): Segment[] {
  return rows
    .filter((row, index) => isHeadingRow(row) && rows[index + 1] && !isHeadingRow(rows[index + 1]))
    .map(([heading]) => heading);
}

function isSameLevel(left: Segment, right: Segment): boolean {
  return (
    Math.abs(left.size - right.size) < 0.15 &&
    left.face === right.face &&
    isUpperCase(left.text) === isUpperCase(right.text)
  );
}

function isContentRow(row: Row): boolean {
  return getSegmentKind(row[0]) === 'content';
}

/** True when enough rows are neither headings nor the dates and locations of entries. */
function hasEnoughContent(rows: readonly Row[]): boolean {
  return rows.filter(isContentRow).length / rows.length >= MIN_CONTENT_RATIO;
}

/** The fraction of `rows` that are on the baseline of one of `otherRows`. */
function getAlignedRatio(rows: readonly Row[], otherRows: readonly Row[]): number {
  const alignedRows = rows.filter(([{ baseline, size }]) =>
    otherRows.some((other) => Math.abs(other[0].baseline - baseline) < size * BASELINE_TOLERANCE),
  );
  return alignedRows.length / rows.length;
}

/** A sidebar without headings has contact details, or lines that ignore the main column's baselines. */
function isUntitledSidebar(sidebarRows: readonly Row[], mainRows: readonly Row[]): boolean {
  const mainStart = mainRows[MAX_SIDEBAR_OFFSET]?.[0].baseline ?? 0;
  if (mainRows.length < MIN_MAIN_ROW_COUNT || listColumnHeadings(mainRows).length === 0)
    return false;
  const isOnLeft = (sidebarRows[0]?.[0].left ?? 0) < (mainRows[0]?.[0].left ?? 0);
  if (isOnLeft && sidebarRows.some(([first]) => containsContactDetail(first.text))) return true;

  return (
    sidebarRows.length >= MIN_SIDEBAR_ROW_COUNT &&
    // A grid of skills has several items in a row.
    sidebarRows.filter((row) => row.length > 1).length < sidebarRows.length / 2 &&
    (sidebarRows[0]?.[0].baseline ?? 0) < mainStart &&
    getAlignedRatio(sidebarRows, mainRows) < MAX_ALIGNED_RATIO
  );
}

function hasIndependentSides(
  leftRows: readonly Row[],
  rightRows: readonly Row[],
  isHeadedOnBothSides: boolean,
): boolean {
  // A gutter label such as "Other" has the words of a heading, but is on the baseline of its text.
  if (isHeadedOnBothSides) {
    const rightTop = rightRows[0]?.[0].baseline ?? 0;
    const rowsBeside = leftRows.filter(([first]) => first.baseline >= rightTop);
    return getAlignedRatio(rowsBeside, rightRows) !== 1;
  }
  return leftRows.length < rightRows.length
    ? isUntitledSidebar(leftRows, rightRows)
    : isUntitledSidebar(rightRows, leftRows);
}

/**
 * Whether two sides of a vertical gap are read one after the other. The gap alone is not enough,
 * because gutters of dates and headings leave one too: each side needs content of its own.
 */
export function areColumns(
  leftRows: readonly Row[],
  rightRows: readonly Row[],
  continuesColumns: boolean,
): boolean {
  const leftHeadings = listColumnHeadings(leftRows);
  const rightHeadings = listColumnHeadings(rightRows);
  const headingCounts = [leftHeadings.length, rightHeadings.length];
  // Most gaps are those before right-aligned dates, which this rules out before any date is parsed.
  const mayHaveSidebar =
    Math.max(leftRows.length, rightRows.length) >= MIN_MAIN_ROW_COUNT &&
    Math.max(...headingCounts) > 0;
  if (!continuesColumns && !mayHaveSidebar && Math.min(...headingCounts) === 0) return false;
  if (leftRows.length === 0 || rightRows.length === 0) return false;
  if (leftHeadings.some((left) => rightHeadings.some((right) => isSameLevel(left, right))))
    return leftRows.some(isContentRow) && rightRows.some(isContentRow);
  const isHeadedOnBothSides = Math.min(...headingCounts) > 0 && Math.max(...headingCounts) > 1;
  if (!continuesColumns && !hasIndependentSides(leftRows, rightRows, isHeadedOnBothSides))
    return false;
  return hasEnoughContent(leftRows) && hasEnoughContent(rightRows);
}
