import { useCallback, useSyncExternalStore } from 'react';

import { assessJob, type JobAssessment } from '@/domain/tracking/assessJob';
import { createMatchCache } from '@/domain/tracking/createMatchCache';
import { useServices } from '@/hooks/useStores';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { scheduleKeywordTask } from './scheduleKeywordTask';

/** Null when there is nothing to assess, and undefined until the calculation has run. */
export type AssessmentResult = JobAssessment | null | undefined;

const cache = createMatchCache<JobAssessment | null>();

function readAssessment(job: Job, resume: Resume | undefined): AssessmentResult {
  return resume && job.description ? cache.getValue(job, resume) : null;
}

/** Calculates outside the render, and not at all for a card that scrolls away first. */
export function useJobAssessment(job: Job, resume: Resume | undefined): AssessmentResult {
  const { getNow } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      if (!resume || readAssessment(job, resume) !== undefined) return () => undefined;
      return scheduleKeywordTask(() => {
        cache.storeValue(job, resume, () => assessJob(job, resume, getNow()));
        onChange();
      });
    },
    [job, resume, getNow],
  );
  return useSyncExternalStore(subscribe, () => readAssessment(job, resume));
}
