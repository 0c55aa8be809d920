import { expect, test, type Locator, type Page } from '@playwright/test';

import { readWithPdftotext } from '@test/templates/support/readPdf';

import { DESKTOP, openApp } from './support/appDriver';
import { getButton, getField } from './support/editorDriver';
import { capturePrintedDocument, printToPdf } from './support/exportDriver';

/** Each line break is Enter, which moves to the next field or starts the next bullet. */
const CONTACT_KEYS = 'Zoe Neil\nStudent\nzoe@example.com\n07700 900123';
const JOB_KEYS = 'Barista\nBean There\nLeeds\n6/25\nnow\nServed 200 guests\nTrained 3 starters';
const DEGREE_KEYS = 'BA Marketing\nWestmere\nYork\nSept 2024\nExpected June 2027';
const EXPECTED_TEXTS = [
  'Zoe Neil',
  '07700 900123',
  'Jun 2025 – Present',
  'Served 200 guests',
  'Trained 3 starters',
  'Sep 2024 – Jun 2027',
  'Excel, Canva',
];
const MAX_TAB_COUNT = 80;

async function typeFromField(page: Page, label: string, keys: string) {
  await expect(getField(page, label)).toBeFocused();
  await page.keyboard.type(keys);
}

async function tabTo(page: Page, control: Locator, key = 'Tab') {
  await control.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press(key);
  }
  throw new Error(`${key} did not reach ${control} in ${MAX_TAB_COUNT} presses.`);
}

async function pressWithKeyboard(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await tabTo(page, getButton(page, name));
    await page.keyboard.press('Enter');
  }
}

async function findMissingPdfTexts(page: Page): Promise<string[]> {
  const { html } = await capturePrintedDocument(page);
  const text = readWithPdftotext(await printToPdf(page, html));
  return EXPECTED_TEXTS.filter((expectedText) => !text.includes(expectedText));
}

test('a student follows the meter from first launch to a PDF, by touch', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'New resume').tap();
  await getField(page, 'Resume title').fill('Intern');
  await getButton(page, 'Create resume').tap();
  await getButton(page, 'Missing: Name').tap();
  await typeFromField(page, 'Full name', CONTACT_KEYS);
  await getButton(page, 'Missing: Education').tap();
  await typeFromField(page, 'Degree or course', DEGREE_KEYS);
  await getButton(page, 'Done').tap();
  await getButton(page, 'Missing: Work experience').tap();
  await typeFromField(page, 'Job title', JOB_KEYS);
  await page.goBack();
  await getButton(page, 'Missing: At least 5 skills').tap();
  await typeFromField(page, 'Add skills', 'Excel\nCanva');
  await getButton(page, 'Preview').tap();
  await getButton(page, 'Export').tap();

  expect(await findMissingPdfTexts(page)).toEqual([]);
});

test.describe('on a wide screen', () => {
  test.use(DESKTOP);

  test('a student reaches the PDF export from first launch, by keyboard', async ({ page }) => {
    await openApp(page);
    await pressWithKeyboard(page, 'New resume', 'Create resume');
    await tabTo(page, getField(page, 'Full name'));
    await page.keyboard.type(CONTACT_KEYS);
    await pressWithKeyboard(page, /^Experience,/, 'Add experience');
    await typeFromField(page, 'Job title', JOB_KEYS);
    await pressWithKeyboard(page, /^Education,/, 'Add education');
    await typeFromField(page, 'Degree or course', DEGREE_KEYS);
    await pressWithKeyboard(page, /^Skills,/);
    await tabTo(page, getField(page, 'Add skills'));
    await page.keyboard.type('Excel\nCanva');
    await tabTo(page, getButton(page, 'Export'), 'Shift+Tab');
    await page.keyboard.press('Enter');
    await tabTo(page, getButton(page, /^PDF/));

    expect(await findMissingPdfTexts(page)).toEqual([]);
  });
});
