import { expect, test } from '@playwright/test';

import { openApp } from './support/appDriver';
import { configureDevEntry } from './support/devEntry';

configureDevEntry();

test('the dev entry starts empty and offers sample data', async ({ page }) => {
  await openApp(page);
  await expect(page.getByRole('heading', { name: 'No resumes yet' })).toBeVisible();
  await page.getByRole('button', { name: 'Load sample data' }).click();
  await expect(page.getByText('3 resumes')).toBeVisible();
});
