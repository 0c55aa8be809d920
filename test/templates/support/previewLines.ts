import type { Page } from '@playwright/test';

import type { PdfContent } from './readPdf';

export interface PreviewLine {
  pageIndex: number;
  text: string;
}

function toComparableText(text: string): string {
  return text.replace(/[\s•]/g, '').toUpperCase();
}

/** Each line of the headings, summary and bullets, as the preview in `page` breaks them. */
export function readPreviewLines(page: Page): Promise<PreviewLine[]> {
  return page
    .locator('.sheet')
    .first()
    .evaluate((sheet: HTMLElement) => {
      const lines: PreviewLine[] = [];
      const range = document.createRange();
      for (const block of sheet.querySelectorAll('h2, li, .summary p')) {
        const walker = document.createTreeWalker(block, NodeFilter.SHOW_TEXT);
        let line = { pageIndex: -1, text: '' };
        let previousLeft = Infinity;
        for (let node = walker.nextNode(); node; node = walker.nextNode()) {
          for (const { 0: character, index } of (node.textContent ?? '').matchAll(/\S/g)) {
            range.setStart(node, index);
            range.setEnd(node, index + 1);
            const { left } = range.getBoundingClientRect();
            const pageIndex = Math.floor(left / sheet.offsetWidth);
            if (left < previousLeft || pageIndex !== line.pageIndex) {
              line = { pageIndex, text: '' };
              lines.push(line);
            }
            line.text += character;
            previousLeft = left;
          }
        }
      }
      return lines;
    });
}

/** The preview lines that are not a whole line on the same page of `pdf`. */
export function findLinesMissingFromPdf(lines: PreviewLine[], pdf: PdfContent): PreviewLine[] {
  const pageLines = pdf.pages.map((page) => page.map((line) => toComparableText(line.text)));
  return lines.filter(
    ({ pageIndex, text }) => !pageLines[pageIndex]?.includes(toComparableText(text)),
  );
}
