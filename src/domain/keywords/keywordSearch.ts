import type { JobKeyword } from '@/types/keyword.types';
import { createWordSet } from '@/utils/createWordSet';

import { findRewordedPhrase } from './findRewordedPhrase';
import {
  addPhrase,
  createPhraseIndex,
  findPhraseAt,
  hasPhraseStart,
  type PhraseIndex,
  type PhraseMatch,
} from './phraseIndex';
import { findSkillSpelling, listAliases } from './skillDictionary';
import { meansSpelling } from './spellingContext';
import type { Token } from './tokenizeText';

export interface KeywordRange {
  keyword: JobKeyword;
  start: number;
  end: number;
}

interface KeywordSpelling {
  keyword: JobKeyword;
  /** Looked up at the first occurrence, since most spellings never occur. */
  isAmbiguous?: boolean;
}

export type KeywordIndex = PhraseIndex<KeywordSpelling>;

/** The past tense of these means something else: "accounted for" is not accounting. */
const UNINFLECTED_WORDS = createWordSet('accounting nursing banking reporting packaging receiving');
/** Words that prove a skill without being a spelling of it: "worked as a welder". */
const RELATED_WORDS = new Map(
  Object.entries({
    '.net': ['ASP.NET', 'VB.NET'],
    auditing: ['audits'],
    audits: ['audited', 'auditing'],
    bookkeeping: ['bookkeeper'],
    budgeting: ['budgets'],
    forecasting: ['forecasts'],
    forecasts: ['forecasted', 'forecasting'],
    negotiation: ['negotiated', 'negotiating'],
    reconciliations: ['reconciled', 'reconciling'],
    sql: ['MySQL', 'PostgreSQL', 'SQLite'],
    teaching: ['taught', 'teacher'],
    troubleshooting: ['troubleshoot', 'troubleshot'],
    upselling: ['upsold'],
    welding: ['welder'],
  }),
);

const indexesByKeywords = new WeakMap<readonly JobKeyword[], KeywordIndex>();

/** "Mentoring" is also said by "mentored". */
function listInflections({ term, kind }: JobKeyword): string[] {
  const word = term.toLowerCase();
  const hasPastTense = kind === 'method' && word.endsWith('ing') && !UNINFLECTED_WORDS.has(word);
  return [...(hasPastTense ? [`${word.slice(0, -3)}ed`] : []), ...(RELATED_WORDS.get(word) ?? [])];
}

/** Only a single word can be mistaken for an ordinary one. */
function isAmbiguousSpelling(spelling: string): boolean {
  return !spelling.includes(' ') && findSkillSpelling(spelling)?.value.isAmbiguous === true;
}

function buildKeywordIndex(keywords: readonly JobKeyword[]): KeywordIndex {
  const index: KeywordIndex = createPhraseIndex();
  for (const keyword of keywords) {
    const aliases = keyword.aliases ?? listAliases(findSkillSpelling(keyword.term)?.value.skill);
    addPhrase(index, keyword.term, { keyword });
    for (const alias of aliases) addPhrase(index, alias, { keyword });
    for (const inflection of listInflections(keyword)) addPhrase(index, inflection, { keyword });
  }
  return index;
}

/** The index of every spelling of `keywords`, built once for each array. */
export function getKeywordIndex(keywords: readonly JobKeyword[]): KeywordIndex {
  const index = indexesByKeywords.get(keywords) ?? buildKeywordIndex(keywords);
  indexesByKeywords.set(keywords, index);
  return index;
}

/** Adds `match` and the shorter matches from the same token to `ranges`. */
function addRanges(
  ranges: KeywordRange[],
  tokens: readonly Token[],
  match: PhraseMatch<KeywordSpelling>,
): void {
  const start = tokens[match.startIndex]?.start ?? 0;
  const end = tokens[match.endIndex - 1]?.end ?? start;
  for (const phrase of match.phrases) {
    phrase.value.isAmbiguous ??= isAmbiguousSpelling(phrase.text);
    if (meansSpelling(tokens, match, phrase)) {
      ranges.push({ keyword: phrase.value.keyword, start, end });
    }
  }
  if (match.shorterMatch) addRanges(ranges, tokens, match.shorterMatch);
}

/** Every occurrence of a keyword of `index` among `tokens`. Occurrences may overlap. */
export function searchKeywords(tokens: readonly Token[], index: KeywordIndex): KeywordRange[] {
  const ranges: KeywordRange[] = [];
  if (!hasPhraseStart(index, tokens)) return ranges;
  for (let startIndex = 0; startIndex < tokens.length; startIndex++) {
    const match = findPhraseAt(index, tokens, startIndex);
    if (match) addRanges(ranges, tokens, match);
    const rewordedMatch = findRewordedPhrase(index, tokens, startIndex);
    if (rewordedMatch) addRanges(ranges, tokens, rewordedMatch);
  }
  return ranges;
}
