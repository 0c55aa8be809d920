import { getTemplate } from '@/data/templates';
import { collectResumeFacts } from '@/domain/scoring/collectResumeFacts';
import { evaluateResume, findJobMatch } from '@/domain/scoring/evaluateResume';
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
  const match = findJobMatch(resume, job);
  if (!match) return null;
  const { total } = evaluateResume({
    resume,
    match,
    facts: collectResumeFacts(resume),
    template: getTemplate(resume.templateId),
    today: now,
  });
  return {
    matchPercentage: match.percentage,
    atsTotal: total,
    likelihood: estimateInterviewLikelihood(match.percentage, total),
  };
}
