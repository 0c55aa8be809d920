import type { JobHistories } from '@/domain/tracking/jobHistory';
import type { Job, JobStage } from '@/types/job.types';
import { formatCount } from '@/utils/formatCount';

export const FUNNEL_STAGES = ['wishlist', 'applied', 'interview', 'offer'] as const;
export type FunnelStage = (typeof FUNNEL_STAGES)[number];

/** The number of jobs that reached each stage or a later one. */
export type Funnel = Record<FunnelStage, number>;

/** A rejection implies an application, and nothing further. */
const STAGE_RANKS: Record<JobStage, number> = {
  wishlist: 0,
  applied: 1,
  rejected: 1,
  interview: 2,
  offer: 3,
};

export function hasReachedStage(job: Job, histories: JobHistories, stage: FunnelStage): boolean {
  const history = histories.get(job.id) ?? [];
  return [job.stage, ...history.flatMap((event) => [event.from, event.to])].some(
    (visitedStage) => visitedStage && STAGE_RANKS[visitedStage] >= STAGE_RANKS[stage],
  );
}

export function calculateFunnel(jobs: readonly Job[], histories: JobHistories): Funnel {
  const countJobs = (stage: FunnelStage): number =>
    jobs.filter((job) => hasReachedStage(job, histories, stage)).length;
  return {
    wishlist: jobs.length,
    applied: countJobs('applied'),
    interview: countJobs('interview'),
    offer: countJobs('offer'),
  };
}

/** Formats a rate as "42%", or as a dash when `total` is 0. */
export function formatRate(count: number, total: number): string {
  return total === 0 ? '—' : `${Math.round((count / total) * 100)}%`;
}

/** Formats a funnel as "16 tracked · 5 of 12 applications reached an interview". */
export function formatFunnelSummary({ wishlist, applied, interview }: Funnel): string {
  const trackedText = `${wishlist} tracked`;
  if (applied === 0) return trackedText;
  return `${trackedText} · ${interview} of ${formatCount(applied, 'application')} reached an interview`;
}
