import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';
import { buildResumeWithBullets, findFix, scoreResume } from '@test/fixtures/scoringFixtures';

function scoreBullets(bullets: string[]): number {
  return scoreResume(buildResumeWithBullets(bullets)).categories.experience;
}

test('the share of bullets with an action verb gives half of the score', () => {
  expect(scoreBullets(['Built dashboards', 'Weekly reports'])).toBe(25);
});

test('the share of bullets with a number gives half of the score', () => {
  expect(scoreBullets(['Dashboards for 12 stores', 'Weekly reports'])).toBe(25);
});

test('a resume without bullets scores 0', () => {
  expect(scoreBullets([])).toBe(0);
});

test('project bullets count and education bullets do not', () => {
  const sections = [
    buildSection('projects', [buildEntry({ bullets: ['Built an app for 300 students'] })]),
    buildSection('education', [buildEntry({ bullets: ['Coursework: algebra'] })]),
  ];
  expect(scoreResume(buildResume({ sections })).categories.experience).toBe(100);
});

test('the number fix names each bullet without a number', () => {
  const resume = buildResumeWithBullets(['Cut costs by 8%', 'Built dashboards', 'Led audits']);
  expect(findFix(resume, 'noNumber')?.locations.map(({ label }) => label)).toEqual([
    'Fernhill Markets, bullet 2',
    'Fernhill Markets, bullet 3',
  ]);
});
