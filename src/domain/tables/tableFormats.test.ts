import { layOutPrintedTable } from './layOutPrintedTable';
import type { Table } from './table.types';
import { findFormatRefusal, findLengthWarning, MAX_XLSX_CELL_LENGTH } from './tableFormats';

function buildTable(cellLength: number): Table {
  return {
    title: 'Jobs',
    columns: [{ label: 'Notes', kind: 'longText' }],
    rows: [['a'.repeat(cellLength)]],
  };
}

test('XLSX accepts a cell at the limit', () => {
  expect(findFormatRefusal(buildTable(MAX_XLSX_CELL_LENGTH), 'xlsx')).toBeNull();
});

test('XLSX refuses a longer cell and names its column', () => {
  expect(findFormatRefusal(buildTable(MAX_XLSX_CELL_LENGTH + 1), 'xlsx')).toContain('Notes');
});

test('CSV has no cell limit', () => {
  expect(findFormatRefusal(buildTable(MAX_XLSX_CELL_LENGTH + 1), 'csv')).toBeNull();
});

test.each([
  ['pdf', 20_000, null],
  ['pdf', 3_000_000, expect.stringContaining('about 400 pages')],
  ['csv', 3_000_000, null],
] as const)('%s with %i characters has the length warning %p', (format, textLength, expected) => {
  const columns: Table['columns'] = [
    { label: 'Company', kind: 'text' },
    { label: 'Notes', kind: 'longText' },
  ];
  const table = { title: 'Jobs', columns, rows: [['Alder', 'a'.repeat(textLength)]] };

  expect(findLengthWarning(layOutPrintedTable(table, '2027-01-11'), format)).toEqual(expected);
});
