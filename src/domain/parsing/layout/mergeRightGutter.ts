import { isProse } from '../entries/isProse';
import { findDateRange, isDurationText } from '../findDateRange';
import { startsWithListMarker } from '../lines/listMarkers';
import type { Row, Segment } from './pageLayout';
import { getSegmentKind } from './segmentKind';

/** The right gutter starts beyond this fraction of the block's right edge. */
const MIN_GUTTER_POSITION = 0.6;
const MAX_LINE_DISTANCE = 1.9;
const INDENT_TOLERANCE = 3;

function findDetail(row: Row, rightEdge: number): Segment | undefined {
  const last = row[row.length - 1];
  if (!last || last.left <= rightEdge * MIN_GUTTER_POSITION) return undefined;
  return getSegmentKind(last) === 'entryDetail' || isDurationText(last.text) ? last : undefined;
}

/** True when the text left of a detail is not part of the entry's header. */
function isBesideDescription([first, second]: Row, headerRow: Row): boolean {
  return (
    !second ||
    first.left > headerRow[0].left + INDENT_TOLERANCE ||
    startsWithListMarker(first.text) ||
    isProse(first.text)
  );
}

/**
 * A location, dates and a duration can be stacked at the right of an entry, beside its first
 * bullets. This moves them up to the entry's first row.
 */
export function mergeRightGutter(rows: readonly Row[], rightEdge: number): Row[] {
  const mergedRows: Row[] = [];
  let stack: { row: Row; lastDetail: Segment } | undefined;
  for (const sourceRow of rows) {
    const row: Row = [...sourceRow];
    const detail = findDetail(row, rightEdge);
    if (
      stack &&
      detail &&
      detail.baseline - stack.lastDetail.baseline < MAX_LINE_DISTANCE * detail.size
    ) {
      const isSameKind =
        Boolean(findDateRange(detail.text)) === Boolean(findDateRange(stack.lastDetail.text));
      if (isDurationText(detail.text) || (!isSameKind && isBesideDescription(row, stack.row))) {
        stack.row.push(detail);
        stack.lastDetail = detail;
        if (row.length > 1) mergedRows.push([row[0], ...row.slice(1, -1)]);
        continue;
      }
    }
    if (detail) stack = { row, lastDetail: detail };
    mergedRows.push(row);
  }
  return mergedRows;
}
