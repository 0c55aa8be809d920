import type { Section } from '@/types/resume.types';
import { buildEntry, buildResume, buildSection, buildSkillSection } from '@test/fixtures/builders';

import { formatNumberShare, getContactStatus, getSectionStatus } from './cardStatus';

test.each([
  [{ name: '' }, 'Name missing'],
  [{ email: 'priya@' }, 'Check email'],
  [{ phone: '' }, 'Phone missing'],
  [{}, 'Complete'],
])('describes the contact details with %j as "%s"', (overrides, expectedText) => {
  expect(getContactStatus({ ...buildResume().contact, ...overrides }).text).toBe(expectedText);
});

test.each<[string, Section]>([
  ['Add 1 more', buildSkillSection(['SQL', 'Python', 'Excel', 'Tableau'])],
  ['1 language', buildSkillSection(['Tamil'], 'languages')],
  ['2 entries', buildSection('experience', [buildEntry(), buildEntry()])],
  ['Hidden', buildSection('awards', [buildEntry()], { hidden: true })],
  ['Check dates', buildSection('experience', [buildEntry({ endDate: '2020' })])],
  ['Bullet too long', buildSection('experience', [buildEntry({ bullets: ['a'.repeat(501)] })])],
])('describes a section as "%s"', (expectedText, section) => {
  expect(getSectionStatus(buildResume({ sections: [section] }), section.id).text).toBe(
    expectedText,
  );
});

test('leaves blank bullets out of the share with a number', () => {
  const entry = buildEntry({ bullets: ['Cut costs by 12%', 'Built reports', ''] });
  expect(formatNumberShare(entry)).toBe('1 of 2 has a number');
});
