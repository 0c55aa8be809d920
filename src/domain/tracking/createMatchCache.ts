import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

export interface MatchCache<Value> {
  /** Undefined until `storeValue` has run for this job and resume. */
  getValue: (job: Job, resume: Resume) => Value | undefined;
  /** Calls `calculateValue` unless the value is cached. */
  storeValue: (job: Job, resume: Resume, calculateValue: () => Value) => Value;
}

/** One value per job, for any number of jobs. Records are immutable, so an edit is a cache miss. */
export function createMatchCache<Value>(): MatchCache<Value> {
  const entries = new WeakMap<Job, { resume: Resume; value: Value }>();
  return {
    getValue(job, resume) {
      const entry = entries.get(job);
      return entry?.resume === resume ? entry.value : undefined;
    },
    storeValue(job, resume, calculateValue) {
      const entry = entries.get(job);
      const value = entry?.resume === resume ? entry.value : calculateValue();
      entries.set(job, { resume, value });
      return value;
    },
  };
}
