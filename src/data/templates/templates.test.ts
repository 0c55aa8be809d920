import { RESUME_FONTS } from '@/data/resumeFonts';
import { calculateAtsReport } from '@/domain/scoring/calculateAtsReport';
import { resumeStyleSchema } from '@/types/resume.types';
import { TEMPLATE_FAMILIES, type Template, type TemplateTraits } from '@/types/template.types';
import { buildResume } from '@test/fixtures/builders';

import { DEFAULT_TEMPLATE_ID, TEMPLATES, getTemplate } from '.';
import { FAMILY_SAMPLES } from './samples';
import { THUMBNAIL_ASSETS } from './thumbnailAssets';

/** Traits that change only a colour or one character do not make a different design. */
const MINOR_TRAITS = ['nameColor', 'headingColor', 'entrySubtitle', 'separator'];

function countTraitDifferences(left: Template, right: Template): number {
  return (Object.keys(left.traits) as (keyof TemplateTraits)[]).filter(
    (key) =>
      !MINOR_TRAITS.includes(key) &&
      JSON.stringify(left.traits[key]) !== JSON.stringify(right.traits[key]),
  ).length;
}

describe('TEMPLATES', () => {
  it('has the stated number of templates and of ATS-safe ones in each family', () => {
    const counts = TEMPLATE_FAMILIES.map((family) => {
      const templates = TEMPLATES.filter((template) => template.family === family);
      return [family, [templates.length, templates.filter(({ atsSafe }) => atsSafe).length]];
    });

    expect(Object.fromEntries(counts)).toEqual({
      Classic: [8, 8],
      Modern: [10, 7],
      Minimal: [8, 7],
      Compact: [7, 5],
      Student: [7, 6],
      Executive: [7, 6],
      Tech: [8, 6],
      Creative: [8, 3],
      Healthcare: [6, 5],
      Finance: [6, 6],
      Academic: [5, 5],
      Sales: [6, 5],
      Designer: [7, 1],
    });
  });

  it('has 93 distinct ids', () => {
    expect(new Set(TEMPLATES.map(({ id }) => id)).size).toBe(93);
  });

  it('gives the badge to exactly the single-column templates', () => {
    expect(TEMPLATES.filter(({ atsSafe, singleColumn }) => atsSafe !== singleColumn)).toEqual([]);
  });

  it('has no two templates that differ in fewer than three traits besides colour and font', () => {
    const similarPairs = TEMPLATES.flatMap((left, index) =>
      TEMPLATES.slice(index + 1)
        .filter((right) => countTraitDifferences(left, right) < 3)
        .map((right) => `${left.name} and ${right.name}`),
    );

    expect(similarPairs).toEqual([]);
  });

  it('gives every template a valid default style with a bundled font', () => {
    const families = RESUME_FONTS.map(({ family }) => family);
    const invalidTemplates = TEMPLATES.filter(
      ({ defaultStyle }) =>
        !resumeStyleSchema.safeParse(defaultStyle).success || !families.includes(defaultStyle.font),
    );

    expect(invalidTemplates).toEqual([]);
  });

  it('has a thumbnail for every template', () => {
    expect(Object.keys(THUMBNAIL_ASSETS)).toEqual(TEMPLATES.map(({ id }) => id));
  });
});

describe('FAMILY_SAMPLES', () => {
  it.each(TEMPLATE_FAMILIES)('gives the %s sample a full score for dates', (family) => {
    const resume = buildResume(FAMILY_SAMPLES[family]);

    expect(calculateAtsReport(resume, getTemplate(DEFAULT_TEMPLATE_ID)).categories.dates).toBe(100);
  });
});

describe('getTemplate', () => {
  it('returns the default template for an unknown id', () => {
    expect(getTemplate('retired-template').id).toBe(DEFAULT_TEMPLATE_ID);
  });
});
