import mammoth from 'mammoth';
import { read } from 'xlsx';

import { layOutPrintedTable } from '@/domain/tables/layOutPrintedTable';
import type { ColumnKind, Table, TableCell } from '@/domain/tables/table.types';

import { createTableCsv } from './createTableCsv';
import { createTableDocx } from './createTableDocx';
import { createTableXlsx } from './createTableXlsx';

const COMPANY = 'Müller, Finch & "Sons"';
const NOTES = '=2 calls booked\nAsk about <remote> days';
const JOB_TABLE: Table = {
  title: 'Jobs',
  columns: [
    { label: 'Company', kind: 'text' },
    { label: 'Stage', kind: 'text' },
    { label: 'Notes', kind: 'longText' },
  ],
  rows: [[COMPANY, 'Applied', NOTES]],
};

function buildOneCellTable(cell: TableCell, kind: ColumnKind = 'text'): Table {
  return { title: 'Jobs', columns: [{ label: 'Value', kind }], rows: [[cell]] };
}

function readSheet(table: Table) {
  return read(createTableXlsx(table), { cellNF: true }).Sheets.Jobs;
}

describe('CSV', () => {
  test('keeps accents, quotes and line breaks in one record after a byte order mark', () => {
    expect(createTableCsv(JOB_TABLE)).toBe(
      '\uFEFFCompany,Stage,Notes\r\n' +
        `"Müller, Finch & ""Sons""",Applied,"'=2 calls booked\nAsk about <remote> days"`,
    );
  });

  test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])('writes %s as text', (text) => {
    expect(createTableCsv(buildOneCellTable(text))).toContain(`"'${text}"`);
  });

  test.each([
    ['+44 20 7946 0958', '(+44) 20 7946 0958'],
    ['+1-901-555-0128', '(+1) 901-555-0128'],
    ['+442079460958', `"'+442079460958"`],
    ['+1 234567+SUM(A1)', `"'+1 234567+SUM(A1)"`],
  ])('writes the phone field %s as %s', (text, expectedField) => {
    expect(createTableCsv(buildOneCellTable(text))).toBe(`\uFEFFValue\r\n${expectedField}`);
  });

  test('quotes a field with a semicolon', () => {
    expect(createTableCsv(buildOneCellTable('a;=1+1'))).toContain('"a;=1+1"');
  });

  test('keeps the row of an empty cell in a one-column table', () => {
    expect(createTableCsv(buildOneCellTable(null))).toBe('\uFEFFValue\r\n""');
  });
});

describe('XLSX', () => {
  test('stores text that starts with = as a string, unchanged', () => {
    const sheet = readSheet(JOB_TABLE);
    expect(sheet?.A2).toMatchObject({ t: 's', v: COMPANY });
    expect(sheet?.C2).toMatchObject({ t: 's', v: NOTES });
    expect(sheet?.C2).not.toHaveProperty('f');
  });

  test('stores a date as a whole serial number with a date format', () => {
    expect(readSheet(buildOneCellTable('2027-03-01', 'date'))?.A2).toMatchObject({
      t: 'n',
      v: 46447,
      w: '1 Mar 2027',
    });
  });

  test('stores a score of 0 as a number', () => {
    expect(readSheet(buildOneCellTable(0, 'number'))?.A2).toMatchObject({ t: 'n', v: 0 });
  });

  test('keeps text that looks like an escaped character', () => {
    expect(readSheet(buildOneCellTable('a_x0041_b'))?.A2.v).toBe('a_x0041_b');
  });
});

test('DOCX holds a table with the text as typed', async () => {
  const bytes = await createTableDocx(layOutPrintedTable(JOB_TABLE, '2027-01-11'), 'a4');
  const { value: html } = await mammoth.convertToHtml({ buffer: Buffer.from(bytes) });
  expect(html).toContain('<td><p>Müller, Finch &amp; "Sons"</p></td>');
  expect(html).toContain('=2 calls booked<br />Ask about &lt;remote&gt; days');
});
