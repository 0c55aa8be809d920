import { readFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';
import mammoth from 'mammoth';
import { read, utils } from 'xlsx';

import { buildJob } from '@test/fixtures/builders';

import { openApp } from './support/appDriver';

const jobs = [buildJob({ stage: 'applied' }), buildJob({ company: 'Müller, Finch & "Sons"' })];

async function downloadJobs(page: Page, formatLabel: string): Promise<Buffer> {
  await page.getByRole('radio', { name: formatLabel }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: `Export 2 jobs as ${formatLabel}` }).click();
  return readFileSync(await (await download).path());
}

test.beforeEach(async ({ page }) => {
  await openApp(page, '/settings/export-center', { jobs });
  await page.getByRole('radio', { name: 'Jobs' }).click();
  await page.getByRole('checkbox', { name: 'Role' }).click();
});

test('acceptance 12: jobs with company and stage export as a two-column CSV with a header', async ({
  page,
}) => {
  expect((await downloadJobs(page, 'CSV')).toString().split('\r\n')).toEqual([
    '\uFEFFCompany,Stage',
    'Larkspur Health,Applied',
    '"Müller, Finch & ""Sons""",Wishlist',
  ]);
});

test('the Excel writer loads in the browser and writes the selected columns', async ({ page }) => {
  const sheet = read(await downloadJobs(page, 'Excel')).Sheets.Jobs ?? {};
  expect(utils.sheet_to_json(sheet)[0]).toEqual({ Company: 'Larkspur Health', Stage: 'Applied' });
});

test('the Word writer loads in the browser and writes the rows', async ({ page }) => {
  const { value } = await mammoth.extractRawText({ buffer: await downloadJobs(page, 'Word') });
  expect(value).toContain('Larkspur Health\n\nApplied');
});
