import { isSingleJobCopy } from '@/domain/tailoring/tailoredCopies';
import type { Job } from '@/types/job.types';

import {
  compareInterviewRates,
  type InterviewCounts,
  type ResumeOutcome,
} from './calculateResumeOutcomes';

export interface OutcomeGroup {
  source: ResumeOutcome;
  /** The copies that were tailored from `source`, or from one of its tailored copies. */
  copies: ResumeOutcome[];
}

export function sumInterviewCounts(outcomes: readonly InterviewCounts[]): InterviewCounts {
  return {
    applicationCount: outcomes.reduce((sum, outcome) => sum + outcome.applicationCount, 0),
    interviewCount: outcomes.reduce((sum, outcome) => sum + outcome.interviewCount, 0),
  };
}

/** Groups each tailored copy with its nearest other ancestor, highest combined rate first. */
export function groupResumeOutcomes(
  outcomes: readonly ResumeOutcome[],
  jobs: readonly Job[],
): OutcomeGroup[] {
  const outcomesById = new Map(outcomes.map((outcome) => [outcome.resume.id, outcome]));

  /** `descendants` ends the recursion when restored records have a `parentId` cycle. */
  function findSource(outcome: ResumeOutcome, descendants: ResumeOutcome[] = []): ResumeOutcome {
    const parent = outcomesById.get(outcome.resume.parentId ?? '');
    if (!parent || descendants.includes(outcome) || !isSingleJobCopy(outcome.resume, jobs))
      return outcome;
    return findSource(parent, [...descendants, outcome]);
  }

  const groups = new Map<ResumeOutcome, OutcomeGroup>();
  for (const outcome of outcomes) {
    const source = findSource(outcome);
    const group = groups.get(source) ?? { source, copies: [] };
    if (outcome !== source) group.copies.push(outcome);
    groups.set(source, group);
  }
  const sumGroup = ({ source, copies }: OutcomeGroup): InterviewCounts =>
    sumInterviewCounts([source, ...copies]);
  return [...groups.values()].sort((left, right) =>
    compareInterviewRates(sumGroup(left), sumGroup(right)),
  );
}
