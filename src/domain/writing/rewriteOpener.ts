import { CLAUSE_OPENERS, NOUN_GERUNDS, WORKPLACE_NOUNS } from '@/data/writing/functionWords';
import {
  GENERAL_VERBS,
  NOUN_CATEGORIES,
  VERBS_BY_NOMINALIZATION,
  type NounCategoryName,
} from '@/data/writing/nounCategories';
import type { OpenerClaim } from '@/data/writing/weakPhrases';

import { conjugateClause, isUsedAsVerb } from './conjugateClause';
import { findObject, isPeopleCategory, type NounPhrase } from './findObject';
import { splitWords } from './splitWords';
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
const WORK_CATEGORIES: readonly (NounCategoryName | undefined)[] = [
  'documents',
  'systems',
  'events',
  'checks',
  'projects',
];

export function listObjectVerbs(category: NounCategoryName | undefined): string[] {
  return category ? NOUN_CATEGORIES[category].verbs : GENERAL_VERBS;
}

export function createChoices(verbs: string[], object: string, form: VerbForm): VerbChoice[] {
  return verbs.map((verb) => ({ verb: conjugateVerbPhrase(verb, form), complement: ` ${object}` }));
}

export function splitClause(clause: string): VerbChoice {
  const verbEnd = splitWords(clause)[0]?.end ?? 0;
  return { verb: clause.slice(0, verbEnd), complement: clause.slice(verbEnd) };
}

/** Whether one can "support" or "contribute to" `object`: a launch, but not the dishes. */
function isPieceOfWork({ category, head }: NounPhrase): boolean {
  if (WORKPLACE_NOUNS.has(head.text.replace(/s$/, ''))) return false;
  return WORK_CATEGORIES.includes(category) || /(?:[st]ion|ment|ing|ance)s?$/.test(head.text);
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

function selectSharedWorkVerbs(claim: OpenerClaim, object: NounPhrase): [string[], boolean] {
  if (claim === 'assistance') {
    return isPieceOfWork(object) || isPeopleCategory(object.category)
      ? [['support', ...(isPieceOfWork(object) ? ['contribute to', 'collaborate on'] : [])], true]
      : [['provide support with'], true];
  }
  if (object.category === 'equipment') return [['service', 'repair', 'maintain', 'operate'], false];
  if (!isPieceOfWork(object)) return [[], false];
  // Someone who took part in a course attended it, and did not contribute to it.
  if (claim === 'participation' && object.category === 'events') {
    return [['contribute to', 'complete'], false];
  }
  const ownVerbs = claim === 'workOn' ? listObjectVerbs(object.category).slice(0, 2) : [];
  return [['contribute to', 'collaborate on', 'support', ...ownVerbs], true];
}

/** Returns the base verbs that can take `object`, and whether the first is safe. */
function selectVerbs(claim: OpenerClaim, object: NounPhrase): [string[], boolean] {
  const { category } = object;
  switch (claim) {
    case 'ownership':
      return [listObjectVerbs(category), true];
    case 'duty':
      return isPeopleCategory(category)
        ? [[], false]
        : [['handle', ...listObjectVerbs(category)], true];
    case 'handling':
      if (category === 'colleagues' || category === 'partners') return [['liaise with'], true];
      return isPeopleCategory(category)
        ? [['support', 'serve', 'advise'], true]
        : [['handle', 'manage', ...(category === 'requests' ? ['resolve'] : [])], true];
    case 'workWith':
      if (category === 'colleagues' || category === 'partners' || category === 'customers') {
        return [['collaborate with', 'partner with', 'liaise with'], true];
      }
      // An unknown object may be a tool or a team, and only the user knows which.
      return isPeopleCategory(category)
        ? [['support', 'guide'], true]
        : [[category === 'equipment' ? 'operate' : 'use', 'collaborate with'], false];
    default:
      return selectSharedWorkVerbs(claim, object);
  }
}

function rewriteVerbComplement(
  claim: OpenerClaim,
  clause: string,
  [sourceForm, targetForm]: [VerbForm, VerbForm],
): VerbChoice[] {
  const isShared = claim === 'assistance' || claim === 'participation' || claim === 'workOn';
  const conjugated = conjugateClause(clause, sourceForm, isShared ? 'gerund' : targetForm);
  if (conjugated === undefined) return [];
  return isShared
    ? createChoices(['contribute to', 'collaborate on'], conjugated, targetForm)
    : [splitClause(conjugated)];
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
    return { choices: verbChoices, isSafe: verbChoices.length > 0 };
  }

  const words = splitWords(complement);
  const object = findObject(words);
  if (!object) return NO_REWRITES;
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
  const [verbs, isSafe] = selectVerbs(claim, object);
  return { choices: createChoices(verbs, complement, form), isSafe };
}
