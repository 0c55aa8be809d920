import type { DocumentLine } from '../documentLine';
import { isDateText } from '../findDateRange';
import { buildRows } from './buildSegments';
import { groupFontsIntoFaces } from './groupFontsIntoFaces';
import { mergeGutter } from './mergeGutter';
import { type TextBlock, orderColumns } from './orderColumns';
import type { PositionedPage, Row } from './pageLayout';
import { removePageFurniture } from './removePageFurniture';

/** A page whose text ends short of this share of the mirrored margin has no line that wrapped. */
const MIN_FILLED_SHARE = 0.85;

function findRightEdge({ rows, pageWidth }: TextBlock): number {
  const segments = rows.flat();
  const textRight = segments.reduce((right, segment) => Math.max(right, segment.right), 0);
  const textLeft = segments.reduce((left, segment) => Math.min(left, segment.left), textRight);
  const mirroredMargin = (pageWidth ?? 0) - textLeft;
  return textRight < mirroredMargin * MIN_FILLED_SHARE ? mirroredMargin : textRight;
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
    secondCellStyle: row.slice(1).find((segment) => !isDateText(segment.text)),
    rightEdge,
    links: row.flatMap((segment) => segment.links),
  };
}

/** Turns positioned text into lines in reading order, without page headers, footers and icons. */
export function convertPagesToLines(pages: readonly PositionedPage[]): DocumentLine[] {
  const getFace = groupFontsIntoFaces(pages.flatMap((page) => page.fragments));
  const pageRows = removePageFurniture(
    pages.map((page) => ({ ...page, rows: buildRows(page, getFace) })),
  );
  return orderColumns(pageRows).flatMap((block) => {
    const rightEdge = findRightEdge(block);
    return mergeGutter(block.rows).map((row, index, rows) => ({
      ...convertRow(row, rows[index - 1], rightEdge),
      startsColumn: index === 0 && block.startsColumn,
    }));
  });
}
