import { layOutPrintedTable } from './layOutPrintedTable';
import { getTablePageSetup, renderTableHtml } from './renderTableHtml';
import type { ColumnKind } from './table.types';

const LONG_TEXT = 'Larkspur Health and Wellbeing Partnership';

function layOutRow(kinds: ColumnKind[], text = LONG_TEXT) {
  const columns = kinds.map((kind, index) => ({ label: `Field ${index}`, kind }));
  return layOutPrintedTable(
    { title: 'Jobs', columns, rows: [kinds.map(() => text)] },
    '2027-01-11',
  );
}

test.each([
  [3, false],
  [5, true],
])('%i wide columns have isLandscape %s', (columnCount, isLandscape) => {
  expect(layOutRow(Array(columnCount).fill('text')).isLandscape).toBe(isLandscape);
});

test('long text goes under its row', () => {
  expect(layOutRow(['text', 'longText']).rows).toEqual([
    { cells: [LONG_TEXT], details: [{ label: 'Field 1', text: LONG_TEXT }] },
  ]);
});

test('text columns that do not fit a landscape page go under their row', () => {
  const [row] = layOutRow(Array(7).fill('text')).rows;
  expect(row?.details.map(({ label }) => label)).toEqual(['Field 5', 'Field 6']);
});

test('a table of long text alone keeps one column', () => {
  expect(layOutRow(['longText']).columns).toMatchObject([{ widthShare: 1 }]);
});

test('a date is written with its month name', () => {
  expect(layOutRow(['date'], '2027-03-01').rows[0]?.cells).toEqual(['1 Mar 2027']);
});

test('markup in a cell is escaped in the HTML', () => {
  const table = layOutRow(['text', 'longText'], '<img src=x>');
  const html = renderTableHtml(table, getTablePageSetup(table, 'a4'));
  expect(html.match(/&lt;img src=x&gt;/g)).toHaveLength(2);
  expect(html).not.toContain('<img');
});
