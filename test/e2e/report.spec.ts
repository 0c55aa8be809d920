import { expect, test } from '@playwright/test';

import { buildResume } from '@test/fixtures/builders';
import { buildResumeWithBullets } from '@test/fixtures/scoringFixtures';

import { openApp } from './support/appDriver';

test('acceptance 2: a resume without an email scores under 100 for contact and gets a fix', async ({
  page,
}) => {
  const resume = buildResume();
  resume.contact.email = '';
  await openApp(page, `/resumes/${resume.id}/report`, { resumes: [resume] });

  await expect(page.getByRole('img', { name: 'Contact info: 67 out of 100' })).toBeVisible();
  await page.getByRole('tab', { name: 'Fixes' }).click();
  await page.getByRole('button', { name: 'Go to field: Add your missing email address' }).click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeFocused();
});

test('with no saved job, the job picker goes straight to pasting a posting', async ({ page }) => {
  const resume = buildResumeWithBullets(['Cut costs by 8%']);
  await openApp(page, `/resumes/${resume.id}/report`, { resumes: [resume] });

  await page.getByRole('button', { name: 'Match to a job' }).click();
  await page
    .getByRole('textbox', { name: 'Job description' })
    .fill('Requirements\n- SQL\n- Kubernetes');
  await page.getByRole('dialog').getByRole('button', { name: 'Add job' }).click();
  await expect(page.getByRole('img', { name: 'Job match: 50%' })).toBeVisible();
});
