import { MAX_JOB_COUNT } from '@/constants/limits';
import { buildJob, buildResume, buildSkillSection } from '@test/fixtures/builders';

import { listMissingTerms, rankMissingSkills } from './missingSkills';

test('ranks a skill by the number of jobs that it is missing for', () => {
  const resume = buildResume({ sections: [buildSkillSection(['Python'])] });
  const termLists = ['Python, SQL and Kubernetes', 'Python and Kubernetes'].map((skills) =>
    listMissingTerms(buildJob({ description: `Requirements\n${skills}` }), resume),
  );
  expect(rankMissingSkills(termLists)).toEqual([
    { term: 'Kubernetes', jobCount: 2 },
    { term: 'SQL', jobCount: 1 },
  ]);
});

test('merges terms that differ in case', () => {
  expect(rankMissingSkills([['Netsuite'], ['NetSuite']])).toEqual([
    { term: 'Netsuite', jobCount: 2 },
  ]);
});

test('keeps the terms of a full tracker cached', () => {
  const resume = buildResume();
  const jobs = Array.from({ length: MAX_JOB_COUNT }, () => buildJob({ description: 'Use SQL.' }));
  const termLists = jobs.map((job) => listMissingTerms(job, resume));
  const cachedJobs = jobs.filter(
    (job, index) => listMissingTerms(job, resume) === termLists[index],
  );
  expect(cachedJobs).toHaveLength(MAX_JOB_COUNT);
});

test('matches again after the resume changes', () => {
  const job = buildJob({ description: 'Requirements\n- SQL' });
  expect(listMissingTerms(job, buildResume())).toEqual(['SQL']);
  expect(listMissingTerms(job, buildResume({ summary: 'I write SQL.' }))).toEqual([]);
});
