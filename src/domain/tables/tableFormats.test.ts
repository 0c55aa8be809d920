import type { Table } from './table.types';
import { findFormatRefusal, MAX_XLSX_CELL_LENGTH } from './tableFormats';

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
