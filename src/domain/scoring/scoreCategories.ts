import { SCORE_CATEGORIES, type ScoreCategory } from '@/types/report.types';

import { findContactDeductions } from './categories/contact';
import { findDateDeductions } from './categories/dates';
import { findDesignDeductions } from './categories/design';
import { findExperienceDeductions } from './categories/experience';
import { findKeywordDeductions } from './categories/keywords';
import { findLanguageDeductions } from './categories/language';
import { findLengthDeductions } from './categories/length';
import { findParseabilityDeductions } from './categories/parseability';
import { findSectionDeductions } from './categories/sections';
import type { CategoryScores, Deduction, ScoringInput } from './scoring.types';

export const MAX_SCORE = 100;

export const CATEGORY_WEIGHTS: Record<ScoreCategory, number> = {
  parseability: 15,
  keywords: 20,
  experience: 15,
  sections: 10,
  contact: 10,
  language: 10,
  dates: 8,
  length: 7,
  design: 5,
};

export type CategoryDeductions = Record<ScoreCategory, Deduction[]>;

export function findDeductions(input: ScoringInput): CategoryDeductions {
  return {
    parseability: findParseabilityDeductions(input),
    contact: findContactDeductions(input),
    sections: findSectionDeductions(input),
    keywords: findKeywordDeductions(input),
    experience: findExperienceDeductions(input),
    language: findLanguageDeductions(input),
    length: findLengthDeductions(input),
    dates: findDateDeductions(input),
    design: findDesignDeductions(input),
  };
}

function applyDeductions(deductions: Deduction[], resolvedIssueId?: string): number {
  let score = MAX_SCORE;
  for (const { issue, points = 0, cap = MAX_SCORE } of deductions) {
    if (issue.id !== resolvedIssueId) score = Math.min(score - points, cap);
  }
  return Math.max(0, Math.round(score));
}

/** The score of each category, as if the issue `resolvedIssueId` were absent. */
export function scoreCategories(
  deductions: CategoryDeductions,
  resolvedIssueId?: string,
): CategoryScores {
  const scores: Partial<CategoryScores> = {};
  for (const category of SCORE_CATEGORIES) {
    scores[category] = applyDeductions(deductions[category], resolvedIssueId);
  }
  return scores as CategoryScores;
}

/** Unless `countsKeywords`, the keyword weight is spread over the others in proportion. */
export function calculateWeightedTotal(scores: CategoryScores, countsKeywords: boolean): number {
  let weightedSum = 0;
  let weightSum = 0;
  for (const category of SCORE_CATEGORIES) {
    if (category === 'keywords' && !countsKeywords) continue;
    weightedSum += scores[category] * CATEGORY_WEIGHTS[category];
    weightSum += CATEGORY_WEIGHTS[category];
  }
  return Math.round(weightedSum / weightSum);
}
