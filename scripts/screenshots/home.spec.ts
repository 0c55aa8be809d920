import { test, type Page } from '@playwright/test';

import { MANIFEST_KEY } from '@/services/storage/storageKeys';
import { writeStorageEntries } from '@test/e2e/support/appDriver';
import { refuseStorageWrites } from '@test/e2e/support/editorDriver';
import { buildResume } from '@test/fixtures/builders';
import { ONE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { captureScreen } from './captureScreen';

const resumes = [
  { ...ONE_PAGE_RESUME, title: 'Data Analyst', templateId: 'meridian' },
  buildResume({
    title: 'Healthcare Analyst',
    templateId: 'harbor',
    lastScore: 91,
    updatedAt: '2027-01-10T09:00:00.000Z',
  }),
  buildResume({
    title: 'Product Analyst',
    templateId: 'mosaic',
    lastScore: 68,
    updatedAt: '2027-01-04T09:00:00.000Z',
  }),
  buildResume({
    title: 'First draft',
    templateId: 'quill',
    lastScore: 46,
    updatedAt: '2026-11-12T09:00:00.000Z',
  }),
];
const seed = { resumes };

async function openMenu(page: Page) {
  await page.getByRole('button', { name: 'More options for Data Analyst' }).click();
}

/** For a screen that cannot read the stored theme and follows the system's color scheme. */
function emulateColorScheme(page: Page): Promise<void> {
  return page.emulateMedia({ colorScheme: test.info().title.includes('light') ? 'light' : 'dark' });
}

captureScreen('home-empty', { path: '/' });
captureScreen('home', { path: '/', seed });
captureScreen('home-long-text', {
  path: '/',
  seed: {
    resumes: [
      buildResume({ title: 'Senior Population Health Analytics Manager, second round '.repeat(4) }),
    ],
  },
});
captureScreen('home-no-results', {
  path: '/',
  seed,
  prepare: (page) => page.getByRole('searchbox').fill('plumber'),
});
captureScreen('home-menu', { path: '/', seed, prepare: openMenu });
captureScreen('home-rename', {
  path: '/',
  seed,
  async prepare(page) {
    await openMenu(page);
    await page.getByRole('button', { name: 'Rename' }).click();
  },
});
captureScreen('home-deleted', {
  path: '/',
  seed,
  async prepare(page) {
    await openMenu(page);
    await page.getByRole('button', { name: 'Delete' }).click();
    await page.getByRole('button', { name: 'Delete' }).click();
  },
});
captureScreen('home-damaged-record', {
  path: '/',
  seed: { resumes: [...resumes, buildResume({ createdAt: 'damaged' })] },
});
captureScreen('home-save-failed', {
  path: '/',
  seed,
  async prepare(page) {
    await refuseStorageWrites(page);
    await openMenu(page);
    await page.getByRole('button', { name: 'Duplicate' }).click();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
  },
});
captureScreen('load-failed', {
  path: '/',
  setUp: emulateColorScheme,
  async prepare(page) {
    await page.addInitScript(`IDBFactory.prototype.open = () => {
      throw new DOMException('Access is denied.', 'SecurityError');
    }`);
    await page.reload();
    await page.getByRole('button', { name: 'Try again' }).waitFor();
  },
});
captureScreen('load-newer-format', {
  path: '/',
  setUp: emulateColorScheme,
  async prepare(page) {
    await writeStorageEntries(page, [[MANIFEST_KEY, '{"formatVersion":99,"generation":0}']]);
    await page.goto('/');
    await page.getByRole('heading', { name: 'Update ClearVitae' }).waitFor();
  },
});
captureScreen('crash', {
  path: '/',
  seed: { resumes },
  async prepare(page) {
    await page.getByRole('button', { name: /^Sort by/ }).click();
    await page.evaluate(`{
      const { localeCompare } = String.prototype;
      String.prototype.localeCompare = function (other) {
        if (/Analyst/.test(other)) throw new Error('Sorting failed.');
        return localeCompare.call(this, other);
      };
    }`);
    await page.getByText('Title', { exact: true }).click();
    await page.getByText('Something went wrong').waitFor();
  },
});
captureScreen('route-failed', {
  path: '/',
  async prepare(page) {
    await page.route('**/featureScreens-*.js', (route) => route.abort());
    await page.goto('/settings');
    await page.getByRole('button', { name: 'Try again' }).waitFor();
  },
});
captureScreen('route-loading', {
  path: '/',
  async prepare(page) {
    // The handler never responds, so the request stays pending.
    await page.route('**/featureScreens-*.js', () => {});
    await page.goto('/settings', { waitUntil: 'commit' });
    await page.getByText('Opening…').waitFor();
  },
});
captureScreen('not-found', { path: '/unknown' });
captureScreen('resume-not-found', { path: '/resumes/unknown' });
