import { expect, test } from '@playwright/test';

import { buildResume } from '@test/fixtures/builders';

import { DESKTOP, openApp } from './support/appDriver';

const resume = buildResume({ title: 'Analyst' });

async function renameResume(page, title, newTitle) {
  await page.getByRole('button', { name: `More options for ${title}` }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Title' }).fill(newTitle);
  await page.keyboard.press('Enter');
}

test('acceptance 1: a fresh install shows the empty state with New and Import', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByRole('heading', { name: 'No resumes yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'New resume' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import resume' })).toBeVisible();
});

test('two tabs keep the edits of both', async ({ page, context }) => {
  await openApp(page, '/', { resumes: [resume, buildResume({ title: 'Nurse' })] });
  const otherPage = await context.newPage();
  await openApp(otherPage);
  await renameResume(page, 'Analyst', 'BI Analyst');
  await renameResume(otherPage, 'Nurse', 'ICU Nurse');
  await expect(otherPage.getByText('BI Analyst')).toBeVisible();
  await page.reload();
  await expect(page.getByText('BI Analyst')).toBeVisible();
  await expect(page.getByText('ICU Nurse')).toBeVisible();
});

test('the link of a deleted resume leads back to the list', async ({ page }) => {
  await openApp(page, `/resumes/${resume.id}`, { resumes: [{ ...resume, deleted: true }] });
  await page.getByRole('button', { name: 'Go to your resumes' }).click();
  await expect(page.getByRole('heading', { name: 'No resumes yet' })).toBeVisible();
});

test.describe('on a wide screen', () => {
  test.use(DESKTOP);

  test('the sidebar leads from the editor to a tab', async ({ page }) => {
    await openApp(page, `/resumes/${resume.id}`, { resumes: [resume] });
    await page.getByRole('link', { name: 'Settings' }).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Settings');
  });

  test('Escape closes a menu and returns the focus to its button', async ({ page }) => {
    await openApp(page, '/', { resumes: [resume] });
    const menuButton = page.getByRole('button', { name: 'More options for Analyst' });
    await menuButton.press('Enter');
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(menuButton).toBeFocused();
  });
});
