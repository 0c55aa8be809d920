import { expect, test, type Page } from '@playwright/test';

import type { Resume } from '@/types/resume.types';
import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';
import { ONE_PAGE_RESUME, THREE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { DESKTOP, getCenter, openApp } from './support/appDriver';
import { getPreviewFrame, waitForPreview } from './support/previewDriver';

async function openPreview(page: Page, resume: Resume, query = '') {
  await openApp(page, `/resumes/${resume.id}/preview${query}`, { resumes: [resume] });
  await waitForPreview(page);
}

/** Moves two fingers from `startGap` to `endGap` pixels apart. */
async function pinchPreview(page: Page, startGap: number, endGap: number) {
  const { x, y } = await getCenter(page.getByTitle('Resume preview'));
  const session = await page.context().newCDPSession(page);
  const stepCount = 8;
  for (let step = 0; step <= stepCount; step++) {
    const offset = (startGap + ((endGap - startGap) * step) / stepCount) / 2;
    const touchPoints = [
      { id: 0, x: x - offset, y },
      { id: 1, x: x + offset, y },
    ];
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a pinch zooms the page between 50% and 300%', async ({ page }) => {
  await openPreview(page, ONE_PAGE_RESUME);
  const sheet = getPreviewFrame(page).locator('.sheet');
  const measureWidth = () => sheet.evaluate((element) => element.getBoundingClientRect().width);
  const initialWidth = await measureWidth();

  await pinchPreview(page, 60, 340);
  await expect(page.getByText('300%')).toBeVisible();
  expect(await measureWidth()).toBeCloseTo(initialWidth * 3);

  await pinchPreview(page, 340, 40);
  await expect(page.getByText('50%')).toBeVisible();
  expect(await measureWidth()).toBeCloseTo(initialWidth / 2);
});

test('a style change and its undo keep the scroll position', async ({ page }) => {
  await openPreview(page, THREE_PAGE_RESUME);
  const frame = getPreviewFrame(page);
  const bullet = frame.locator('[data-bullet-id]').first();
  await frame.locator('#viewport').evaluate((element) => element.scrollTo(0, 400));

  await page.getByRole('button', { name: 'Style' }).click();
  await page.getByRole('radio', { name: 'Lora' }).click();
  await expect(bullet).toHaveCSS('font-family', /Lora/);
  await page.getByRole('button', { name: 'Undo style change' }).click();
  await expect(bullet).toHaveCSS('font-family', new RegExp(THREE_PAGE_RESUME.style.font));
  await expect(frame.locator('#viewport')).toHaveJSProperty('scrollTop', 400);
});

test('of the renders that are queued together, only the last is laid out', async ({ page }) => {
  await openPreview(page, ONE_PAGE_RESUME);
  const firstLaidOutText = await getPreviewFrame(page).locator('html')
    .evaluate(`new Promise((resolve) => {
      const pages = document.getElementById('pages');
      new MutationObserver(([record]) => resolve(record.addedNodes[0].textContent))
        .observe(pages, { childList: true });
      for (const body of ['first', 'second', 'last'])
        runPreviewCommand({ type: 'render', content: { css: '', body } });
    })`);
  expect(firstLaidOutText).toBe('last');
});

test('any colour can be the accent', async ({ page }) => {
  await openPreview(page, ONE_PAGE_RESUME, '?sheet=style');
  await page.getByRole('button', { name: 'Any colour' }).click();
  await page.getByLabel('Hex code').fill('8b1e3f');
  await page.getByRole('button', { name: 'Use colour' }).click();
  await expect(getPreviewFrame(page).getByRole('heading', { name: 'Experience' })).toHaveCSS(
    'color',
    'rgb(139, 30, 63)',
  );
});

test('the preview has no link to follow', async ({ page }) => {
  await openPreview(page, ONE_PAGE_RESUME);
  await expect(getPreviewFrame(page).getByText(ONE_PAGE_RESUME.contact.email)).toBeVisible();
  await expect(getPreviewFrame(page).getByRole('link')).toHaveCount(0);
});

test('Fit to one page picks the largest text that fits', async ({ page }) => {
  const bullets = Array.from({ length: 50 }, (_, index) => `Opened store ${index + 1}`);
  await openPreview(
    page,
    buildResume({ sections: [buildSection('experience', [buildEntry({ bullets })])] }),
    '?sheet=style',
  );
  await expect(page.getByText('· 2 pages')).toBeVisible();

  await page.getByRole('button', { name: 'Fit to one page' }).click();
  await expect(page.getByText(/^Fits at/)).toBeVisible();
  await expect(page.getByText('· 1 page')).toBeVisible();

  await page.getByRole('button', { name: 'Larger text' }).click();
  await expect(page.getByText('· 2 pages')).toBeVisible();
});

test('Fit to one page says when nothing fits', async ({ page }) => {
  await openPreview(page, THREE_PAGE_RESUME, '?sheet=style');
  await page.getByRole('button', { name: 'Fit to one page' }).click();
  await expect(page.getByText('Too long for one page')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo style change' })).toBeDisabled();
});

test.describe('beside the editor', () => {
  test.use(DESKTOP);

  test('the focused bullet is tinted', async ({ page }) => {
    await openApp(page, `/resumes/${ONE_PAGE_RESUME.id}`, { resumes: [ONE_PAGE_RESUME] });
    const bullets = getPreviewFrame(page).locator('[data-bullet-id]');
    await page.getByLabel('Bullet 2', { exact: true }).click();
    await expect(bullets.nth(1)).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
    await expect(bullets.nth(0)).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  });
});
