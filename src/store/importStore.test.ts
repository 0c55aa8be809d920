import { MAX_RESUME_COUNT } from '@/constants/limits';
import { MAX_IMPORT_FILE_SIZE } from '@/domain/parsing/ImportError';
import { buildResume } from '@test/fixtures/builders';
import { RESUME_TEXT, UNKNOWN_SECTION_TEXT } from '@test/fixtures/import/resumeText';
import { type TestStores, createTestStores } from '@test/support/createTestStores';

import { selectResumes } from './recordSelectors';

const listResumes = ({ recordStore }: TestStores) => selectResumes(recordStore.getState());

async function importFile({ services, importStore }: TestStores, text: string, size = text.length) {
  await importStore
    .getState()
    .importFile({ ...(await services.fileStore.save('cv.txt', text)), size });
}

test('saves nothing before the import is confirmed', async () => {
  const stores = await createTestStores();
  await importFile(stores, RESUME_TEXT);
  expect(stores.importStore.getState().review?.resume.contact.email).toBe('ines@example.com');
  expect(listResumes(stores)).toEqual([]);
});

test('saves the corrected resume under its latest job title', async () => {
  const stores = await createTestStores();
  await importFile(stores, RESUME_TEXT);
  const { editReview, confirmImport } = stores.importStore.getState();
  editReview((draft) => {
    draft.contact.name = 'Inés Muñoz';
  });
  const id = confirmImport();
  expect(listResumes(stores)).toMatchObject([
    { id, title: 'Depot Supervisor', contact: { name: 'Inés Muñoz' } },
  ]);
});

test('refuses to confirm while a note is unplaced', async () => {
  const stores = await createTestStores();
  await importFile(stores, RESUME_TEXT + UNKNOWN_SECTION_TEXT);
  expect(stores.importStore.getState().confirmImport()).toBeNull();
});

test.each([
  ['custom', [{ type: 'custom', title: 'Giving Back' }]],
  ['volunteering', [{ type: 'volunteering' }]],
  ['discard', []],
] as const)('applies the placement %s to a note', async (placement, addedSections) => {
  const stores = await createTestStores();
  await importFile(stores, RESUME_TEXT + UNKNOWN_SECTION_TEXT);
  const { review, setPlacement, confirmImport } = stores.importStore.getState();
  setPlacement(review?.notes[0]?.id ?? '', placement);
  confirmImport();
  expect(listResumes(stores)[0]?.sections.slice(3)).toMatchObject(addedSections);
});

test('keeps the review at the resume limit', async () => {
  const stores = await createTestStores({
    resumes: Array.from({ length: MAX_RESUME_COUNT }, () => buildResume()),
  });
  await importFile(stores, RESUME_TEXT);
  expect(stores.importStore.getState().confirmImport()).toBeNull();
  expect(stores.importStore.getState().review).not.toBeNull();
});

test('refuses a large file without reading it', async () => {
  const stores = await createTestStores();
  const readFile = jest.spyOn(stores.services.fileStore, 'read');
  await importFile(stores, RESUME_TEXT, MAX_IMPORT_FILE_SIZE + 1);
  expect(stores.importStore.getState().failure).toBe('tooLarge');
  expect(readFile).not.toHaveBeenCalled();
});

test('ignores the result of a cancelled import', async () => {
  const { importStore } = await createTestStores();
  const importPromise = importStore.getState().importText(RESUME_TEXT);
  importStore.getState().cancelImport();
  await importPromise;
  expect(importStore.getState()).toMatchObject({ review: null, progress: null, failure: null });
});

test('removes the copy of the picked file', async () => {
  const stores = await createTestStores();
  await importFile(stores, RESUME_TEXT);
  expect(await stores.services.fileStore.list()).toEqual([]);
});
