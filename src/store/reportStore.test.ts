import { buildJob } from '@test/fixtures/builders';
import { buildCompleteResume, scoreResume } from '@test/fixtures/scoringFixtures';
import { createTestStores } from '@test/support/createTestStores';

import { listActiveRecords } from '@/domain/records/recordSets';

const resume = buildCompleteResume();
const job = buildJob();
const report = scoreResume(resume);
const subject = { resumeId: resume.id, jobId: null };

async function setUpStores() {
  const stores = await createTestStores({ resumes: [resume], jobs: [job] });
  const getRecords = () => stores.recordStore.getState().records;
  return {
    ...stores,
    ...stores.reportStore.getState(),
    listReports: () => listActiveRecords(getRecords().reports),
    getSummary: () => getRecords().resumes[resume.id]?.summary,
  };
}

beforeEach(() => jest.useFakeTimers());

test('a later report replaces the earlier one', async () => {
  const { saveReport, listReports } = await setUpStores();
  saveReport(subject, report);
  saveReport(subject, { ...report, total: 80 });
  expect(listReports()).toMatchObject([{ total: 80 }]);
});

test('each job has its own report', async () => {
  const { saveReport, listReports } = await setUpStores();
  saveReport(subject, report);
  saveReport({ ...subject, jobId: job.id }, report);
  expect(listReports().map(({ jobId }) => jobId)).toEqual([null, job.id]);
});

test('an unchanged report is not written again', async () => {
  const { saveReport, listReports } = await setUpStores();
  saveReport(subject, report);
  saveReport(subject, scoreResume(resume));
  expect(listReports()).toMatchObject([{ rev: 1 }]);
});

test('the Undo of an automatic edit does not discard a later edit', async () => {
  const { applyAutomaticEdit, editorStore, snackbarStore, getSummary } = await setUpStores();
  applyAutomaticEdit(resume.id, {
    confirmation: 'Done',
    apply: (draft) => Object.assign(draft, { headline: 'Analyst' }),
  });
  editorStore
    .getState()
    .editResume(resume.id, (draft) => Object.assign(draft, { summary: 'Later' }));
  snackbarStore.getState().snackbar?.action?.onPress();
  expect(getSummary()).toBe('Later');
  expect(snackbarStore.getState().snackbar?.message).toMatch(/has changed since/);
});
