import type { Page } from '@playwright/test';

import { chooseFile } from '@test/e2e/support/appDriver';
import { createPdf } from '@test/fixtures/import/createDocuments';
import { RESUME_TEXT, UNKNOWN_SECTION_TEXT } from '@test/fixtures/import/resumeText';

import { captureScreen } from './captureScreen';

const path = '/resumes/import';
const LONG_WORD = 'Donaudampfschifffahrtsgesellschaft'.repeat(2);
const LONG_TEXT = (RESUME_TEXT + UNKNOWN_SECTION_TEXT.repeat(2))
  .replace('ines@', `${LONG_WORD.slice(0, 60)}@`)
  .replace('Dispatcher | Iberia Parcels', `Dispatcher for ${LONG_WORD}`)
  .replace('8 volunteers.', `${LONG_WORD} `.repeat(8));
const EXTRA_SECTIONS_TEXT = `
CERTIFICATIONS
Forklift Operator | Safety Board | 2020

PUBLICATIONS
Routing at scale | Freight Weekly | 2022

VOLUNTEERING
Driver | Food Bank | 2019 - 2020

LANGUAGES
Spanish, English
`;

async function pickFile(page: Page, name: string, content: string | Uint8Array) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await chooseFile(page, page.getByRole('button', { name: 'Choose a file' }), file);
}

async function openReview(page: Page, text: string, name = 'ines-cv.txt') {
  await pickFile(page, name, text);
  await page.getByText('Sections found').waitFor();
}

captureScreen('import-source', { path });
captureScreen('import-reading', {
  path,
  // Reading the picked file never finishes.
  setUp: (page) =>
    page.addInitScript('Response.prototype.arrayBuffer = () => new Promise(() => {})'),
  prepare: (page) => pickFile(page, 'ines-cv.pdf', RESUME_TEXT),
});
captureScreen('import-failed', {
  path,
  async prepare(page) {
    await pickFile(page, 'scan-0042.pdf', createPdf([[]]));
    await page.getByRole('alert').waitFor();
  },
});
captureScreen('import-review', {
  path,
  prepare: (page) => openReview(page, RESUME_TEXT.replace('50 01', '5O 01') + UNKNOWN_SECTION_TEXT),
});
captureScreen('import-review-sections', {
  path,
  prepare: (page) => openReview(page, RESUME_TEXT + EXTRA_SECTIONS_TEXT),
});
captureScreen('import-review-entries', {
  path,
  async prepare(page) {
    await openReview(page, RESUME_TEXT);
    await page.getByRole('button', { name: 'Review' }).click();
    await page.getByRole('button', { name: /^Dispatcher/ }).click();
    await page.getByRole('button', { name: 'Leave this out' }).scrollIntoViewIfNeeded();
  },
});
captureScreen('import-review-long', {
  path,
  prepare: (page) => openReview(page, LONG_TEXT, `${LONG_WORD}.txt`),
});
