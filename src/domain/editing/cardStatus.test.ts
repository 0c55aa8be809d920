import type { Section } from '@/types/resume.types';
import { buildEntry, buildResume, buildSection, buildSkillSection } from '@test/fixtures/builders';

import {
  formatNumberShare,
  formatYearRange,
  getContactStatus,
  getSectionStatus,
} from './cardStatus';

test.each([
  [{ name: '' }, 'Name missing'],
  [{ email: 'priya@' }, 'Check email'],
  [{ phone: '' }, 'Phone missing'],
  [{}, 'Complete'],
])('describes the contact details with %j as "%s"', (overrides, expectedText) => {
  expect(getContactStatus({ ...buildResume().contact, ...overrides }).text).toBe(expectedText);
});

test.each<[string, Section]>([
  ['Add 5 skills', buildSkillSection([])],
  ['Add 1 more', buildSkillSection(['SQL', 'Python', 'Excel', 'Tableau'])],
  ['1 language', buildSkillSection(['Tamil'], 'languages')],
  ['2 entries', buildSection('experience', [buildEntry(), buildEntry()])],
  ['Empty', buildSection('experience', [buildEntry({ title: '', org: '', bullets: [''] })])],
  ['Hidden', buildSection('awards', [buildEntry()], { hidden: true })],
  ['Check dates', buildSection('experience', [buildEntry({ endDate: '2020' })])],
  ['Bullet too long', buildSection('experience', [buildEntry({ bullets: ['a'.repeat(501)] })])],
])('describes a section as "%s"', (expectedText, section) => {
  expect(getSectionStatus(buildResume({ sections: [section] }), section.id).text).toBe(
    expectedText,
  );
});

test('flags an empty section', () => {
  const section = buildSection('education', []);
  const status = getSectionStatus(buildResume({ sections: [section] }), section.id);
  expect(status.needsAttention).toBe(true);
});

test('leaves blank bullets out of the share with a number', () => {
  const entry = buildEntry({ bullets: ['Cut costs by 12%', 'Built reports', ''] });
  expect(formatNumberShare(entry)).toBe('1 of 2 has a number');
});

test.each([
  ['2023-03', 'present', '2023 – Present'],
  ['2023-03', '2023-08', '2023'],
  [null, '2021-05', '2021'],
  [null, null, ''],
])('shortens the dates %s to %s to "%s"', (startDate, endDate, expectedText) => {
  expect(formatYearRange(buildEntry({ startDate, endDate }))).toBe(expectedText);
});
