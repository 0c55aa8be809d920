import { startsWithActionVerb } from '@/domain/writing/startsWithActionVerb';

import { memoizeByText } from '../memoizeByText';
import { isConnector, splitAtWhitespace } from '../textShape';
import { getDegreeScore, getTitleScore } from './fieldScores';

export const MAX_HEADER_LENGTH = 220;
/** Participles that start titles and names rather than sentences. */
const ADJECTIVE_PATTERN =
  /^(?:certified|licensed|registered|advanced|united|applied|chartered|embedded|distributed|distinguished|associated|allied|integrated|self-employed|qualified|enrolled|skilled|expected|graduated|issued|mixed)$/i;
const PAST_TENSE_PATTERN =
  /^(?:\p{L}[\p{L}-]{2,}ed|led|ran|built|cut|grew|won|made|wrote|drove|taught|kept|sold|took|held|oversaw|brought|responsible)$/iu;
/** One or two words before a dash, as in "globex - warehouse associate". */
const LEADING_EMPLOYER_PATTERN = /^\S+(?: \S+)? [|–—-] /;
const MIN_SENTENCE_WORD_COUNT = 3;
const MAX_TITLE_WORD_COUNT = 5;
const MIN_LOWER_CASE_RATIO = 0.3;
const LOWER_CASE_WORD_PATTERN = /^\p{Ll}[\p{Ll}'’-]*[,.;:]?$/u;
const SENTENCE_CASE_PATTERN = /^\S+ [\p{Ll}\d]/u;

function isLowerCaseWord(word: string): boolean {
  return LOWER_CASE_WORD_PATTERN.test(word) && !isConnector(word);
}

/** "Senior customer service adviser, Acme" is a title in sentence case. */
function startsWithTitle(text: string): boolean {
  const firstPhrase = text.split(/[,|\t(]| (?:at|[–—-]) /)[0] ?? '';
  return (
    splitAtWhitespace(firstPhrase).length <= MAX_TITLE_WORD_COUNT &&
    (getTitleScore(firstPhrase) > 1 || getDegreeScore(firstPhrase) > 2)
  );
}

/** True for a sentence or a description, false for names, titles, places and dates. */
export const isProse = memoizeByText((text): boolean => {
  if (text.length > MAX_HEADER_LENGTH) return true;
  const words = splitAtWhitespace(text);
  const [firstWord = ''] = words;
  if (words.length < MIN_SENTENCE_WORD_COUNT) return false;
  const lowerCaseCount = words.filter(isLowerCaseWord).length;
  const isAdjective = ADJECTIVE_PATTERN.test(firstWord);
  if (PAST_TENSE_PATTERN.test(firstWord) && !isAdjective) {
    return lowerCaseCount > 0 || words.slice(1).some(isConnector) || text.endsWith('.');
  }
  if (lowerCaseCount === 0) return false;
  if (/[.!?]$/.test(text)) return true;

  const isLowerCase = lowerCaseCount >= words.length * MIN_LOWER_CASE_RATIO;
  const afterEmployer = text.replace(LEADING_EMPLOYER_PATTERN, '');
  if (startsWithTitle(text) || (afterEmployer !== text && startsWithTitle(afterEmployer)))
    return isLowerCase && lowerCaseCount > MAX_TITLE_WORD_COUNT;
  const startsWithVerb =
    !isAdjective && SENTENCE_CASE_PATTERN.test(text) && startsWithActionVerb(text);
  return startsWithVerb || (isLowerCase && lowerCaseCount >= MIN_SENTENCE_WORD_COUNT);
});
