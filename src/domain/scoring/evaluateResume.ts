import { matchJob } from '@/domain/keywords/matchJob';
import type { KeywordMatch } from '@/domain/keywords/matchKeywords';
import type { JobPosting } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';
import type { Template } from '@/types/template.types';

import { collectResumeFacts } from './collectResumeFacts';
import {
  calculateWeightedTotal,
  findDeductions,
  scoreCategories,
  type CategoryDeductions,
} from './scoreCategories';
import type { CategoryScores, ScoringInput } from './scoring.types';

export interface Evaluation {
  input: ScoringInput;
  deductions: CategoryDeductions;
  categories: CategoryScores;
  total: number;
}

/** A description without keywords says nothing about the resume, so it counts as no job. */
function findJobMatch(resume: Resume, job: JobPosting | null | undefined): KeywordMatch | null {
  const match = job ? matchJob(resume, job) : null;
  return match && match.matched.length + match.missing.length > 0 ? match : null;
}

export function evaluateResume(
  resume: Resume,
  template: Template,
  job: JobPosting | null | undefined,
  today: Date,
): Evaluation {
  const match = findJobMatch(resume, job);
  const input = { resume, template, match, today, facts: collectResumeFacts(resume) };
  const deductions = findDeductions(input);
  const categories = scoreCategories(deductions);
  const total = calculateWeightedTotal(categories, match !== null);
  return { input, deductions, categories, total };
}
