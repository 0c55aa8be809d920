import { matchJob } from '@/domain/keywords/matchJob';
import type { KeywordMatch } from '@/domain/keywords/matchKeywords';
import type { JobPosting } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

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
export function findJobMatch(
  resume: Resume,
  job: JobPosting | null | undefined,
): KeywordMatch | null {
  const match = job ? matchJob(resume, job) : null;
  return match && match.matched.length + match.missing.length > 0 ? match : null;
}

export function evaluateResume(input: ScoringInput): Evaluation {
  const deductions = findDeductions(input);
  const categories = scoreCategories(deductions);
  const total = calculateWeightedTotal(categories, input.match !== null);
  return { input, deductions, categories, total };
}
