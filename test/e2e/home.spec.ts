import { expect, test } from '@playwright/test';

import { buildResume } from '@test/fixtures/builders';

import {
  DESKTOP,
  getCenter,
  openApp,
  PHONE,
  pressBrowserBack,
  startTouch,
} from './support/appDriver';
import { renameResume } from './support/homeDriver';

const resume = buildResume({ title: 'Analyst' });

test('acceptance 1: a fresh install shows the empty state with New and Import', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByRole('heading', { name: 'No resumes yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'New resume' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import resume' })).toBeVisible();
});

test('the empty state shows Import without scrolling on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page);
  await expect(page.getByRole('button', { name: 'Import resume' })).toBeInViewport({ ratio: 1 });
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

test('a tap outside a sheet closes it', async ({ page }) => {
  await openApp(page, '/', { resumes: [resume] });
  await page.getByRole('button', { name: 'More options for Analyst' }).tap();
  await page.getByRole('dialog').tap({ position: { x: 100, y: 200 } });
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/');
});

test('the browser’s back button closes a sheet and stays on the screen', async ({ page }) => {
  await openApp(page, '/', { resumes: [resume] });
  await page.getByRole('button', { name: /^Analyst/ }).tap();
  await page.getByRole('button', { name: 'Add section' }).tap();
  await page.getByRole('dialog').waitFor();
  await pressBrowserBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(`/resumes/${resume.id}`);
});

test('a sheet follows a downward drag and closes on release', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/', { resumes: [resume] });
  await page.getByRole('button', { name: 'More options for Analyst' }).tap();
  const title = page.getByRole('heading', { name: 'Analyst' });
  const { x, y } = await getCenter(title);
  const touch = await startTouch(page, { x, y });
  await touch.moveTo({ x, y: y + 80 }, 4);
  await expect.poll(async () => (await getCenter(title)).y).toBeCloseTo(y + 80, -1);
  await touch.release();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test.describe('on a wide screen', () => {
  test.use(DESKTOP);

  test('the sidebar leads from the editor to a tab', async ({ page }) => {
    await openApp(page, `/resumes/${resume.id}`, { resumes: [resume] });
    await page.getByRole('link', { name: 'Settings' }).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Settings');
  });

  test('links, radios, switches and tabs work from the keyboard', async ({ page }) => {
    await openApp(page);
    await page.getByRole('link', { name: 'Settings' }).press('Enter');
    await page.getByRole('radio', { name: 'Dark' }).press('ArrowRight');
    await page.keyboard.press('Space');
    const blackRadio = page.getByRole('radio', { name: 'Black' });
    await expect(blackRadio).toBeChecked();
    await expect(blackRadio).toHaveCSS('outline-style', 'solid');
    await page.getByRole('switch').press('Space');
    await expect(page.getByRole('switch')).toBeChecked();
    await page.getByRole('switch').press('Enter');
    await expect(page.getByRole('switch')).not.toBeChecked();
    await page.setViewportSize(PHONE.viewport);
    await page.getByRole('tab', { name: 'Resumes' }).press('Space');
    await expect(page.getByRole('heading', { name: 'No resumes yet' })).toBeVisible();
  });

  test('a menu focuses its first action, and Escape returns the focus to its button', async ({
    page,
  }) => {
    await openApp(page, '/', { resumes: [resume] });
    const menuButton = page.getByRole('button', { name: 'More options for Analyst' });
    await menuButton.press('Enter');
    await expect(page.getByRole('button', { name: 'ATS report' })).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(menuButton).toBeFocused();
  });

  test('a dialog with a text field returns the focus to the menu button', async ({ page }) => {
    await openApp(page, '/', { resumes: [resume] });
    const menuButton = page.getByRole('button', { name: 'More options for Analyst' });
    await menuButton.press('Enter');
    await page.getByRole('button', { name: 'Rename' }).press('Enter');
    await page.getByRole('textbox', { name: 'Title' }).press('Escape');
    await expect(menuButton).toBeFocused();
  });

  test('the Tab key skips the controls of a hidden tab', async ({ page }) => {
    await openApp(page);
    await page.getByRole('link', { name: 'Jobs' }).click();
    const addButton = page.getByRole('button', { name: 'Add job' });
    await addButton.press('Shift+Tab');
    await expect(page.getByRole('button', { name: 'Switch to dark theme' })).toBeFocused();
  });
});

test('a screen whose download failed opens on retry', async ({ page }) => {
  await page.route('**/featureScreens-*.js', (route) => route.abort(), { times: 1 });
  await openApp(page, '/settings');
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Settings');
});
