import type { JobKeyword } from '@/types/keyword.types';

import { addPhrase, findPhrasesAt, type PhraseIndex } from './phraseIndex';
import { findSkillSpelling } from './skillDictionary';
import { isUsedAsName } from './spellingContext';
import { tokenizeText } from './tokenizeText';

export interface KeywordRange {
  keyword: JobKeyword;
  start: number;
  end: number;
}

export type KeywordIndex = PhraseIndex<{ keyword: JobKeyword; isAmbiguous: boolean }>;

const indexesByKeywords = new WeakMap<readonly JobKeyword[], KeywordIndex>();

function buildKeywordIndex(keywords: readonly JobKeyword[]): KeywordIndex {
  const index: KeywordIndex = new Map();
  for (const keyword of keywords) {
    const aliases = keyword.aliases ?? findSkillSpelling(keyword.term)?.value.skill.spellings ?? [];
    for (const spelling of [keyword.term, ...aliases]) {
      const isAmbiguous = findSkillSpelling(spelling)?.value.isAmbiguous ?? false;
      addPhrase(index, spelling, { keyword, isAmbiguous });
    }
  }
  return index;
}

export function getKeywordIndex(keywords: readonly JobKeyword[]): KeywordIndex {
  const index = indexesByKeywords.get(keywords) ?? buildKeywordIndex(keywords);
  indexesByKeywords.set(keywords, index);
  return index;
}

/** Every occurrence of a keyword of `index` in `text`, in order. Occurrences may overlap. */
export function searchKeywords(text: string, index: KeywordIndex): KeywordRange[] {
  const tokens = tokenizeText(text);
  const ranges: KeywordRange[] = [];
  tokens.forEach(({ start }, startIndex) => {
    for (const match of findPhrasesAt(index, tokens, startIndex)) {
      const end = tokens[match.endIndex - 1]?.end ?? start;
      for (const { text: spelling, value } of match.phrases) {
        if (value.isAmbiguous && !isUsedAsName(tokens, match, spelling)) continue;
        ranges.push({ keyword: value.keyword, start, end });
      }
    }
  });
  return ranges;
}
