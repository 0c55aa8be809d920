import type { JobKeyword } from '@/types/keyword.types';
import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';

import { listClaimedSkills, type ClaimedSkills } from './listClaimedSkills';
import { rankEvidence } from './rankEvidence';

const keywords = ['GitHub', 'Oracle', 'Microsoft Excel'].map((term): JobKeyword => ({
  term,
  kind: 'tool',
  importance: 'required',
  sentence: '',
}));

function listSkills(skillNames: string[], bullets: string[] = []): ClaimedSkills {
  const resume = buildResume({
    sections: [
      buildSection('experience', [buildEntry({ bullets })]),
      {
        id: 'skills',
        type: 'skills',
        collapsed: false,
        entries: skillNames.map((name) => ({ id: name, name })),
      },
    ],
  });
  return listClaimedSkills(resume, keywords, rankEvidence(resume, keywords));
}

test.each([
  'Wrote a library with 500 GitHub stars',
  'Migrated billing from Oracle',
  'Currently learning Oracle for reports',
  'Assisted analysts with reports in Oracle',
])('claims no skill from the mention in "%s"', (bullet) => {
  expect(listSkills([], [bullet]).matchedSkills).toEqual([]);
});

test('claims a tool that a bullet uses', () => {
  expect(listSkills([], ['Built reports in Oracle']).matchedSkills).toEqual(['Oracle']);
});

test('claims a listed skill by the name that the resume gives it', () => {
  expect(listSkills(['Excel (pivot tables)']).matchedSkills).toEqual(['Excel']);
});

test('omits traits and phrases that are not nouns', () => {
  expect(
    listSkills([
      'Friendly',
      'Punctual',
      'Team Player',
      'Fluent in Spanish',
      'Own tools',
      'Typing 65 wpm',
    ]).otherSkills,
  ).toEqual([]);
});

test('lowercases common nouns and keeps the capitals of names', () => {
  expect(listSkills(['Logistics Planning', 'Notion', 'Zorblax Studio']).otherSkills).toEqual([
    'logistics planning',
    'Notion',
    'Zorblax Studio',
  ]);
});

test('lowercases an everyday skill, but not an unlisted word that may name a product', () => {
  expect(
    listSkills(['Shelf stacking', 'Telephone Manner', 'Zorblax payments']).otherSkills,
  ).toEqual(['shelf stacking', 'telephone manner', 'Zorblax payments']);
});

test('does not claim a beginner skill from a bullet that uses it', () => {
  expect(listSkills(['Oracle (beginner)'], ['Built reports in Oracle']).matchedSkills).toEqual([]);
});
