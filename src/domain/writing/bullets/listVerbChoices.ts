import {
  DETERMINERS,
  FREQUENCY_ADJECTIVES,
  NOUN_GERUNDS,
  VERB_PARTICLES,
} from '@/data/writing/functionWords';
import { STRONGER_VERBS } from '@/data/writing/strongerVerbs';
import { findSkillSpelling } from '@/domain/keywords/skillDictionary';

import { conjugateClause } from '../conjugateClause';
import { findLeadingVerb } from '../findLeadingVerb';
import {
  findNounCategory,
  findObject,
  isConjunction,
  isPeopleCategory,
  isPluralNoun,
  type NounPhrase,
} from '../findObject';
import { capitalizeFirstLetter, lowercaseFirstLetter } from '../formatText';
import { createChoices, rewriteOpener, splitClause, type VerbChoice } from '../rewriteOpener';
import { listOpenerRewrites, rewriteInnerPhrases, type TenseOptions } from '../rewriteWeakPhrases';
import { listObjectVerbs } from '../selectVerbs';
import { splitWords } from '../splitWords';
import { findVerb, type VerbForm, type VerbMatch } from '../verbForms';

const MAX_CHOICE_COUNT = 4;
/** Captures the verb and the object of "Worked on the till" and "Used a cash register". */
const CASH_REGISTER_CLAUSE =
  /^(work(?:s|ed)?|use[sd]?) (?:on |at )?((?:an? |the )?(?:till|cash register)s?(?:$|[,.]| (?:and|at|during|in|on) ).*)/i;

export interface BulletRewrites {
  /** The bullet with its wordy phrases replaced. It applies when no verb is chosen. */
  text: string;
  choices: VerbChoice[];
  /** The choice that is selected at first. `undefined` when only the user can tell which is true. */
  defaultChoice: VerbChoice | undefined;
}

/** "Helped organise X" and "Helped customers find X". */
function listHelpChoices(complement: string, form: VerbForm): VerbChoice[] {
  const words = splitWords(complement);
  const object = findObject(words);
  if (
    !object ||
    !isPeopleCategory(object.category) ||
    findVerb(words[0]?.text ?? '')?.form === 'base'
  ) {
    return rewriteOpener({ phrase: 'helped to', claim: 'assistance' }, complement, form).choices;
  }
  const people = complement.slice(0, object.head.end);
  const remainder = complement.slice(object.head.end).replace(/^ (?:to )?/, '');
  const activity = conjugateClause(remainder, 'base', 'gerund');
  if (!activity) return createChoices(['assist', 'support'], complement, form);
  const canGuide = object.category === 'customers' || object.category === 'learners';
  return createChoices(
    ['assist', 'support', ...(canGuide ? ['guide'] : [])],
    `${people} in ${activity}`,
    form,
  );
}

/** "Used Excel to track stock" gives "Tracked stock using Excel". */
function listPurposeChoices(complement: string, form: VerbForm): VerbChoice[] {
  const [, tool, purpose = '', fullStop = ''] =
    /^([^,;]{1,60}?) to ([^,;]*[^,;.])(\.?)$/.exec(complement) ?? [];
  const clause = conjugateClause(purpose, 'base', form);
  return clause ? [splitClause(`${clause} using ${tool}${fullStop}`)] : [];
}

function listCashRegisterChoices(text: string): VerbChoice[] {
  const [, verb = '', object = ''] = CASH_REGISTER_CLAUSE.exec(text) ?? [];
  const form = findVerb(verb.toLowerCase())?.form;
  return form ? createChoices(['operate'], object, form) : [];
}

function listSynonymChoices(clause: string): VerbChoice[] {
  const verb = findLeadingVerb(clause);
  if (verb?.start !== 0) return [];
  const complement = clause.slice(verb.end).trimStart();
  const words = splitWords(complement);
  const object = findObject(words);
  if (!object || VERB_PARTICLES.has(words[0]?.text ?? '')) return [];
  // "Made reports easier to read" and "Gave staff advice" have a second complement.
  if (!verb.isActionVerb && !object.category) return [];
  const replacements =
    STRONGER_VERBS.get(verb.conjugation.base.replace(/([iy])se$/, '$1ze')) ??
    STRONGER_VERBS.get(verb.conjugation.base);
  const verbs = replacements?.[object.category ?? 'any'] ?? replacements?.any ?? [];
  return createChoices(verbs, complement, verb.form);
}

/** `text` as it reads after a verb. `undefined` when its capital may or may not belong to a name. */
function formatAsObject(text: string, object: NounPhrase): string | undefined {
  if (!/^(?:A |[A-Z][a-z]+\b)/.test(text)) return text;
  const firstWord = object.words[0]?.text ?? '';
  const spelling = (
    findSkillSpelling(text.slice(0, object.head.end)) ?? findSkillSpelling(firstWord)
  )?.text;
  const isCommonWord =
    [DETERMINERS, FREQUENCY_ADJECTIVES, NOUN_GERUNDS].some((wordSet) => wordSet.has(firstWord)) ||
    Boolean(findNounCategory(firstWord) ?? findVerb(firstWord));
  if (isCommonWord || /^[a-z]/.test(spelling ?? '')) return lowercaseFirstLetter(text);
  return spelling ? text : undefined;
}

/** "Weekly reports for the board" has no verb, so each verb that suits its noun is put before it. */
function listFragmentChoices(text: string, form: VerbForm): VerbChoice[] {
  const words = splitWords(text);
  const object = findObject(words);
  const nextWord = words[object?.words.length ?? 0]?.text ?? '';
  const isSentence = findVerb(nextWord) !== undefined || /\b(?:is|are|was|were)\b/.test(text);
  if (!object?.category || isSentence || /^\S+ed\b/.test(text)) return [];
  if (isPeopleCategory(object.category) && !/^\d/.test(text)) return [];
  // In "pre trip and post trip inspections", the noun before "and" is not the head.
  const isHeadUncertain = isConjunction(nextWord) && !isPluralNoun(object.head.text);
  const objectText = isHeadUncertain ? undefined : formatAsObject(text, object);
  return objectText ? createChoices(listObjectVerbs(object.category), objectText, form) : [];
}

/** False when the synonyms are those for any object, so only the user can tell whether one fits. */
function hasSpecificSynonyms({ conjugation }: VerbMatch, complement: string): boolean {
  const category = findObject(splitWords(complement))?.category;
  return category !== undefined && STRONGER_VERBS.get(conjugation.base)?.[category] !== undefined;
}

function listChoices(text: string, options: TenseOptions): [VerbChoice[], boolean] {
  const cashRegisterChoices = listCashRegisterChoices(text);
  if (cashRegisterChoices.length > 0) return [cashRegisterChoices, true];

  const openerRewrites = listOpenerRewrites(text, options);
  if (openerRewrites) {
    const { choices, isSafe } = openerRewrites;
    const synonyms =
      isSafe && choices.length === 1
        ? choices.flatMap(({ verb, complement }) => listSynonymChoices(verb + complement))
        : [];
    return [[...choices, ...synonyms], isSafe];
  }

  const verb = findLeadingVerb(text);
  if (!verb) return [listFragmentChoices(text, options.isCurrentRole ? 'base' : 'past'), false];
  if (verb.form === 'gerund') return [[], false];
  const complement = text.slice(verb.end).trimStart();
  if (verb.conjugation.base === 'help') return [listHelpChoices(complement, verb.form), false];
  const purposeChoices =
    verb.conjugation.base === 'use' ? listPurposeChoices(complement, verb.form) : [];
  const synonyms = [...purposeChoices, ...listSynonymChoices(text)];
  if (synonyms.length === 0) return [[], false];
  if (verb.isActionVerb) return [[splitClause(text), ...synonyms], true];
  return [synonyms, purposeChoices.length > 0 || hasSpecificSynonyms(verb, complement)];
}

/** Lists the verbs that can open `bulletText`, each in the bullet's tense and with its sentence. */
export function listVerbChoices(bulletText: string, options: TenseOptions): BulletRewrites {
  const plainText = rewriteInnerPhrases(bulletText.trim().replace(/^[•*–-] +/, ''));
  const withoutPronoun = plainText.replace(/^I /, '');
  const clause = findLeadingVerb(withoutPronoun) ? withoutPronoun : plainText;
  const finiteClause =
    conjugateClause(clause, 'gerund', options.isCurrentRole ? 'base' : 'past') ?? clause;
  const text = findLeadingVerb(finiteClause) ? capitalizeFirstLetter(finiteClause) : finiteClause;

  const [allChoices, isSafe] = listChoices(text, options);
  const choices = allChoices
    .map((choice) => ({ ...choice, verb: capitalizeFirstLetter(choice.verb) }))
    .filter((choice, index, list) => list.findIndex(({ verb }) => verb === choice.verb) === index)
    .slice(0, MAX_CHOICE_COUNT);
  return { text, choices, defaultChoice: isSafe ? choices[0] : undefined };
}
