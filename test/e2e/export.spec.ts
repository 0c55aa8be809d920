import { expect, test, type Page } from '@playwright/test';
import { extractRawText } from 'mammoth';

import type { Resume } from '@/types/resume.types';
import { buildEntry, buildJob, buildResume, buildSection } from '@test/fixtures/builders';
import { THREE_PAGE_RESUME } from '@test/fixtures/sampleResumes';
import { listPdfFonts, readWithPdfjs, readWithPdftotext } from '@test/templates/support/readPdf';

import { openApp } from './support/appDriver';
import { capturePrintedDocument, downloadExport, printToPdf } from './support/exportDriver';
import { getPreviewFrame, waitForPreview } from './support/previewDriver';

const resume = buildResume({
  title: 'Diseño / 简历: v2?',
  sections: [
    buildSection('experience', [
      buildEntry({ org: 'Hale & Moss <UK>', bullets: ['Kept "R&D" waste <2%\v'] }),
    ]),
  ],
});
const EXPECTED_BASE_NAME = 'Priya Raman - Diseño 简历 v2';
const EXPECTED_TEXTS = [
  'Priya Raman',
  'Hale & Moss <UK>',
  'Kept "R&D" waste <2%',
  'Jan 2022 – Mar 2023',
];

async function openExportSheet(page: Page, exportedResume: Resume) {
  await openApp(page, `/resumes/${exportedResume.id}/preview`, { resumes: [exportedResume] });
  await waitForPreview(page);
  await page.getByRole('button', { name: 'Export' }).click();
}

function findMissingTexts(text: string | null): string[] {
  return EXPECTED_TEXTS.filter((expectedText) => !text?.includes(expectedText));
}

test('acceptance 7: the text of an exported PDF is selectable and searchable', async ({ page }) => {
  await openExportSheet(page, resume);
  await expect(page.getByText('Choose “Save as PDF”')).toBeVisible();
  const { html, title } = await capturePrintedDocument(page);
  const pdf = await printToPdf(page, html);

  expect(title).toBe(EXPECTED_BASE_NAME);
  expect(findMissingTexts(readWithPdftotext(pdf))).toEqual([]);
  expect(findMissingTexts((await readWithPdfjs(pdf)).text)).toEqual([]);
  expect(listPdfFonts(pdf)).toContainEqual({ name: 'Inter-Regular', isEmbedded: true });
});

test('the PDF has the page count that the preview shows', async ({ page }) => {
  await openExportSheet(page, THREE_PAGE_RESUME);
  const { pages } = await readWithPdfjs(
    await printToPdf(page, (await capturePrintedDocument(page)).html),
  );
  expect(pages.length).toBeGreaterThan(1);
  await expect(page.getByText(`· ${pages.length} pages`)).toBeVisible();
});

test('a cover letter prints under the header of its resume', async ({ page }) => {
  const job = buildJob({ resumeId: resume.id, description: 'Requirements: SQL and Python.' });
  await openApp(page, `/jobs/${job.id}/cover-letter`, { resumes: [resume], jobs: [job] });
  await page
    .getByRole('textbox', { name: 'Cover letter text' })
    .fill('Dear Jo,\n\nR&D <b> suits me.');
  await page.getByRole('button', { name: 'Export' }).click();
  const { html, title } = await capturePrintedDocument(page);
  const { text } = await readWithPdfjs(await printToPdf(page, html));

  expect(title).toBe('Priya Raman - Senior Data Analyst - Cover letter');
  expect(text).toMatch(/^Priya Raman\n.*example\.com.*\nDear Jo,\nR&D <b> suits me\.$/);
});

test('every other format downloads under a valid name', async ({ page }) => {
  await openExportSheet(page, resume);
  const names = [];
  for (const formatName of ['Word', 'Plain text', 'ClearVitae JSON', 'JSON Resume']) {
    names.push((await downloadExport(page, formatName)).name);
  }
  expect(names).toEqual(
    ['docx', 'txt', 'json', 'json'].map((extension) => `${EXPECTED_BASE_NAME}.${extension}`),
  );
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Tongatapu']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the preview and the exports show the text and the dates as entered', async ({ page }) => {
      await openExportSheet(page, resume);
      const docx = await downloadExport(page, 'Word');
      const plainText = await downloadExport(page, 'Plain text');

      expect(findMissingTexts(await getPreviewFrame(page).locator('#pages').textContent())).toEqual(
        [],
      );
      expect(findMissingTexts((await extractRawText({ buffer: docx.content })).value)).toEqual([]);
      expect(findMissingTexts(String(plainText.content))).toEqual([]);
    });
  });
}
