import { buildEntry, buildSection, buildSkillSection } from '@test/fixtures/builders';
import { buildCompleteResume, scoreResume } from '@test/fixtures/scoringFixtures';

import type { Section, SectionType } from '@/types/resume.types';

function scoreWithout(type: SectionType, addedSections: Section[] = []): number {
  const resume = buildCompleteResume();
  const sections = [
    ...resume.sections.filter((section) => section.type !== type),
    ...addedSections,
  ];
  return scoreResume({ ...resume, sections }).categories.sections;
}

test('no experience costs 35', () => {
  expect(scoreWithout('experience')).toBe(65);
});

test('projects in place of experience cost 15', () => {
  expect(scoreWithout('experience', [buildSection('projects', [buildEntry()])])).toBe(85);
});

test('no education costs 20', () => {
  expect(scoreWithout('education')).toBe(80);
});

test('no summary costs 20', () => {
  expect(scoreResume(buildCompleteResume(undefined, { summary: ' ' })).categories.sections).toBe(
    80,
  );
});

test('each skill short of five costs 5', () => {
  expect(scoreWithout('skills', [buildSkillSection(['SQL', 'Python'])])).toBe(85);
});

test('a repeated skill counts once', () => {
  expect(scoreWithout('skills', [buildSkillSection(['SQL', 'sql', 'Python'])])).toBe(85);
});
