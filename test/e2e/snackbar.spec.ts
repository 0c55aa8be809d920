import { expect, test } from '@playwright/test';

import { WRITING_PAIRS } from '@test/fixtures/writingPairs';

import { openApp } from './support/appDriver';

// A 360 px screen at 150% zoom, where the footer's buttons wrap.
test.use({ viewport: { width: 240, height: 640 } });

test('the snackbar stays above a footer that wraps to two rows', async ({ page }) => {
  const { resume, job } = WRITING_PAIRS.analyst;
  await openApp(page, `/jobs/${job.id}/summary`, {
    resumes: [resume],
    jobs: [{ ...job, resumeId: resume.id }],
  });
  await page.getByRole('button', { name: 'Save to job' }).click();
  const snackbar = page.getByRole('status').filter({ hasText: 'Saved with this job' });
  const footerTop = await page
    .getByRole('button', { name: 'Saved to job' })
    .evaluate((element) => element.getBoundingClientRect().top);

  await expect
    .poll(() => snackbar.evaluate((element) => element.getBoundingClientRect().bottom))
    .toBeLessThan(footerTop);
});
