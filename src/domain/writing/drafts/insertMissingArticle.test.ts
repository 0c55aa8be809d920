import { insertMissingArticle } from './insertMissingArticle';

test.each([
  ['mentored team of 5 engineers', 'mentored a team of 5 engineers'],
  ['won award at a hackathon', 'won an award at a hackathon'],
  ['led migration of 12 services', 'led the migration of 12 services'],
  ['scaled engineering team from 3 to 28', 'scaled the engineering team from 3 to 28'],
  [
    'designed and built billing API serving 2M users',
    'designed and built a billing API serving 2M users',
  ],
])('changes "%s" to "%s"', (clause, expected) => {
  expect(insertMissingArticle(clause)).toBe(expected);
});

test.each([
  'led a team of 5',
  'managed project scheduling',
  'managed database and server upgrades',
  'provided support to team',
  'built 3 dashboards',
  'worked closely with team',
  'helped plan for the launch',
  'was promoted to head of department',
])('leaves "%s" unchanged', (clause) => {
  expect(insertMissingArticle(clause)).toBe(clause);
});
