import Papa from 'papaparse';

import type { Table, TableCell } from '@/domain/tables/table.types';

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@]/;
/** Separators that a spreadsheet may split an unquoted field at, besides the comma. */
const OTHER_SEPARATOR_PATTERN = /[;\t]/;

/** The country code of a cell that holds only a phone number, such as "+44 20 7946 0958". */
const COUNTRY_CODE_PATTERN = /^(\+\d{1,3})[ .-](?=[\d(][\d ().-]{5,20}$)/;

/** Writes a phone number as "(+44) 20 7946 0958", which is text without an apostrophe. */
function formatField(cell: TableCell): string | number {
  return typeof cell === 'string' ? cell.replace(COUNTRY_CODE_PATTERN, '($1) ') : (cell ?? '');
}

/** Text that a spreadsheet would run as a formula is prefixed with an apostrophe. */
export function createTableCsv({ columns, rows }: Table): string {
  const csv = Papa.unparse(
    [columns.map(({ label }) => label), ...rows.map((row) => row.map(formatField))],
    {
      escapeFormulae: FORMULA_PATTERN,
      // An unquoted empty field would make the row of a one-column table a blank line.
      quotes: (cell: unknown) =>
        cell === '' ? columns.length === 1 : OTHER_SEPARATOR_PATTERN.test(String(cell)),
    },
  );
  return BYTE_ORDER_MARK + csv;
}
