import { formatCount } from '@/utils/formatCount';

import { formatShortList } from '../adviceText';
import { createSectionTypeLocation } from '../fixLocations';
import type { Deduction, ScoringInput } from '../scoring.types';

export const MISSING_KEYWORDS_ISSUE_ID = 'missingKeywords';

/** The score is the percentage of the job's keywords that the resume contains. */
export function findKeywordDeductions({ match }: ScoringInput): Deduction[] {
  if (!match || match.missing.length === 0) return [];
  const terms = match.missing.map(({ term }) => term);
  return [
    {
      cap: match.percentage,
      issue: {
        id: MISSING_KEYWORDS_ISSUE_ID,
        createAdvice: () => ({
          category: 'keywords',
          message: `Check ${formatCount(terms.length, 'missing keyword')}`,
          detail: `${formatShortList(terms)}. Only add skills you truly have.`,
          locations: [createSectionTypeLocation('skills')],
        }),
      },
    },
  ];
}
