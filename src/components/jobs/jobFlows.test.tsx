import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_JOB_COUNT } from '@/constants/limits';
import { selectJobs } from '@/store/recordSelectors';
import { buildJob } from '@test/fixtures/builders';
import { SAMPLE_POSTING } from '@test/fixtures/sampleJobs';
import { ONE_PAGE_RESUME } from '@test/fixtures/sampleResumes';
import { advanceTime, renderApp } from '@test/support/renderApp';

const job = buildJob({
  stage: 'applied',
  description: SAMPLE_POSTING,
  resumeId: ONE_PAGE_RESUME.id,
  followUpDate: '2027-01-10',
});
const seed = { jobs: [job], resumes: [ONE_PAGE_RESUME] };

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

describe('adding a job', () => {
  test('saves the fields proposed from a pasted posting', async () => {
    const { services, recordStore, getPathname } = await renderApp('/jobs');
    services.device.clipboardText = SAMPLE_POSTING;
    await pressButton('Add job');
    await pressButton('Paste posting');
    await pressButton('Add job');
    expect(selectJobs(recordStore.getState())).toMatchObject([
      {
        role: 'Senior Data Analyst',
        company: 'Larkspur Health',
        url: 'https://example.com/careers/4812',
      },
    ]);
    expect(getPathname()).toBe('/jobs');
  });

  test('does not replace a typed role with the proposed one', async () => {
    await renderApp('/jobs/new');
    await typeText('Role', 'Analytics Lead');
    await typeText('Job description', SAMPLE_POSTING);
    expect(screen.getByLabelText('Role')).toHaveDisplayValue('Analytics Lead');
  });

  test('points out a likely duplicate', async () => {
    await renderApp('/jobs/new', seed);
    await typeText('Job description', SAMPLE_POSTING);
    expect(screen.getByText(/You may have this one already/)).toBeOnTheScreen();
  });

  test('refuses an overlong description and keeps all of it', async () => {
    const { recordStore } = await renderApp('/jobs/new');
    const description = 'a'.repeat(20_001);
    await typeText('Job description', description);
    await pressButton('Add job');
    expect(screen.getByText(/the limit is 20,000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Job description')).toHaveDisplayValue(description);
    expect(selectJobs(recordStore.getState())).toEqual([]);
  });

  test('refuses the 501st job and keeps the form', async () => {
    await renderApp('/jobs/new', { jobs: Array.from({ length: MAX_JOB_COUNT }, () => buildJob()) });
    await typeText('Role', 'Nurse');
    await pressButton('Add job');
    expect(screen.getByText(/reached the limit of 500 jobs/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Role')).toHaveDisplayValue('Nurse');
  });

  test('adds the refused job once the oldest rejected one is deleted', async () => {
    const jobs = Array.from({ length: MAX_JOB_COUNT - 1 }, () => buildJob());
    const { recordStore } = await renderApp('/jobs/new', {
      jobs: [...jobs, buildJob({ stage: 'rejected' })],
    });
    await typeText('Role', 'Nurse');
    for (const name of ['View oldest', /^More options/, /Delete job/, 'Add job'])
      await pressButton(name);
    expect(selectJobs(recordStore.getState()).slice(jobs.length)).toMatchObject([
      { role: 'Nurse' },
    ]);
  });

  test('asks before it discards typed text', async () => {
    await renderApp('/jobs');
    await pressButton('Add job');
    await typeText('Role', 'Nurse');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Role')).toHaveDisplayValue('Nurse');
  });
});

describe('the board', () => {
  test('moves a job by its menu and undoes the move', async () => {
    await renderApp('/jobs', seed);
    await pressButton(/^Move or delete/);
    await pressButton('Move to Offer');
    expect(screen.getByRole('tab', { name: 'Offer, 1 job' })).toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByRole('tab', { name: 'Applied, 1 job' })).toBeOnTheScreen();
  });

  test('follows the last job of a stage to its new stage', async () => {
    await renderApp('/jobs', seed);
    await pressButton(/^Move or delete/);
    await pressButton('Move to Interview');
    expect(screen.getByRole('tab', { name: 'Interview, 1 job' })).toBeSelected();
  });

  test('shows the stage that has the search result', async () => {
    await renderApp('/jobs', { jobs: [job, buildJob({ company: 'Rowan Labs', stage: 'offer' })] });
    await pressButton('Search');
    await typeText('Search jobs', 'rowan');
    expect(screen.getByRole('tab', { name: 'Offer, 1 job' })).toBeSelected();
  });

  test('removes the banner when the follow-up is snoozed', async () => {
    const { services } = await renderApp('/jobs', seed);
    await pressButton(/1 follow-up due/);
    await pressButton(/^Snooze/);
    await pressButton(/In a week/);
    expect(screen.queryByText('1 follow-up due')).toBeNull();
    expect(services.notifications.reminders).toMatchObject([{ jobId: job.id }]);
  });

  test('undoes a completed follow-up inside the list', async () => {
    const jobs = [job, { ...job, id: 'other', role: 'Nurse' }];
    const { recordStore } = await renderApp('/jobs', { jobs });
    await pressButton(/2 follow-ups due/);
    await pressButton(/^Done: Nurse/);
    expect(screen.getByText(/Followed up/)).toBeOnTheScreen();
    await pressButton(/^Undo: Nurse/);
    expect(selectJobs(recordStore.getState())).toMatchObject(
      jobs.map(({ followUpDate }) => ({ followUpDate })),
    );
  });

  test('returns to the board from the job of a tapped reminder', async () => {
    const { services, getPathname } = await renderApp('/', seed);
    act(() => services.notifications.tapReminder(job.id));
    await advanceTime(0);
    await pressButton('Back');
    expect(getPathname()).toBe('/jobs');
  });

  test('opens the job of a tapped reminder', async () => {
    const { services, getPathname } = await renderApp('/jobs', seed);
    act(() => services.notifications.tapReminder(job.id));
    expect(getPathname()).toBe(`/jobs/${job.id}`);
  });
});

describe('job detail', () => {
  test('labels the likelihood as an estimate', async () => {
    await renderApp(`/jobs/${job.id}`, seed);
    await advanceTime(0);
    expect(screen.getByLabelText(/^Interview likelihood: (Low|Medium|High)$/)).toBeOnTheScreen();
    expect(screen.getByText(/^An estimate/)).toBeOnTheScreen();
  });

  test('has no likelihood without a linked resume', async () => {
    await renderApp(`/jobs/${job.id}`, { jobs: [job] });
    expect(screen.getByLabelText('Interview likelihood: not available')).toBeOnTheScreen();
  });

  test('opens the report of the linked resume from Match', async () => {
    const { getPathname } = await renderApp(`/jobs/${job.id}`, seed);
    await pressButton('Match');
    expect(getPathname()).toBe(`/resumes/${ONE_PAGE_RESUME.id}/report`);
  });

  test('adds a note to the history', async () => {
    await renderApp(`/jobs/${job.id}`, seed);
    await pressButton('Add note');
    await typeText('Note', 'Jo prefers email.');
    await pressButton('Save');
    expect(screen.getByText('Jo prefers email.')).toBeOnTheScreen();
  });

  test('sets the follow-up to a day of the next month', async () => {
    const { recordStore } = await renderApp(`/jobs/${job.id}`, seed);
    for (const name of [/Sun 10 Jan/, 'Choose a date', 'Next month', 'Monday 1 February 2027'])
      await pressButton(name);
    expect(selectJobs(recordStore.getState())).toMatchObject([{ followUpDate: '2027-02-01' }]);
  });

  test('offers no future date for a note', async () => {
    await renderApp(`/jobs/${job.id}`, seed);
    await pressButton('Add note');
    await pressButton(/^Date:/);
    expect(screen.getByRole('button', { name: /, today/ })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Sunday 31 January 2027' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('deletes a mistaken move from the history', async () => {
    await renderApp(`/jobs/${job.id}`, seed);
    for (const name of [/change stage/, 'Move to Offer', /Moved to Offer/, 'Delete']) {
      await pressButton(name);
    }
    expect(screen.queryByRole('button', { name: /Moved to Offer/ })).toBeNull();
  });

  test('returns to the board after a deletion, which undo reverts', async () => {
    await renderApp('/jobs', seed);
    fireEvent.press(screen.getByText(job.role));
    await advanceTime(0);
    await pressButton(/^More options/);
    await pressButton(/Delete job/);
    expect(screen.getByText('Add your first job')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByRole('tab', { name: 'Applied, 1 job' })).toBeOnTheScreen();
  });

  test('shows an edit after it is saved', async () => {
    await renderApp(`/jobs/${job.id}`, seed);
    await pressButton('Edit job');
    await typeText('Salary', '£48,000');
    await pressButton('Save');
    expect(screen.getByText('£48,000')).toBeOnTheScreen();
  });
});

test('analytics lists a skill that the linked resume lacks', async () => {
  await renderApp('/analytics', seed);
  await advanceTime(0);
  expect(screen.getByLabelText('Snowflake: 1 of 1 job')).toBeOnTheScreen();
});
