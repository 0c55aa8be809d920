import type { DocumentLine, TextCell } from '../documentLine';
import { isDateText } from '../findDateRange';
import { startsWithLowerCaseWord } from '../textShape';
import { buildRows } from './buildRows';
import { groupFontsIntoFaces } from './groupFontsIntoFaces';
import { mergeLeftGutter } from './mergeLeftGutter';
import { mergeRightGutter } from './mergeRightGutter';
import { type TextBlock, orderColumns } from './orderColumns';
import type { PositionedPage, Row, Segment } from './pageLayout';
import { removeRunningText } from './removeRunningText';

/** A block whose text fills less than this fraction of its width has no line that wrapped. */
const MIN_FILLED_RATIO = 0.72;
const MIN_JUSTIFIED_ROW_COUNT = 3;
const MIN_JUSTIFIED_WORD_COUNT = 3;
const POSITION_TOLERANCE = 1;

function getMaxRight(segments: readonly Segment[]): number {
  return segments.reduce((right, segment) => Math.max(right, segment.right), 0);
}

/** An email address or a link has no space to wrap at, so it may overflow a narrow column. */
function mayOverflow({ text }: Segment): boolean {
  return !text.includes(' ') && /[@/]/.test(text);
}

function showsWrap([{ text }]: Row): boolean {
  return text.includes(' ') && (startsWithLowerCaseWord(text) || / (?:of|in|and)$/.test(text));
}

function findRightEdge({ rows, rightLimit }: TextBlock): number {
  const segments = rows.flat();
  if (rows.some(showsWrap)) return getMaxRight(segments.filter((segment) => !mayOverflow(segment)));
  const textRight = getMaxRight(segments);
  const textLeft = segments.reduce((left, segment) => Math.min(left, segment.left), textRight);
  const isFilled = textRight - textLeft >= (rightLimit - textLeft) * MIN_FILLED_RATIO;
  return isFilled ? textRight : rightLimit;
}

function endsAt(cells: readonly TextCell[], edge: number): boolean {
  return edge - (cells[cells.length - 1]?.right ?? 0) < POSITION_TOLERANCE;
}

/** Justification can stretch the spaces of a line until its words look like cells. */
function joinStretchedWords(cells: TextCell[]): TextCell[] {
  const wordIndex = cells.map(({ text }) => text.includes(' ')).lastIndexOf(true) + 1;
  const words = cells.slice(wordIndex);
  const gaps = words.slice(1).map((word, index) => word.left - (words[index]?.right ?? 0));
  const [first] = words;
  if (
    !first ||
    words.length < MIN_JUSTIFIED_WORD_COUNT ||
    Math.max(...gaps) > Math.min(...gaps) * 1.5
  )
    return cells;
  const text = words.map((word) => word.text).join(' ');
  return [
    ...cells.slice(0, wordIndex),
    { text, left: first.left, right: words[words.length - 1]?.right ?? first.right },
  ];
}

function convertRow(row: Row, previousRow: Row | undefined, rightEdge: number): DocumentLine {
  // A date in the gutter says nothing about the style of its entry.
  const main = row[1] && isDateText(row[0].text) ? row[1] : row[0];
  const previousBaseline = previousRow?.reduce(
    (top, segment) => Math.min(top, segment.baseline),
    Infinity,
  );
  return {
    cells: row.map(({ text, left, right }) => ({ text, left, right })),
    size: main.size,
    face: main.face,
    leadLength: main === row[0] ? main.leadLength : 0,
    spaceBefore:
      previousBaseline === undefined ? null : (main.baseline - previousBaseline) / main.size,
    secondCellStyle: row.slice(1).find((segment) => !isDateText(segment.text)) ?? row[1],
    links: row.some(({ links }) => links.length > 0) ? row.flatMap(({ links }) => links) : [],
    rightEdge,
    isListItem: false,
    startsColumn: false,
  };
}

function convertBlock(block: TextBlock): DocumentLine[] {
  const rightEdge = findRightEdge(block);
  const isJustified =
    block.rows.filter((row) => endsAt(row, rightEdge)).length >= MIN_JUSTIFIED_ROW_COUNT;
  return mergeLeftGutter(mergeRightGutter(block.rows, rightEdge), rightEdge).map(
    (row, index, rows) => {
      const line = convertRow(row, rows[index - 1], rightEdge);
      if (isJustified && endsAt(row, rightEdge)) line.cells = joinStretchedWords(line.cells);
      if (index === 0) line.startsColumn = block.startsColumn;
      return line;
    },
  );
}

/** Turns positioned text into lines in reading order, without page headers, footers and icons. */
export function convertPagesToLines(pages: readonly PositionedPage[]): DocumentLine[] {
  const getFace = groupFontsIntoFaces(pages.flatMap((page) => page.fragments));
  const pageRows = pages.map((page) => ({ ...page, rows: buildRows(page, getFace) }));
  return orderColumns(removeRunningText(pageRows)).flatMap(convertBlock);
}
