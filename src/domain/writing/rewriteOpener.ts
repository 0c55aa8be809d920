import { CLAUSE_OPENERS, NOUN_GERUNDS, PREPOSITIONS } from '@/data/writing/functionWords';
import {
  ACTIVITY_NOUNS,
  GENERAL_DUTY_VERBS,
  ROUTINE_TASK_VERBS,
  VERBS_BY_NOMINALIZATION,
} from '@/data/writing/nounCategories';
import type { OpenerClaim } from '@/data/writing/weakPhrases';

import { conjugateClause, isSeparator, isUsedAsVerb } from './conjugateClause';
import { findObject, isConjunction, type NounPhrase } from './findObject';
import { isPieceOfWork, selectVerbs } from './selectVerbs';
import { splitWords, type Word } from './splitWords';
import { conjugateVerbPhrase, findVerb, type VerbForm } from './verbForms';

/** A clause, split so that the verb can be offered as a choice. */
export interface VerbChoice {
  verb: string;
  /** The text after the verb, with its leading space or comma. */
  complement: string;
}

export interface OpenerRewrites {
  /** Best first. */
  choices: VerbChoice[];
  /** Whether the first choice may be applied without the user reading it. */
  isSafe: boolean;
}

const NO_REWRITES: OpenerRewrites = { choices: [], isSafe: false };

export function createChoices(verbs: string[], object: string, form: VerbForm): VerbChoice[] {
  return verbs.map((verb) => ({ verb: conjugateVerbPhrase(verb, form), complement: ` ${object}` }));
}

export function splitClause(clause: string): VerbChoice {
  const verbEnd = splitWords(clause)[0]?.end ?? 0;
  return { verb: clause.slice(0, verbEnd), complement: clause.slice(verbEnd) };
}

/** "The design and development of X" gives "designed and developed X". */
function convertNominalizations(text: string, form: VerbForm): string | undefined {
  const [opening, first = '', second] =
    /^(?:the )?(?:day-to-day |daily |overall )?([a-z]+)(?: and ([a-z]+))? of /i.exec(text) ?? [];
  if (!opening) return undefined;
  const verbs = (second ? [first, second] : [first]).map((noun) => {
    const base = VERBS_BY_NOMINALIZATION.get(noun.toLowerCase());
    const gerund = findVerb(noun.toLowerCase());
    if (base) return conjugateVerbPhrase(base, form);
    return gerund?.form === 'gerund' ? gerund.conjugation[form] : undefined;
  });
  return verbs.every(Boolean) ? `${verbs.join(' and ')} ${text.slice(opening.length)}` : undefined;
}

function isSharedClaim(claim: OpenerClaim): boolean {
  return claim === 'assistance' || claim === 'participation' || claim === 'workOn';
}

/** In "sales and managing staff", no single verb fits both the noun and the gerund. */
function mixesNounsAndGerunds(words: readonly Word[]): boolean {
  return words.some(
    (_word, index) =>
      isConjunction(words[index - 1]?.text ?? '') &&
      isUsedAsVerb(words, index, 'gerund') &&
      !PREPOSITIONS.has(words[index + 1]?.text ?? '') &&
      !words
        .slice(0, index)
        .some((_earlier, earlierIndex) => isUsedAsVerb(words, earlierIndex, 'gerund')),
  );
}

function namesActivity(words: readonly Word[]): boolean {
  const head = findObject(words)?.head.text ?? '';
  return ACTIVITY_NOUNS.has(head) || VERBS_BY_NOMINALIZATION.has(head);
}

/** In "driving a forklift and stock checks", the checks are a second duty, not a second object. */
function listsSecondDuty(words: readonly Word[]): boolean {
  const verb = findVerb(words[0]?.text ?? '')?.conjugation.base ?? '';
  const object = findObject(words.slice(1));
  if (!object || GENERAL_DUTY_VERBS.has(verb) || namesActivity(object.words)) return false;
  const [separator, ...followingWords] = words.slice(1 + object.words.length);
  return (
    isSeparator(separator) &&
    !isUsedAsVerb(followingWords, 0, 'gerund') &&
    namesActivity(followingWords)
  );
}

/** In "quotes and invoicing", a verb that suits the first noun may not suit the second. */
function hasUnlikeSecondObject(words: readonly Word[], object: NounPhrase): boolean {
  const [separator, ...followingWords] = words.slice(object.words.length);
  return isSeparator(separator) && findObject(followingWords)?.category !== object.category;
}

/** Leaves out a verb that `words` already use, to avoid "Managed X and managed Y". */
function omitRepeatedVerbs(verbs: string[], words: readonly Word[]): string[] {
  const usedVerbs = new Set(words.map(({ text }) => findVerb(text)?.conjugation.base));
  return verbs.filter((verb) => !usedVerbs.has(verb.split(' ')[0]));
}

/** Whether `sourceClause` has only routine tasks among the verbs that `conjugatedClause` changes. */
function listsOnlyRoutineTasks(sourceClause: string, conjugatedClause: string): boolean {
  const conjugatedWords = splitWords(conjugatedClause);
  return splitWords(sourceClause).every(
    ({ text }, index) =>
      text === conjugatedWords[index]?.text ||
      ROUTINE_TASK_VERBS.has(findVerb(text)?.conjugation.base ?? ''),
  );
}

function rewriteVerbComplement(
  claim: OpenerClaim,
  clause: string,
  [sourceForm, targetForm]: [VerbForm, VerbForm],
): VerbChoice[] {
  if (sourceForm === 'gerund' && listsSecondDuty(splitWords(clause))) return [];
  const isShared = isSharedClaim(claim);
  const conjugated = conjugateClause(clause, sourceForm, isShared ? 'gerund' : targetForm);
  if (conjugated === undefined) return [];
  if (!isShared) return [splitClause(conjugated)];
  const sharedChoices = createChoices(['contribute to', 'collaborate on'], conjugated, targetForm);
  const infinitive = claim === 'assistance' && conjugateClause(clause, sourceForm, 'base');
  if (!infinitive) return sharedChoices;
  // "Helped with training staff" gives "Helped train staff".
  const helpChoices =
    sourceForm === 'gerund' ? createChoices(['help'], infinitive, targetForm) : [];
  const directClause =
    listsOnlyRoutineTasks(infinitive, conjugated) &&
    conjugateClause(clause, sourceForm, targetForm);
  return directClause
    ? [splitClause(directClause), ...helpChoices]
    : [...helpChoices, ...sharedChoices];
}

/** Lists the clauses that can replace a weak `opener` together with the `complement` after it. */
export function rewriteOpener(
  opener: { phrase: string; claim: OpenerClaim },
  complement: string,
  form: VerbForm,
): OpenerRewrites {
  const { claim } = opener;
  const takesInfinitive = / to$/i.test(opener.phrase);
  const verbChoices = rewriteVerbComplement(claim, complement, [
    takesInfinitive ? 'base' : 'gerund',
    form,
  ]);
  if (takesInfinitive || (verbChoices.length > 0 && claim !== 'workWith')) {
    // "Contributed to organising" is true, but often reads worse than the original.
    return { choices: verbChoices, isSafe: verbChoices.length > 0 && !isSharedClaim(claim) };
  }

  const words = splitWords(complement);
  const object = findObject(words);
  if (!object || mixesNounsAndGerunds(words)) return NO_REWRITES;
  const firstWord = object.words[0]?.text ?? '';
  const opensWithUnknownVerb =
    firstWord.endsWith('ing') && !NOUN_GERUNDS.has(firstWord) && !findVerb(firstWord);
  if (opensWithUnknownVerb || CLAUSE_OPENERS.has(firstWord) || isUsedAsVerb(words, 0, 'gerund'))
    return NO_REWRITES;
  // "Helped in the kitchen" says where the work was, not what it was.
  if (/ in$/i.test(opener.phrase) && !isPieceOfWork(object)) return NO_REWRITES;

  const converted =
    claim === 'ownership' || claim === 'duty'
      ? convertNominalizations(complement, form)
      : undefined;
  if (converted) return { choices: [splitClause(converted)], isSafe: true };
  const { verbs, isSafe } = selectVerbs(
    claim,
    claim === 'ownership' && hasUnlikeSecondObject(words, object)
      ? { ...object, category: undefined }
      : object,
  );
  const unusedVerbs = omitRepeatedVerbs(verbs, words);
  return {
    choices: createChoices(unusedVerbs, complement, form),
    isSafe: isSafe && unusedVerbs[0] === verbs[0],
  };
}
