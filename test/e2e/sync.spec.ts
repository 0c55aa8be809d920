import { expect, test } from '@playwright/test';

import { buildResume } from '@test/fixtures/builders';

import { createCredentials, submitCredentials, waitForSyncStatus } from './support/accountDriver';
import { DESKTOP, openApp } from './support/appDriver';
import { configureDevEntry } from './support/devEntry';
import { renameResume } from './support/homeDriver';

configureDevEntry();

const seed = { resumes: [buildResume({ title: 'Analyst' })] };

test('two browsers sync a resume, and the session survives a reload', async ({
  page: phone,
  browser,
}) => {
  const credentials = createCredentials();
  const laptop = await browser.newPage(DESKTOP);
  await openApp(laptop, '/settings/account', seed);
  await submitCredentials(laptop, 'Create account', credentials);
  await waitForSyncStatus(laptop, 'Synced');

  await openApp(phone, '/settings/account');
  await submitCredentials(phone, 'Sign in', credentials);
  await waitForSyncStatus(phone, 'Synced');
  await openApp(phone);
  await renameResume(phone, 'Analyst', 'BI Analyst');
  await expect(phone.getByRole('button', { name: 'Account: Waiting to sync' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Account: Synced' })).toBeVisible();

  await laptop.reload();
  await expect(laptop.getByRole('link', { name: /^BI Analyst/ })).toBeVisible();
  await laptop.close();
});

test('a second tab follows a sign-in and a change of account', async ({ page, context }) => {
  const [firstCredentials, secondCredentials] = [createCredentials(), createCredentials()];
  await openApp(page, '/settings/account', seed);
  const otherPage = await context.newPage();
  await openApp(otherPage, '/settings/account');

  await submitCredentials(page, 'Create account', firstCredentials);
  await waitForSyncStatus(otherPage, 'Synced');
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await submitCredentials(page, 'Create account', secondCredentials);

  await waitForSyncStatus(otherPage, 'Sync is paused');
  await expect(otherPage.getByText(`Upload them to ${secondCredentials.email}?`)).toBeVisible();
});
