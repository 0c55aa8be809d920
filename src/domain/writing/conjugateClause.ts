import {
  CLAUSE_OPENERS,
  DETERMINERS,
  GERUND_COMPOUND,
  NOUN_GERUNDS,
  NUMBER_WORDS,
  PREPOSITIONS,
  RESULT_GERUNDS,
} from '@/data/writing/functionWords';
import { GENERAL_DUTY_VERBS } from '@/data/writing/nounCategories';

import { findObject, isConjunction, isPeopleCategory } from './findObject';
import { opensWithCompoundNoun } from './opensWithCompoundNoun';
import { isPunctuation, splitWords, type Word } from './splitWords';
import { findVerb, type VerbForm } from './verbForms';

const MAX_LOOKAHEAD_WORD_COUNT = 8;
const PREPOSITIONAL_VERB =
  /^(?:(?:report|respond|contribute|present)s? to|(?:assist|collaborate|communicate|coordinate|liaise|work)s? \w+)$/;

export function hasForm(word: Word | undefined, form: VerbForm): boolean {
  return word !== undefined && findVerb(word.text)?.conjugation[form] === word.text;
}

export function isSeparator(word: Word | undefined): boolean {
  return word !== undefined && (word.text === ',' || isConjunction(word.text));
}

/** Tells the verb in "training new staff" from the nouns in "training plans" and "training of". */
export function isUsedAsVerb(words: readonly Word[], index: number, form: VerbForm): boolean {
  const word = words[index];
  const following = words.slice(index + 1, index + 1 + MAX_LOOKAHEAD_WORD_COUNT);
  const [nextWord] = following;
  if (!word || !nextWord || !hasForm(word, form)) return false;
  if (isSeparator(nextWord)) {
    const nextVerbIndex = following.findIndex((other) => !isSeparator(other));
    return nextVerbIndex >= 0 && isUsedAsVerb(following, nextVerbIndex, form);
  }
  if (isPunctuation(nextWord.text) || nextWord.text === 'of') return false;
  if (GERUND_COMPOUND.test(`${word.text} ${nextWord.text}`)) return false;
  const hasClearObject =
    DETERMINERS.has(nextWord.text) ||
    NUMBER_WORDS.includes(nextWord.text) ||
    /^[$£€]?\d/.test(nextWord.text);
  if (hasClearObject || !NOUN_GERUNDS.has(word.text)) return true;
  if (word.text === 'reporting') return PREPOSITIONS.has(nextWord.text);
  return (
    /^(?:training|onboarding)$/.test(word.text) && isPeopleCategory(findObject(following)?.category)
  );
}

/** A present form after "and" is often a noun ("sales and support"), so it needs an object. */
function isCoordinatedVerb(words: readonly Word[], index: number, form: VerbForm): boolean {
  if (!isSeparator(words[index - 1]) || !isUsedAsVerb(words, index, form)) return false;
  if (form === 'gerund' || form === 'past') return true;
  const nextWord = words[index + 1]?.text ?? '';
  const followsOpeningVerb = index <= 2;
  return (
    followsOpeningVerb ||
    !PREPOSITIONS.has(nextWord) ||
    PREPOSITIONAL_VERB.test(`${words[index]?.text} ${nextWord}`)
  );
}

/** After "by automating" or "which", verbs belong to another clause and keep their form. */
function opensSubclause(words: readonly Word[], index: number, form: VerbForm): boolean {
  const word = words[index]?.text ?? '';
  if (CLAUSE_OPENERS.has(word) || word === 'including' || word === '.') return true;
  return PREPOSITIONS.has(word) && isUsedAsVerb(words, index + 1, form);
}

/** True for "chasing" in "and chasing debts", which no list conjugates, and for a final "and cleaning". */
function isUnconjugatedGerund(words: readonly Word[], index: number): boolean {
  const word = words[index]?.text ?? '';
  if (!isSeparator(words[index - 1]) || !/^[a-z]{3,}ing$/.test(word)) return false;
  if (NOUN_GERUNDS.has(word) || GERUND_COMPOUND.test(`${word} ${words[index + 1]?.text}`))
    return false;
  const takesAnyDuty = GENERAL_DUTY_VERBS.has(
    findVerb(words[0]?.text ?? '')?.conjugation.base ?? '',
  );
  const hasObject = index + 1 < words.length && !isSeparator(words[index + 1]);
  return hasObject ? !findVerb(word) : !takesAnyDuty;
}

/** Returns `undefined` for a list that mixes verbs and nouns, which no change of form would fit. */
function findCoordinatedVerbs(words: readonly Word[], form: VerbForm): Word[] | undefined {
  const verbs: Word[] = [];
  // A verb after a comma is part of the list only when "and" and another verb follow it.
  // Otherwise it states a result: "managing stock, reducing waste by 8%".
  let pendingVerbs: Word[] = [];
  for (const [index, word] of words.entries()) {
    if (opensSubclause(words, index, form)) break;
    // In "provides care, gives medication and documents in Epic", "and" closes a list of verbs.
    const closesVerbList =
      form === 'thirdPerson' &&
      pendingVerbs.length > 0 &&
      isConjunction(words[index - 1]?.text ?? '') &&
      isUsedAsVerb(words, index, form);
    if (!closesVerbList && !isCoordinatedVerb(words, index, form)) {
      if (form === 'gerund' && isUnconjugatedGerund(words, index)) return undefined;
      continue;
    }
    pendingVerbs.push(word);
    if (words[index - 1]?.text !== ',') {
      verbs.push(...pendingVerbs);
      pendingVerbs = [];
    }
  }
  const [unlistedVerb] = pendingVerbs;
  if (unlistedVerb && form === 'thirdPerson') return undefined;
  const isMixedList =
    unlistedVerb &&
    form === 'gerund' &&
    !RESULT_GERUNDS.has(unlistedVerb.text) &&
    words.some((word) => word.start > unlistedVerb.start && isSeparator(word));
  return isMixedList ? undefined : verbs;
}

/**
 * Changes the verb that opens `clause`, and the verbs coordinated with it, from `sourceForm` to
 * `targetForm`. Returns `undefined` when `clause` does not open with a verb in `sourceForm`.
 */
export function conjugateClause(
  clause: string,
  sourceForm: VerbForm,
  targetForm: VerbForm,
): string | undefined {
  const words = splitWords(clause);
  const [firstWord] = words;
  if (!firstWord || !isUsedAsVerb(words, 0, sourceForm)) return undefined;
  if (sourceForm === 'gerund' && opensWithCompoundNoun(words)) return undefined;
  const coordinatedVerbs = findCoordinatedVerbs(words, sourceForm);
  if (!coordinatedVerbs) return undefined;
  return [firstWord, ...coordinatedVerbs].reduceRight(
    (text, verb) =>
      text.slice(0, verb.start) +
      (findVerb(verb.text)?.conjugation[targetForm] ?? verb.text) +
      text.slice(verb.end),
    clause,
  );
}
