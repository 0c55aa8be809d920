import { SKILL_FIELDS } from '@/data/skills';

import { formatKeywordInSentence, formatKeywordTerm } from './formatKeyword';

import { listSkills } from './skillDictionary';

const skills = Object.keys(SKILL_FIELDS).flatMap(listSkills);

test('covers at least 30 fields', () => {
  expect(Object.keys(SKILL_FIELDS).length).toBeGreaterThanOrEqual(30);
});

test('holds at least 6,000 skills', () => {
  expect(skills.length).toBeGreaterThanOrEqual(6000);
});

test('lists no skill twice', () => {
  const names = skills.map(({ spellings }) => spellings[0]?.text.toLowerCase()).sort();
  expect(names.filter((name, index) => name === names[index - 1])).toEqual([]);
});

test('has no blank or padded spelling', () => {
  const texts = skills.flatMap(({ spellings }) => spellings.map(({ text }) => text));
  expect(texts.filter((text) => text === '' || text !== text.trim())).toEqual([]);
});

test.each([
  ['data analysis', 'Data analysis'],
  ['dbt', 'dbt'],
  ['iOS development', 'iOS development'],
])('shows %s as %s', (spelling, expected) => {
  expect(formatKeywordTerm(spelling)).toBe(expected);
});

test.each([
  ['Data analysis', 'method', 'data analysis'],
  ['Python', 'tool', 'Python'],
  ['Medicare', 'domain', 'Medicare'],
  ['Hammer voicing', 'domain', 'hammer voicing'],
  ['Worldox', 'tool', 'Worldox'],
] as const)('writes %s (%s) in a sentence as %s', (term, kind, expected) => {
  expect(formatKeywordInSentence({ term, kind })).toBe(expected);
});
