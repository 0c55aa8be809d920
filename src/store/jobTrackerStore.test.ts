import { MAX_JOB_COUNT } from '@/constants/limits';
import { getTemplate } from '@/data/templates';
import { toCalendarDate } from '@/domain/dates/calendarDates';
import { listActiveRecords } from '@/domain/records/recordSets';
import { calculateAtsReport } from '@/domain/scoring/calculateAtsReport';
import type { Job } from '@/types/job.types';
import { buildJob, buildResume, TEST_TIMESTAMP } from '@test/fixtures/builders';
import { createTestStores } from '@test/support/createTestStores';

import { selectJob, selectJobs } from './recordSelectors';

const resume = buildResume();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function setUpTracker(overrides: Partial<Job> = {}) {
  const job = buildJob({ resumeId: resume.id, ...overrides });
  const stores = await createTestStores({ jobs: [job], resumes: [resume] });
  const getRecords = () => stores.recordStore.getState().records;
  return {
    ...stores,
    ...stores.jobTrackerStore.getState(),
    jobId: job.id,
    getRecords,
    getJob: (jobId: string | null = job.id) => selectJob(stores.recordStore.getState(), jobId),
    listEvents: () => listActiveRecords(getRecords().jobEvents),
    pressUndo: () => stores.snackbarStore.getState().snackbar?.action?.onPress(),
  };
}

describe('addJob', () => {
  test('logs the stage that the job starts in', async () => {
    const { addJob, listEvents } = await setUpTracker();
    const jobId = addJob({ role: 'Nurse', stage: 'applied' });
    expect(listEvents()).toMatchObject([{ jobId, type: 'created', to: 'applied' }]);
  });

  test('copies the resume of a job that starts in Applied', async () => {
    const { addJob, getJob } = await setUpTracker();
    const jobId = addJob({ role: 'Nurse', stage: 'applied', resumeId: resume.id });
    expect(getJob(jobId)?.sentResume?.id).toBe(resume.id);
  });

  test('refuses the 501st job', async () => {
    const jobs = Array.from({ length: MAX_JOB_COUNT }, () => buildJob());
    const { jobTrackerStore, recordStore } = await createTestStores({ jobs });
    expect(jobTrackerStore.getState().addJob({ role: 'Nurse' })).toBeNull();
    expect(selectJobs(recordStore.getState())).toHaveLength(MAX_JOB_COUNT);
  });
});

describe('moveJob', () => {
  test('logs the move and plays a haptic', async () => {
    const { moveJob, jobId, listEvents, services } = await setUpTracker();
    moveJob(jobId, 'applied');
    expect(listEvents()).toMatchObject([{ type: 'stageChange', from: 'wishlist', to: 'applied' }]);
    expect(services.device.haptics).toEqual(['drop']);
  });

  test.each(['offer', 'rejected'] as const)('clears the follow-up in %s', async (stage) => {
    const { moveJob, jobId, getJob } = await setUpTracker({
      stage: 'applied',
      followUpDate: '2027-03-01',
    });
    moveJob(jobId, stage);
    expect(getJob()?.followUpDate).toBeNull();
  });

  test('keeps the sent copy through later edits and moves', async () => {
    const { moveJob, jobId, getJob, recordStore } = await setUpTracker();
    moveJob(jobId, 'applied');
    recordStore.getState().saveRecords({ resumes: [{ ...resume, summary: 'Edited later.' }] });
    moveJob(jobId, 'interview');
    moveJob(jobId, 'applied');
    expect(getJob()?.sentResume?.summary).toBe('');
  });

  test('undo restores the stage and the follow-up and removes the event', async () => {
    const before = { stage: 'applied', followUpDate: '2027-03-01' } as const;
    const { moveJob, jobId, getJob, listEvents, pressUndo } = await setUpTracker(before);
    moveJob(jobId, 'rejected');
    pressUndo();
    expect(getJob()).toMatchObject(before);
    expect(listEvents()).toEqual([]);
  });

  test('undo keeps a follow-up set after the move', async () => {
    const { moveJob, setFollowUpDate, jobId, getJob, pressUndo } = await setUpTracker({
      stage: 'applied',
    });
    moveJob(jobId, 'interview');
    await setFollowUpDate(jobId, '2027-03-01');
    pressUndo();
    expect(getJob()).toMatchObject({ stage: 'applied', followUpDate: '2027-03-01' });
  });

  test('undo keeps an edit made after the move', async () => {
    const { moveJob, updateJob, jobId, getJob, pressUndo } = await setUpTracker();
    moveJob(jobId, 'applied');
    updateJob(jobId, { notes: 'Ask for Jo' });
    pressUndo();
    expect(getJob()).toMatchObject({ stage: 'wishlist', notes: 'Ask for Jo' });
  });
});

describe('deleteJob', () => {
  async function setUpDeletion() {
    const tracker = await setUpTracker();
    const { jobId, recordStore, getRecords } = tracker;
    tracker.addNote(jobId, { date: '2027-01-11', note: 'Ask for Jo' });
    const links = { jobId, resumeId: resume.id, createdAt: TEST_TIMESTAMP };
    const report = calculateAtsReport(resume, getTemplate(resume.templateId));
    recordStore.getState().saveRecords({
      documents: [
        { ...links, id: 'letter', kind: 'coverLetter', text: 'Dear Jo', source: 'rules' },
      ],
      reports: [
        {
          ...links,
          id: 'report',
          total: report.total,
          categories: report.categories,
          matched: [],
          missing: [],
          fixes: [],
        },
      ],
    });
    const countRecords = () =>
      (['jobs', 'jobEvents', 'reports', 'documents'] as const).map(
        (name) => listActiveRecords<{ deleted?: boolean }>(getRecords()[name]).length,
      );
    return { ...tracker, countRecords };
  }

  test('deletes the events, reports and documents too', async () => {
    const { deleteJob, jobId, countRecords } = await setUpDeletion();
    deleteJob(jobId);
    expect(countRecords()).toEqual([0, 0, 0, 0]);
  });

  test('undo restores every record with its text', async () => {
    const { deleteJob, jobId, countRecords, getRecords, pressUndo } = await setUpDeletion();
    deleteJob(jobId);
    pressUndo();
    expect(countRecords()).toEqual([1, 1, 1, 1]);
    expect(getRecords().documents.letter?.text).toBe('Dear Jo');
  });
});

test('completeFollowUp clears the date and logs it', async () => {
  const { completeFollowUp, jobId, getJob, listEvents } = await setUpTracker({
    stage: 'applied',
    followUpDate: '2027-01-11',
  });
  completeFollowUp(jobId);
  expect(getJob()?.followUpDate).toBeNull();
  expect(listEvents()).toMatchObject([{ type: 'followUpDone' }]);
});

test('setFollowUpDate keeps the date when notifications are refused', async () => {
  const { setFollowUpDate, jobId, getJob, services, snackbarStore } = await setUpTracker();
  services.notifications.isPermitted = false;
  await setFollowUpDate(jobId, '2027-03-01');
  expect(getJob()?.followUpDate).toBe('2027-03-01');
  expect(snackbarStore.getState().snackbar?.message).toContain('Notifications are off');
});

test('correctEvent changes the date and the note of a move', async () => {
  const { moveJob, correctEvent, jobId, listEvents } = await setUpTracker();
  moveJob(jobId, 'applied');
  correctEvent(listEvents()[0]?.id ?? '', { date: '2026-12-20', note: 'By referral' });
  expect(listEvents().map(({ at, note }) => [toCalendarDate(at), note])).toEqual([
    ['2026-12-20', 'By referral'],
  ]);
});
