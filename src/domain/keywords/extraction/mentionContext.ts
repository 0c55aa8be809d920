import { createWordSet } from '@/utils/createWordSet';

import { isConjunction } from '../phraseIndex';
import { endsListItem, startsListItem } from '../spellingContext';
import type { Token } from '../tokenizeText';

import { getMentionKeys, type Mention } from './mention';
import type { CueSpan } from './postingCues';
import { getWordClass, isDepartmentName } from './wordClasses';

/** Words that end the list after a cue: "experience with SQL *to* build reports". */
const LIST_ENDINGS = createWordSet(
  'to for that which who while is are will when within on at by from',
);
const DEGREE_LIST_ENDINGS = createWordSet('with plus year experience certification license field');
const NOUNS_AFTER_SKILL = createWordSet(`
  experience skill knowledge background expertise proficiency certification certified certificate
  license software
`);
const MAX_LIST_LENGTH = 40;

/** The words between the last `cue` before `mention` and `mention`, if they are few enough for a list. */
function getWordsAfterCue(
  { sentence, startIndex }: Mention,
  cue: CueSpan['cue'],
): Token[] | undefined {
  const listStartIndex = sentence.cues.reduce(
    (index, span) => (span.cue === cue && span.endIndex <= startIndex ? span.endIndex : index),
    -Infinity,
  );
  const isNear = startIndex - listStartIndex <= MAX_LIST_LENGTH;
  return isNear ? sentence.tokens.slice(listStartIndex, startIndex) : undefined;
}

/** Whether `mention` is in the list after `cue`: "knowledge of tariffs and customs". */
export function isInListAfter(mention: Mention, cue: 'skillList' | 'examples'): boolean {
  return getWordsAfterCue(mention, cue)?.every(({ key }) => !LIST_ENDINGS.has(key)) ?? false;
}

/** "A degree in marketing or finance" asks for neither skill. */
export function isFieldOfStudy(mention: Mention): boolean {
  const words = getWordsAfterCue(mention, 'degree');
  if (!words || words.some(({ key }) => DEGREE_LIST_ENDINGS.has(key))) return false;
  const cueEnd = mention.sentence.tokens[mention.startIndex - words.length - 1];
  return cueEnd?.word === 'in' || words.some(({ word }) => word === 'in');
}

function getNextWord({ sentence, endIndex }: Mention): Token | undefined {
  const next = sentence.tokens[endIndex];
  return next?.separator === 'space' ? next : undefined;
}

/** "Welding experience", "forklift certification". */
export function precedesSkillNoun(mention: Mention): boolean {
  return NOUNS_AFTER_SKILL.has(getNextWord(mention)?.key ?? '');
}

/** "NPQSL desirable", "CDL required". */
export function precedesImportanceMarker({ sentence, endIndex }: Mention): boolean {
  return sentence.cues.some(
    ({ cue, startIndex }) => startIndex === endIndex && (cue === 'required' || cue === 'preferred'),
  );
}

/** "The marketing team" and "partner with finance" name colleagues. "SaaS companies" and "a Scrum team" do not. */
export function namesColleagues(mention: Mention): boolean {
  const next = getNextWord(mention);
  const precedesPeople = next !== undefined && getWordClass(next) === 'people';
  const describesPeople = mention.kind === 'domain' || /^[A-Z][a-z]+$/.test(mention.spelling);
  if (precedesPeople && !(mention.skill && describesPeople)) return true;
  const followsCue = getWordsAfterCue(mention, 'colleagues')?.every(
    ({ key }) => key !== 'to' && key !== 'on',
  );
  return (
    (precedesPeople || followsCue === true) && isDepartmentName(getMentionKeys(mention).join(''))
  );
}

/** Whether `mention` is a whole item of a list, and not a word inside a longer phrase. */
export function isListItem(mention: Mention): boolean {
  const { tokens, cues } = mention.sentence;
  return (
    endsListItem(tokens, mention) &&
    (startsListItem(tokens, mention) ||
      cues.some(({ endIndex }) => endIndex === mention.startIndex))
  );
}

/** Whether only a comma, a slash or a conjunction lies between `left` and `right`. */
export function areListNeighbors(left: Mention, right: Mention): boolean {
  const { tokens } = left.sentence;
  const gap = right.startIndex - left.endIndex;
  const separator = tokens[right.startIndex]?.separator;
  if (gap === 0) return separator === 'comma' || separator === 'slash';
  return gap > 0 && gap <= 2 && tokens.slice(left.endIndex, right.startIndex).every(isConjunction);
}
