import { memoizeShortText } from '@/utils/memoizeShortText';

import { countWords } from './countWords';

/** A word, with "c++", "node.js" and "$2m" as one each. */
const WORD_PATTERN = /[\da-z\u00DF-\u1FFF]+(?:[.'’&][\da-z\u00DF-\u1FFF]+)*[+#]*/g;

export interface WordAnalysis {
  /** As `countWords`, for which "follow-up" is one word. */
  wordCount: number;
  /** The terms that stuffing counts, of which "follow-up" has two. */
  lowerCaseWords: string[];
}

const analyzeChunk = memoizeShortText((chunk): WordAnalysis => ({
  wordCount: countWords(chunk),
  lowerCaseWords: chunk.toLowerCase().match(WORD_PATTERN) ?? [],
}));

export function analyzeWords(text: string): WordAnalysis {
  const lowerCaseWords: string[] = [];
  let wordCount = 0;
  for (const chunk of text.split(' ')) {
    const analysis = analyzeChunk(chunk);
    wordCount += analysis.wordCount;
    for (const word of analysis.lowerCaseWords) lowerCaseWords.push(word);
  }
  return { wordCount, lowerCaseWords };
}
