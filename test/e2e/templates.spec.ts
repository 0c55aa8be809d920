import { expect, test, type Page } from '@playwright/test';

import { FAMILY_SAMPLES } from '@/data/templates/samples';
import { ONE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { openApp } from './support/appDriver';
import { getPreviewFrame } from './support/previewDriver';

async function searchTemplates(page: Page, query: string) {
  await page.getByRole('button', { name: 'Search templates' }).click();
  await page.getByRole('searchbox', { name: 'Search templates' }).fill(query);
}

test('acceptance 4: a two-column template has no ATS-safe badge and a design score of at most 50', async ({
  page,
}) => {
  await openApp(page, `/resumes/${ONE_PAGE_RESUME.id}`, { resumes: [ONE_PAGE_RESUME] });
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('button', { name: 'Change template' }).click();
  await searchTemplates(page, 'mosaic');
  const tile = page.getByRole('button', { name: /^Mosaic/ });
  await expect(tile).toContainText('Two columns');
  await expect(tile).not.toContainText('ATS-safe');

  await tile.click();
  await expect(getPreviewFrame(page).getByText('Alder Clinics')).toBeVisible();
  await page.getByRole('button', { name: 'Use this template' }).click();
  await expect(page.getByText('Mosaic · 1 page')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Score/ }).click();
  const designLabel = await page
    .getByRole('img', { name: /^Design: \d+/ })
    .getAttribute('aria-label');
  expect(Number(designLabel?.match(/\d+/))).toBeLessThanOrEqual(50);
  await expect(page.getByText('ATS-safe', { exact: true }).filter({ visible: true })).toHaveCount(
    0,
  );
});

test('acceptance 5: the ATS-safe filter shows 70 of 93', async ({ page }) => {
  await openApp(page, '/templates');
  await expect(page.getByText('93 of 93')).toBeVisible();
  await page.getByRole('switch', { name: 'ATS-safe only' }).click();
  await expect(page.getByText('70 of 93')).toBeVisible();
});

test('an empty search result offers to clear the filters', async ({ page }) => {
  await openApp(page, '/templates');
  await page.getByRole('checkbox', { name: 'Classic' }).click();
  await searchTemplates(page, 'two columns');
  await page.getByRole('button', { name: 'Show all templates' }).click();
  await expect(page.getByText('93 of 93')).toBeVisible();
});

test('a user without resumes previews a sample and starts a resume from it', async ({ page }) => {
  await openApp(page, '/templates');
  await page.getByRole('button', { name: /^Quill/ }).click();
  await expect(
    getPreviewFrame(page).getByRole('heading', { name: FAMILY_SAMPLES.Classic.contact.name }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Use this template' }).click();
  await expect(page.getByText('Template: Quill')).toBeVisible();
  await page.getByLabel('Resume title').fill('Ward Manager');
  await page.getByRole('button', { name: 'Create resume' }).click();
  await expect(page.getByRole('heading', { name: 'Ward Manager', level: 1 })).toBeVisible();
});

test('the new resume form scrolls away on a phone in landscape and keeps its title', async ({
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openApp(page, '/resumes/new');
  await page.getByLabel('Resume title').fill('Ward Manager');
  await page.getByRole('checkbox', { name: 'Classic' }).click();
  await page.getByRole('button', { name: /^Quill/ }).click();

  await expect(page.getByText('Template: Quill')).toBeVisible();
  await expect(page.getByLabel('Resume title')).not.toBeInViewport();
  await expect(page.getByLabel('Resume title')).toHaveValue('Ward Manager');
});

test('changing the template after a reload ends on the preview of the resume', async ({ page }) => {
  await openApp(page, `/templates/quill?resumeId=${ONE_PAGE_RESUME.id}`, {
    resumes: [ONE_PAGE_RESUME],
  });
  await page.getByRole('button', { name: 'Use this template' }).click();

  await expect(page.getByText('Quill · 1 page')).toBeVisible();
});
