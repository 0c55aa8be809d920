import { RESUME_FONTS } from '@/data/resumeFonts';
import { TEMPLATES, getTemplate } from '@/data/templates';
import { PREVIEW_PAGE_GAP } from '@/domain/rendering/previewRuntime';
import { PAPER_SIZES, SPACINGS, type Resume, type ResumeStyle } from '@/types/resume.types';
import type { Template } from '@/types/template.types';
import { THREE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { BrowserRenderer } from '../../scripts/rendering/BrowserRenderer';
import { expect, test } from './support/fixtures';
import {
  buildResumeWithBullets,
  findOnePageBulletCount,
  listBullets,
} from './support/generatedResumes';
import { findLinesMissingFromPdf, readPreviewLines } from './support/previewLines';
import { listPdfFonts, readWithPdfjs } from './support/readPdf';

const LONG_BULLET =
  'Reviewed the weekly figures with every regional manager, agreed what to change and followed up on each action in release';

async function expectPreviewToMatchPdf(
  renderer: BrowserRenderer,
  resume: Resume,
  template: Template,
  style: ResumeStyle,
): Promise<Buffer> {
  const pageCount = await renderer.renderPreview(resume, template, style);
  const previewLines = await readPreviewLines(renderer.page);
  const pdf = await renderer.renderPdf(resume, template, style);
  const pdfContent = await readWithPdfjs(pdf);

  expect(pdfContent.pages).toHaveLength(pageCount);
  expect(previewLines.length).toBeGreaterThan(10);
  expect(findLinesMissingFromPdf(previewLines, pdfContent)).toEqual([]);
  return pdf;
}

// The moduli differ, so the templates together cover many combinations of the four settings.
for (const [index, template] of TEMPLATES.entries()) {
  const style: ResumeStyle = {
    accent: template.defaultStyle.accent,
    font: RESUME_FONTS[index % RESUME_FONTS.length]?.family ?? 'Inter',
    sizePt: 9 + (index % 7) / 2,
    spacing: SPACINGS[index % SPACINGS.length] ?? 'normal',
    paper: PAPER_SIZES[index % 5 < 3 ? 0 : 1],
  };

  test(`${template.name}: the preview breaks lines and pages as the PDF does`, async ({
    renderer,
  }) => {
    await expectPreviewToMatchPdf(renderer, THREE_PAGE_RESUME, template, style);
  });
}

for (const settings of [
  { sizePt: 9, spacing: 'compact' },
  { sizePt: 12, spacing: 'relaxed' },
] as const) {
  test(`a nearly full page at ${settings.sizePt} pt ${settings.spacing} prints as previewed`, async ({
    renderer,
  }) => {
    const template = getTemplate('meridian');
    const style = { ...template.defaultStyle, ...settings, font: 'Lora' };
    const buildFilledResume = (count: number): Resume =>
      buildResumeWithBullets(listBullets(count, LONG_BULLET));
    const count = await findOnePageBulletCount((bulletCount) =>
      renderer.renderPreview(buildFilledResume(bulletCount), template, style),
    );

    const pdf = await expectPreviewToMatchPdf(renderer, buildFilledResume(count), template, style);

    expect(
      listPdfFonts(pdf)
        .map((font) => font.name)
        .sort(),
    ).toEqual(['Lora-Bold', 'Lora-Regular']);
  });
}

test('the preview matches the PDF on a screen with a fractional pixel ratio', async ({
  browser,
}) => {
  const renderer = await BrowserRenderer.create(browser, 2.625);
  for (const template of ['meridian', 'quill', 'cobalt', 'mosaic', 'parallel'].map(getTemplate)) {
    await expectPreviewToMatchPdf(renderer, THREE_PAGE_RESUME, template, template.defaultStyle);
  }
  await renderer.page.close();
});

test('findBulletTop locates a bullet on a later page', async ({ renderer }) => {
  const resume = buildResumeWithBullets(listBullets(70));
  await renderer.renderPreview(resume, getTemplate('meridian'));
  const bullet = renderer.page.locator('.sheet').nth(1).locator('li').last();
  const bulletId = (await bullet.getAttribute('data-bullet-id')) ?? '';

  const top = await renderer.page.evaluate((id) => window.findBulletTop(id), bulletId);

  expect(top).toBeGreaterThan(1123 + PREVIEW_PAGE_GAP);
  expect(top).toBe((await bullet.boundingBox())?.y);
});
