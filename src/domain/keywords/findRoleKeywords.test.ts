import { ROLE_LISTS } from '@/data/roles';
import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';

import { findRoleKeywords } from './findRoleKeywords';
import { findSkillSpelling } from './skillDictionary';

const roles = ROLE_LISTS.flatMap((list) => list.trim().split('\n')).map((line) => {
  const [titleList = '', skillList = ''] = line.split(': ');
  return { titles: titleList.split('|'), skills: skillList.split(', ') };
});
const findRole = (title: string) => findRoleKeywords(buildResume({ title }))?.role;

test('holds at least 300 roles', () => {
  expect(roles.length).toBeGreaterThanOrEqual(300);
});

test('takes the skills of every role from the dictionary', () => {
  expect(
    roles.flatMap(({ skills }) => skills).filter((skill) => !findSkillSpelling(skill)),
  ).toEqual([]);
});

test('finds every role by each of its titles', () => {
  expect(
    roles.flatMap(({ titles }) => titles.filter((title) => findRole(title) !== titles[0])),
  ).toEqual([]);
});

test.each([
  ['Senior data analyst – Larkspur (copy)', 'Data Analyst'],
  ['ICU Nurse 2027', 'ICU Nurse'],
  ['SQL Server DBA', 'Database Administrator'],
  ['Front-End Developer', 'Frontend Developer'],
  ['Marketing intern', 'Marketing Coordinator'],
  ['Software internship', 'Software Engineer'],
  ['Registered Nurse, nights', 'Registered Nurse'],
])('reads "%s" as %s', (title, expected) => {
  expect(findRole(title)).toBe(expected);
});

test('falls back to the headline', () => {
  expect(findRoleKeywords(buildResume({ title: 'My CV', headline: 'Welder' }))?.role).toBe(
    'Welder',
  );
});

test('falls back to the latest position', () => {
  const entries = [
    buildEntry({ title: 'Cashier' }),
    buildEntry({ title: 'Barista', endDate: 'present' }),
  ];
  const resume = buildResume({ title: 'My CV', sections: [buildSection('experience', entries)] });
  expect(findRoleKeywords(resume)?.role).toBe('Barista');
});

test('returns null for an unknown role', () => {
  expect(findRoleKeywords(buildResume({ title: 'My CV' }))).toBeNull();
});
