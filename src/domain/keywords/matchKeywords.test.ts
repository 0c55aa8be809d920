import type { Resume } from '@/types/resume.types';
import {
  buildEntry,
  buildJob,
  buildResume,
  buildSection,
  buildSkillSection,
} from '@test/fixtures/builders';

import { describeMatchLocation } from './describeMatchLocation';
import { extractJobKeywords } from './extractJobKeywords';
import { findKeywordRanges } from './findKeywordRanges';
import { matchJob } from './matchJob';

const buildResumeWithBullet = (text: string) =>
  buildResume({ sections: [buildSection('experience', [buildEntry({ bullets: [text] })])] });
const matchSkill = (resume: Resume, skill: string) =>
  matchJob(resume, { description: `Experience with ${skill}` });
const listTerms = (keywords: { term: string }[]) => keywords.map(({ term }) => term).sort();

test('tells C++, C#, .NET and Node.js apart', () => {
  const { matched, missing } = matchJob(
    buildResume({ sections: [buildSkillSection(['C++, Node.js'])] }),
    {
      description: 'We use C++, C#, .NET and Node.js. You know C++, C#, .NET and Node.js.',
    },
  );
  expect([listTerms(matched), listTerms(missing)]).toEqual([
    ['C++', 'Node.js'],
    ['.NET', 'C#'],
  ]);
});

test.each([
  ['Kubernetes', 'Ran 40 services on k8s'],
  ['Amazon Web Services', 'Moved billing to AWS'],
  ['Power BI', 'Built PowerBI reports'],
  ['dashboards', 'Built a sales dashboard'],
  ['data visualization', 'Taught data visualisation'],
  ['forecasting', 'Forecasted demand for 12 stores'],
  ['budget management', 'Managed a $2M annual budget'],
  ['unit testing', 'Wrote unit and integration tests'],
  ['510(k)', 'Filed three 510k submissions'],
  ['Go', 'Rewrote the gateway in Go'],
  ['Excel', 'Built Excel models'],
  ['Epic', 'Epic EHR'],
  ['Epic', 'Epic super user for the go-live'],
  ['C', 'Wrote drivers in C/C++'],
  ['.NET', 'Built ASP.NET services'],
  ['SQL', 'Tuned PostgreSQL and T-SQL queries'],
])('matches %s in "%s"', (skill, bullet) => {
  expect(matchSkill(buildResumeWithBullet(bullet), skill).percentage).toBe(100);
});

test.each([
  ['Java', 'Wrote JavaScript'],
  ['C', 'Wrote C++ and C#'],
  ['C', 'Briefed the C-suite'],
  ['R', 'Led R&D'],
  ['Go', 'Planned the go-to-market launch'],
  ['Excel', 'Excel at calming guests'],
  ['Access', 'Access CRM data daily'],
  ['Word', 'Grew by word of mouth'],
  ['ACLS', 'Treated ACL injuries'],
  ['system design', 'Built design systems'],
  ['CMM', 'Logged repairs in the CMMS'],
  ['accounting', 'Accounted for every parcel'],
  ['project management', 'Managed project budgets'],
  ['patient assessment', 'Wrote a risk assessment'],
  ['machine learning', 'Fixed the machine, learning fast'],
])('does not match %s in "%s"', (skill, bullet) => {
  expect(matchSkill(buildResumeWithBullet(bullet), skill).missing).toHaveLength(1);
});

test.each(['go', 'r', 'excel', 'bi'])(
  'matches the skill entry "%s" without its capitals',
  (name) => {
    const resume = buildResume({ sections: [buildSkillSection([name])] });
    expect(
      matchJob(resume, { description: 'Experience with Go, R, Excel and BI' }).matched,
    ).toHaveLength(1);
  },
);

test('ignores hidden content', () => {
  const resume = buildResume({ sections: [{ ...buildSkillSection(['SQL']), hidden: true }] });
  expect(matchSkill(resume, 'SQL').percentage).toBe(0);
});

test('ignores the title, which is never printed', () => {
  expect(matchSkill(buildResume({ title: 'SQL' }), 'SQL').percentage).toBe(0);
});

test('locates a keyword in a bullet before the skills list', () => {
  const experience = buildSection('experience', [buildEntry({ bullets: ['Tuned SQL'] })]);
  const resume = buildResume({ sections: [buildSkillSection(['SQL']), experience] });
  expect(
    matchSkill(resume, 'SQL').matched.map(({ target, excerpt }) => [
      describeMatchLocation(resume, target),
      excerpt,
    ]),
  ).toEqual([['Experience · Data Analyst, Fernhill Markets', 'Tuned SQL']]);
});

test('leaves a dismissed keyword out of the percentage', () => {
  const job = buildJob({ description: 'SQL and Python', dismissedKeywords: ['python'] });
  expect(matchJob(buildResumeWithBullet('Tuned SQL'), job).percentage).toBe(100);
});

test('keeps a keyword dismissed that was stored in another regional spelling', () => {
  const job = buildJob({
    description: 'Experience with SQL and data modelling',
    dismissedKeywords: ['Data modeling'],
  });
  expect(matchJob(buildResumeWithBullet('Tuned SQL'), job).percentage).toBe(100);
});

test('gives 0% for a posting without keywords', () => {
  expect(matchJob(buildResume(), { description: '' })).toEqual({
    matched: [],
    missing: [],
    percentage: 0,
  });
});

test('finds ranges without overlaps', () => {
  const text = 'Used SQL Server and SQL';
  const ranges = findKeywordRanges(text, extractJobKeywords('SQL, SQL Server'));
  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(['SQL Server', 'SQL']);
});

test('matches a keyword in a heading that the user wrote', () => {
  const section = { ...buildSkillSection(['Jira']), title: 'Project Management' };
  expect(matchSkill(buildResume({ sections: [section] }), 'project management').percentage).toBe(
    100,
  );
});

test('matches the new text of a mutated resume', () => {
  const resume = buildResume({ summary: 'Tuned SQL' });
  matchSkill(resume, 'Python');
  resume.summary = 'Wrote Python';
  expect(matchSkill(resume, 'Python').percentage).toBe(100);
});
