import { appendFileSync, cpSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { ONE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { startWebServer } from '../../scripts/support/startWebServer';
import { chooseFile, openApp } from './support/appDriver';
import { getField } from './support/editorDriver';
import { getPreviewFrame, waitForPreview } from './support/previewDriver';

/** The service worker downloads every file of the build, one at a time. */
const PRECACHE_TIMEOUT_MS = 100_000;

const seed = { resumes: [ONE_PAGE_RESUME] };
const resumePath = `/resumes/${ONE_PAGE_RESUME.id}`;

test.use({ serviceWorkers: 'allow' });

async function visitAndCache(page: Page, path = '/') {
  await openApp(page, path, seed);
  await page.waitForFunction('navigator.serviceWorker.controller?.state === "activated"', null, {
    timeout: PRECACHE_TIMEOUT_MS,
  });
}

function openSummary(page: Page) {
  return page.getByRole('button', { name: /^Summary/ }).click();
}

/** Tests with a copy of the build on a server of its own, which a test can change or stop. */
const testWithHost = test.extend<{ host: { url: string; directory: string; close: () => void } }>({
  async host({}, provideHost, testInfo) {
    const directory = testInfo.outputPath('dist');
    cpSync('dist', directory, { recursive: true });
    const server = await startWebServer(directory, 0);
    await provideHost({ ...server, directory });
    server.close();
  },
  baseURL: ({ host }, provideUrl) => provideUrl(host.url),
});

testWithHost(
  'after one visit, preview and import work offline',
  async ({ page, context, host }) => {
    await visitAndCache(page);
    host.close();
    await context.setOffline(true);

    await page.goto(`${resumePath}/preview`);
    await waitForPreview(page);
    const loadedFonts = await getPreviewFrame(page)
      .locator('body')
      .evaluate(() =>
        Array.from(document.fonts)
          .filter(({ status }) => status === 'loaded')
          .map(({ family }) => family),
      );
    expect(loadedFonts.join()).toContain(ONE_PAGE_RESUME.style.font);

    for (const extension of ['pdf', 'docx']) {
      await page.goto('/resumes/import');
      const button = page.getByRole('button', { name: 'Choose a file' });
      await chooseFile(page, button, `test/fixtures/import/twoColumns.${extension}`);
      await expect(page.getByText('maeve.oconnell@example.com')).toBeVisible();
    }
  },
);

testWithHost('a new version waits, and the open page keeps its edit', async ({ page, host }) => {
  await visitAndCache(page, resumePath);
  await openSummary(page);
  await getField(page, 'Summary').fill('Typed during an update');
  let loadCount = 0;
  page.on('load', () => loadCount++);

  appendFileSync(`${host.directory}/service-worker.js`, '\n// Version 2');
  await page.evaluate('navigator.serviceWorker.ready.then((entry) => void entry.update())');
  await expect
    .poll(() =>
      page.evaluate('navigator.serviceWorker.ready.then((entry) => entry.waiting?.state)'),
    )
    .toBe('installed');

  expect(loadCount).toBe(0);
  await page.reload();
  await openSummary(page);
  await expect(getField(page, 'Summary')).toHaveValue('Typed during an update');
});

test('the app is installable', async ({ page, context }) => {
  await openApp(page);
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  expect(JSON.parse(data ?? '{}')).toMatchObject({ name: 'ClearVitae', display: 'standalone' });
  expect(errors).toEqual([]);
  // Playwright's contexts are private windows, in which nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('the app asks for persistent storage', async ({ page }) => {
  await page.addInitScript(
    'StorageManager.prototype.persist = async () => (window.isPersistenceRequested = true)',
  );
  await openApp(page);
  expect(await page.evaluate('window.isPersistenceRequested')).toBe(true);
});

test('a guest makes no request to another origin', async ({ page, context, baseURL }) => {
  const origins = new Set<string>();
  context.on('request', (request) => {
    if (request.url().startsWith('http')) origins.add(new URL(request.url()).origin);
  });
  await visitAndCache(page);
  await openApp(page, '/settings/account');
  await openApp(page, `${resumePath}/preview`);
  await waitForPreview(page);
  expect([...origins]).toEqual([baseURL]);
});
