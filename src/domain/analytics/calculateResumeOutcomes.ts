import type { JobHistories } from '@/domain/tracking/jobHistory';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { hasReachedStage } from './calculateFunnel';

export interface InterviewCounts {
  applicationCount: number;
  interviewCount: number;
}

export interface ResumeOutcome extends InterviewCounts {
  /** The current resume, or a copy that was sent when the resume has been deleted. */
  resume: Resume;
  isDeleted: boolean;
}

/** Ranks a resume that was never sent below one with no interviews. */
function getSortRate({ applicationCount, interviewCount }: InterviewCounts): number {
  return applicationCount === 0 ? -1 : interviewCount / applicationCount;
}

/** Sorts by interview rate, then by application count, both descending. */
export function compareInterviewRates(left: InterviewCounts, right: InterviewCounts): number {
  return getSortRate(right) - getSortRate(left) || right.applicationCount - left.applicationCount;
}

function createOutcome(resume: Resume, isDeleted: boolean): ResumeOutcome {
  return { resume, isDeleted, applicationCount: 0, interviewCount: 0 };
}

/** Applications and interviews per resume, highest rate first. The sent copy overrides the link. */
export function calculateResumeOutcomes(
  resumes: readonly Resume[],
  jobs: readonly Job[],
  histories: JobHistories,
): ResumeOutcome[] {
  const outcomes = new Map(resumes.map((resume) => [resume.id, createOutcome(resume, false)]));
  for (const job of jobs.filter((job) => hasReachedStage(job, histories, 'applied'))) {
    if (job.sentResume && !outcomes.has(job.sentResume.id)) {
      outcomes.set(job.sentResume.id, createOutcome(job.sentResume, true));
    }
    const outcome = outcomes.get(job.sentResume?.id ?? job.resumeId ?? '');
    if (!outcome) continue;
    outcome.applicationCount += 1;
    if (hasReachedStage(job, histories, 'interview')) outcome.interviewCount += 1;
  }
  return [...outcomes.values()].sort(compareInterviewRates);
}
