import { TEMPLATES, getTemplate } from '@/data/templates';
import type { DesignOptions } from '@/domain/rendering/createDesign';
import { SPACINGS } from '@/types/resume.types';
import { buildEntry, buildResume, buildSection, buildSkillSection } from '@test/fixtures/builders';
import { NON_ASCII_RESUME, ONE_PAGE_RESUME, THREE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { expect, test } from './support/fixtures';
import { findMisreadFields, listReadingSteps } from './support/readingOrder';
import { readWithPdfjs, readWithPdftotext } from './support/readPdf';

const ATS_SAFE_TEMPLATES = TEMPLATES.filter((template) => template.atsSafe);
const IOS_OPTIONS: DesignOptions = { canPaintMargins: false };
const CASES = [
  { label: 'one-page resume', resume: ONE_PAGE_RESUME },
  { label: 'three-page resume', resume: THREE_PAGE_RESUME },
  { label: 'non-ASCII resume', resume: NON_ASCII_RESUME },
  { label: 'three-page resume in the iOS layout', resume: THREE_PAGE_RESUME, options: IOS_OPTIONS },
];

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

for (const template of ['meridian', 'basel', 'kernel', 'vital', 'grotesk'].map(getTemplate)) {
  test(`${template.name}: a CJK word that ends a list of skills stays in its section`, async ({
    renderer,
  }) => {
    const resume = buildResume({
      summary: 'Planner.',
      sections: [
        buildSection('experience', [buildEntry()]),
        buildSkillSection(['SQL', 'Demand forecasting', '数据分析']),
        buildSkillSection(['English', 'Spanish', '中文'], 'languages'),
      ],
    });
    const text = readWithPdftotext(await renderer.renderPdf(resume, template));

    expect(findMisreadFields(text, listReadingSteps(resume, template))).toEqual([]);
  });
}

for (const template of ATS_SAFE_TEMPLATES.filter(({ traits }) => traits.headerAlign === 'split')) {
  test(`${template.name}: contact details stay whole and first with a long link or little text`, async ({
    renderer,
  }) => {
    const links = ['https://www.linkedin.com/in/maria-fernanda-rodriguez-8a7b6c5d4/'];
    const longLinkResume = { ...ONE_PAGE_RESUME, contact: { ...ONE_PAGE_RESUME.contact, links } };
    for (const resume of [longLinkResume, buildResume({ summary: 'Student.' })]) {
      const text = readWithPdftotext(await renderer.renderPdf(resume, template));

      expect(findMisreadFields(text, listReadingSteps(resume, template))).toEqual([]);
    }
  });
}

for (const template of ATS_SAFE_TEMPLATES) {
  for (const { label, resume, options } of CASES) {
    test(`${template.name}: every field of the ${label} is extracted in order`, async ({
      renderer,
    }) => {
      const pdf = await renderer.renderPdf(resume, template, template.defaultStyle, options);
      const steps = listReadingSteps(resume, template);
      const texts = { pdftotext: readWithPdftotext(pdf), pdfjs: (await readWithPdfjs(pdf)).text };

      for (const [extractor, text] of Object.entries(texts)) {
        expect(text.toUpperCase().indexOf(resume.contact.name.toUpperCase()), extractor).toBe(0);
        expect(findMisreadFields(text, steps), extractor).toEqual([]);
      }
    });
  }
}
