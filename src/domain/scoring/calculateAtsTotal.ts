import type { JobPosting } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';
import type { Template } from '@/types/template.types';

import { collectResumeFacts } from './collectResumeFacts';
import { evaluateResume, findJobMatch } from './evaluateResume';

/** The `total` of `calculateAtsReport`, without the cost of its fixes. */
export function calculateAtsTotal(
  resume: Resume,
  template: Template,
  job?: JobPosting | null,
  today = new Date(),
): number {
  const facts = collectResumeFacts(resume);
  return evaluateResume({ resume, facts, template, today, match: findJobMatch(resume, job) }).total;
}
