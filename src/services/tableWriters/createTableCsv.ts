import Papa from 'papaparse';

import type { Table } from '@/domain/tables/table.types';

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@]/;
/** Separators that a spreadsheet may split an unquoted field at, besides the comma. */
const OTHER_SEPARATOR_PATTERN = /[;\t]/;

/** Text that a spreadsheet would run as a formula is prefixed with an apostrophe. */
export function createTableCsv({ columns, rows }: Table): string {
  const csv = Papa.unparse(
    [columns.map(({ label }) => label), ...rows.map((row) => row.map((cell) => cell ?? ''))],
    {
      escapeFormulae: FORMULA_PATTERN,
      // An unquoted empty field would make the row of a one-column table a blank line.
      quotes: (cell: unknown) =>
        cell === '' ? columns.length === 1 : OTHER_SEPARATOR_PATTERN.test(String(cell)),
    },
  );
  return BYTE_ORDER_MARK + csv;
}
