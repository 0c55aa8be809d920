import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';
import {
  buildCompleteResume,
  buildResumeWithBullets,
  buildTemplate,
  scoreResume,
} from '@test/fixtures/scoringFixtures';

import type { Resume } from '@/types/resume.types';

function scoreParseability(resume: Resume, template = buildTemplate(true)): number {
  return scoreResume(resume, { template }).categories.parseability;
}

test('a multi-column template caps the score at 70', () => {
  expect(scoreParseability(buildCompleteResume(), buildTemplate(false))).toBe(70);
});

test('the cap is not added to a smaller penalty', () => {
  const resume = buildCompleteResume([buildEntry({ org: '' })]);
  expect(scoreParseability(resume, buildTemplate(false))).toBe(70);
});

test.each([
  { contactIcons: true },
  { contactTable: true },
  { contactIcons: true, contactTable: true },
])('the contact layout %j costs 10 after the cap', (traits) => {
  expect(scoreParseability(buildCompleteResume(), buildTemplate(false, traits))).toBe(60);
});

test('each job without a title or an employer costs 10', () => {
  const resume = buildCompleteResume([buildEntry({ org: '' }), buildEntry({ title: '' })]);
  expect(scoreParseability(resume)).toBe(80);
});

test('each job without dates costs 10', () => {
  const resume = buildCompleteResume([buildEntry({ startDate: null, endDate: null })]);
  expect(scoreParseability(resume)).toBe(90);
});

test('emoji cost 10', () => {
  expect(scoreParseability(buildResumeWithBullets(['Launched 3 apps 🚀']))).toBe(90);
});

test('accents, currency signs and dashes cost nothing', () => {
  expect(scoreParseability(buildResumeWithBullets(['Saved €2m – Łódź, 北京 → 3 sites']))).toBe(100);
});

test.each([
  ['Where I have been', 90],
  ['Clinical Experience', 100],
])('the experience heading "%s" scores %i', (title, expectedScore) => {
  const sections = [buildSection('experience', [buildEntry()], { title })];
  expect(scoreParseability(buildResume({ sections }))).toBe(expectedScore);
});
