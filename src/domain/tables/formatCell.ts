import { format } from 'date-fns/format';

import { parseCalendarDate } from '@/domain/dates/calendarDates';

import type { TableCell, TableColumn } from './table.types';

/** The text of a cell for a person to read. A date is written as "14 Jan 2027". */
export function formatCell(cell: TableCell | undefined, { kind }: TableColumn): string {
  const text = String(cell ?? '');
  return kind === 'date' && text ? format(parseCalendarDate(text), 'd MMM yyyy') : text;
}
