import { findWeakPhrases } from '@/domain/writing/findWeakPhrases';
import { startsWithActionVerb } from '@/domain/writing/startsWithActionVerb';

import { containsResultNumber } from './containsResultNumber';
import { countWords } from './countWords';
import { listLowerCaseWords } from './findStuffedTerms';

/** Everything that the score reads from the text of a summary or a bullet. */
export interface ProseAnalysis {
  wordCount: number;
  lowerCaseWords: string[];
  weakPhrases: string[];
  hasActionVerb: boolean;
  hasResultNumber: boolean;
}

export function analyzeProse(text: string): ProseAnalysis {
  return {
    wordCount: countWords(text),
    lowerCaseWords: listLowerCaseWords(text),
    weakPhrases: findWeakPhrases(text).map(({ phrase }) => phrase),
    hasActionVerb: startsWithActionVerb(text),
    hasResultNumber: containsResultNumber(text),
  };
}
