import {
  DEGREE_ABBREVIATIONS,
  DEGREE_WORDS,
  JOB_RANK_WORDS,
  JOB_TITLE_WORDS,
  LEGAL_FORM_WORDS,
  ORGANIZATION_WORDS,
  SCHOOL_WORDS,
} from '@/data/parsing/entryWords';
import { createWordSet } from '@/utils/createWordSet';

import { memoizeByText } from '../memoizeByText';
import { createFoldedWordSet, listWords } from '../textShape';

const JOB_TITLES = createFoldedWordSet(JOB_TITLE_WORDS);
const JOB_RANKS = createFoldedWordSet(JOB_RANK_WORDS);
const LEGAL_FORMS = createFoldedWordSet(LEGAL_FORM_WORDS);
const ORGANIZATIONS = createFoldedWordSet(ORGANIZATION_WORDS);
const SCHOOLS = createFoldedWordSet(SCHOOL_WORDS);
const DEGREES = createFoldedWordSet(DEGREE_WORDS);
const ABBREVIATIONS = createWordSet(
  `${DEGREE_ABBREVIATIONS} ${DEGREE_ABBREVIATIONS.toUpperCase()}`,
);

/** "director" in "Sales Director II (EMEA)" and in "Director of Sales". */
function findHeadNoun(text: string): string {
  const phraseEnd = text.search(/[,(]| (?:of|for|in|to|[–—-]) /i);
  const words = listWords(phraseEnd < 0 ? text : text.slice(0, phraseEnd));
  return words.filter((word) => !/^(?:i{1,3}|iv|\d+)$/.test(word)).pop() ?? '';
}

/** 2 when the head noun of `text` is in `vocabulary`, 1 when another word is, else 0. */
function scoreVocabulary(text: string, vocabulary: ReadonlySet<string>): number {
  if (!listWords(text).some((word) => vocabulary.has(word))) return 0;
  return vocabulary.has(findHeadNoun(text)) ? 2 : 1;
}

export function isLegalForm(text: string): boolean {
  return LEGAL_FORMS.has(listWords(text).join(''));
}

/** Evidence, from 0 to 3, that `text` is a job title. */
export const getTitleScore = memoizeByText((text): number => {
  const hasRank = listWords(text).some((word) => JOB_RANKS.has(word));
  return scoreVocabulary(text, JOB_TITLES) + (hasRank ? 1 : 0);
});

/** Evidence, from 0 to 3, that `text` names an organisation. */
export const getOrganizationScore = memoizeByText((text): number => {
  const name = text.endsWith(')') ? text.replace(/ \([^()]*\)$/, '') : text;
  const lastWord = name.slice(name.lastIndexOf(' ') + 1);
  if (text.includes(' ') && isLegalForm(lastWord)) return 3;
  return Math.max(scoreVocabulary(text, ORGANIZATIONS), scoreVocabulary(text, SCHOOLS));
});

/** Evidence, from 0 to 3, that `text` names a degree. */
export const getDegreeScore = memoizeByText((text): number => {
  const tokens = text.replace(/\./g, '').split(/[\s,()/:]+/);
  if (ABBREVIATIONS.has(tokens[0] ?? '') || /^[BM]\. ?[A-Z]/.test(text)) return 3;
  const words = listWords(text);
  if (words.some((word) => DEGREES.has(word))) return 3;
  return tokens.some((token) => token.length > 2 && ABBREVIATIONS.has(token)) ? 2 : 0;
});

/** Evidence, from 0 to 2, that `text` names a school. */
export const getSchoolScore = memoizeByText((text): number =>
  listWords(text).some((word) => SCHOOLS.has(word)) ? 2 : 0,
);
