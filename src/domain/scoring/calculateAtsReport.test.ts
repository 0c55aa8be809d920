import { buildEntry, buildResume } from '@test/fixtures/builders';
import {
  buildCompleteResume,
  buildResumeWithBullets,
  buildTemplate,
  scoreResume,
} from '@test/fixtures/scoringFixtures';

import { createBlankContent } from '@/domain/editing/resumeFactories';
import { SCORE_CATEGORIES, type ScoreCategory } from '@/types/report.types';

import { calculateWeightedTotal } from './scoreCategories';
import type { CategoryScores } from './scoring.types';

const JOB = { description: 'Requirements\n- Python\n- SQL\n- Kubernetes\n- Terraform' };

function buildScores(perfectCategory: ScoreCategory): CategoryScores {
  return Object.fromEntries(
    SCORE_CATEGORIES.map((category) => [category, category === perfectCategory ? 100 : 0]),
  ) as CategoryScores;
}

test.each<[ScoreCategory, number, number]>([
  ['parseability', 15, 19],
  ['keywords', 20, 0],
  ['experience', 15, 19],
  ['sections', 10, 13],
  ['contact', 10, 13],
  ['language', 10, 13],
  ['dates', 8, 10],
  ['length', 7, 9],
  ['design', 5, 6],
])('%s is worth %i points with a job and %i without', (category, withJob, withoutJob) => {
  const scores = buildScores(category);
  expect([true, false].map((hasJob) => calculateWeightedTotal(scores, hasJob))).toEqual([
    withJob,
    withoutJob,
  ]);
});

test('a complete resume totals 100 and has no fixes', () => {
  expect(scoreResume(buildCompleteResume())).toMatchObject({ total: 100, fixes: [] });
});

test('a blank resume scores 0 in every category', () => {
  const report = scoreResume(buildResume(createBlankContent(['experience'], () => 'id')));
  expect(Object.values(report.categories)).toEqual(Array(9).fill(0));
});

test('a resume with contact details alone totals under 15', () => {
  expect(scoreResume(buildResume()).total).toBe(13);
});

test('the first fix of an empty resume is to add experience', () => {
  expect(scoreResume(buildResume()).fixes[0]?.message).toBe('Add your work experience');
});

test('with a job, the keyword score is the share of its keywords that match', () => {
  const report = scoreResume(buildCompleteResume(), { job: JOB });
  expect(report).toMatchObject({ total: 90, categories: { keywords: 50 } });
  expect([...report.missing].sort()).toEqual(['Kubernetes', 'Terraform']);
});

test('without a job, the keyword score covers the role in the title and is not counted', () => {
  const report = scoreResume(buildCompleteResume());
  expect(report).toMatchObject({ total: 100, keywordRole: 'Data Analyst' });
  expect(report.categories.keywords).toBeGreaterThan(0);
  expect(report.categories.keywords).toBeLessThan(100);
});

test('a job without keywords is scored as no job', () => {
  expect(scoreResume(buildCompleteResume(), { job: { description: '' } })).toMatchObject({
    total: 100,
    jobMatch: null,
  });
});

test('one fix covers every category that a template lowers', () => {
  const template = buildTemplate(false, { contactIcons: true });
  expect(scoreResume(buildCompleteResume(), { template })).toMatchObject({
    total: 89,
    fixes: [{ target: { kind: 'template' }, points: 11 }],
  });
});

test('fixes are sorted by the points that they gain', () => {
  const job = buildEntry({ org: '', bullets: ['Built dashboards'] });
  expect(scoreResume(buildCompleteResume([job])).fixes.map(({ id }) => id)).toEqual([
    'noNumber',
    'unnamedJobs',
  ]);
});

test('the points of a rewrite include the action verb that it adds', () => {
  const report = scoreResume(buildResumeWithBullets(['Responsible for training 12 analysts']));
  const fix = report.fixes.find(({ automaticEdit }) => automaticEdit);
  expect(fix?.points).toBe(100 - report.total);
});

test('a rewrite that would lower the total is not offered as an automatic edit', () => {
  // The weak phrases in the summary keep Language at 0, and the rewrite shortens the resume.
  const job = buildEntry({ bullets: [`Cut 5 costs${' in order to save'.repeat(20)}`] });
  const resume = buildCompleteResume([job], { summary: 'Responsible for it. '.repeat(8) });
  const fix = scoreResume(resume).fixes.find(({ id }) => id === 'rewritableWeakPhrases');
  expect(fix).toMatchObject({ automaticEdit: undefined, locations: [{ replacement: undefined }] });
});
