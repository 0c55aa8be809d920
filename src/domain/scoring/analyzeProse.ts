import { findWeakPhrases } from '@/domain/writing/findWeakPhrases';
import { startsWithActionVerb } from '@/domain/writing/startsWithActionVerb';

import { analyzeWords, type WordAnalysis } from './analyzeWords';
import { containsResultNumber } from './containsResultNumber';

/** Everything that the score reads from the text of a summary or a bullet. */
export interface ProseAnalysis extends Pick<WordAnalysis, 'wordCount' | 'terms'> {
  weakPhrases: string[];
  hasActionVerb: boolean;
  hasResultNumber: boolean;
}

export function analyzeProse(text: string): ProseAnalysis {
  const { wordCount, terms, mayHaveWeakPhrase } = analyzeWords(text);
  return {
    wordCount,
    terms,
    weakPhrases: mayHaveWeakPhrase ? findWeakPhrases(text).map(({ phrase }) => phrase) : [],
    hasActionVerb: startsWithActionVerb(text),
    hasResultNumber: containsResultNumber(text),
  };
}
