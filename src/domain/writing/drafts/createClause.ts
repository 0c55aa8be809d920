import { DETERMINERS } from '@/data/writing/functionWords';
import type { Entry } from '@/types/resume.types';

import { conjugateClause, hasForm, isSeparator } from '../conjugateClause';
import { findLeadingVerb } from '../findLeadingVerb';
import { findNounCategory, findObject, isPluralNoun } from '../findObject';
import { findWeakPhrases } from '../findWeakPhrases';
import { lowercaseFirstLetter } from '../formatText';
import { rewriteWeakPhrases } from '../rewriteWeakPhrases';
import { splitWords } from '../splitWords';
import { usesPresentTense } from '../usesPresentTense';

/** A bullet as the predicate of "I". An `infinitive` is a present form in a role that has ended. */
export interface Clause {
  text: string;
  tense: 'past' | 'present' | 'infinitive';
  /** A present `text` in the third person. Absent when its verbs cannot be told from its nouns. */
  thirdPersonText?: string;
}

const MIN_WORD_COUNT = 3;
/** A bullet that opens with a passive participle needs "was": "I was promoted to…". */
const PASSIVE_OPENING =
  /^(?:awarded|named|nominated|elected|voted|chosen|commended|invited|seconded|trusted|appointed|shortlisted|promoted (?:to|from|twice|within|after)|(?:selected|hired|recruited|recogni[sz]ed) (?:for|as|to|from|with)|assigned to|(?:trained|certified) (?:in|on|as|to)|(?:selected|recogni[sz]ed|promoted) by)\b/i;
/** The subject of these is the work, not the writer: "Used by 500 students", "Built with React". */
const DESCRIPTIVE_OPENING =
  /^(?:\S+ by|registered|qualified|certified|(?:built|made|created|developed|designed|implemented|hosted|deployed|published|coded) (?:with|on|in|using|to|for|as|at))\b/i;
/** These read well after "I was", so they need no rewrite. */
const ROLE_OPENING = /^(?:responsible for|accountable for|in charge of) /;
/** A full stop ends a sentence only after a whole word, so "St. Mary" and "U.S. sites" stay intact. */
const SENTENCE_END = /[a-z]{4}\. [A-Z]|[\d%)]\. [A-Z]|; /;

function getFirstSentence(text: string): string {
  const match = SENTENCE_END.exec(text);
  const sentence = match ? text.slice(0, match.index + match[0].search(/[.;]/)) : text;
  return sentence.replace(/[.;,!]$/, '');
}

function isWrittenInPastTense({ bullets }: Entry): boolean {
  return (
    bullets.filter(({ text }) => findLeadingVerb(text)?.form === 'past').length * 3 >=
    bullets.length * 2
  );
}

function hasBaseFormAfterSeparator(text: string): boolean {
  return splitWords(text).some(
    (word, index, words) => isSeparator(words[index - 1]) && hasForm(word, 'base'),
  );
}

/** Tells the noun in "Stock control" from the verbs in "Stock shelves" and "Stock the bar". */
function opensWithCompoundNoun(text: string): boolean {
  const [firstWord, ...otherWords] = splitWords(text);
  const object = findObject(otherWords);
  if (!firstWord || !object || !findNounCategory(firstWord.text)) return false;
  const hasDeterminer = object.words.some(
    (word) => DETERMINERS.has(word.text) || /\d/.test(word.text),
  );
  return !hasDeterminer && !isPluralNoun(object.head.text);
}

/** "Read" and "cut" have one form for both tenses, so a later verb and the other bullets decide. */
function opensWithInvariantPresent(text: string, entry: Entry): boolean {
  return (
    hasForm(splitWords(text)[0], 'base') &&
    hasBaseFormAfterSeparator(text) &&
    usesPresentTense(entry)
  );
}

function createPresentClause(text: string): Clause {
  const thirdPersonText = hasBaseFormAfterSeparator(text)
    ? undefined
    : conjugateClause(text, 'base', 'thirdPerson');
  return { text, tense: 'present', thirdPersonText };
}

/** Turns `bulletText` into a clause. Returns `undefined` for a bullet that would not read as one. */
export function createClause(bulletText: string, entry: Entry): Clause | undefined {
  const isCurrentRole = entry.endDate === 'present';
  const plainText = bulletText
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(?:[•*–-] )?(?:I )?/, '')
    .replace(/ & (?=[a-z])/g, ' and ');
  const sentence = getFirstSentence(rewriteWeakPhrases(plainText, { isCurrentRole }));
  const text = lowercaseFirstLetter(sentence);
  if (text.split(' ').length < MIN_WORD_COUNT || /^\S+:|^[A-Z]{2}/.test(sentence)) return undefined;
  // The bullet was ranked for its number, which is in a later sentence.
  if (/\d/.test(plainText) && !/\d/.test(text)) return undefined;
  if (ROLE_OPENING.test(text))
    return isCurrentRole
      ? { text: `am ${text}`, tense: 'present' }
      : { text: `was ${text}`, tense: 'past' };
  if (/^was [a-z]+ed /.test(text)) return { text, tense: 'past' };
  if (PASSIVE_OPENING.test(text)) return { text: `was ${text}`, tense: 'past' };
  const hasCliche = findWeakPhrases(text).some(({ rule }) => rule.kind === 'vague');
  if (hasCliche || DESCRIPTIVE_OPENING.test(text)) return undefined;

  const form = findLeadingVerb(text)?.form;
  if (form === undefined) return undefined;
  if (form === 'past' && opensWithInvariantPresent(text, entry)) return createPresentClause(text);
  if (form === 'past') return { text, tense: 'past' };
  // Among past-tense bullets, a present form is usually a noun: "Design system for…".
  const isNoun =
    sentence === getFirstSentence(plainText) && form !== 'gerund' && isWrittenInPastTense(entry);
  if (isNoun || (form !== 'gerund' && opensWithCompoundNoun(text))) return undefined;
  if (form === 'base' && isCurrentRole) return createPresentClause(text);
  // "Manage sales and support staff" has two readings, and the infinitive keeps both.
  if (form === 'base' && hasBaseFormAfterSeparator(text)) return { text, tense: 'infinitive' };
  const conjugated = conjugateClause(text, form, isCurrentRole ? 'base' : 'past');
  if (!conjugated) return undefined;
  if (!isCurrentRole) return { text: conjugated, tense: 'past' };
  const thirdPersonText = conjugateClause(text, form, 'thirdPerson');
  return { text: conjugated, tense: 'present', thirdPersonText };
}
