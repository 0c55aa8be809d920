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
