import { expect, test } from '@playwright/test';

import { buildJob, buildResume, buildSkillSection } from '@test/fixtures/builders';

import { openApp } from './support/appDriver';

const resume = buildResume({ sections: [buildSkillSection(['yoga', 'python'])] });
const job = buildJob({
  description: 'You will write python and run it on kubernetes.',
  createdAt: '2020-01-01T00:00:00.000Z',
});
const seed = { resumes: [resume], jobs: [job] };
const reportPath = `/resumes/${resume.id}/report?jobId=${job.id}`;

test('acceptance 3: a confirmed missing keyword joins the skills and the match updates', async ({
  page,
}) => {
  await openApp(page, reportPath, seed);
  const matched = page.getByRole('group', { name: 'Matched keywords' });
  const missing = page.getByRole('group', { name: 'Missing keywords' });
  await expect(matched.getByRole('button')).toHaveText([/Python/]);
  await expect(missing.getByRole('button')).toHaveText([/Kubernetes/]);
  await expect(page.getByText('1 of 2 keywords')).toBeVisible();

  await missing.getByRole('button', { name: 'Add Kubernetes' }).tap();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Only add skills you truly have');
  await dialog.getByRole('button', { name: 'Add', exact: true }).tap();

  await expect(matched.getByRole('button')).toHaveText([/Python/, /Kubernetes/]);
  await expect(missing.getByRole('button')).toHaveCount(0);
  await expect(page.getByText('2 of 2 keywords')).toBeVisible();
  await page.getByRole('tab', { name: 'Parser view' }).tap();
  await expect(page.getByText(/yoga, python, Kubernetes/).first()).toBeVisible();
});

test('a keyword that is added after tailoring goes into the copy', async ({ page }) => {
  await openApp(page, reportPath, seed);
  await page.getByRole('button', { name: 'Tailor for this job' }).tap();
  await expect(page.getByRole('dialog', { name: 'What changed' })).toContainText('2 to 1');
  await page.getByRole('button', { name: 'Use copy' }).tap();

  await page.getByRole('button', { name: 'Add Kubernetes' }).tap();
  await page.getByRole('button', { name: 'Add', exact: true }).tap();
  await page.getByRole('button', { name: 'Edit copy' }).tap();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'Senior Data Analyst – Larkspur Health',
  );
  await expect(page.getByText('Kubernetes').filter({ visible: true }).first()).toBeVisible();
});
