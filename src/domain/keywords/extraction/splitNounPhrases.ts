import type { TokenSpan } from '../phraseIndex';
import type { Token } from '../tokenizeText';

import { isSkillNoun, type WordClass } from './wordClasses';

const ADJECTIVE_ENDING = /(?:ed|al|ic|ive|ous|ble|ful|ary)$/;

export function isAdjective(token: Token | undefined): boolean {
  return ADJECTIVE_ENDING.test(token?.word ?? '');
}

/** Removes generic words from both ends: "various rendering platforms" becomes "rendering". */
function trimSpan(
  span: TokenSpan,
  tokens: readonly Token[],
  classes: readonly WordClass[],
): TokenSpan {
  let { startIndex, endIndex } = span;
  const isLeadingFiller = (index: number): boolean =>
    classes[index] === 'modifier' ||
    classes[index] === 'verb' ||
    classes[index] === 'stop' ||
    tokens[index]?.separator === 'hyphen';
  // An adjective needs its noun: "pneumatic tools" is not "pneumatic".
  const isTrailingFiller = (index: number): boolean =>
    classes[index] === 'modifier' ||
    (classes[index] === 'suffix' && !isAdjective(tokens[index - 1]));
  while (startIndex < endIndex && isLeadingFiller(startIndex)) startIndex++;
  while (endIndex > startIndex && isTrailingFiller(endIndex - 1)) endIndex--;
  return { startIndex, endIndex };
}

/** The runs of `tokens` without punctuation, stop words or verbs that hold a specific word. */
export function splitNounPhrases(
  tokens: readonly Token[],
  classes: readonly WordClass[],
): TokenSpan[] {
  const spans: TokenSpan[] = [];
  let startIndex = 0;
  let hasSpecificWord = false;

  function endSpan(endIndex: number, nextIndex: number): void {
    if (hasSpecificWord) spans.push(trimSpan({ startIndex, endIndex }, tokens, classes));
    startIndex = nextIndex;
    hasSpecificWord = false;
  }

  tokens.forEach((token, index) => {
    if (token.separator !== 'space' && token.separator !== 'hyphen') endSpan(index, index);
    const wordClass = classes[index];
    if (wordClass === 'specific') hasSpecificWord = true;
    if (wordClass !== 'stop' && wordClass !== 'verb') return;
    const isHyphenated = token.separator === 'hyphen' || tokens[index + 1]?.separator === 'hyphen';
    const isNoun = wordClass === 'verb' && hasSpecificWord && isSkillNoun(token);
    if (!isHyphenated && !isNoun) endSpan(index, index + 1);
  });
  endSpan(tokens.length, tokens.length);
  return spans;
}
