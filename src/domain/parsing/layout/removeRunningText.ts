import { containsContactDetail } from '../contactPatterns';
import { isPageLabel } from '../lines/isPageLabel';
import type { PageRows, Row, Segment } from './pageLayout';

/** The fraction of the page height that a header and a footer can occupy. */
const HEADER_RATIO = 0.12;
const FOOTER_RATIO = 0.18;
const MAX_MARGIN_ROW_COUNT = 2;

function getRowText(row: Row): string {
  return row.map((segment) => segment.text).join(' ');
}

/** Equal for rows at the same height that differ only in a page number. */
function getRowKey(row: Row): string {
  return `${Math.round(row[0].baseline / 4)} ${getRowText(row).replace(/\b\d{1,2}\b/g, '#')}`;
}

function listMarginRows({ rows, height }: PageRows): Row[] {
  return [
    ...rows
      .slice(0, MAX_MARGIN_ROW_COUNT)
      .filter(([first]) => first.baseline < height * HEADER_RATIO),
    ...rows
      .slice(-MAX_MARGIN_ROW_COUNT)
      .filter(([first]) => first.baseline > height * (1 - FOOTER_RATIO)),
  ];
}

/** True for a page number, alone or with the person's name, and for that name alone. */
function isRunningLabel(text: string, name: string): boolean {
  const withoutName = text.toLowerCase().replace(name, '');
  return isPageLabel(withoutName) || /^\W*(?:\d{1,2}\W*)?$/.test(withoutName);
}

/** Removes page numbers, and running headers and footers. Page 1 keeps its name and contact details. */
export function removeRunningText(pages: readonly PageRows[]): PageRows[] {
  const firstRows = pages[0]?.rows ?? [];
  const nameSegment = firstRows
    .flat()
    .reduce<Segment | undefined>(
      (largest, segment) => (segment.size > (largest?.size ?? 0) ? segment : largest),
      undefined,
    );
  const name = nameSegment?.text.toLowerCase() ?? '';
  const keyCounts = new Map<string, number>();
  for (const key of pages.flatMap((page) => [...new Set(listMarginRows(page).map(getRowKey))])) {
    keyCounts.set(key, (keyCounts.get(key) ?? 0) + 1);
  }

  return pages.map((page, pageIndex) => {
    const { rows } = page;
    const isRunningText = (row: Row): boolean => {
      if (nameSegment && row.includes(nameSegment)) return false;
      if (pageIndex === 0 && containsContactDetail(getRowText(row))) return false;
      if (row.some((segment) => isPageLabel(segment.text))) return true;
      if (pageIndex === 0 && row[0].baseline < page.height / 2) return false;
      const isOuterRow = row === rows[0] || row === rows[rows.length - 1];
      return (
        (keyCounts.get(getRowKey(row)) ?? 0) > 1 ||
        (isOuterRow && isRunningLabel(getRowText(row), name))
      );
    };
    const runningRows = new Set(listMarginRows(page).filter(isRunningText));
    // A page header with the name and contact details can be any number of rows.
    const differsFromFirstPage = (row: Row, index: number): boolean =>
      getRowKey(row) !== getRowKey(firstRows[index] ?? row) || index >= firstRows.length;
    const bodyIndex = pageIndex === 0 ? 0 : rows.findIndex(differsFromFirstPage);
    return {
      ...page,
      rows: rows
        .slice(bodyIndex < 0 ? rows.length : bodyIndex)
        .filter((row) => !runningRows.has(row)),
    };
  });
}
