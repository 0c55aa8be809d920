import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { AI_FALLBACK_MESSAGE } from '@/data/writing/aiFailureMessages';
import { listActiveRecords } from '@/domain/records/recordSets';
import type { AiResult } from '@/types/ai.types';
import { WRITING_PAIRS } from '@test/fixtures/writingPairs';
import { renderApp } from '@test/support/renderApp';

const { resume } = WRITING_PAIRS.analyst;
const job = { ...WRITING_PAIRS.analyst.job, resumeId: resume.id };
const seed = { resumes: [resume], jobs: [job] };
const BASE_URL = 'http://127.0.0.1:8787/v1';
const aiSeed = {
  ...seed,
  settings: { aiBaseUrl: BASE_URL, aiModel: 'fake-reply', aiConsentUrl: BASE_URL },
};
const entryPath = `/resumes/${resume.id}/entries/${resume.sections[0]?.entries[0]?.id}`;
const letterPath = `/jobs/${job.id}/cover-letter`;

type App = Awaited<ReturnType<typeof renderApp>>;

const getRecords = (app: App) => app.recordStore.getState().records;
const getResumeJson = (app: App) => JSON.stringify(getRecords(app).resumes[resume.id]);
const createAiClient = (result: AiResult) => ({
  requestCompletion: jest.fn().mockResolvedValue(result),
});

async function pressButton(name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

describe('Improve bullet', () => {
  test('writes the chosen verb and number to the resume', async () => {
    const app = await renderApp(entryPath, seed);
    await pressButton('Improve bullet 2');
    fireEvent.press(screen.getByRole('checkbox', { name: /Built/ }));
    fireEvent.changeText(screen.getByLabelText('How many dashboards?'), '14');
    await pressButton(/Use this bullet/);
    expect(getResumeJson(app)).toContain('Built 14 weekly sales dashboards for store managers');
  });

  test('keeps the bullet and shows the rules output when the reply is empty', async () => {
    const app = await renderApp(entryPath, aiSeed, {
      aiClient: createAiClient({ status: 'failure', failure: 'emptyReply' }),
    });
    await pressButton('Improve bullet 2');
    expect(screen.getByText(AI_FALLBACK_MESSAGE)).toBeOnTheScreen();
    expect(
      screen.getByText('Maintained weekly sales dashboards for store managers'),
    ).toBeOnTheScreen();
    expect(getResumeJson(app)).toContain('Responsible for weekly sales dashboards');
  });

  test('names a number that the reply invented', async () => {
    await renderApp(entryPath, aiSeed, {
      aiClient: createAiClient({ status: 'success', text: 'Built 25 dashboards' }),
    });
    await pressButton('Improve bullet 2');
    expect(screen.getByText(/Not in your own text: 25\./)).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  test('sends nothing when its screen opens', async () => {
    const aiClient = createAiClient({ status: 'success', text: 'Hello' });
    await renderApp(letterPath, aiSeed, { aiClient });
    expect(aiClient.requestCompletion).not.toHaveBeenCalled();
  });

  test('keeps its edits after "Write again"', async () => {
    await renderApp(letterPath, seed);
    fireEvent.changeText(screen.getByLabelText('Cover letter text'), 'Dear Jo,');
    await pressButton(/Write again/);
    await pressButton('Previous draft');
    expect(screen.getByText('Dear Jo,')).toBeOnTheScreen();
  });

  test('does not overwrite another edited draft', async () => {
    const app = await renderApp(letterPath, seed);
    fireEvent.changeText(screen.getByLabelText('Cover letter text'), 'First');
    await pressButton(/Write again/);
    fireEvent.changeText(screen.getByLabelText('Cover letter text'), 'Second');
    expect(listActiveRecords(getRecords(app).documents).map(({ text }) => text)).toEqual([
      'First',
      'Second',
    ]);
  });

  test('keeps its edits after going back, also without a job', async () => {
    const app = await renderApp('/', seed);
    act(() => router.push(`/resumes/${resume.id}/summary`));
    fireEvent.changeText(screen.getByLabelText('Summary text'), 'My own words');
    act(() => router.back());
    act(() => router.push(`/resumes/${resume.id}/summary`));
    expect(screen.getByText('My own words')).toBeOnTheScreen();
    expect(Object.values(getRecords(app).documents)).toMatchObject([
      { text: 'My own words', resumeId: resume.id, jobId: null },
    ]);
  });

  test('saves a summary to the resume', async () => {
    const app = await renderApp(`/jobs/${job.id}/summary`, seed);
    await pressButton('Save to resume');
    expect(getRecords(app).resumes[resume.id]?.summary).toMatch(/^Data Analyst with/);
  });
});

test('a job without a resume links the one that the user chooses', async () => {
  const app = await renderApp(`/jobs/${job.id}/skill-gap`, {
    ...seed,
    jobs: [{ ...job, resumeId: null }],
  });
  await pressButton(/My resume/);
  expect(getRecords(app).jobs[job.id]?.resumeId).toBe(resume.id);
});

test('saving the interview questions twice keeps one document', async () => {
  const app = await renderApp(`/jobs/${job.id}/questions`, seed);
  await pressButton(/Save to job/);
  await pressButton(/Saved to job/);
  expect(listActiveRecords(getRecords(app).documents)).toMatchObject([
    { kind: 'questions', source: 'rules', jobId: job.id },
  ]);
});

describe('AI Settings', () => {
  test('saves the base URL without its trailing slash', async () => {
    const app = await renderApp('/settings/ai');
    fireEvent.changeText(screen.getByLabelText('Base URL'), `${BASE_URL}/`);
    fireEvent.changeText(screen.getByLabelText('Model'), 'llama3');
    await pressButton(/Save/);
    expect(getRecords(app).settings.preferences).toMatchObject({
      aiBaseUrl: BASE_URL,
      aiModel: 'llama3',
    });
  });

  test('discards a test result when a field changes', async () => {
    await renderApp('/settings/ai', aiSeed, {
      aiClient: createAiClient({ status: 'success', text: 'OK' }),
    });
    await pressButton('Test connection');
    expect(screen.getByText(/^Connected/)).toBeOnTheScreen();
    await act(async () => fireEvent.changeText(screen.getByLabelText('Model'), 'other'));
    expect(screen.queryByText(/^Connected/)).toBeNull();
  });
});
