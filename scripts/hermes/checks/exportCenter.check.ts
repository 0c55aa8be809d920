import mammoth from 'mammoth';
import { read } from 'xlsx';

import { createEmptyRecordSet, indexById } from '@/domain/records/recordSets';
import { layOutPrintedTable } from '@/domain/tables/layOutPrintedTable';
import { TABLE_ENTITIES } from '@/domain/tables/tableEntities';
import { createTableCsv } from '@/services/tableWriters/createTableCsv';
import { createTableDocx } from '@/services/tableWriters/createTableDocx';
import { createTableXlsx } from '@/services/tableWriters/createTableXlsx';
import { buildJob } from '@test/fixtures/builders';

import { assertEqual } from '../assertEqual';

const COMPANY = 'Müller 林 🎉';

export async function run(): Promise<void> {
  const jobs = indexById([buildJob({ company: COMPANY, followUpDate: '2027-03-01' })]);
  const records = { ...createEmptyRecordSet(), jobs };
  const table = TABLE_ENTITIES.jobs.buildTable(records, ['Company', 'Follow-up date']);
  assertEqual(
    'CSV',
    createTableCsv(table),
    `\uFEFFCompany,Follow-up date\r\n${COMPANY},2027-03-01`,
  );

  const sheet = read(createTableXlsx(table)).Sheets.Jobs;
  assertEqual('XLSX row', [sheet?.A2.v, sheet?.B2.w], [COMPANY, '1 Mar 2027']);

  const docx = await createTableDocx(layOutPrintedTable(table, '2027-01-11'), 'a4');
  const { value } = await mammoth.extractRawText({ arrayBuffer: docx.slice().buffer });
  assertEqual('DOCX row', value.trim().split('\n\n').slice(-2), [COMPANY, '1 Mar 2027']);
}
