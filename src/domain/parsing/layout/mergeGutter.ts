import { classifyHeading } from '../classifyHeading';
import { findDateRange } from '../findDateRange';
import { findMostCommon } from '../textShape';
import { crossesBoundary, isHeadingSegment } from './findColumnBand';
import type { Row, Segment } from './pageLayout';

const MIN_GUTTER_WIDTH = 40;
/** Lines of one gutter label are at most this many font sizes apart. */
const MAX_LABEL_LINE_DISTANCE = 1.9;
const OPEN_RANGE_PATTERN = /\d ?(?:[-–—]|to)$/;

/** The position where the body starts, when dates or headings hang to the left of it. */
function findGutterBoundary(rows: readonly Row[]): number | null {
  const bodyLeft = findMostCommon(
    rows.flatMap(([first, second]) =>
      second && second.left - first.left > MIN_GUTTER_WIDTH
        ? [[Math.round(second.left), 1] as const]
        : [],
    ),
  );
  if (bodyLeft === undefined) return null;
  const boundary = bodyLeft - 2;
  const bodyOnlyCount = rows.filter(([first]) => first.left >= boundary).length;
  const crossingCount = rows.filter((row) => crossesBoundary(row, boundary)).length;
  return bodyOnlyCount > crossingCount ? boundary : null;
}

function isDirectlyBelow(segment: Segment, above: Segment): boolean {
  return (
    segment.baseline - above.baseline < MAX_LABEL_LINE_DISTANCE * Math.max(segment.size, above.size)
  );
}

function isWrappedLabel(label: Segment, next: Segment): boolean {
  if (OPEN_RANGE_PATTERN.test(label.text) || /^(?:[-–—]|to )/.test(next.text)) return true;
  const joinedText = `${label.text} ${next.text}`;
  if (
    findDateRange(joinedText)?.end === joinedText.length &&
    findDateRange(joinedText)?.start === 0
  )
    return true;
  return (
    label.face === next.face &&
    classifyHeading(joinedText)?.isExact === true &&
    !(isHeadingSegment(label) && isHeadingSegment(next))
  );
}

/**
 * Text in a left gutter wraps independently of the body beside it. This moves each further line of
 * a gutter label up to the label's first row, so that it does not interrupt the body's sentences.
 */
export function mergeGutter(rows: readonly Row[]): Row[] {
  const boundary = findGutterBoundary(rows);
  const mergedRows: Row[] = [];
  let label: { row: Row; lastLine: Segment } | null = null;
  for (const sourceRow of rows) {
    const row: Row = [...sourceRow];
    const [first, second, ...rest] = row;
    const isInGutter = boundary !== null && first.right < boundary;
    if (isInGutter && label && isDirectlyBelow(first, label.lastLine)) {
      const [labelStart] = label.row;
      const isWrapped = isWrappedLabel(labelStart, first);
      const hasDate = label.row.some((segment) => findDateRange(segment.text));
      const addsDetail =
        !isHeadingSegment(labelStart) &&
        !isHeadingSegment(first) &&
        hasDate !== Boolean(findDateRange(first.text));
      if (isWrapped || addsDetail) {
        if (isWrapped) label.row[0] = { ...labelStart, text: `${labelStart.text} ${first.text}` };
        else label.row.push(first);
        label.lastLine = first;
        if (second) mergedRows.push([second, ...rest]);
        continue;
      }
    }
    if (isInGutter) label = { row, lastLine: first };
    mergedRows.push(row);
  }
  return mergedRows;
}
