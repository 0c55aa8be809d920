import { tokenizeText, type Token } from './tokenizeText';

export interface Phrase<Value> {
  text: string;
  tokenCount: number;
  value: Value;
}

/**
 * Phrases by the concatenated keys of their tokens, so that "PowerBI" finds "Power BI". Each
 * proper prefix of a phrase has a key too, with no phrases of its own.
 */
export type PhraseIndex<Value> = Map<string, Phrase<Value>[]>;

/** The tokens from `startIndex` up to, and not including, `endIndex`. */
export interface TokenSpan {
  startIndex: number;
  endIndex: number;
}

export interface PhraseMatch<Value> extends TokenSpan {
  phrases: Phrase<Value>[];
}

/** Splits a list in `src/data` at its commas and line breaks. */
export function splitPhraseList(list: string): string[] {
  return list.trim().split(/[,\n]\s*/);
}

export function addPhrase<Value>(index: PhraseIndex<Value>, text: string, value: Value): void {
  const tokens = tokenizeText(text);
  let key = '';
  for (const token of tokens) {
    key += token.key;
    if (!index.has(key)) index.set(key, []);
  }
  index.get(key)?.push({ text, tokenCount: tokens.length, value });
}

export function getPhraseKey(text: string): string {
  return tokenizeText(text)
    .map((token) => token.key)
    .join('');
}

export function continuesPhrase(token: Token | undefined): token is Token {
  return (
    token !== undefined &&
    (token.separator === 'space' || token.separator === 'hyphen' || token.separator === 'slash')
  );
}

export function isConjunction(token: Token | undefined): boolean {
  return token !== undefined && (token.key === 'and' || token.key === 'or');
}

const NO_MATCHES: never[] = [];

/** Every phrase of `index` that starts at `tokens[startIndex]`, longest first. */
export function findPhrasesAt<Value>(
  index: PhraseIndex<Value>,
  tokens: readonly Token[],
  startIndex: number,
): readonly PhraseMatch<Value>[] {
  let key = tokens[startIndex]?.key ?? '';
  let candidates = index.get(key);
  if (!candidates && tokens[startIndex + 1]?.separator !== 'hyphen') return NO_MATCHES;

  const matches: PhraseMatch<Value>[] = [];
  let wordCount = 1;
  for (let endIndex = startIndex + 1; ; endIndex++) {
    if (candidates?.length) {
      // Text may join the words of a phrase but not split them: "in design" is not "InDesign".
      const minTokenCount = wordCount;
      const phrases = candidates.filter((phrase) => phrase.tokenCount >= minTokenCount);
      if (phrases.length > 0) matches.unshift({ startIndex, endIndex, phrases });
    }
    const next = tokens[endIndex];
    if (!continuesPhrase(next)) return matches;
    if (next.separator !== 'hyphen') wordCount++;
    key += next.key;
    candidates = index.get(key);
    if (!candidates) return matches;
  }
}
