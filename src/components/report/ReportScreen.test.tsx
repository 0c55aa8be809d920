import { buildJob } from '@test/fixtures/builders';
import { buildResumeWithBullets } from '@test/fixtures/scoringFixtures';
import { advanceTime, renderApp } from '@test/support/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const resume = buildResumeWithBullets(['Responsible for training 12 analysts']);
const job = buildJob({ description: 'Requirements\n- SQL\n- Kubernetes' });
const reportUrl = `/resumes/${resume.id}/report`;

async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

test('an automatic fix applies in one tap and can be undone', async () => {
  await renderApp(reportUrl, { resumes: [resume] });
  await pressByRole('tab', /Fixes/);
  await pressByRole('button', 'Fix: Replace 1 weak phrase');
  expect(screen.getByText('Nothing to fix')).toBeOnTheScreen();

  await pressByRole('button', 'Undo');
  expect(screen.getByText('Replace 1 weak phrase')).toBeOnTheScreen();
});

test('picking a job shows the match, and No job returns to the score', async () => {
  await renderApp(reportUrl, { resumes: [resume], jobs: [job] });
  await pressByRole('button', /Match to a job/);
  await pressByRole('button', /Senior Data Analyst/);
  expect(screen.getByLabelText('Job match: 50%')).toBeOnTheScreen();

  await pressByRole('button', /Change job/);
  await pressByRole('button', 'No job');
  expect(screen.getByLabelText('ATS score: 89 out of 100')).toBeOnTheScreen();
});

test('a job without keywords explains why the Keywords category is not counted', async () => {
  await renderApp(`${reportUrl}?jobId=${job.id}`, {
    resumes: [resume],
    jobs: [{ ...job, description: '' }],
  });
  expect(screen.getByText(/once the posting has keywords/)).toBeOnTheScreen();
});

test('the report of an original offers the copy that the job uses', async () => {
  const copy = { ...resume, id: 'copy', parentId: resume.id, title: 'Tailored' };
  await renderApp(`${reportUrl}?jobId=${job.id}`, {
    resumes: [resume, copy],
    jobs: [{ ...job, resumeId: copy.id }],
  });
  await pressByRole('button', 'Show copy');
  expect(screen.getByText('Tailored')).toBeOnTheScreen();
  expect(screen.queryByText(/This report is for your original/)).toBeNull();
});

test('selecting another job moves the report from a tailored copy to the original', async () => {
  const copy = { ...resume, id: 'copy', parentId: resume.id, title: 'Tailored' };
  await renderApp(`/resumes/copy/report?jobId=${job.id}`, {
    resumes: [resume, copy],
    jobs: [{ ...job, resumeId: copy.id }, buildJob({ role: 'Planner' })],
  });
  await pressByRole('button', /Change job/);
  await pressByRole('button', /Planner/);
  expect(screen.getByText(/Showing your original/)).toBeOnTheScreen();
  expect(screen.queryByText('Tailored')).toBeNull();
});

test('the Parser view copies the plain text', async () => {
  const { services } = await renderApp(reportUrl, { resumes: [resume] });
  await pressByRole('tab', 'Parser view');
  await pressByRole('button', 'Copy text');
  expect(await services.device.readClipboardText()).toContain('Data Analyst | Fernhill Markets');
});
