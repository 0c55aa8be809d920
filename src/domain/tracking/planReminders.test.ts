import { addCalendarDays } from '@/domain/dates/calendarDates';
import type { Job } from '@/types/job.types';
import { buildJob } from '@test/fixtures/builders';

import { planReminders } from './planReminders';

const NOW = new Date(2027, 0, 11, 12);

function buildAppliedJob(followUpDate: string, company = 'Larkspur Health'): Job {
  return buildJob({ stage: 'applied', followUpDate, company });
}

test('plans a reminder for 09:00 local time', () => {
  const job = buildAppliedJob('2027-03-01');
  expect(planReminders([job], NOW)).toMatchObject([
    { time: new Date(2027, 2, 1, 9).getTime(), jobId: job.id },
  ]);
});

test("includes today's reminder after 09:00 and omits yesterday's", () => {
  const jobs = [buildAppliedJob('2027-01-10'), buildAppliedJob('2027-01-11')];
  expect(planReminders(jobs, NOW)).toMatchObject([{ id: 'follow-up-2027-01-11' }]);
});

test('omits a job on the wishlist', () => {
  expect(planReminders([buildJob({ followUpDate: '2027-03-01' })], NOW)).toEqual([]);
});

test('merges the follow-ups of one date', () => {
  const jobs = ['D', 'B', 'A', 'C'].map((company) => buildAppliedJob('2027-03-01', company));
  expect(planReminders(jobs, NOW)).toMatchObject([
    { title: '4 follow-ups today', body: 'A, B, C and 1 more', jobId: null },
  ]);
});

test('keeps the 64 soonest dates', () => {
  const dates = Array.from({ length: 100 }, (_, index) => addCalendarDays('2027-01-12', index));
  const jobs = dates.map((date) => buildAppliedJob(date)).reverse();
  expect(planReminders(jobs, NOW).map((reminder) => reminder.id)).toEqual(
    dates.slice(0, 64).map((date) => `follow-up-${date}`),
  );
});
