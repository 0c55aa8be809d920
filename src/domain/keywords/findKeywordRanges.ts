import type { JobKeyword } from '@/types/keyword.types';

import { getKeywordIndex, searchKeywords, type KeywordRange } from './keywordSearch';
import { tokenizeText } from './tokenizeText';

export type { KeywordRange };

/** The character ranges of `text` that say one of `keywords`, in order and without overlaps. */
export function findKeywordRanges(text: string, keywords: readonly JobKeyword[]): KeywordRange[] {
  const occurrences = searchKeywords(tokenizeText(text), getKeywordIndex(keywords));
  occurrences.sort((left, right) => left.start - right.start || right.end - left.end);
  const ranges: KeywordRange[] = [];
  for (const range of occurrences) {
    if (range.start >= (ranges[ranges.length - 1]?.end ?? 0)) ranges.push(range);
  }
  return ranges;
}
