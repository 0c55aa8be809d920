import { buildJob, buildResume, TEST_CONTEXT } from '@test/fixtures/builders';
import { buildCompleteResume, scoreResume } from '@test/fixtures/scoringFixtures';

import { createEmptyRecordSet, indexById } from '@/domain/records/recordSets';
import { createReportRecord } from '@/domain/scoring/createReportRecord';
import type { Job } from '@/types/job.types';
import type { RecordSet } from '@/types/records.types';

import { ENTITY_NAMES, TABLE_ENTITIES } from './tableEntities';

function buildJobRows(jobs: Job[], labels: string[], records: Partial<RecordSet> = {}) {
  const recordSet = { ...createEmptyRecordSet(), jobs: indexById(jobs), ...records };
  return TABLE_ENTITIES.jobs.buildTable(recordSet, labels).rows;
}

test.each(ENTITY_NAMES)('the fields of %s have unique labels that include the defaults', (name) => {
  const { fieldLabels, defaultLabels } = TABLE_ENTITIES[name];
  expect(new Set([...fieldLabels, ...defaultLabels]).size).toBe(fieldLabels.length);
});

test('has the selected columns in field order', () => {
  expect(buildJobRows([buildJob()], ['Stage', 'Company'])).toEqual([
    ['Larkspur Health', 'Wishlist'],
  ]);
});

test('lists the newest job first and omits deleted jobs', () => {
  const jobs = [
    buildJob({ company: 'Older', createdAt: '2026-01-01T12:00:00Z' }),
    buildJob({ company: 'Deleted', deleted: true }),
    buildJob({ company: 'Newer' }),
  ];
  expect(buildJobRows(jobs, ['Company'])).toEqual([['Newer'], ['Older']]);
});

test('a wishlist job has no application date', () => {
  const createdAt = new Date(2027, 0, 5, 23, 30).toISOString();
  const jobs = [buildJob({ createdAt }), buildJob({ createdAt, stage: 'applied' })];
  expect(buildJobRows(jobs, ['Date applied'])).toEqual([[null], ['2027-01-05']]);
});

test('names the sent copy of a deleted resume', () => {
  const job = buildJob({ resumeId: 'deleted', sentResume: buildResume({ title: 'Analyst v2' }) });
  expect(buildJobRows([job], ['Linked resume'])).toEqual([['Analyst v2']]);
});

test('removes the characters that XML forbids and keeps emoji and line breaks', () => {
  const job = buildJob({ notes: ' a\u0000b\uD83D 🎉\r\nc\vd ' });
  expect(buildJobRows([job], ['Notes'])).toEqual([['ab 🎉\nc\nd']]);
});

test('a resume has its current score', () => {
  const resumes = indexById([buildCompleteResume(undefined, { lastScore: 40 })]);
  const table = TABLE_ENTITIES.resumes.buildTable({ ...createEmptyRecordSet(), resumes }, [
    'ATS score',
  ]);
  expect(table.rows).toEqual([[100]]);
});

test('omits the report of a deleted job', () => {
  const resume = buildCompleteResume();
  const [job, deletedJob] = [buildJob(), buildJob({ deleted: true })];
  const reports = [job.id, deletedJob.id, null].map((jobId) =>
    createReportRecord(scoreResume(resume), { resumeId: resume.id, jobId }, TEST_CONTEXT.getNow()),
  );
  const records = {
    ...createEmptyRecordSet(),
    resumes: indexById([resume]),
    jobs: indexById([job, deletedJob]),
    reports: indexById(reports),
  };
  expect(TABLE_ENTITIES.reports.buildTable(records, ['Job', 'Total score']).rows).toEqual([
    ['Senior Data Analyst at Larkspur Health', 100],
    [null, 100],
  ]);
});
