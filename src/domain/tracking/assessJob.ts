import { getTemplate } from '@/data/templates';
import { matchJob } from '@/domain/keywords/matchJob';
import { calculateAtsTotal } from '@/domain/scoring/calculateAtsTotal';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { estimateInterviewLikelihood, type Likelihood } from './interviewLikelihood';

export interface JobAssessment {
  matchPercentage: number;
  atsTotal: number;
  likelihood: Likelihood;
}

/** Null when the description has no keywords to match. */
export function assessJob(job: Job, resume: Resume, now: Date): JobAssessment | null {
  const { matched, missing, percentage } = matchJob(resume, job);
  if (matched.length + missing.length === 0) return null;
  const atsTotal = calculateAtsTotal(resume, getTemplate(resume.templateId), job, now);
  return {
    matchPercentage: percentage,
    atsTotal,
    likelihood: estimateInterviewLikelihood(percentage, atsTotal),
  };
}
