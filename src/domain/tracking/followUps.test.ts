import { buildJob } from '@test/fixtures/builders';

import { findDueFollowUps, formatFollowUp, isFollowUpDue } from './followUps';

const TODAY = '2027-01-11';

test.each([
  ['applied', '2027-01-10', true],
  ['interview', '2027-01-11', true],
  ['applied', '2027-01-12', false],
  ['applied', null, false],
  ['wishlist', '2027-01-10', false],
  ['offer', '2027-01-10', false],
] as const)('a job in %s with the date %s is due: %s', (stage, followUpDate, expected) => {
  expect(isFollowUpDue(buildJob({ stage, followUpDate }), TODAY)).toBe(expected);
});

test('lists the longest overdue follow-up first', () => {
  const recentJob = buildJob({ stage: 'applied', followUpDate: TODAY });
  const overdueJob = buildJob({ stage: 'applied', followUpDate: '2026-12-30' });
  expect(findDueFollowUps([recentJob, overdueJob], TODAY)).toEqual([overdueJob, recentJob]);
});

test.each([
  ['2027-01-08', 'Due 3 days ago'],
  ['2027-01-10', 'Due yesterday'],
  ['2027-01-11', 'Follow up today'],
  ['2027-01-12', 'Follow up tomorrow'],
  ['2027-03-01', 'Follow up 1 Mar'],
  ['2028-03-01', 'Follow up 1 Mar 2028'],
])('formats %s as "%s"', (date, expected) => {
  expect(formatFollowUp(date, TODAY)).toBe(expected);
});
