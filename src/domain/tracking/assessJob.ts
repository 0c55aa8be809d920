import { getTemplate } from '@/data/templates';
import { collectResumeFacts, type ResumeFacts } from '@/domain/scoring/collectResumeFacts';
import { evaluateResume, findJobMatch } from '@/domain/scoring/evaluateResume';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { estimateInterviewLikelihood, type Likelihood } from './interviewLikelihood';

export interface JobAssessment {
  matchPercentage: number;
  atsTotal: number;
  likelihood: Likelihood;
}

/** Many jobs link one resume. Records are immutable, so an edit is a cache miss. */
const factsByResume = new WeakMap<Resume, ResumeFacts>();

/** Null when the description has no keywords to match. */
export function assessJob(job: Job, resume: Resume, now: Date): JobAssessment | null {
  const match = findJobMatch(resume, job);
  if (!match) return null;
  const facts = factsByResume.get(resume) ?? collectResumeFacts(resume);
  factsByResume.set(resume, facts);
  const { total } = evaluateResume({
    resume,
    match,
    facts,
    template: getTemplate(resume.templateId),
    today: now,
  });
  return {
    matchPercentage: match.percentage,
    atsTotal: total,
    likelihood: estimateInterviewLikelihood(match.percentage, total),
  };
}
