import { DomUtils, parseDocument } from 'htmlparser2';

import { TEMPLATES, getTemplate } from '@/data/templates';
import type { Resume } from '@/types/resume.types';
import type { Template } from '@/types/template.types';
import { buildEntry, buildResume, buildSection, buildSkillSection } from '@test/fixtures/builders';
import { THREE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { buildResumeLayout } from './buildResumeLayout';
import { getPrintPageSetup } from './pageGeometry';
import { renderResumeHtml, renderResumeParts } from './renderResumeHtml';
import { renderResumeText } from './renderResumeText';

const MARKUP = '"></style></script><img src=x>\\';
const MARKUP_RESUME = buildResume({
  headline: MARKUP,
  summary: MARKUP,
  contact: {
    name: MARKUP,
    email: `a@${MARKUP}`,
    phone: MARKUP,
    location: MARKUP,
    links: ['https://example.com/"><img/src=x>'],
  },
  sections: [
    buildSection(
      'projects',
      [
        {
          ...buildEntry({ title: MARKUP, org: MARKUP, location: MARKUP, extra: { url: MARKUP } }),
          bullets: [{ id: MARKUP, text: MARKUP }],
        },
      ],
      { title: MARKUP },
    ),
    {
      ...buildSkillSection([]),
      entries: [{ id: '1', name: MARKUP, level: MARKUP, group: MARKUP }],
    },
  ],
});

function renderBody(resume: Resume, template: Template): string {
  return renderResumeParts(buildResumeLayout(resume), template, template.defaultStyle).body;
}

function listTexts(html: string, tagName: string): string[] {
  return DomUtils.getElementsByTagName(tagName, parseDocument(html)).map((element) =>
    DomUtils.textContent(element),
  );
}

describe('renderResumeHtml', () => {
  it('creates no element from user text', () => {
    const layout = buildResumeLayout(MARKUP_RESUME);
    const unsafeTemplates = TEMPLATES.filter((template) =>
      renderResumeHtml(layout, template, template.defaultStyle).includes('<img'),
    );

    expect(unsafeTemplates).toEqual([]);
  });

  it('prints every word of the resume in every template', () => {
    const words =
      renderResumeText(buildResumeLayout(THREE_PAGE_RESUME)).toLowerCase().match(/\w+/g) ?? [];
    const missingWords = TEMPLATES.flatMap((template) => {
      const text = DomUtils.textContent(
        parseDocument(renderBody(THREE_PAGE_RESUME, template)),
      ).toLowerCase();
      return words.filter((word) => !text.includes(word));
    });

    expect(words.length).toBeGreaterThan(800);
    expect(missingWords).toEqual([]);
  });

  it('uses no CSS or element that disturbs parsers in an ATS-safe template', () => {
    const layout = buildResumeLayout(THREE_PAGE_RESUME);
    const forbiddenPattern =
      /[{;](?:float|position|order|opacity|filter|text-shadow):|<(?:svg|table|img)/;
    const failingTemplates = TEMPLATES.filter(
      (template) =>
        template.atsSafe &&
        forbiddenPattern.test(renderResumeHtml(layout, template, template.defaultStyle)),
    );

    expect(failingTemplates).toEqual([]);
  });

  it('marks each bullet with its id', () => {
    const entry = { ...buildEntry(), bullets: [{ id: 'bullet-7', text: 'Cut costs' }] };
    const resume = buildResume({ sections: [buildSection('experience', [entry])] });

    expect(renderBody(resume, getTemplate('meridian'))).toContain(
      '<li data-bullet-id="bullet-7">Cut costs</li>',
    );
  });

  it('sets amounts in bold, but not years or product names, in a Sales template', () => {
    const bullets = ['Closed $4.8M in 2025 (146%), with 1,200 seats of S3 and B2B, up 3x.'];
    const resume = buildResume({
      sections: [buildSection('experience', [buildEntry({ bullets })])],
    });

    expect(listTexts(renderBody(resume, getTemplate('closer')), 'b')).toEqual([
      '$4.8M',
      '146%',
      '1,200',
      '3x',
    ]);
  });

  it('builds a monogram from the first and last name, without credentials', () => {
    const resume = buildResume();
    resume.contact.name = 'Élise van Dam, RN';

    expect(renderBody(resume, getTemplate('studio'))).toContain('aria-hidden="true">ÉD</div>');
  });

  it('uses the default font when the style names one that is not bundled', () => {
    const { style } = buildResume();
    const { css } = renderResumeParts(buildResumeLayout(buildResume()), getTemplate('meridian'), {
      ...style,
      font: 'Papyrus',
    });

    expect(css).toContain('"Inter",sans-serif');
  });
});

describe('getPrintPageSetup', () => {
  it('gives A4 in points, with only top and bottom margins', () => {
    expect(getPrintPageSetup(getTemplate('meridian'), buildResume().style)).toEqual({
      width: 595,
      height: 842,
      margins: { top: 33, right: 0, bottom: 33, left: 0 },
    });
  });
});
