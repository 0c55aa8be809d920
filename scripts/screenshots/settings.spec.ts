import type { Page } from '@playwright/test';

import { chooseFile } from '@test/e2e/support/appDriver';

import { captureScreen } from './captureScreen';

function restoreFile(file: string) {
  return async (page: Page) => {
    await chooseFile(page, page.getByRole('button', { name: /^Restore/ }), file);
    await page.getByRole('dialog').waitFor();
  };
}

captureScreen('settings', { path: '/settings' });
captureScreen('settings-privacy', { path: '/settings/privacy' });
captureScreen('settings-restore', {
  path: '/settings',
  prepare: restoreFile('test/fixtures/formats/backup-v1.json'),
});
captureScreen('settings-restore-failed', {
  path: '/settings',
  prepare: restoreFile('package.json'),
});
captureScreen('settings-delete-all', {
  path: '/settings',
  prepare: (page) => page.getByRole('button', { name: /^Delete all data/ }).click(),
});
