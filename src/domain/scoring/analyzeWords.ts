import { STOP_WORDS } from '@/data/stopWords';
import { findChunkEnd } from '@/domain/keywords/findChunkEnd';
import { hasWeakPhraseAnchor } from '@/domain/writing/findWeakPhrases';
import { memoizeShortText } from '@/utils/memoizeShortText';

import { countWords } from './countWords';

/** A word, with "c++", "node.js" and "$2m" as one each. */
const WORD_PATTERN = /[\da-z\u00DF-\u1FFF]+(?:[.'’&][\da-z\u00DF-\u1FFF]+)*[+#]*/g;

export interface WordAnalysis {
  /** Equal to `countWords(text)`. */
  wordCount: number;
  /** The words that count toward stuffing, in lower case: neither stop words nor numbers. */
  terms: string[];
  mayHaveWeakPhrase: boolean;
}

export function listLowerCaseWords(text: string): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}

export function isMeaningfulTerm(term: string): boolean {
  return !/^\d/.test(term) && !STOP_WORDS.has(term.replace(/['’.]/g, ''));
}

const analyzeChunk = memoizeShortText((chunk): WordAnalysis => ({
  wordCount: countWords(chunk),
  terms: listLowerCaseWords(chunk).filter(isMeaningfulTerm),
  mayHaveWeakPhrase: hasWeakPhraseAnchor(chunk),
}));

export function analyzeWords(text: string): WordAnalysis {
  const terms: string[] = [];
  let wordCount = 0;
  let mayHaveWeakPhrase = false;
  for (let start = 0; start < text.length;) {
    const end = findChunkEnd(text, start);
    const analysis = analyzeChunk(text.slice(start, end));
    wordCount += analysis.wordCount;
    mayHaveWeakPhrase ||= analysis.mayHaveWeakPhrase;
    for (const term of analysis.terms) terms.push(term);
    start = end + 1;
  }
  return { wordCount, terms, mayHaveWeakPhrase };
}
