import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Credentials } from '@/types/account.types';

export function createCredentials(): Credentials {
  return { email: `${randomUUID().slice(0, 13)}@clearvitae.test`, password: 'test-password' };
}

/** Fills in and submits the form of the Account screen. */
export async function submitCredentials(
  page: Page,
  action: 'Sign in' | 'Create account',
  { email, password }: Credentials,
) {
  await page.getByRole('radio', { name: action }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: action, exact: true }).click();
}

export function waitForSyncStatus(page: Page, label: string) {
  return page.getByRole('heading', { name: label, exact: true }).waitFor();
}
