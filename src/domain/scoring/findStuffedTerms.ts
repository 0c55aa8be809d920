import { STOP_WORDS } from '@/data/stopWords';
import { tokenizeText } from '@/domain/keywords/tokenizeText';

/** A term is stuffed when it occurs more often than this. */
export const MAX_TERM_COUNT = 6;
/** A term is also stuffed when it is more than this share of the resume's words. */
export const MAX_TERM_SHARE = 0.03;
/** The share rule needs this many occurrences, or any word would break it in a short resume. */
export const MIN_COUNT_FOR_SHARE_RULE = 3;

const LETTER_PATTERN = /[^\d]/;

export interface StuffedTerm {
  term: string;
  count: number;
  /** The indexes in `texts` of those that contain the term. */
  textIndexes: number[];
}

/** The highest count that a term may have in a resume of `wordCount` words. */
export function getMaxTermCount(wordCount: number): number {
  const shareLimit = Math.max(MIN_COUNT_FOR_SHARE_RULE - 1, Math.floor(wordCount * MAX_TERM_SHARE));
  return Math.min(MAX_TERM_COUNT, shareLimit);
}

/**
 * Finds the overused words of `texts`, most frequent first. A skill name counts as one term, so
 * adding "Data quality" to the skills is no further use of "data".
 */
export function findStuffedTerms(
  texts: string[],
  skillNames: string[],
  wordCount: number,
): StuffedTerm[] {
  const usageByTerm = new Map<string, StuffedTerm>();
  const countTerm = (term: string, spelling: string): StuffedTerm => {
    const usage = usageByTerm.get(term) ?? { term: spelling, count: 0, textIndexes: [] };
    if (usage.count++ === 0) usageByTerm.set(term, usage);
    return usage;
  };

  texts.forEach((text, textIndex) => {
    for (const token of tokenizeText(text)) {
      if (STOP_WORDS.has(token.word) || !LETTER_PATTERN.test(token.word)) continue;
      countTerm(token.word, token.text).textIndexes.push(textIndex);
    }
  });
  for (const name of skillNames) {
    const tokens = tokenizeText(name).filter(({ word }) => !STOP_WORDS.has(word));
    const words = tokens.map(({ word }) => word);
    const repeatsWord = new Set(words).size < words.length;
    if (repeatsWord) tokens.forEach(({ word, text }) => countTerm(word, text));
    else if (words.length > 0) countTerm(words.join(' '), name);
  }

  const maxCount = getMaxTermCount(wordCount);
  return [...usageByTerm.values()]
    .filter(({ count }) => count > maxCount)
    .sort((left, right) => right.count - left.count);
}
