import type { JobKeyword } from '@/types/keyword.types';
import { createWordSet } from '@/utils/createWordSet';

import { findRewordedPhrase } from './findRewordedPhrase';
import {
  addPhrase,
  createPhraseIndex,
  findPhraseAt,
  type PhraseIndex,
  type PhraseMatch,
} from './phraseIndex';
import { findSkillSpelling, listAliases } from './skillDictionary';
import { meansSpelling } from './spellingContext';
import { tokenizeText, type Token } from './tokenizeText';

export interface KeywordRange {
  keyword: JobKeyword;
  start: number;
  end: number;
}

interface KeywordSpelling {
  keyword: JobKeyword;
  isAmbiguous: boolean;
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

function buildKeywordIndex(keywords: readonly JobKeyword[]): KeywordIndex {
  const index: KeywordIndex = createPhraseIndex();
  for (const keyword of keywords) {
    const aliases = keyword.aliases ?? listAliases(findSkillSpelling(keyword.term)?.value.skill);
    for (const spelling of [keyword.term, ...aliases, ...listInflections(keyword)]) {
      // Only a single word can be mistaken for an ordinary one.
      const entry = spelling.includes(' ') ? undefined : findSkillSpelling(spelling);
      addPhrase(index, spelling, { keyword, isAmbiguous: entry?.value.isAmbiguous ?? false });
    }
  }
  return index;
}

/** The index of every spelling of `keywords`, built once for each array. */
export function getKeywordIndex(keywords: readonly JobKeyword[]): KeywordIndex {
  const index = indexesByKeywords.get(keywords) ?? buildKeywordIndex(keywords);
  indexesByKeywords.set(keywords, index);
  return index;
}

function listRanges(tokens: readonly Token[], match: PhraseMatch<KeywordSpelling>): KeywordRange[] {
  const start = tokens[match.startIndex]?.start ?? 0;
  const end = tokens[match.endIndex - 1]?.end ?? start;
  const ranges = match.phrases
    .filter((phrase) => meansSpelling(tokens, match, phrase))
    .map(({ value }) => ({ keyword: value.keyword, start, end }));
  return match.shorterMatch ? ranges.concat(listRanges(tokens, match.shorterMatch)) : ranges;
}

/** Every occurrence of a keyword of `index` in `text`. Occurrences may overlap. */
export function searchKeywords(text: string, index: KeywordIndex): KeywordRange[] {
  const tokens = tokenizeText(text);
  const ranges: KeywordRange[] = [];
  for (let startIndex = 0; startIndex < tokens.length; startIndex++) {
    const match = findPhraseAt(index, tokens, startIndex);
    if (match) ranges.push(...listRanges(tokens, match));
    const rewordedMatch = findRewordedPhrase(index, tokens, startIndex);
    if (rewordedMatch) ranges.push(...listRanges(tokens, rewordedMatch));
  }
  return ranges;
}
