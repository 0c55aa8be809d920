import { isPageLabel } from '../lines/isPageLabel';
import type { Row, Segment } from './pageLayout';

/** The share of the page height, at the top and at the bottom, that headers and footers occupy. */
const MARGIN_SHARE = 0.12;
const MAX_MARGIN_ROW_COUNT = 2;

export interface PageRows {
  width: number;
  height: number;
  rows: Row[];
}

function listMarginRows({ rows, height }: PageRows): Row[] {
  return [
    ...rows
      .slice(0, MAX_MARGIN_ROW_COUNT)
      .filter(([first]) => first.baseline < height * MARGIN_SHARE),
    ...rows
      .slice(-MAX_MARGIN_ROW_COUNT)
      .filter(([first]) => first.baseline > height * (1 - MARGIN_SHARE * 1.5)),
  ];
}

function getRowKey(row: Row): string {
  const text = row.map((segment) => segment.text).join(' ');
  return `${Math.round(row[0].baseline / 4)} ${text.replace(/\b\d{1,2}\b/g, '#')}`;
}

function findLargestSegment(rows: readonly Row[]): Segment | undefined {
  return rows.flat().sort((left, right) => right.size - left.size)[0];
}

/**
 * Removes page numbers, and running headers and footers. The first copy of a repeated row is kept
 * when it holds contact details or the name in its largest size.
 */
export function removePageFurniture(pages: readonly PageRows[]): PageRows[] {
  const nameSegment = findLargestSegment(pages[0]?.rows ?? []);
  const name = nameSegment?.text.toLowerCase() ?? '';
  const keyCounts = new Map<string, number>();
  for (const key of pages.flatMap((page) => [...new Set(listMarginRows(page).map(getRowKey))])) {
    keyCounts.set(key, (keyCounts.get(key) ?? 0) + 1);
  }

  return pages.map((page, pageIndex) => {
    const isFurniture = (row: Row): boolean => {
      if (nameSegment && row.includes(nameSegment)) return false;
      const text = row.map((segment) => segment.text).join(' ');
      if (pageIndex === 0 && /@|\d{3}[ .-]\d{3}/.test(text)) return false;
      const isOuterRow =
        row === page.rows[page.rows.length - 1] || (pageIndex > 0 && row === page.rows[0]);
      const withoutName = text.toLowerCase().replace(name, '');
      const repeatsName = withoutName.length < text.length && !/\p{L}/u.test(withoutName);
      return (
        (keyCounts.get(getRowKey(row)) ?? 0) > 1 ||
        row.some((segment) => isPageLabel(segment.text)) ||
        (isOuterRow && (repeatsName || isPageLabel(withoutName) || /^\d{1,2}$/.test(text)))
      );
    };
    const furniture = new Set(listMarginRows(page).filter(isFurniture));
    return { ...page, rows: page.rows.filter((row) => !furniture.has(row)) };
  });
}
