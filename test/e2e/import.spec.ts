import { expect, test } from '@playwright/test';

import { createPdf } from '@test/fixtures/import/createDocuments';
import { RESUME_TEXT } from '@test/fixtures/import/resumeText';

import { DESKTOP, chooseFile, openApp } from './support/appDriver';

const NURSE_POSTING = `Registered Nurse
Riverside Hospital

Requirements
- Registered nurse with experience of triage, wound care and patient education
- Medication administration and infection control
- Dialysis`;

test('a picked DOCX leads to its report', async ({ page }) => {
  await openApp(page);
  await chooseFile(
    page,
    page.getByRole('button', { name: 'Import resume' }),
    'test/fixtures/import/twoColumns.docx',
  );
  await expect(page.getByText('maeve.oconnell@example.com')).toBeVisible();
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page).toHaveURL(/\/resumes\/[^/]+\/report/);
});

test('a scanned PDF is refused with its cause', async ({ page }) => {
  await openApp(page, '/resumes/import');
  const file = {
    name: 'scan.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(createPdf([[]])),
  };
  await chooseFile(page, page.getByRole('button', { name: 'Choose a file' }), file);
  await expect(page.getByRole('alert')).toContainText('No readable text found');
});

test('pasted text opens the review', async ({ page }) => {
  await openApp(page, '/resumes/import');
  await page.getByLabel('Resume text').fill(RESUME_TEXT);
  await page.getByRole('button', { name: 'Import this text' }).click();
  await expect(page.getByText("Inés O'Farrell-Muñoz")).toBeVisible();
});

test.describe('on a desktop', () => {
  test.use(DESKTOP);

  test('a file dropped on another screen opens the review', async ({ page }) => {
    await openApp(page, '/settings');
    const dataTransfer = await page.evaluateHandle((text) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([text], 'cv.txt'));
      return transfer;
    }, RESUME_TEXT);
    await page.dispatchEvent('body', 'dragover', { dataTransfer });
    await expect(page.getByText('Drop to import')).toBeVisible();
    await page.dispatchEvent('body', 'drop', { dataTransfer });
    await expect(page.getByText('cv.txt · nothing is saved yet')).toBeVisible();
  });
});

test('a nurse sees the match of a two-column PDF for a pasted posting in six taps', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);
  await page.evaluate((text) => navigator.clipboard.writeText(text), NURSE_POSTING);
  const getButton = (name: string) => page.getByRole('button', { name });

  // The button and the file in the picker are taps 1 and 2.
  await chooseFile(page, getButton('Import resume'), 'test/fixtures/import/twoColumns.pdf');
  await expect(page.getByText('maeve.oconnell@example.com')).toBeVisible();
  for (const name of ['Confirm', 'Match to a job', 'Paste posting', 'Add job']) {
    await getButton(name).tap();
  }

  await expect(page.getByLabel(/^Job match: [1-9]\d%/)).toBeInViewport();
  await expect(page.getByRole('button', { name: /dialysis/i }).first()).toBeVisible();
});
