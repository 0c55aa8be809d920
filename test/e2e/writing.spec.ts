import { expect, test, type Page } from '@playwright/test';
import { extractRawText } from 'mammoth';

import { AI_FALLBACK_MESSAGE } from '@/data/writing/aiFailureMessages';
import {
  createUnreachableBaseUrl,
  FAKE_REPLY,
  startFakeAiEndpoint,
  type FakeAiEndpoint,
} from '@test/fakes/fakeAiEndpoint';
import { WRITING_PAIRS } from '@test/fixtures/writingPairs';

import { openApp } from './support/appDriver';

const { resume } = WRITING_PAIRS.analyst;
const job = { ...WRITING_PAIRS.analyst.job, resumeId: resume.id };
const seed = { resumes: [resume], jobs: [job] };
const entryPath = `/resumes/${resume.id}/entries/${resume.sections[0]?.entries[0]?.id}`;

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

async function improveBullet(page: Page, aiBaseUrl: string) {
  await openApp(page, entryPath, { ...seed, settings: { aiBaseUrl, aiModel: 'fake-reply' } });
  await pressButton(page, 'Improve bullet 2');
}

test('acceptance 9: a cover letter is written offline and labelled "Offline rules"', async ({
  page,
  context,
}) => {
  await openApp(page, `/jobs/${job.id}`, seed);
  await context.setOffline(true);
  await pressButton(page, 'Cover letter');

  await expect(page.getByRole('textbox', { name: 'Cover letter text' })).toHaveValue(
    /Senior Data Analyst role at Larkspur Health[^]*I cut stockouts 18%[^]*Priya Raman$/,
  );
  await expect(page.getByText('Offline rules')).toBeVisible();
});

test('acceptance 10: an unreachable AI endpoint falls back to the offline rules', async ({
  page,
}) => {
  await improveBullet(page, await createUnreachableBaseUrl());
  await pressButton(page, 'Send');

  await expect(page.getByText('AI unavailable – used offline rules')).toBeVisible({
    timeout: 60_000,
  });
  await expect(
    page.getByText('Maintained weekly sales dashboards for store managers'),
  ).toBeVisible();
});

test('an edited cover letter is still there after a reload', async ({ page }) => {
  await openApp(page, `/jobs/${job.id}/cover-letter`, seed);
  const input = page.getByRole('textbox', { name: 'Cover letter text' });
  await input.fill('Dear Jo,');
  await page.reload();

  await expect(input).toHaveValue('Dear Jo,');
});

test('an edited cover letter exports as a Word file', async ({ page }) => {
  await openApp(page, `/jobs/${job.id}/cover-letter`, seed);
  await page.getByRole('textbox', { name: 'Cover letter text' }).fill('Dear Jo,');
  await pressButton(page, 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /Word/ }).click(),
  ]);

  expect((await extractRawText({ path: await download.path() })).value).toContain('Dear Jo,');
});

test.describe('with an endpoint', () => {
  let endpoint: FakeAiEndpoint;
  test.afterEach(() => endpoint.close());

  test('the consent sheet shows exactly the text that is then sent', async ({ page }) => {
    endpoint = await startFakeAiEndpoint();
    await improveBullet(page, endpoint.baseUrl);
    const consentText = await page.getByRole('dialog').last().innerText();
    expect(endpoint.requests).toEqual([]);
    await pressButton(page, 'Send');

    await expect(page.getByText(FAKE_REPLY)).toBeVisible();
    expect(
      endpoint.requests[0]?.body.messages?.map(({ content }) => consentText.includes(content)),
    ).toEqual([true, true]);
  });

  test('a hanging endpoint falls back within 60 s', async ({ page }) => {
    endpoint = await startFakeAiEndpoint();
    await page.clock.install();
    await openApp(page, `/jobs/${job.id}/summary`, {
      ...seed,
      settings: {
        aiBaseUrl: endpoint.baseUrl,
        aiModel: 'fake-hang',
        aiConsentUrl: endpoint.baseUrl,
      },
    });
    await Promise.all([endpoint.waitForRequest(), pressButton(page, 'Write with AI')]);
    await page.clock.fastForward(59_500);

    await expect(page.getByText(AI_FALLBACK_MESSAGE)).toBeVisible();
  });

  test('the connection test names CORS as the cause', async ({ page }) => {
    endpoint = await startFakeAiEndpoint({ allowsCors: false });
    await openApp(page, '/settings/ai', {
      settings: { aiBaseUrl: endpoint.baseUrl, aiModel: 'fake-reply' },
    });
    await pressButton(page, 'Test connection');

    await expect(page.getByRole('alert')).toContainText('CORS');
  });

  test('a saved key reaches the endpoint and no browser storage', async ({ page, context }) => {
    const apiKey = 'test-key-4821';
    endpoint = await startFakeAiEndpoint({ apiKey });
    await openApp(page, '/settings/ai');
    await page.getByLabel('Base URL').fill(endpoint.baseUrl);
    await page.getByLabel('Model', { exact: true }).fill('fake-reply');
    await page.getByLabel('Key (optional)').fill(apiKey);
    await pressButton(page, 'Save');
    await expect(page.getByText('A key is saved for this address.')).toBeVisible();
    await pressButton(page, 'Test connection');
    await expect(page.getByText('Connected. fake-reply replied.')).toBeVisible();

    const readStorage = async () =>
      JSON.stringify([
        await context.storageState({ indexedDB: true }),
        await page.evaluate('({ ...sessionStorage })'),
      ]);
    await expect.poll(readStorage).toContain(endpoint.baseUrl);
    expect(await readStorage()).not.toContain(apiKey);
  });
});
