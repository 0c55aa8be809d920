import { fireEvent, screen, within } from '@testing-library/react-native';

import { selectJob } from '@/store/recordSelectors';
import {
  buildEntry,
  buildJob,
  buildResume,
  buildSection,
  buildSkillSection,
} from '@test/fixtures/builders';
import { renderApp } from '@test/support/renderApp';

const resume = buildResume({
  sections: [buildSection('experience', [buildEntry({ bullets: ['Tuned SQL queries'] })])],
});
const betterResume = buildResume({
  title: 'Analyst',
  sections: [buildSkillSection(['SQL', 'dbt'])],
});
const job = buildJob({ description: 'SQL and dbt are required. Looker is a plus.' });
const seed = { resumes: [resume, betterResume], jobs: [job] };

const renderReport = () => renderApp(`/resumes/${resume.id}/report?jobId=${job.id}`, seed);
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('lists a preferred keyword apart', async () => {
  await renderReport();
  expect(within(screen.getByLabelText('Preferred')).getByRole('button')).toHaveAccessibleName(
    'Add Looker',
  );
});

test('adds nothing when the confirmation is cancelled', async () => {
  await renderReport();
  pressButton('Add dbt');
  pressButton('Cancel');
  expect(screen.getByRole('button', { name: 'Add dbt' })).toBeOnTheScreen();
});

test('shows where the resume says a matched keyword', async () => {
  await renderReport();
  pressButton('SQL, matched');
  expect(screen.getByText('Tuned SQL queries')).toBeOnTheScreen();
});

test('restores a dismissed keyword', async () => {
  await renderReport();
  pressButton('Add dbt');
  pressButton('Dismiss for this job');
  expect(screen.queryByRole('button', { name: 'Add dbt' })).toBeNull();
  pressButton('Restore dbt');
  expect(screen.getByRole('button', { name: 'Add dbt' })).toBeOnTheScreen();
});

test('links the first resume of the ranking, which is the best match', async () => {
  const { recordStore } = await renderApp(`/jobs/${job.id}/resumes`, seed);
  const [firstButton] = screen.getAllByRole('button', { name: 'Use for this job' });
  if (firstButton) fireEvent.press(firstButton);
  expect(selectJob(recordStore.getState(), job.id)?.resumeId).toBe(betterResume.id);
});

test('links a resume to a job without keywords', async () => {
  const blankJob = buildJob({ description: '' });
  await renderApp(`/jobs/${blankJob.id}/resumes`, { resumes: [resume], jobs: [blankJob] });
  pressButton('Use for this job');
  expect(screen.getByText('Linked to this job')).toBeOnTheScreen();
});
