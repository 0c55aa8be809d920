import type { JobPosting } from '@/types/job.types';
import type { JobKeyword } from '@/types/keyword.types';

import { createKeyword } from './extraction/createKeyword';
import { findCandidates } from './extraction/findCandidates';
import { splitPosting } from './extraction/splitPosting';

export type { JobKeyword };

export const MAX_KEYWORD_COUNT = 30;
const MIN_KEYWORD_SCORE = 5;

/**
 * The keywords of a job description, best first: dictionary skills before terms found from their
 * context, and required before preferred. `company` and `role` are never keywords themselves.
 */
export function extractJobKeywords(
  description: string,
  names: Pick<JobPosting, 'company' | 'role'> = {},
): JobKeyword[] {
  return findCandidates(splitPosting(description), names)
    .filter(({ score }) => score >= MIN_KEYWORD_SCORE)
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_KEYWORD_COUNT)
    .map((candidate) => {
      const keyword = createKeyword(candidate);
      const tier =
        (candidate.bestMention.skill ? 0 : 2) + (keyword.importance === 'required' ? 0 : 1);
      return { keyword, tier };
    })
    .sort((left, right) => left.tier - right.tier)
    .map(({ keyword }) => keyword);
}
