import fc from 'fast-check';

import { isSkillSection } from '@/domain/editing/resumeSections';
import { extractJobKeywords } from '@/domain/keywords/extractJobKeywords';
import type { Resume, Section } from '@/types/resume.types';
import { buildEntry, buildResume, buildSection, buildSkillSection } from '@test/fixtures/builders';

import { tailorResume } from './tailorResume';

const KEYWORDS = extractJobKeywords('SQL and Tableau are required. Python is a plus.');

const tailorSection = (section: Section) =>
  tailorResume(buildResume({ sections: [section] }), KEYWORDS);
const buildExperience = (bullets: string[]) =>
  buildSection('experience', [buildEntry({ bullets })]);
const listTexts = ({ sections }: Resume) =>
  sections.flatMap((section) =>
    isSkillSection(section)
      ? section.entries.map(({ name }) => name)
      : section.entries.flatMap(({ bullets }) => bullets.map(({ text }) => text)),
  );

test('puts required skills before preferred ones, and those before the rest', () => {
  const { resume } = tailorSection(buildSkillSection(['Baking', 'Python', 'Yoga', 'SQL']));
  expect(listTexts(resume)).toEqual(['SQL', 'Python', 'Baking', 'Yoga']);
});

test('keeps skills under their group', () => {
  const entries = [
    { id: 'a', name: 'Word', group: 'Office' },
    { id: 'b', name: 'Redis', group: 'Data' },
    { id: 'c', name: 'SQL', group: 'Data' },
  ];
  expect(listTexts(tailorSection({ ...buildSkillSection([]), entries }).resume)).toEqual([
    'SQL',
    'Redis',
    'Word',
  ]);
});

test('puts the bullet with the most keywords first', () => {
  const { resume } = tailorSection(
    buildExperience(['Ran events', 'Tuned SQL', 'Fed Tableau from SQL']),
  );
  expect(listTexts(resume)).toEqual(['Fed Tableau from SQL', 'Tuned SQL', 'Ran events']);
});

test('reports the items that moved up', () => {
  expect(tailorSection(buildExperience(['Ran events', 'Tuned SQL'])).changes).toMatchObject([
    {
      label: 'Data Analyst, Fernhill Markets',
      movedItems: [{ text: 'Tuned SQL', previousIndex: 1, index: 0 }],
    },
  ]);
});

test('reports no change for a resume that is in order', () => {
  expect(tailorSection(buildExperience(['Tuned SQL', 'Ran events'])).changes).toEqual([]);
});

test('adds, removes and changes no text', () => {
  const texts = fc.array(fc.constantFrom('SQL', 'Python', 'Ran events', 'Built Tableau views', ''));
  fc.assert(
    fc.property(texts, texts, (skills, bullets) => {
      const source = buildResume({
        sections: [buildSkillSection(skills), buildExperience(bullets)],
      });
      expect(listTexts(tailorResume(source, KEYWORDS).resume).sort()).toEqual(
        listTexts(source).sort(),
      );
    }),
    { seed: 1 },
  );
});
