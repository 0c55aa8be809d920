import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { RESUME_FONTS } from '@/data/resumeFonts';
import { getTemplate } from '@/data/templates';
import { buildResumeLayout } from '@/domain/rendering/buildResumeLayout';
import { renderCoverLetterHtml } from '@/domain/rendering/renderCoverLetterHtml';
import { renderResumeHtml } from '@/domain/rendering/renderResumeHtml';
import type { Resume, ResumeStyle } from '@/types/resume.types';
import { ONE_PAGE_RESUME, THREE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { readFontCss } from '../../scripts/rendering/BrowserRenderer';
import { expect, test } from './support/fixtures';
import { buildResumeWithBullets, listBullets } from './support/generatedResumes';
import { listPdfFonts, readWithPdfjs } from './support/readPdf';

const MAX_PDF_BYTE_COUNT = 300_000;

async function printHtml(page: Page, html: string): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}

/** Prints the standalone document that the app exports, with its own embedded fonts. */
function printResume(
  page: Page,
  resume: Resume,
  overrides: Partial<ResumeStyle> = {},
): Promise<Buffer> {
  const template = getTemplate('oxford');
  const style = { ...template.defaultStyle, ...overrides };
  const options = { fontCss: readFontCss(style.font) };
  return printHtml(page, renderResumeHtml(buildResumeLayout(resume), template, style, options));
}

/** The colour at a position in points, as `#rrggbb`. */
function readPixel(pdf: Buffer, pageNumber: number, x: number, y: number): string {
  const options = `-r 72 -f ${pageNumber} -l ${pageNumber} -x ${x} -y ${y} -W 1 -H 1 -`;
  return `#${execFileSync('pdftoppm', options.split(' '), { input: pdf }).subarray(-3).toString('hex')}`;
}

test('the PDF is titled after the person', async ({ page }) => {
  const { title } = await readWithPdfjs(await printResume(page, ONE_PAGE_RESUME));

  expect(title).toBe('Priya Raman – Resume');
});

test('the email address, phone number and web address are links', async ({ page }) => {
  const { links } = await readWithPdfjs(await printResume(page, ONE_PAGE_RESUME));

  expect([...new Set(links)]).toEqual([
    'mailto:priya.raman@example.com',
    'tel:6145550142',
    'https://example.com/priya',
  ]);
});

for (const [paper, width, height] of [
  ['a4', 595, 842],
  ['letter', 612, 792],
] as const) {
  test(`${paper} paper measures ${width} by ${height} points`, async ({ page }) => {
    const { pageSize } = await readWithPdfjs(await printResume(page, ONE_PAGE_RESUME, { paper }));

    expect([Math.round(pageSize.width), Math.round(pageSize.height)]).toEqual([width, height]);
  });
}

for (const { family } of RESUME_FONTS) {
  test(`${family}: two pages or more embed three faces in under 300 KB`, async ({ page }) => {
    const pdf = await printResume(page, THREE_PAGE_RESUME, { font: family });
    const embeddedFace = {
      name: expect.stringContaining(family.replaceAll(' ', '')),
      isEmbedded: true,
    };

    expect((await readWithPdfjs(pdf)).pages.length).toBeGreaterThanOrEqual(2);
    expect(listPdfFonts(pdf)).toEqual([embeddedFace, embeddedFace, embeddedFace]);
    expect(pdf.byteLength).toBeLessThan(MAX_PDF_BYTE_COUNT);
  });
}

test('a sidebar fills the last page from edge to edge', async ({ renderer }) => {
  const pdf = await renderer.renderPdf(
    buildResumeWithBullets(listBullets(60)),
    getTemplate('mosaic'),
  );

  expect([readPixel(pdf, 2, 2, 2), readPixel(pdf, 2, 2, 838)]).toEqual(['#24406b', '#24406b']);
});

test('a header band reaches the top edge of the first page only', async ({ renderer }) => {
  const pdf = await renderer.renderPdf(THREE_PAGE_RESUME, getTemplate('harbor'));

  expect([readPixel(pdf, 1, 2, 2), readPixel(pdf, 2, 2, 2)]).toEqual(['#00695c', '#ffffff']);
});

test('a sidebar fills the printable area when the margins cannot be painted', async ({
  renderer,
}) => {
  const template = getTemplate('mosaic');
  const pdf = await renderer.renderPdf(ONE_PAGE_RESUME, template, template.defaultStyle, {
    canPaintMargins: false,
  });

  expect((await readWithPdfjs(pdf)).pages).toHaveLength(1);
  expect([readPixel(pdf, 1, 2, 2), readPixel(pdf, 1, 2, 800)]).toEqual(['#ffffff', '#24406b']);
});

test('a cover letter has the header of the resume and none of its sections', async ({ page }) => {
  const { style } = ONE_PAGE_RESUME;
  const html = renderCoverLetterHtml(
    buildResumeLayout(ONE_PAGE_RESUME),
    getTemplate('harbor'),
    style,
    {
      text: 'Dear Ms Hale,\n\nI kept <b> & waste low.\n\nSincerely,\nPriya',
      fontCss: readFontCss(style.font),
    },
  );

  const { text } = await readWithPdfjs(await printHtml(page, html));

  expect(text.split('\n')).toEqual([
    'Priya Raman',
    'Data Analyst',
    'priya.raman@example.com | (614) 555-0142 | Columbus, OH | example.com/priya',
    'Dear Ms Hale,',
    'I kept <b> & waste low.',
    'Sincerely,',
    'Priya',
  ]);
});
