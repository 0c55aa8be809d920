import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import backupV1 from '@test/fixtures/formats/backup-v1.json';

import { chooseFile, openApp } from './support/appDriver';

const { schemaVersion, exportedAt, settings, ...records } = backupV1;

async function downloadBackup(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /^Back up/ }).click(),
  ]);
  const path = await download.path();
  return { path, content: JSON.parse(readFileSync(path, 'utf8')) };
}

test('acceptance 11: backup, delete all data and restore return every record', async ({ page }) => {
  await openApp(page, '/settings', records);
  const backup = await downloadBackup(page);

  await page.getByRole('button', { name: /^Delete all data/ }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('All data deleted')).toBeVisible();
  expect((await downloadBackup(page)).content).toMatchObject({
    resumes: [],
    jobs: [],
    reports: [],
  });

  await chooseFile(page, page.getByRole('button', { name: /^Restore/ }), backup.path);
  await expect(page.getByRole('dialog')).toContainText('1 resume 1 job 1 ATS report');
  await page.getByRole('button', { name: 'Replace', exact: true }).click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await page.reload();
  expect((await downloadBackup(page)).content).toMatchObject(records);
});

test('a truncated backup is not recognised', async ({ page }) => {
  await openApp(page, '/settings');
  const buffer = Buffer.from(JSON.stringify(backupV1).slice(0, 500));
  await chooseFile(page, page.getByRole('button', { name: /^Restore/ }), {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer,
  });
  await expect(page.getByRole('heading', { name: 'Backup not recognised' })).toBeVisible();
});
