import { createWordSet } from '@/utils/createWordSet';

import { isConjunction, type Phrase, type TokenSpan } from './phraseIndex';
import type { Token } from './tokenizeText';

const WORDS_BEFORE_NAME = createWordSet(`
  in with using advanced intermediate basic microsoft ms apache adobe current valid active know knows
`);
const WORDS_BEFORE_LIST = createWordSet('of as like including');
const WORDS_AFTER_NAME = createWordSet(`
  skill experience proficiency knowledge expertise developer engineer programming spreadsheet
  certification certified certificate license required preferred super superuser administrator
`);
/** "Class C" and "Series C" are not the programming language. */
const WORDS_BEFORE_LABEL = createWordSet(`
  class series category cat grade level type part plan schedule section vitamin hepatitis band
  appendix building shift a b
`);
const ENDS_WITH_ACRONYM = /[A-Z]{2}$/;
const ACRONYM = /^[A-Z]{3,4}$/;
const CAPITALIZED_WORD = /^[A-Z][a-z]/;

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

/** The word that `span` follows after a space, with no punctuation between them. */
function getPreviousWord(tokens: readonly Token[], { startIndex }: TokenSpan): Token | undefined {
  return tokens[startIndex]?.separator === 'space' ? tokens[startIndex - 1] : undefined;
}

function hasCueBefore(tokens: readonly Token[], span: TokenSpan): boolean {
  return WORDS_BEFORE_NAME.has(getPreviousWord(tokens, span)?.word ?? '');
}

function hasCueAfter(tokens: readonly Token[], { endIndex }: TokenSpan): boolean {
  const next = tokens[endIndex];
  return !isDelimited(next) && WORDS_AFTER_NAME.has(next?.key ?? '');
}

/** Without its capitals, a name needs a cue or a list: "use of excel and word", "python, go". */
function isUncapitalizedName(tokens: readonly Token[], span: TokenSpan): boolean {
  if (!endsListItem(tokens, span)) return hasCueBefore(tokens, span) && hasCueAfter(tokens, span);
  return (
    startsListItem(tokens, span) ||
    hasCueBefore(tokens, span) ||
    WORDS_BEFORE_LIST.has(getPreviousWord(tokens, span)?.word ?? '')
  );
}

/** The kind of product after its name: "Epic EHR", "Excel VBA". */
function precedesFinalAcronym(tokens: readonly Token[], span: TokenSpan): boolean {
  const next = tokens[span.endIndex];
  return (
    next?.separator === 'space' &&
    ACRONYM.test(next.text) &&
    endsListItem(tokens, { ...span, endIndex: span.endIndex + 1 })
  );
}

/** A capital says nothing at the start of a sentence or inside a longer name: "Data Access Plan". */
function isCapitalizedName(tokens: readonly Token[], span: TokenSpan, first: Token): boolean {
  const next = tokens[span.endIndex];
  const endsItem = endsListItem(tokens, span);
  if (first.separator === 'hyphen') return false;
  if (next?.separator === 'hyphen') return next.word === 'based';
  if (hasCueBefore(tokens, span) || hasCueAfter(tokens, span)) return true;
  if (first.text.length === 1) {
    const startsList = next !== undefined && next.separator !== 'stop';
    return endsItem && (startsList || startsListItem(tokens, span));
  }
  if (first.separator === 'stop' || first.separator === 'colon') {
    return endsItem || precedesFinalAcronym(tokens, span);
  }

  const previous = getPreviousWord(tokens, span);
  const followsName = previous?.separator !== 'stop' && CAPITALIZED_WORD.test(previous?.text ?? '');
  return !followsName && (endsItem || !CAPITALIZED_WORD.test(next?.text ?? ''));
}

/**
 * Whether `span` names the skill `spelling` and is not the ordinary word with the same letters:
 * "written in Go" and "python, go", but not "Go the extra mile", "excel at" or "C-suite".
 */
function isUsedAsName(tokens: readonly Token[], span: TokenSpan, spelling: string): boolean {
  const first = tokens[span.startIndex];
  if (!first || WORDS_BEFORE_LABEL.has(getPreviousWord(tokens, span)?.word ?? '')) {
    return first?.text === spelling && spelling.length > 1;
  }
  const hasSameCapitals = spelling.startsWith(first.text);
  if (/^[A-Z]{2}/.test(spelling)) {
    const isWholeText = span.endIndex - span.startIndex === tokens.length;
    return hasSameCapitals || isWholeText || first.text === `${spelling}s`;
  }
  if (hasSameCapitals) return isCapitalizedName(tokens, span, first);
  return spelling.toLowerCase().startsWith(first.word) && isUncapitalizedName(tokens, span);
}

/** A key drops a final "s" even where it makes no plural: "ACL" is not "ACLS", nor "Leeds" "LEED". */
function hasSameEnding(lastWord: string, spelling: string): boolean {
  if (!ENDS_WITH_ACRONYM.test(spelling)) return true;
  if (spelling.endsWith('S')) return /s$/i.test(lastWord);
  return !/s$/i.test(lastWord) || /[A-Z]['’]?s$/.test(lastWord);
}

/** Whether the words of `span`, which have the keys of `spelling`, also have its meaning. */
export function meansSpelling(
  tokens: readonly Token[],
  span: TokenSpan,
  { text, value }: Phrase<{ isAmbiguous?: boolean }>,
): boolean {
  if (!hasSameEnding(tokens[span.endIndex - 1]?.text ?? '', text)) return false;
  return !value.isAmbiguous || isUsedAsName(tokens, span, text);
}
