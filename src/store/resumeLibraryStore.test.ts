import { MAX_RESUME_COUNT } from '@/constants/limits';
import { listActiveRecords } from '@/domain/records/recordSets';
import { buildResume } from '@test/fixtures/builders';
import backupV1 from '@test/fixtures/formats/backup-v1.json';
import { ONE_PAGE_RESUME } from '@test/fixtures/sampleResumes';
import { createTestStores } from '@test/support/createTestStores';

import { LIVE_SCORE_DELAY_MS } from './lastScores';
import { selectResume } from './recordSelectors';

beforeEach(() => jest.useFakeTimers());

test.each([
  ['US', 'letter'],
  ['DE', 'a4'],
  [null, 'a4'],
])('a new resume in region %s uses %s paper', async (regionCode, paper) => {
  const { resumeLibraryStore, recordStore, services } = await createTestStores();
  services.device.regionCode = regionCode;
  const resumeId = resumeLibraryStore.getState().addResume({ title: 'Nurse' });
  expect(selectResume(recordStore.getState(), resumeId).style.paper).toBe(paper);
});

test('refuses a resume past the limit', async () => {
  const resumes = Array.from({ length: MAX_RESUME_COUNT }, () => buildResume());
  const { resumeLibraryStore } = await createTestStores({ resumes });
  expect(resumeLibraryStore.getState().addResume({ title: 'Nurse' })).toBeNull();
});

test('a duplicate has the content of its source and names it as parent', async () => {
  const { resumeLibraryStore, recordStore } = await createTestStores({
    resumes: [ONE_PAGE_RESUME],
  });
  const copyId = resumeLibraryStore.getState().duplicateResume(ONE_PAGE_RESUME);
  expect(selectResume(recordStore.getState(), copyId)).toMatchObject({
    parentId: ONE_PAGE_RESUME.id,
    sections: ONE_PAGE_RESUME.sections,
  });
});

test('undoing a deletion restores the content with a newer revision than the tombstone', async () => {
  const { resumeLibraryStore, recordStore, snackbarStore } = await createTestStores({
    resumes: [ONE_PAGE_RESUME],
  });
  resumeLibraryStore.getState().deleteResume(ONE_PAGE_RESUME.id);
  snackbarStore.getState().snackbar.action.onPress();
  expect(selectResume(recordStore.getState(), ONE_PAGE_RESUME.id)).toEqual({
    ...ONE_PAGE_RESUME,
    rev: 3,
    updatedAt: expect.any(String),
  });
});

test('deleting a resume deletes its summary draft and keeps the documents of jobs', async () => {
  const jobDocument = { ...backupV1.documents[0], resumeId: ONE_PAGE_RESUME.id };
  const { resumeLibraryStore, recordStore } = await createTestStores({
    resumes: [ONE_PAGE_RESUME],
    documents: [jobDocument, { ...jobDocument, id: 'draft', jobId: null }],
  });
  resumeLibraryStore.getState().deleteResume(ONE_PAGE_RESUME.id);
  expect(listActiveRecords(recordStore.getState().records.documents)).toEqual([jobDocument]);
});

test('lastScore follows an edit without a further revision', async () => {
  const { editorStore, recordStore } = await createTestStores({
    resumes: [{ ...ONE_PAGE_RESUME, lastScore: 100 }],
  });
  editorStore.getState().editResume(ONE_PAGE_RESUME.id, (draft) => (draft.sections = []));
  await jest.advanceTimersByTimeAsync(LIVE_SCORE_DELAY_MS);
  const { lastScore, rev } = selectResume(recordStore.getState(), ONE_PAGE_RESUME.id);
  expect(lastScore).toBeLessThan(60);
  expect(rev).toBe(2);
});
