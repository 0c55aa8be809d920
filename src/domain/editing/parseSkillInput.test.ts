import { hasCompleteSkill, parseSkillInput } from './parseSkillInput';

test.each([
  ['SQL', false],
  ['SQL,', true],
  ['SQL\n', true],
  ['SQL, Python', true],
  ['Excel (pivot tables,', false],
  ['Excel (pivot tables, macros', false],
  ['UI/UX', false],
])('hasCompleteSkill(%j) is %s', (text, expected) => {
  expect(hasCompleteSkill(text)).toBe(expected);
});

test('splits a list outside brackets only', () => {
  expect(parseSkillInput('Excel (pivot tables, macros), UI/UX; C++\n.NET', 'skills')).toEqual([
    { name: 'Excel (pivot tables, macros)' },
    { name: 'UI/UX' },
    { name: 'C++' },
    { name: '.NET' },
  ]);
});

test('reads a group label and a level', () => {
  expect(parseSkillInput('• Databases: SQL (Advanced), Redis', 'skills')).toEqual([
    { name: 'SQL', level: 'Advanced', group: 'Databases' },
    { name: 'Redis', group: 'Databases' },
  ]);
});

test('reads the text after a language as its level', () => {
  expect(parseSkillInput('French: B2, Tamil', 'languages')).toEqual([
    { name: 'French', level: 'B2' },
    { name: 'Tamil' },
  ]);
});
