import type { TokenSpan } from '../phraseIndex';
import type { Token } from '../tokenizeText';

import {
  introducesActivity,
  isAdjective,
  isSkillNoun,
  startsWithCapital,
  type WordClass,
} from './wordClasses';

const LEADING_FILLERS: readonly (WordClass | undefined)[] = ['modifier', 'verb', 'stop'];

/** A resume that says "Passare" matches a posting's "Passare software". */
function isSoftwareAfterName(tokens: readonly Token[], index: number): boolean {
  const previous = tokens[index - 1];
  return (
    tokens[index]?.text === 'software' &&
    previous?.separator === 'space' &&
    startsWithCapital(previous)
  );
}

/** Removes generic words from both ends: "various rendering platforms" becomes "rendering". */
function trimSpan(
  span: TokenSpan,
  tokens: readonly Token[],
  classes: readonly WordClass[],
): TokenSpan {
  let { startIndex, endIndex } = span;
  for (; startIndex < endIndex; startIndex++) {
    const isFiller =
      LEADING_FILLERS.includes(classes[startIndex]) || introducesActivity(tokens, startIndex);
    if (!isFiller && tokens[startIndex]?.separator !== 'hyphen') break;
  }
  for (; endIndex > startIndex; endIndex--) {
    // An adjective needs its noun: "pneumatic tools" is not "pneumatic".
    const isSuffix = classes[endIndex - 1] === 'suffix' && !isAdjective(tokens[endIndex - 2]);
    const isFiller =
      classes[endIndex - 1] === 'modifier' || isSoftwareAfterName(tokens, endIndex - 1);
    if (!isSuffix && !isFiller) break;
  }
  return { startIndex, endIndex };
}

/** A stop word or a verb ends a noun phrase, except in "walk-in freezers" and "tariff monitoring". */
function breaksPhrase(
  token: Token,
  next: Token | undefined,
  wordClass: WordClass | undefined,
): boolean {
  if (wordClass !== 'stop' && wordClass !== 'verb') return false;
  if (token.separator === 'hyphen' || next?.separator === 'hyphen') return false;
  return wordClass === 'stop' || !isSkillNoun(token);
}

/** The runs of `tokens` without punctuation, stop words or verbs that hold a specific word. */
export function splitNounPhrases(
  tokens: readonly Token[],
  classes: readonly WordClass[],
): TokenSpan[] {
  const spans: TokenSpan[] = [];
  let startIndex = 0;
  let hasSpecificWord = false;
  for (let index = 0; index <= tokens.length; index++) {
    const token = tokens[index];
    const isBreak = !token || breaksPhrase(token, tokens[index + 1], classes[index]);
    if (isBreak || (token.separator !== 'space' && token.separator !== 'hyphen')) {
      if (hasSpecificWord) spans.push(trimSpan({ startIndex, endIndex: index }, tokens, classes));
      startIndex = isBreak ? index + 1 : index;
      hasSpecificWord = false;
    }
    if (classes[index] === 'specific') hasSpecificWord = true;
  }
  return spans;
}
