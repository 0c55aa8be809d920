import type { JobPosting } from '@/types/job.types';
import type { JobKeyword } from '@/types/keyword.types';

import { createKeyword } from './extraction/createKeyword';
import { findCandidates, type Candidate } from './extraction/findCandidates';
import { splitPosting } from './extraction/splitPosting';

export type { JobKeyword };

export const MAX_KEYWORD_COUNT = 30;
const MIN_KEYWORD_SCORE = 5;
/** A posting with fewer keywords is short or from a trade that the dictionary lacks. */
const USUAL_KEYWORD_COUNT = 10;
const MIN_FILLER_SCORE = 4;

function isKeyword({ score, bestMention }: Candidate, rank: number): boolean {
  const mayFill = rank < USUAL_KEYWORD_COUNT && !['word', 'acronym'].includes(bestMention.type);
  return score >= (mayFill ? MIN_FILLER_SCORE : MIN_KEYWORD_SCORE);
}

/** "Polishing" adds nothing to "French polishing". */
function isPartOfOther({ mentions }: Candidate, candidates: readonly Candidate[]): boolean {
  return mentions.every(
    ({ type, sentence, startIndex, endIndex }) =>
      type === 'generalSkill' &&
      candidates.some(
        ({ bestMention: other }) =>
          other.sentence === sentence &&
          !other.skill &&
          other.startIndex <= startIndex &&
          other.endIndex >= endIndex,
      ),
  );
}

/** Two fields may share a spelling, such as "sourcing". */
function isFirstOfTerm(
  { term }: JobKeyword,
  index: number,
  keywords: readonly JobKeyword[],
): boolean {
  return keywords.findIndex((other) => other.term === term) === index;
}

/**
 * The keywords of a job description, best first: dictionary skills before terms found from their
 * context, and required before preferred. `company` and `role` are never keywords themselves.
 */
export function extractJobKeywords(
  description: string,
  names: Pick<JobPosting, 'company' | 'role'> = {},
): JobKeyword[] {
  return findCandidates(splitPosting(description), names)
    .sort((left, right) => right.score - left.score)
    .filter(isKeyword)
    .filter((candidate, _, candidates) => !isPartOfOther(candidate, candidates))
    .slice(0, MAX_KEYWORD_COUNT)
    .map((candidate) => {
      const keyword = createKeyword(candidate);
      const tier =
        (candidate.bestMention.skill ? 0 : 2) + (keyword.importance === 'required' ? 0 : 1);
      return { keyword, tier };
    })
    .sort((left, right) => left.tier - right.tier)
    .map(({ keyword }) => keyword)
    .filter(isFirstOfTerm);
}
