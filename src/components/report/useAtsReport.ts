import { useEffect, useMemo } from 'react';

import { getTemplate } from '@/data/templates';
import { calculateAtsReport } from '@/domain/scoring/calculateAtsReport';
import type { ScoreReport } from '@/domain/scoring/scoring.types';
import { useServices, useStoreActions } from '@/hooks/useStores';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

/** Calculates the report of `resume` for `job` and stores it as their latest. */
export function useAtsReport(resume: Resume, job: Job | undefined): ScoreReport {
  const { getNow } = useServices();
  const { saveReport } = useStoreActions('reportStore');
  const report = useMemo(
    () => calculateAtsReport(resume, getTemplate(resume.templateId), job, getNow()),
    [resume, job, getNow],
  );
  const jobId = job?.id ?? null;
  useEffect(
    () => saveReport({ resumeId: resume.id, jobId }, report),
    [saveReport, resume.id, jobId, report],
  );
  return report;
}
