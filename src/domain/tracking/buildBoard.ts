import type { Job, JobStage } from '@/types/job.types';
import { matchesQuery } from '@/utils/matchesQuery';

import { isFollowUpDue } from './followUps';
import { getStageTimestamp, type JobHistories } from './jobHistory';
import { hasNoReply } from './jobStatus';

export interface BoardFilter {
  query: string;
  /** Keeps the jobs that link this resume. Null keeps every job. */
  resumeId: string | null;
  status: 'any' | 'due' | 'noReply';
}

export const EMPTY_BOARD_FILTER: BoardFilter = { query: '', resumeId: null, status: 'any' };

export interface BoardItem {
  job: Job;
  stageTimestamp: string;
}

export type Board = Record<JobStage, BoardItem[]>;

function matchesStatus(item: BoardItem, status: BoardFilter['status'], today: string): boolean {
  if (status === 'due') return isFollowUpDue(item.job, today);
  return status === 'any' || hasNoReply(item.job, item.stageTimestamp, today);
}

/** The jobs that pass `filter`, by stage: due follow-ups first, then the most recently moved. */
export function buildBoard(
  jobs: readonly Job[],
  histories: JobHistories,
  filter: BoardFilter,
  today: string,
): Board {
  const { query, resumeId, status } = filter;
  const items = jobs
    .filter((job) => resumeId === null || job.resumeId === resumeId)
    .filter(
      (job) => !query || matchesQuery([job.role, job.company, job.location, job.notes], query),
    )
    .map((job) => ({ job, stageTimestamp: getStageTimestamp(job, histories.get(job.id) ?? []) }))
    .filter((item) => matchesStatus(item, status, today))
    .sort(
      (left, right) =>
        Number(isFollowUpDue(right.job, today)) - Number(isFollowUpDue(left.job, today)) ||
        Date.parse(right.stageTimestamp) - Date.parse(left.stageTimestamp),
    );
  const board: Board = { wishlist: [], applied: [], interview: [], offer: [], rejected: [] };
  items.forEach((item) => board[item.job.stage].push(item));
  return board;
}
