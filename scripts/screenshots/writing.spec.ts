import type { Page } from '@playwright/test';

import type { SeedData } from '@test/support/storageEntries';
import { buildResume } from '@test/fixtures/builders';
import { WRITING_PAIRS } from '@test/fixtures/writingPairs';

import { captureScreen } from './captureScreen';

const { resume } = WRITING_PAIRS.analyst;
const job = { ...WRITING_PAIRS.analyst.job, resumeId: resume.id };
const seed: SeedData = { resumes: [resume], jobs: [job] };
const jobPath = `/jobs/${job.id}`;
const BASE_URL = 'http://127.0.0.1:8787/v1';
const endpointSeed = { ...seed, settings: { aiBaseUrl: BASE_URL, aiModel: 'llama3.1' } };
const consentSeed = { ...seed, settings: { ...endpointSeed.settings, aiConsentUrl: BASE_URL } };
const blankResume = buildResume();

function pressButton(name: string) {
  return (page: Page) => page.getByRole('button', { name }).click();
}

function replyWith(content: string) {
  return (page: Page) =>
    page.route(`${BASE_URL}/**`, (route) =>
      route.fulfill({ json: { choices: [{ message: { content } }] } }),
    );
}

const refuseConnection = (page: Page) => page.route(`${BASE_URL}/**`, (route) => route.abort());
const neverReply = (page: Page) => page.route(`${BASE_URL}/**`, () => undefined);

captureScreen('writer-cover-letter', { path: `${jobPath}/cover-letter`, seed });
captureScreen('writer-long-text', {
  path: `${jobPath}/cover-letter`,
  seed: {
    ...seed,
    jobs: [
      {
        ...job,
        role: 'Senior Population Health Data and Insights Analyst '.repeat(3),
        company: 'Larkspur'.repeat(12),
        description: '',
      },
    ],
  },
  prepare: pressButton('Write again'),
});
captureScreen('writer-summary', {
  path: `${jobPath}/summary`,
  seed: { ...seed, resumes: [{ ...resume, summary: 'Hard-working analyst who loves data.' }] },
});
captureScreen('writer-summary-empty', {
  path: `/resumes/${blankResume.id}/summary`,
  seed: { resumes: [blankResume] },
});
captureScreen('writer-choose-resume', {
  path: `${jobPath}/cover-letter`,
  seed: { ...seed, jobs: [{ ...job, resumeId: null }] },
});
captureScreen('writer-no-resume', { path: `${jobPath}/cover-letter`, seed: { jobs: [job] } });
captureScreen('writer-questions', { path: `${jobPath}/questions`, seed });
captureScreen('writer-skill-gap', { path: `${jobPath}/skill-gap`, seed });
captureScreen('writer-skill-gap-empty', {
  path: `${jobPath}/skill-gap`,
  seed: { ...seed, jobs: [{ ...job, description: '' }] },
});

const writeWithAi = pressButton('Write with AI');
captureScreen('ai-consent', {
  path: `${jobPath}/cover-letter`,
  seed: endpointSeed,
  prepare: writeWithAi,
});
captureScreen('ai-pending', {
  path: `${jobPath}/summary`,
  seed: consentSeed,
  setUp: neverReply,
  prepare: writeWithAi,
});
captureScreen('ai-failed', {
  path: `${jobPath}/summary`,
  seed: consentSeed,
  setUp: refuseConnection,
  prepare: writeWithAi,
});
captureScreen('ai-reply', {
  path: `${jobPath}/summary`,
  seed: consentSeed,
  setUp: replyWith('Data analyst who cut stockouts 18% with Python and grew revenue 35% with SQL.'),
  prepare: writeWithAi,
});
captureScreen('ai-settings-empty', { path: '/settings/ai', prepare: pressButton('Save') });
captureScreen('ai-settings-tested', {
  path: '/settings/ai',
  seed: endpointSeed,
  setUp: replyWith('OK'),
  prepare: pressButton('Test connection'),
});

const [entry] = resume.sections[0]?.entries ?? [];
const entryPath = `/resumes/${resume.id}/entries/${entry?.id}`;
const improveBullet = pressButton('Improve bullet 2');
captureScreen('improve-bullet', {
  path: entryPath,
  seed,
  prepare: async (page) => {
    await improveBullet(page);
    await page.getByRole('checkbox', { name: 'Owned' }).click();
    await page.getByRole('textbox', { name: 'How many dashboards?' }).fill('14');
  },
});
captureScreen('improve-bullet-strong', {
  path: entryPath,
  seed,
  prepare: pressButton('Improve bullet 1'),
});
captureScreen('improve-bullet-failed', {
  path: entryPath,
  seed: consentSeed,
  setUp: refuseConnection,
  prepare: improveBullet,
});
captureScreen('improve-bullet-reply', {
  path: entryPath,
  seed: consentSeed,
  setUp: replyWith('Delivered weekly sales dashboards to 25 store managers'),
  prepare: improveBullet,
});
