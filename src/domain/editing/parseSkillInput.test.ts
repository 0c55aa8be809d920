import { findCompletedSkillText, parseSkillInput } from './parseSkillInput';

test.each([
  ['SQ', 'SQL', undefined],
  ['SQL', 'SQL,', 'SQL,'],
  ['SQL', 'SQL\n', 'SQL'],
  ['Python', 'Pyt\nhon', 'Python'],
  ['', 'SQL, Python', 'SQL, Python'],
  ['', 'SQL\nPython', 'SQL\nPython'],
  ['Excel (pivot tables', 'Excel (pivot tables,', undefined],
  ['Tools: Excel', 'Tools: Excel,', undefined],
  ['Tools: Excel, Ca', 'Tools: Excel, Canva ', undefined],
  ['Tools: Excel, Canva', 'Tools: Excel, Canva\n', 'Tools: Excel, Canva'],
  ['SQL | ', 'SQL | P', undefined],
])('the change from %j to %j completes %j', (previousText, text, expectedText) => {
  expect(findCompletedSkillText(previousText, text)).toBe(expectedText);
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
