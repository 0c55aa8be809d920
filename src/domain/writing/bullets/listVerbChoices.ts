import {
  DETERMINERS,
  FREQUENCY_ADJECTIVES,
  NOUN_GERUNDS,
  VERB_PARTICLES,
} from '@/data/writing/functionWords';
import { STRONGER_VERBS } from '@/data/writing/strongerVerbs';

import { conjugateClause } from '../conjugateClause';
import { findLeadingVerb } from '../findLeadingVerb';
import { findNounCategory, findObject, isPeopleCategory } from '../findObject';
import { capitalizeFirstLetter, lowercaseFirstLetter } from '../formatText';
import { createChoices, rewriteOpener, splitClause, type VerbChoice } from '../rewriteOpener';
import { listOpenerRewrites, rewriteInnerPhrases, type TenseOptions } from '../rewriteWeakPhrases';
import { listObjectVerbs } from '../selectVerbs';
import { splitWords } from '../splitWords';
import { findVerb, type VerbForm } from '../verbForms';

const MAX_CHOICE_COUNT = 4;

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
  return createChoices(
    ['assist', 'support', 'guide'],
    activity ? `${people} in ${activity}` : complement,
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

/** "Weekly reports for the board" has no verb, so each verb that suits its noun is put before it. */
function listFragmentChoices(text: string, form: VerbForm): VerbChoice[] {
  const words = splitWords(text);
  const object = findObject(words);
  const nextWord = words[object?.words.length ?? 0]?.text ?? '';
  const isSentence = findVerb(nextWord) !== undefined || /\b(?:is|are|was|were)\b/.test(text);
  if (!object?.category || isSentence || /^\S+ed\b/.test(text)) return [];
  if (isPeopleCategory(object.category) && !/^\d/.test(text)) return [];
  const firstWord = words[0]?.text ?? '';
  const isCommonWord =
    [DETERMINERS, FREQUENCY_ADJECTIVES, NOUN_GERUNDS].some((wordSet) => wordSet.has(firstWord)) ||
    (/^[A-Z][a-z]/.test(text) && Boolean(findNounCategory(firstWord) ?? findVerb(firstWord)));
  return createChoices(
    listObjectVerbs(object.category),
    isCommonWord ? lowercaseFirstLetter(text) : text,
    form,
  );
}

function listChoices(text: string, options: TenseOptions): [VerbChoice[], boolean] {
  const openerRewrites = listOpenerRewrites(text, options);
  if (openerRewrites) {
    const { choices, isSafe } = openerRewrites;
    const synonyms =
      choices.length === 1
        ? choices.flatMap(({ verb, complement }) => listSynonymChoices(verb + complement))
        : [];
    return [[...choices, ...synonyms], isSafe];
  }

  const verb = findLeadingVerb(text);
  if (!verb) return [listFragmentChoices(text, options.isCurrentRole ? 'base' : 'past'), false];
  const complement = text.slice(verb.end).trimStart();
  if (verb.conjugation.base === 'help') return [listHelpChoices(complement, verb.form), false];
  const purposeChoices =
    verb.conjugation.base === 'use' ? listPurposeChoices(complement, verb.form) : [];
  const synonyms = [...purposeChoices, ...listSynonymChoices(text)];
  if (synonyms.length === 0) return [[], false];
  return verb.isActionVerb ? [[splitClause(text), ...synonyms], true] : [synonyms, true];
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
