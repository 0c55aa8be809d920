import { DETERMINERS, NOUN_GERUNDS, WORKPLACE_NOUNS } from '@/data/writing/functionWords';
import {
  GENERAL_VERBS,
  NOUN_CATEGORIES,
  ROUTINE_TASK_VERBS,
  type NounCategoryName,
} from '@/data/writing/nounCategories';
import type { OpenerClaim } from '@/data/writing/weakPhrases';

import { isPeopleCategory, type NounPhrase } from './findObject';
import { findVerb } from './verbForms';

export interface VerbSelection {
  /** Base forms, best first. */
  verbs: string[];
  /** Whether the first verb is true of every bullet with this claim and object. */
  isSafe: boolean;
}

const NO_VERBS: VerbSelection = { verbs: [], isSafe: false };
const DIFFICULTY_ADJECTIVE = /^(?:angry|difficult|upset|unhappy|aggressive|demanding|irate)$/;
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

/** True for "cleaning" and "the filing", but not for "data cleaning". */
function isRoutineTask({ words, head }: NounPhrase): boolean {
  const verb = findVerb(head.text);
  return (
    verb?.form === 'gerund' &&
    ROUTINE_TASK_VERBS.has(verb.conjugation.base) &&
    !NOUN_GERUNDS.has(head.text) &&
    words.every((word) => word === head || DETERMINERS.has(word.text))
  );
}

/** Whether one can "support" or "contribute to" `object`: a launch, but not the dishes. */
export function isPieceOfWork(object: NounPhrase): boolean {
  const { category, head } = object;
  if (WORKPLACE_NOUNS.has(head.text.replace(/s$/, '')) || isRoutineTask(object)) return false;
  return WORK_CATEGORIES.includes(category) || /(?:[st]ion|ment|ing|ance)s?$/.test(head.text);
}

function selectAssistanceVerbs(object: NounPhrase): VerbSelection {
  if (isPieceOfWork(object))
    return { verbs: ['support', 'contribute to', 'collaborate on'], isSafe: true };
  return isPeopleCategory(object.category) ? { verbs: ['support'], isSafe: false } : NO_VERBS;
}

function selectSharedWorkVerbs(claim: OpenerClaim, object: NounPhrase): VerbSelection {
  if (object.category === 'equipment')
    return { verbs: ['service', 'repair', 'maintain', 'operate'], isSafe: false };
  if (!isPieceOfWork(object)) return NO_VERBS;
  // Someone who took part in a course attended it, and did not contribute to it.
  if (claim === 'participation' && object.category === 'events')
    return { verbs: ['contribute to', 'complete'], isSafe: false };
  const ownVerbs = claim === 'workOn' ? listObjectVerbs(object.category).slice(0, 2) : [];
  return { verbs: ['contribute to', 'collaborate on', 'support', ...ownVerbs], isSafe: true };
}

function selectHandlingVerbs({ category, words }: NounPhrase): VerbSelection {
  if (words.some(({ text }) => DIFFICULTY_ADJECTIVE.test(text)))
    return { verbs: ['handle', 'manage'], isSafe: true };
  if (category === 'colleagues' || category === 'partners')
    return { verbs: ['liaise with'], isSafe: true };
  if (isPeopleCategory(category))
    return { verbs: listObjectVerbs(category), isSafe: category === 'customers' };
  return {
    verbs: ['handle', 'manage', ...(category === 'requests' ? ['resolve'] : [])],
    isSafe: true,
  };
}

function selectWorkWithVerbs({ category }: NounPhrase): VerbSelection {
  const partnerVerbs = ['collaborate with', 'partner with', 'liaise with'];
  if (category === 'colleagues' || category === 'partners' || category === 'customers')
    return { verbs: partnerVerbs, isSafe: true };
  // Working with children may be teaching or care, and an unknown object may be a tool or a team.
  if (isPeopleCategory(category)) return { verbs: listObjectVerbs(category), isSafe: false };
  return {
    verbs: [category === 'equipment' ? 'operate' : 'use', 'collaborate with'],
    isSafe: false,
  };
}

/** Selects the verbs that can take `object` and claim no more than `claim`. */
export function selectVerbs(claim: OpenerClaim, object: NounPhrase): VerbSelection {
  const { category } = object;
  switch (claim) {
    case 'ownership':
      return { verbs: listObjectVerbs(category), isSafe: true };
    case 'care':
      return category
        ? { verbs: listObjectVerbs(category), isSafe: true }
        : { verbs: ['care for', 'maintain', 'manage'], isSafe: false };
    case 'duty':
      return isPeopleCategory(category)
        ? NO_VERBS
        : { verbs: ['handle', ...listObjectVerbs(category)], isSafe: true };
    case 'handling':
      return selectHandlingVerbs(object);
    case 'workWith':
      return selectWorkWithVerbs(object);
    case 'assistance':
      return selectAssistanceVerbs(object);
    default:
      return selectSharedWorkVerbs(claim, object);
  }
}
