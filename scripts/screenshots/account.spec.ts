import { test, type Page } from '@playwright/test';

import { MAX_DOCUMENT_BYTES } from '@/domain/sync/planPush';
import {
  createCredentials,
  submitCredentials,
  waitForSyncStatus,
} from '@test/e2e/support/accountDriver';
import { configureDevEntry } from '@test/e2e/support/devEntry';
import { buildJob, buildResume } from '@test/fixtures/builders';

import { emulators } from '../../firebase.json';
import { captureScreen } from './captureScreen';

const path = '/settings/account';

function captureState(name: string, prepare?: (page: Page) => Promise<unknown>): void {
  captureScreen(name, {
    path,
    seed: { resumes: [buildResume()] },
    async prepare(page) {
      await pressButton(page, 'Hide');
      await prepare?.(page);
    },
  });
}

function captureSignedIn(name: string, prepare?: (page: Page) => Promise<unknown>): void {
  captureState(name, async (page) => {
    await submitCredentials(page, 'Create account', createCredentials());
    await waitForSyncStatus(page, 'Synced');
    await prepare?.(page);
  });
}

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

captureScreen('account-not-set-up', { path });

test.describe(() => {
  configureDevEntry();

  captureState('account-sign-in');
  captureState('account-invalid-fields', (page) =>
    submitCredentials(page, 'Create account', { email: 'priya', password: 'short' }),
  );
  captureState('account-signing-in', async (page) => {
    await page.route(`*://*:${emulators.auth.port}/**`, () => undefined);
    await submitCredentials(page, 'Sign in', createCredentials());
  });
  captureState('account-sign-in-failed', async (page) => {
    await submitCredentials(page, 'Sign in', createCredentials());
    await page.getByRole('alert').waitFor();
  });
  captureSignedIn('account');
  captureScreen('account-partly-synced', {
    path,
    seed: { jobs: [buildJob({ notes: 'a'.repeat(MAX_DOCUMENT_BYTES) })] },
    async prepare(page) {
      await pressButton(page, 'Hide');
      await submitCredentials(page, 'Create account', createCredentials());
      await waitForSyncStatus(page, 'Partly synced');
    },
  });
  captureSignedIn('account-sync-failed', async (page) => {
    await page.context().setOffline(true);
    await pressButton(page, 'Sync now');
    await waitForSyncStatus(page, 'Not synced');
  });
  captureSignedIn('account-other-long-email', async (page) => {
    const { email, password } = createCredentials();
    await pressButton(page, /^Sign out/);
    await submitCredentials(page, 'Create account', {
      email: `maximiliana.featherstonehaugh.applications.${email}`,
      password,
    });
    await waitForSyncStatus(page, 'Sync is paused');
  });
  captureSignedIn('account-sync-off', async (page) => {
    await pressButton(page, /^Delete cloud data/);
    await pressButton(page, 'Delete');
    await waitForSyncStatus(page, 'Sync is off');
  });
  captureSignedIn('account-delete', (page) => pressButton(page, /^Delete account/));
});
