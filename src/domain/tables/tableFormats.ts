import { formatNumber } from '@/utils/formatCount';

import { estimatePageCount } from './estimatePageCount';
import type { PrintedTable } from './layOutPrintedTable';
import type { Table } from './table.types';

export const TABLE_FORMATS = ['csv', 'xlsx', 'pdf', 'docx'] as const;
export type TableFormat = (typeof TABLE_FORMATS)[number];

export const TABLE_FORMAT_LABELS: Record<TableFormat, string> = {
  csv: 'CSV',
  xlsx: 'Excel',
  pdf: 'PDF',
  docx: 'Word',
};

/** Excel's limit. */
export const MAX_XLSX_CELL_LENGTH = 32_767;

/** Chromium prints about 100 pages a second on a desktop, and a phone is slower. */
const MAX_UNCONFIRMED_PAGE_COUNT = 200;

/** Tells the user that `table` makes a very long document in `format`. Otherwise `null`. */
export function findLengthWarning(table: PrintedTable, format: TableFormat): string | null {
  if (format !== 'pdf' && format !== 'docx') return null;
  const pageCount = estimatePageCount(table);
  if (pageCount <= MAX_UNCONFIRMED_PAGE_COUNT) return null;
  const slowStep = format === 'pdf' ? 'create' : 'open';
  return `This file will have about ${formatNumber(pageCount)} pages and will be slow to ${slowStep}. For a quicker export, untick the long fields or choose Excel.`;
}

/** Explains to the user why `format` cannot hold `table`. Returns `null` when it can. */
export function findFormatRefusal({ columns, rows }: Table, format: TableFormat): string | null {
  if (format !== 'xlsx') return null;
  const overlongColumn = columns.find((_, index) =>
    rows.some((row) => String(row[index]).length > MAX_XLSX_CELL_LENGTH),
  );
  return overlongColumn
    ? `An Excel cell holds up to ${formatNumber(MAX_XLSX_CELL_LENGTH)} characters, and one in ${overlongColumn.label} is longer. Untick that field or choose another format.`
    : null;
}
