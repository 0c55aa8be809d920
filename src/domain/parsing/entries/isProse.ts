import { isConnector, splitAtSpaces } from '../textShape';
import { getDegreeScore, getTitleScore } from './fieldScores';

export const MAX_HEADER_LENGTH = 220;
/** Participles that start titles and names rather than sentences. */
const ADJECTIVE_PATTERN =
  /^(?:certified|licensed|registered|advanced|united|applied|chartered|embedded|distributed|distinguished|associated|allied|integrated|self-employed|qualified|enrolled|skilled|expected|graduated|issued|mixed)$/i;
const PAST_TENSE_PATTERN =
  /^(?:\p{L}[\p{L}-]{2,}ed|led|ran|built|cut|grew|won|made|wrote|drove|taught|kept|set|sold|took|held|oversaw|brought|responsible)$/iu;

/** True for a sentence or a description, false for names, titles, places and dates. */
export function isProse(text: string): boolean {
  if (text.length > MAX_HEADER_LENGTH) return true;
  const words = splitAtSpaces(text);
  const [firstWord = ''] = words;
  const lowerCaseCount = words.filter(
    (word) => /^\p{Ll}[\p{Ll}'’-]*[,.;:]?$/u.test(word) && !isConnector(word),
  ).length;
  const startsWithVerb = PAST_TENSE_PATTERN.test(firstWord) && !ADJECTIVE_PATTERN.test(firstWord);
  if (startsWithVerb && words.length >= 3)
    return lowerCaseCount > 0 || words.slice(1).some(isConnector) || text.endsWith('.');
  if (/[.!?]$/.test(text) && lowerCaseCount > 0 && words.length >= 3) return true;

  // "Senior customer service adviser, Acme" is a title in sentence case.
  const firstPhrase = text.split(/[,|\t(]| (?:at|[–—-]) /)[0] ?? '';
  const isTitle =
    splitAtSpaces(firstPhrase).length <= 5 &&
    (getTitleScore(firstPhrase) > 1 || getDegreeScore(firstPhrase) > 2);
  return lowerCaseCount >= (isTitle ? 6 : 3) && lowerCaseCount >= words.length * 0.3;
}
