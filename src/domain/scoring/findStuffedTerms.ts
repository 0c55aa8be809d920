import { STOP_WORDS } from '@/data/stopWords';
import { memoizeShortText } from '@/utils/memoizeShortText';

import { isMeaningfulTerm, listLowerCaseWords } from './analyzeWords';

/** A term is stuffed when it occurs more often than this. */
export const MAX_TERM_COUNT = 6;
/** A term is also stuffed when it is more than this share of the resume's words. */
export const MAX_TERM_SHARE = 0.03;
/** The share rule needs this many occurrences, or any word would break it in a short resume. */
export const MIN_COUNT_FOR_SHARE_RULE = 3;

export interface StuffedTerm {
  /** In lower case. */
  term: string;
  count: number;
}

/** The highest count that a term may have in a resume of `wordCount` words. */
export function getMaxTermCount(wordCount: number): number {
  const shareLimit = Math.max(MIN_COUNT_FOR_SHARE_RULE - 1, Math.floor(wordCount * MAX_TERM_SHARE));
  return Math.min(MAX_TERM_COUNT, shareLimit);
}

/**
 * A skill is one term, so that adding "Data quality" is no further use of "data", unless its name
 * itself repeats a word.
 */
const listSkillTerms = memoizeShortText((name): string[] => {
  const words = listLowerCaseWords(name);
  const repeatsWord = words.some(
    (word, index) => !STOP_WORDS.has(word) && word === words[index - 1],
  );
  return repeatsWord || words.length === 0 ? words : [words.join(' ')];
});

/** Finds the overused terms of `termLists` and `skillNames`, most frequent first. */
export function findStuffedTerms(
  termLists: string[][],
  skillNames: string[],
  wordCount: number,
): StuffedTerm[] {
  const maxCount = getMaxTermCount(wordCount);
  const occurrencesByTerm = new Map<string, StuffedTerm>();
  const frequentTerms: StuffedTerm[] = [];
  for (const terms of termLists.concat(skillNames.map((name) => listSkillTerms(name)))) {
    for (const term of terms) {
      const occurrences = occurrencesByTerm.get(term);
      if (!occurrences) occurrencesByTerm.set(term, { term, count: 1 });
      else if (++occurrences.count === maxCount + 1) frequentTerms.push(occurrences);
    }
  }
  return frequentTerms
    .filter(({ term }) => isMeaningfulTerm(term))
    .sort((left, right) => right.count - left.count);
}
