import { formatNumber } from '@/utils/formatCount';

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
