import { TEMPLATES, getTemplate } from '@/data/templates';
import { SPACINGS } from '@/types/resume.types';
import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';
import { NON_ASCII_RESUME, ONE_PAGE_RESUME, THREE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { expect, test } from './support/fixtures';
import { findMisreadFields, listReadingSteps } from './support/readingOrder';
import { readWithPdfjs, readWithPdftotext } from './support/readPdf';

const ATS_SAFE_TEMPLATES = TEMPLATES.filter((template) => template.atsSafe);
const RESUMES = {
  'one-page': ONE_PAGE_RESUME,
  'three-page': THREE_PAGE_RESUME,
  'non-ASCII': NON_ASCII_RESUME,
};

test('70 templates carry the badge', () => {
  expect(ATS_SAFE_TEMPLATES).toHaveLength(70);
});

test('the long resume has three pages in the default template', async ({ renderer }) => {
  expect(await renderer.renderPreview(THREE_PAGE_RESUME, getTemplate('meridian'))).toBe(3);
});

test('the check rejects a two-column template', async ({ renderer }) => {
  const template = getTemplate('mosaic');
  const text = readWithPdftotext(await renderer.renderPdf(ONE_PAGE_RESUME, template));

  expect(findMisreadFields(text, listReadingSteps(ONE_PAGE_RESUME, template))).not.toEqual([]);
});

for (const spacing of SPACINGS) {
  test(`a title that wraps beside its dates is extracted whole at ${spacing} spacing`, async ({
    renderer,
  }) => {
    const title =
      'Director of Regional Planning, Strategic Partnerships and International Programme Delivery';
    const sections = [buildSection('experience', [buildEntry({ title, bullets: ['Cut costs'] })])];
    const resume = buildResume({ summary: 'Planner.', sections });
    const template = getTemplate('oxford');
    const pdf = await renderer.renderPdf(resume, template, {
      ...template.defaultStyle,
      sizePt: 12,
      spacing,
    });

    expect(findMisreadFields(readWithPdftotext(pdf), listReadingSteps(resume, template))).toEqual(
      [],
    );
  });
}

for (const template of ATS_SAFE_TEMPLATES) {
  for (const [label, resume] of Object.entries(RESUMES)) {
    test(`${template.name}: every field of the ${label} resume is extracted in order`, async ({
      renderer,
    }) => {
      const pdf = await renderer.renderPdf(resume, template);
      const steps = listReadingSteps(resume, template);
      const texts = { pdftotext: readWithPdftotext(pdf), pdfjs: (await readWithPdfjs(pdf)).text };

      for (const [extractor, text] of Object.entries(texts)) {
        expect(text.toUpperCase().indexOf(resume.contact.name.toUpperCase()), extractor).toBe(0);
        expect(findMisreadFields(text, steps), extractor).toEqual([]);
      }
    });
  }
}
