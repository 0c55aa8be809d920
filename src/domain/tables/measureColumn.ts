import { formatCell } from './formatCell';
import type { Table, TableColumn } from './table.types';

/** The length of the longest cell of a column, header excluded, in characters. */
export function measureColumn({ rows }: Table, column: TableColumn, columnIndex: number): number {
  return rows.reduce(
    (maxLength, row) => Math.max(maxLength, formatCell(row[columnIndex], column).length),
    0,
  );
}
