import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

export interface PrintedDocument {
  html: string;
  /** The title that the browser proposes as the file name. */
  title: string;
}

/** Presses a format in the open export sheet and returns the file that the browser downloads. */
export async function downloadExport(
  page: Page,
  formatName: string,
): Promise<{ name: string; content: Buffer }> {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: new RegExp(`^${formatName}`) }).click();
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Presses PDF in the open export sheet and returns the document that the app calls `print` on. */
export async function capturePrintedDocument(page: Page): Promise<PrintedDocument> {
  await page.evaluate(`{
    window.printedDocument = new Promise((resolve) => {
      document.addEventListener('load', ({ target }) => {
        if (!target.contentDocument) return;
        target.contentWindow.print = () =>
          resolve({ html: '<!DOCTYPE html>' + target.contentDocument.documentElement.outerHTML, title: document.title });
      }, true);
    });
    undefined;
  }`);
  await page.getByRole('button', { name: /^PDF/ }).click();
  return page.evaluate<PrintedDocument>('window.printedDocument');
}

/** Prints `html` as the browser's "Save as PDF" does, with background graphics left off. */
export async function printToPdf(page: Page, html: string): Promise<Buffer> {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.evaluate('document.fonts.ready.then(() => undefined)');
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  return pdf;
}
