import { buildJob } from '@test/fixtures/builders';
import { buildResumeWithBullets } from '@test/fixtures/scoringFixtures';
import { advanceTime, renderApp } from '@test/support/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const resume = buildResumeWithBullets(['Responsible for training 12 analysts']);
const job = buildJob({ description: 'Requirements\n- SQL\n- Kubernetes' });
const reportUrl = `/resumes/${resume.id}/report`;

async function press(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

test('an automatic fix applies in one tap and can be undone', async () => {
  await renderApp(reportUrl, { resumes: [resume] });
  await press('tab', /Fixes/);
  await press('button', 'Fix: Replace 1 weak phrase');
  expect(screen.getByText('Nothing to fix')).toBeOnTheScreen();

  await press('button', 'Undo');
  expect(screen.getByText('Replace 1 weak phrase')).toBeOnTheScreen();
});

test('picking a job shows the match, and No job returns to the score', async () => {
  await renderApp(reportUrl, { resumes: [resume], jobs: [job] });
  await press('button', /Match to a job/);
  await press('button', /Senior Data Analyst/);
  expect(screen.getByLabelText('Job match: 50%')).toBeOnTheScreen();

  await press('button', /Change job/);
  await press('button', 'No job');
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
  await press('button', 'Show copy');
  expect(screen.getByText('Tailored')).toBeOnTheScreen();
  expect(screen.queryByText(/This report is for your original/)).toBeNull();
});

test('selecting another job moves the report from a tailored copy to the original', async () => {
  const copy = { ...resume, id: 'copy', parentId: resume.id, title: 'Tailored' };
  await renderApp(`/resumes/copy/report?jobId=${job.id}`, {
    resumes: [resume, copy],
    jobs: [{ ...job, resumeId: copy.id }, buildJob({ role: 'Planner' })],
  });
  await press('button', /Change job/);
  await press('button', /Planner/);
  expect(screen.getByText(/Showing your original/)).toBeOnTheScreen();
  expect(screen.queryByText('Tailored')).toBeNull();
});

test('the Parser view copies the plain text', async () => {
  const { services } = await renderApp(reportUrl, { resumes: [resume] });
  await press('tab', 'Parser view');
  await press('button', 'Copy text');
  expect(await services.device.readClipboardText()).toContain('Data Analyst | Fernhill Markets');
});
