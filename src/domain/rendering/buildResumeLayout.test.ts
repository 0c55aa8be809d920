import type { LayoutEntry } from '@/types/layout.types';
import type { DetailSectionType, Entry } from '@/types/resume.types';
import { buildEntry, buildResume, buildSection, buildSkillSection } from '@test/fixtures/builders';

import { buildResumeLayout } from './buildResumeLayout';

function buildLayoutEntry(type: DetailSectionType, entry: Entry): LayoutEntry | undefined {
  const [section] = buildResumeLayout(
    buildResume({ sections: [buildSection(type, [entry])] }),
  ).sections;
  return section?.kind === 'entries' ? section.entries[0] : undefined;
}

describe('buildResumeLayout', () => {
  it('puts the summary first and the sections in the order of sectionOrder', () => {
    const experience = buildSection('experience', [buildEntry()], { title: 'Career' });
    const skills = buildSkillSection(['SQL']);
    const resume = buildResume({
      summary: 'Analyst.',
      sections: [experience, skills],
      sectionOrder: [skills.id, experience.id],
    });

    expect(buildResumeLayout(resume).sections.map(({ heading }) => heading)).toEqual([
      'Summary',
      'Skills',
      'Career',
    ]);
  });

  it('omits hidden and empty sections and a blank summary', () => {
    const sections = [
      buildSection('experience', [buildEntry()], { hidden: true }),
      buildSection('awards', []),
    ];

    expect(buildResumeLayout(buildResume({ summary: ' \n ', sections })).sections).toEqual([]);
  });

  it('formats years without inventing a month', () => {
    const entry = buildEntry({ startDate: '2014', endDate: '2018' });

    expect(buildLayoutEntry('education', entry)?.dates).toBe('2014 – 2018');
  });

  it.each([
    ['First class', 'Grade: First class'],
    ['GPA 3.8', 'GPA 3.8'],
  ])('prints the grade "%s" as "%s"', (grade, expectedText) => {
    expect(buildLayoutEntry('education', buildEntry({ extra: { grade } }))?.details).toEqual([
      { text: expectedText, href: null },
    ]);
  });

  it('lists ungrouped skills first and merges the skills of a group', () => {
    const skills = buildSkillSection([]);
    skills.entries = [
      { id: '1', name: 'Go', group: 'Languages' },
      { id: '2', name: 'Mentoring' },
      { id: '3', name: 'SQL', group: 'Languages', level: 'Expert' },
    ];

    expect(buildResumeLayout(buildResume({ sections: [skills] })).sections[0]).toMatchObject({
      groups: [
        { label: '', skills: [{ text: 'Mentoring' }] },
        { label: 'Languages', skills: [{ text: 'Go' }, { text: 'SQL (Expert)' }] },
      ],
    });
  });
});

test.each([
  ['• Led a team', 'Led a team'],
  ['- Led a team', 'Led a team'],
  ['* Led a team', 'Led a team'],
  ['-5% churn', '-5% churn'],
  ['- 20 °C storage', '- 20 °C storage'],
  ['3. Platz', '3. Platz'],
])('the bullet "%s" is printed as "%s"', (typedText, expectedText) => {
  const sections = [buildSection('experience', [buildEntry({ bullets: [typedText] })])];

  expect(buildResumeLayout(buildResume({ sections })).sections).toMatchObject([
    { entries: [{ bullets: [{ text: expectedText }] }] },
  ]);
});
