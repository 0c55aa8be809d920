import { utils, write, type CellObject } from 'xlsx';

import { countCalendarDays } from '@/domain/dates/calendarDates';
import { measureColumn } from '@/domain/tables/measureColumn';
import type { Table, TableCell, TableColumn } from '@/domain/tables/table.types';

/** Day 0 of spreadsheet date serial numbers. */
const SERIAL_DATE_EPOCH = '1899-12-30';
const MAX_COLUMN_WIDTH = 60;
/** Leaves room for the filter button. */
const COLUMN_PADDING_WIDTH = 4;
/** A spreadsheet decodes `_x0041_` as a character code unless its underscore is escaped. */
const CHARACTER_CODE_PATTERN = /_(?=x[\da-f]{4}_)/gi;

function createCell(cell: TableCell | undefined, { kind }: TableColumn): CellObject | null {
  if (typeof cell === 'number') return { t: 'n', v: cell };
  if (!cell) return null;
  // A serial number is used because xlsx converts a Date through the device's time zone.
  if (kind === 'date') {
    return { t: 'n', v: countCalendarDays(SERIAL_DATE_EPOCH, cell), z: 'd mmm yyyy' };
  }
  return { t: 's', v: cell.replace(CHARACTER_CODE_PATTERN, '_x005F_') };
}

export function createTableXlsx(table: Table): Uint8Array {
  const { title, columns, rows } = table;
  const sheet = utils.aoa_to_sheet([
    columns.map(({ label }) => label),
    ...rows.map((row) => columns.map((column, index) => createCell(row[index], column))),
  ]);
  sheet['!cols'] = columns.map((column, index) => {
    const textWidth = Math.max(column.label.length, measureColumn(table, column, index));
    return { wch: Math.min(MAX_COLUMN_WIDTH, textWidth + COLUMN_PADDING_WIDTH) };
  });
  sheet['!autofilter'] = {
    ref: utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: columns.length - 1 }),
  };
  const workbook = utils.book_new();
  utils.book_append_sheet(workbook, sheet, title);
  // Numbers and the iOS preview need the shared string table that `bookSST` writes.
  return new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true }));
}
