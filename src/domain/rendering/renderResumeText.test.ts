import { getTemplate } from '@/data/templates';
import { buildEntry, buildResume, buildSection, buildSkillSection } from '@test/fixtures/builders';
import { THREE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { buildResumeLayout } from './buildResumeLayout';
import { renderParserText } from './renderParserText';
import { renderResumeText } from './renderResumeText';

const LAYOUT = buildResumeLayout(
  buildResume({
    sections: [
      buildSection('experience', [
        buildEntry({ location: 'Dayton, OH', bullets: ['Cut costs 8%'] }),
      ]),
      buildSkillSection(['SQL', 'Python']),
    ],
  }),
);

function listSortedWords(text: string): string[] {
  return text.split(/[\s|]+/).sort();
}

describe('renderResumeText', () => {
  it('prints the header and each section, separated by blank lines', () => {
    expect(renderResumeText(LAYOUT).split('\n')).toEqual([
      'Priya Raman',
      'priya.raman@example.com | (614) 555-0142 | Columbus, OH',
      '',
      'EXPERIENCE',
      'Data Analyst | Fernhill Markets',
      'Dayton, OH | Jan 2022 – Mar 2023',
      '• Cut costs 8%',
      '',
      'SKILLS',
      'SQL, Python',
    ]);
  });
});

describe('renderParserText', () => {
  it('equals the plain text for a single-column template', () => {
    expect(renderParserText(LAYOUT, getTemplate('meridian'))).toBe(renderResumeText(LAYOUT));
  });

  it('joins the lines of a left sidebar to those of the main column', () => {
    expect(renderParserText(LAYOUT, getTemplate('mosaic')).split('\n').slice(0, 2)).toEqual([
      'Priya Raman EXPERIENCE',
      'priya.raman@example.com Data Analyst | Fernhill Markets',
    ]);
  });

  it('keeps a full-width header above the interleaved columns', () => {
    expect(renderParserText(LAYOUT, getTemplate('parallel')).split('\n').slice(0, 4)).toEqual([
      'Priya Raman',
      'priya.raman@example.com | (614) 555-0142 | Columbus, OH',
      '',
      'EXPERIENCE SKILLS',
    ]);
  });

  it.each(['mosaic', 'parallel', 'terrace'])('loses no word in %s', (templateId) => {
    const layout = buildResumeLayout(THREE_PAGE_RESUME);

    expect(listSortedWords(renderParserText(layout, getTemplate(templateId)))).toEqual(
      listSortedWords(renderResumeText(layout)),
    );
  });
});
