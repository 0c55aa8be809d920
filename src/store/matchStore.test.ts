import { MAX_RESUME_COUNT } from '@/constants/limits';
import { buildJob, buildResume, buildSkillSection } from '@test/fixtures/builders';
import { createTestStores } from '@test/support/createTestStores';

import { selectJob, selectResume, selectResumes } from './recordSelectors';
import { RESUME_LIMIT_MESSAGE } from './resumeLibraryStore';

const resume = buildResume({ sections: [buildSkillSection(['Yoga', 'SQL'])] });
const job = buildJob({ description: 'SQL and Python', resumeId: resume.id });

async function setUpStores(resumes = [resume]) {
  const stores = await createTestStores({ resumes, jobs: [job] });
  return {
    ...stores.matchStore.getState(),
    ...stores.editorStore.getState(),
    getJob: () => selectJob(stores.recordStore.getState(), job.id),
    getSnackbar: () => stores.snackbarStore.getState().snackbar,
    listResumes: () => selectResumes(stores.recordStore.getState()),
    listSkills: (resumeId = resume.id) =>
      selectResume(stores.recordStore.getState(), resumeId)?.sections[0]?.entries.map((entry) =>
        'name' in entry ? entry.name : '',
      ),
  };
}

test('removes an added keyword on Undo', async () => {
  const { addKeyword, getSnackbar, listSkills } = await setUpStores();
  addKeyword(resume.id, 'Python');
  getSnackbar()?.action?.onPress();
  expect(listSkills()).toEqual(['Yoga', 'SQL']);
});

test('keeps a later edit when an added keyword is undone', async () => {
  const { addKeyword, editResume, getSnackbar, listResumes, listSkills } = await setUpStores();
  addKeyword(resume.id, 'Python');
  editResume(resume.id, (draft) => {
    draft.summary = 'Analyst';
  });
  getSnackbar()?.action?.onPress();
  expect([listResumes()[0]?.summary, listSkills()]).toEqual(['Analyst', ['Yoga', 'SQL']]);
});

test('stores a dismissed keyword on the job', async () => {
  const { dismissKeyword, getJob } = await setUpStores();
  dismissKeyword(job.id, 'Python');
  expect(getJob()?.dismissedKeywords).toEqual(['Python']);
});

test('restores a dismissed keyword', async () => {
  const { dismissKeyword, restoreKeyword, getJob } = await setUpStores();
  dismissKeyword(job.id, 'Python');
  restoreKeyword(job.id, 'Python');
  expect(getJob()?.dismissedKeywords).toEqual([]);
});

test('reorders the tailored copy and not the original', async () => {
  const { createTailoredCopy, listSkills } = await setUpStores();
  const copy = createTailoredCopy(resume.id, job.id);
  expect([listSkills(copy?.resumeId), listSkills()]).toEqual([
    ['SQL', 'Yoga'],
    ['Yoga', 'SQL'],
  ]);
});

test('links the tailored copy to the job', async () => {
  const { createTailoredCopy, getJob, listResumes } = await setUpStores();
  createTailoredCopy(resume.id, job.id);
  expect(listResumes().find(({ id }) => id === getJob()?.resumeId)?.parentId).toBe(resume.id);
});

test('gives each tailored copy its own title', async () => {
  const { createTailoredCopy } = await setUpStores();
  expect([1, 2].map(() => createTailoredCopy(resume.id, job.id)?.title)).toEqual([
    'Senior Data Analyst – Larkspur Health',
    'Senior Data Analyst – Larkspur Health (copy)',
  ]);
});

test('restores the previous link when the copy is discarded', async () => {
  const { createTailoredCopy, discardTailoredCopy, getJob, listResumes } = await setUpStores();
  const copy = createTailoredCopy(resume.id, job.id);
  if (copy) discardTailoredCopy(copy);
  expect([getJob()?.resumeId, listResumes().length]).toEqual([resume.id, 1]);
});

test('explains the resume limit instead of tailoring', async () => {
  const otherResumes = Array.from({ length: MAX_RESUME_COUNT - 1 }, () => buildResume());
  const { createTailoredCopy, getSnackbar } = await setUpStores([resume, ...otherResumes]);
  expect([createTailoredCopy(resume.id, job.id), getSnackbar()?.message]).toEqual([
    null,
    RESUME_LIMIT_MESSAGE,
  ]);
});
