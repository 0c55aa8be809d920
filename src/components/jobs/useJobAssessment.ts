import { useCallback, useSyncExternalStore } from 'react';

import { assessJob, type JobAssessment } from '@/domain/tracking/assessJob';
import { useServices } from '@/hooks/useStores';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { scheduleKeywordTask } from './scheduleKeywordTask';

/** Null when there is nothing to assess, and undefined until the calculation has run. */
export type AssessmentResult = JobAssessment | null | undefined;

/** Records are immutable, so an edit of either record misses the cache. */
const cache = new WeakMap<Job, { resume: Resume; assessment: JobAssessment | null }>();

function readAssessment(job: Job, resume: Resume | undefined): AssessmentResult {
  if (!resume || !job.description) return null;
  const entry = cache.get(job);
  return entry?.resume === resume ? entry.assessment : undefined;
}

/** Calculates outside the render, and not at all for a card that scrolls away first. */
export function useJobAssessment(job: Job, resume: Resume | undefined): AssessmentResult {
  const { getNow } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) =>
      scheduleKeywordTask(() => {
        if (resume && readAssessment(job, resume) === undefined) {
          cache.set(job, { resume, assessment: assessJob(job, resume, getNow()) });
        }
        onChange();
      }),
    [job, resume, getNow],
  );
  return useSyncExternalStore(subscribe, () => readAssessment(job, resume));
}
