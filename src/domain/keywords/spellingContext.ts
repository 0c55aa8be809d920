import { createWordSet } from '@/utils/createWordSet';

import type { TokenSpan } from './phraseIndex';
import type { Token } from './tokenizeText';

const CONJUNCTIONS = createWordSet('and or');
const WORDS_BEFORE_NAME = createWordSet(
  'in with using advanced intermediate basic microsoft ms apache adobe current valid active',
);
const WORDS_AFTER_NAME = createWordSet(`
  skill experience proficiency knowledge expertise developer engineer programming spreadsheet
  certification certified certificate license required preferred based
`);
/** "Class C" and "Series C" are not the programming language. */
const WORDS_BEFORE_LABEL = createWordSet(`
  class series category cat grade level type part plan schedule section vitamin hepatitis band
  appendix building shift and/or
`);

export function isConjunction(token: Token | undefined): boolean {
  return token !== undefined && CONJUNCTIONS.has(token.key);
}

function isDelimited(token: Token | undefined): boolean {
  return token === undefined || (token.separator !== 'space' && token.separator !== 'hyphen');
}

/** Whether punctuation or a conjunction follows `span`, so that it modifies no later word. */
export function endsListItem(tokens: readonly Token[], { endIndex }: TokenSpan): boolean {
  return isDelimited(tokens[endIndex]) || isConjunction(tokens[endIndex]);
}

export function startsListItem(tokens: readonly Token[], { startIndex }: TokenSpan): boolean {
  return isDelimited(tokens[startIndex]) || isConjunction(tokens[startIndex - 1]);
}

/**
 * Whether `span` names the skill `spelling` and is not the ordinary word with the same letters:
 * "written in Go" and "python, go", but not "Go the extra mile", "excel at" or "C-suite".
 */
export function isUsedAsName(tokens: readonly Token[], span: TokenSpan, spelling: string): boolean {
  const first = tokens[span.startIndex];
  if (!first) return false;
  const previous = first.separator === 'space' ? tokens[span.startIndex - 1] : undefined;
  const next = tokens[span.endIndex];
  const endsItem = endsListItem(tokens, span);
  if (previous && WORDS_BEFORE_LABEL.has(previous.word)) return false;

  const hasCueBefore = previous !== undefined && WORDS_BEFORE_NAME.has(previous.word);
  const hasCueAfter = next !== undefined && !isDelimited(next) && WORDS_AFTER_NAME.has(next.key);
  const isAcronym = spelling.length > 1 && spelling === spelling.toUpperCase();
  const hasSameCapitals = spelling.startsWith(first.text) || first.text === `${spelling}s`;
  if (!hasSameCapitals) {
    const isWholeText = span.endIndex - span.startIndex === tokens.length;
    const isBetweenDelimiters = isDelimited(first) && isDelimited(next);
    if (isAcronym) return isWholeText;
    return (
      spelling.toLowerCase().startsWith(first.word) &&
      (isBetweenDelimiters || (hasCueBefore && (endsItem || hasCueAfter)))
    );
  }
  if (isAcronym || hasCueAfter) return true;
  if (first.separator === 'hyphen' || next?.separator === 'hyphen') return false;
  if (spelling.length === 1) return hasCueBefore || (startsListItem(tokens, span) && endsItem);
  if (first.separator === 'stop' || first.separator === 'colon') return endsItem;
  // Between other capitalized words it is part of a longer name, such as "Data Access Policy".
  const isInLongerName =
    (previous !== undefined &&
      previous.separator !== 'stop' &&
      /^[A-Z][a-z]/.test(previous.text)) ||
    (!endsItem && /^[A-Z][a-z]/.test(next?.text ?? ''));
  return hasCueBefore || !isInLongerName;
}
