import { readFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { buildEntry, buildResume, buildSection, buildSkillSection } from '@test/fixtures/builders';

import { DESKTOP, openApp } from './support/appDriver';
import { dragHandle, getBulletTexts, getButton, getField } from './support/editorDriver';
import { getPreviewFrame } from './support/previewDriver';

const BULLETS = ['Cut costs by 12%', 'Built 4 dashboards', 'Trained 9 analysts'];
const job = buildEntry({ bullets: BULLETS });
const degree = buildEntry({
  title: 'BSc Statistics',
  org: 'Westmere',
  startDate: '2014',
  endDate: '2018',
});
const resume = buildResume({
  sections: [
    buildSection('experience', [job, buildEntry({ title: 'Junior Analyst' })]),
    buildSection('education', [degree]),
    { ...buildSkillSection(['SQL', 'Python']), collapsed: true },
  ],
});

const openEditor = (page: Page) => openApp(page, `/resumes/${resume.id}`, { resumes: [resume] });
const openJob = (page: Page) =>
  openApp(page, `/resumes/${resume.id}/entries/${job.id}`, { resumes: [resume] });

async function typeAtEnd(page: Page, label: string, text: string) {
  await getField(page, label).click();
  await page.keyboard.press('End');
  await page.keyboard.type(text);
}

test('acceptance 6: dragging bullet 3 above bullet 1 can be undone and redone', async ({
  page,
}) => {
  const draggedOrder = [BULLETS[2], BULLETS[0], BULLETS[1]];
  await openJob(page);
  await dragHandle(page, 'bullet', 2, 0);
  await expect.poll(() => getBulletTexts(page)).toEqual(draggedOrder);
  await getButton(page, 'Undo').tap();
  await expect.poll(() => getBulletTexts(page)).toEqual(BULLETS);
  await getButton(page, 'Redo').tap();
  await expect.poll(() => getBulletTexts(page)).toEqual(draggedOrder);
});

test('entries and sections are reordered by their handles', async ({ page }) => {
  await openEditor(page);
  await dragHandle(page, 'entry', 1, 0);
  await expect(getButton(page, /Analyst, Fernhill/)).toHaveText([/^Junior/, /^Data/]);
  await dragHandle(page, 'section', 1, 0);
  await expect(getButton(page, /^(Experience|Education),/)).toHaveText([
    /^Education/,
    /^Experience/,
  ]);
});

test('every drag handle is a 48 dp touch target', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await openEditor(page);
  await getButton(page, /^Skills,/).tap();
  for (const itemKind of ['section', 'entry', 'bullet', 'skill']) {
    const handle = page.getByTestId(`${itemKind}-drag-handle`).first();
    await expect.poll(() => handle.boundingBox()).toMatchObject({ width: 48, height: 48 });
  }
});

test('an edit in another tab shows in the focused field and survives the next keystroke', async ({
  page,
  context,
}) => {
  await openJob(page);
  await getField(page, 'Bullet 1').click();
  const otherPage = await context.newPage();
  await openApp(otherPage, page.url());
  await getField(otherPage, 'Bullet 1').fill('Hired 3 people');
  await expect(getField(page, 'Bullet 1')).toHaveValue('Hired 3 people');
  await typeAtEnd(page, 'Bullet 1', ' in May');
  await expect(getField(otherPage, 'Bullet 1')).toHaveValue('Hired 3 people in May');
});

test('a meter item scrolls to its field and focuses it', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await openEditor(page);
  await getButton(page, 'Missing: At least 5 skills').tap();
  await expect(getField(page, 'Add skills')).toBeFocused();
  await expect(getField(page, 'Add skills')).toBeInViewport({ ratio: 1 });
});

test('Enter starts a bullet and Backspace removes a blank one, without losing a key', async ({
  page,
}) => {
  await openJob(page);
  await typeAtEnd(page, 'Bullet 1', '\nHired 3 people\n');
  await page.keyboard.press('Backspace');
  await page.keyboard.type(' in a year');
  expect(await getBulletTexts(page)).toEqual([
    BULLETS[0],
    'Hired 3 people in a year',
    BULLETS[1],
    BULLETS[2],
  ]);
});

test('a typed bullet survives an immediate reload', async ({ page }) => {
  await openJob(page);
  await getField(page, 'Bullet 3').fill('Hired 3 people');
  await page.reload();
  await expect(getField(page, 'Bullet 3')).toHaveValue('Hired 3 people');
});

test('a typed bullet is in an export made right after leaving its entry', async ({ page }) => {
  await openJob(page);
  await getField(page, 'Bullet 3').fill('Hired 3 people');
  await getButton(page, 'Done').tap();
  await getButton(page, 'More options for Data Analyst').tap();
  await getButton(page, 'Export').tap();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Plain text/).tap(),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toContain('Hired 3 people');
});

test.describe('on a wide screen', () => {
  test.use(DESKTOP);

  test('typing reaches the preview, and keyboard shortcuts undo and redo it as one step', async ({
    page,
  }) => {
    await openEditor(page);
    await typeAtEnd(page, 'Bullet 1', ' in May');
    await expect(getPreviewFrame(page).getByText('Cut costs by 12% in May')).toBeVisible();
    await page.keyboard.press('Control+z');
    await expect(getField(page, 'Bullet 1')).toHaveValue('Cut costs by 12%');
    await page.keyboard.press('Control+Shift+z');
    await expect(getField(page, 'Bullet 1')).toHaveValue('Cut costs by 12% in May');
  });

  test('the undo shortcut keeps the focus in the bullets, and keeps a skill while the next is typed', async ({
    page,
  }) => {
    await openEditor(page);
    await typeAtEnd(page, 'Bullet 1', '\n');
    await page.keyboard.press('Control+z');
    await expect(getField(page, 'Bullet 1')).toBeFocused();
    await getButton(page, /^Skills,/).click();
    await typeAtEnd(page, 'Add skills', 'Excel\nCanv');
    await page.keyboard.press('Control+z');
    await expect(getButton(page, 'Edit Excel')).toBeVisible();
  });

  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
    test.describe(() => {
      test.use({ timezoneId });

      test(`dates keep their months, and years get none, in ${timezoneId}`, async ({ page }) => {
        await openEditor(page);
        await expect(getField(page, 'Start')).toHaveValue('Jan 2022');
        await expect(getField(page, 'End')).toHaveValue('Mar 2023');
        await expect(getButton(page, 'BSc Statistics, Westmere, 2014 – 2018')).toBeVisible();
        await expect(getPreviewFrame(page).getByText('Jan 2022 – Mar 2023').first()).toBeVisible();
      });
    });
  }
});
