import type { Job, JobEvent } from '@/types/job.types';
import { buildJob } from '@test/fixtures/builders';

import { buildBoard, EMPTY_BOARD_FILTER, type BoardFilter } from './buildBoard';
import { groupEventsByJob } from './jobHistory';

const TODAY = '2027-01-31';

function buildAppliedJob(dayOfJanuary: number, overrides: Partial<Job> = {}): Job {
  const createdAt = new Date(2027, 0, dayOfJanuary, 12).toISOString();
  return buildJob({ stage: 'applied', createdAt, ...overrides });
}

function listApplied(jobs: Job[], filter: Partial<BoardFilter>, events: JobEvent[] = []): Job[] {
  const histories = groupEventsByJob(events);
  const board = buildBoard(jobs, histories, { ...EMPTY_BOARD_FILTER, ...filter }, TODAY);
  return board.applied.map((item) => item.job);
}

test('sorts due follow-ups first, then the most recent', () => {
  const dueJob = buildAppliedJob(1, { followUpDate: TODAY });
  const [olderJob, newerJob] = [buildAppliedJob(5), buildAppliedJob(9)];
  expect(listApplied([olderJob, newerJob, dueJob], {})).toEqual([dueJob, newerJob, olderJob]);
});

test('searches across fields, ignoring case and accents', () => {
  const job = buildAppliedJob(1, { company: 'Müller' });
  expect(listApplied([job, buildAppliedJob(1)], { query: 'MULLER analyst' })).toEqual([job]);
});

test('filters by the linked resume', () => {
  const job = buildAppliedJob(1, { resumeId: 'resume-1' });
  expect(listApplied([job, buildAppliedJob(1)], { resumeId: 'resume-1' })).toEqual([job]);
});

test('marks no reply on the 30th day', () => {
  const job = buildAppliedJob(1);
  expect(listApplied([job, buildAppliedJob(2)], { status: 'noReply' })).toEqual([job]);
});

test('counts the 30 days from the last stage change', () => {
  const job = buildAppliedJob(1);
  const at = new Date(2027, 0, 20).toISOString();
  const event: JobEvent = { id: 'event-1', jobId: job.id, type: 'stageChange', to: 'applied', at };
  expect(listApplied([job], { status: 'noReply' }, [event])).toEqual([]);
});
