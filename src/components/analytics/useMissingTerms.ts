import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { scheduleKeywordTask } from '@/components/jobs/scheduleKeywordTask';
import { listMissingTerms } from '@/domain/analytics/missingSkills';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

const PROGRESS_INTERVAL_MS = 400;

/** One list of missing terms per job read so far. Reads only while the screen has the focus. */
export function useMissingTerms(
  jobs: readonly Job[],
  resumes: readonly Resume[],
  defaultResume: Resume,
): string[][] {
  const isFocused = useIsFocused();
  const [publishedLists, setPublishedLists] = useState<string[][]>([]);

  useEffect(() => {
    if (!isFocused) return;
    const termLists: string[][] = [];
    let publishTime = Date.now() + PROGRESS_INTERVAL_MS;

    function readJob(job: Job): void {
      const resume = resumes.find(({ id }) => id === job.resumeId) ?? defaultResume;
      termLists.push(listMissingTerms(job, resume));
      if (termLists.length < jobs.length && Date.now() < publishTime) return;
      publishTime = Date.now() + PROGRESS_INTERVAL_MS;
      setPublishedLists([...termLists]);
    }

    const cancellers = jobs.map((job) => scheduleKeywordTask(() => readJob(job)));
    return () => cancellers.forEach((cancelTask) => cancelTask());
  }, [jobs, resumes, defaultResume, isFocused]);

  return publishedLists;
}
