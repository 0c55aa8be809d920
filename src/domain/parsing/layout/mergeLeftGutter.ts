import { classifyHeading } from '../classifyHeading';
import { completesDate, findDateRange } from '../findDateRange';
import { endsMidPhrase } from '../lines/continuesParagraph';
import type { Row, Segment } from './pageLayout';
import { getSegmentKind } from './segmentKind';

/** The first row of a label in the left gutter, and the label's latest line. */
interface GutterLabel {
  row: Row;
  bodyLeft: number;
  lastLine: Segment;
}

const MAX_GUTTER_RATIO = 0.42;
/** Lines of one label are at most this many font sizes apart. */
const MAX_LABEL_LINE_DISTANCE = 1.9;
const BODY_LOOKAHEAD_ROW_COUNT = 4;
const POSITION_TOLERANCE = 2;
/** Types whose nouns never qualify the noun of another heading. */
const COMPLETE_HEADING_TYPES = ['summary', 'contact', 'education', 'skills'] as const;

function isHeadingOrPart(segment: Segment): boolean {
  return getSegmentKind(segment).startsWith('heading');
}

/** True for "Summary" above "Experience". "Volunteer" above "Experience" is one heading. */
function areSeparateHeadings(text: string, nextText: string): boolean {
  const [type, nextType] = [classifyHeading(text)?.type, classifyHeading(nextText)?.type];
  return (
    COMPLETE_HEADING_TYPES.some((completeType) => completeType === type) &&
    ![undefined, type, 'summary'].includes(nextType) &&
    !endsMidPhrase(text) &&
    !/^(?:and|&) /i.test(nextText)
  );
}

function isWrappedLabel(label: Segment, next: Segment): boolean {
  const isWrappedHeading =
    label.face === next.face &&
    !areSeparateHeadings(label.text, next.text) &&
    classifyHeading(`${label.text} ${next.text}`)?.isExact === true;
  return isWrappedHeading || completesDate(label.text, next.text);
}

/** A gutter holds an entry's date together with its location or employer. */
function completesEntryLabel(
  { row }: GutterLabel,
  next: Segment,
  laterRows: readonly Row[],
): boolean {
  const hasDate = row.some((segment) => findDateRange(segment.text));
  const hasBodyBelow = laterRows.some(
    ([first]) => first.left >= (row[1]?.left ?? 0) - POSITION_TOLERANCE,
  );
  return (
    hasBodyBelow &&
    !isHeadingOrPart(row[0]) &&
    !isHeadingOrPart(next) &&
    hasDate !== Boolean(findDateRange(next.text))
  );
}

function isBelowLabel({ bodyLeft, lastLine }: GutterLabel, segment: Segment): boolean {
  return (
    segment.right < bodyLeft &&
    segment.baseline - lastLine.baseline < MAX_LABEL_LINE_DISTANCE * lastLine.size
  );
}

/**
 * Text in a left gutter wraps independently of the body beside it. This moves each further line of
 * a gutter label up to the label's first row, so that it does not interrupt the body's sentences.
 */
export function mergeLeftGutter(rows: readonly Row[], rightEdge: number): Row[] {
  const mergedRows: Row[] = [];
  let label: GutterLabel | null = null;
  for (const [index, sourceRow] of rows.entries()) {
    const first = sourceRow[0];
    const second = sourceRow[1];
    if (label && isBelowLabel(label, first)) {
      const isWrapped = isWrappedLabel(label.row[0], first);
      if (
        isWrapped ||
        completesEntryLabel(label, first, rows.slice(index + 1, index + BODY_LOOKAHEAD_ROW_COUNT))
      ) {
        if (isWrapped)
          label.row[0] = { ...label.row[0], text: `${label.row[0].text} ${first.text}` };
        else label.row.push(first);
        label.lastLine = first;
        if (second) mergedRows.push([second, ...sourceRow.slice(2)]);
        continue;
      }
    }
    const row: Row = [...sourceRow];
    if (second && second.left - first.left < MAX_GUTTER_RATIO * (rightEdge - first.left)) {
      label = { row, bodyLeft: second.left, lastLine: first };
    }
    mergedRows.push(row);
  }
  return mergedRows;
}
