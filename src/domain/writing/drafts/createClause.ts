import type { Entry } from '@/types/resume.types';

import { conjugateClause, hasForm, isSeparator } from '../conjugateClause';
import { findLeadingVerb } from '../findLeadingVerb';
import { findWeakPhrases } from '../findWeakPhrases';
import { lowercaseFirstLetter } from '../formatText';
import { normalizeBulletText } from '../normalizeBulletText';
import { opensWithCompoundNoun } from '../opensWithCompoundNoun';
import { rewriteWeakPhrases } from '../rewriteWeakPhrases';
import { splitWords } from '../splitWords';
import { usesPresentTense } from '../usesPresentTense';
import type { VerbForm } from '../verbForms';
import { repairCommaSplice } from './repairCommaSplice';

/** A bullet as the predicate of "I". An `infinitive` is a present form in a role that has ended. */
export interface Clause {
  text: string;
  tense: 'past' | 'present' | 'infinitive';
  /** A present `text` in the third person. Absent when its verbs cannot be told from its nouns. */
  thirdPersonText?: string;
}

export const COPULA = /^(?:was|am) /;

const MIN_WORD_COUNT = 3;
const MIN_TITLE_CASE_WORD_COUNT = 4;
/** A label ("Tools: Git"), capitals, a placeholder, a link or a symbol that stands for words. */
const UNQUOTABLE_TEXT = /^\S+:|^[A-Z]{2}|[[\]|=?!→]|->|https?:|\b(?:XX|TBC|TBD)\b| \/ /;
/** A bullet that opens with a passive participle needs "was": "I was promoted to…". */
const PASSIVE_OPENING =
  /^(?:awarded|named|nominated|elected|voted|chosen|commended|invited|seconded|trusted|appointed|shortlisted|promoted (?:to|from|twice|within|after)|(?:selected|hired|recruited|recogni[sz]ed) (?:for|as|to|from|with)|featured (?:in|on)|(?:assigned|stationed) (?:to|at)|(?:trained|certified) (?:in|on|as|to)|(?:selected|recogni[sz]ed|promoted) by)\b/i;
/** The subject of these is the work, not the writer: "Used by 500 students", "Built with React". */
const DESCRIPTIVE_OPENING =
  /^(?:\S+ by|registered|qualified|certified|(?:built|made|created|developed|designed|implemented|hosted|deployed|published|coded) (?:with|on|in|using|to|for|as|at))\b/i;
/** These read well after "I was", so they need no rewrite. */
const ROLE_OPENING = /^(?:responsible for|accountable for|in charge of) /;
/** A full stop ends a sentence only after a whole word, so "St. Mary" and "U.S. sites" stay intact. */
const SENTENCE_END = /[a-z]{4}\. [A-Z]|(?:[\d%)]|\d[KM])\. [A-Z]|; /;
/** It may end a clause or join a range or a name ("Year 7 - Year 9"), so no cut at it is safe. */
const SPACED_DASH = /\D [-–—] | [-–—] \D/;

function getFirstSentence(text: string): string {
  const match = SENTENCE_END.exec(text);
  return match ? text.slice(0, match.index + match[0].search(/[.;]/)) : text;
}

function isTitleCase(text: string): boolean {
  const longWords = text.match(/[A-Za-z]{4,}/g) ?? [];
  return (
    longWords.length >= MIN_TITLE_CASE_WORD_COUNT && longWords.every((word) => /^[A-Z]/.test(word))
  );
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

function createCopulaClause(predicate: string, isCurrentRole: boolean): Clause {
  return isCurrentRole
    ? { text: `am ${predicate}`, tense: 'present' }
    : { text: `was ${predicate}`, tense: 'past' };
}

/** The first sentence of `plainText` in lower case. `undefined` when a draft could not quote it. */
function extractPredicate(plainText: string, isCurrentRole: boolean): string | undefined {
  const sentence = getFirstSentence(rewriteWeakPhrases(plainText, { isCurrentRole }));
  if (sentence.split(' ').length < MIN_WORD_COUNT || UNQUOTABLE_TEXT.test(sentence))
    return undefined;
  if (SPACED_DASH.test(sentence) || isTitleCase(sentence)) return undefined;
  // The bullet was ranked for its number, which is in a later sentence.
  if (/\d/.test(plainText) && !/\d/.test(sentence)) return undefined;
  return repairCommaSplice(lowercaseFirstLetter(sentence));
}

/** Puts `text`, which opens with a verb in a present or gerund `form`, in the tense of its role. */
function conjugatePredicate(
  text: string,
  form: VerbForm,
  isCurrentRole: boolean,
): Clause | undefined {
  if (opensWithCompoundNoun(splitWords(text))) return undefined;
  if (form === 'base' && isCurrentRole) return createPresentClause(text);
  // "Manage sales and support staff" has two readings, and the infinitive keeps both.
  if (form === 'base' && hasBaseFormAfterSeparator(text)) return { text, tense: 'infinitive' };
  const conjugated = conjugateClause(text, form, isCurrentRole ? 'base' : 'past');
  // After "responsible for", a gerund reads correctly as a verb and as a noun.
  if (!conjugated)
    return form === 'gerund'
      ? createCopulaClause(`responsible for ${text}`, isCurrentRole)
      : undefined;
  if (!isCurrentRole) return { text: conjugated, tense: 'past' };
  const thirdPersonText = conjugateClause(text, form, 'thirdPerson');
  return { text: conjugated, tense: 'present', thirdPersonText };
}

/** Turns `bulletText` into a clause. Returns `undefined` for a bullet that would not read as one. */
export function createClause(bulletText: string, entry: Entry): Clause | undefined {
  const isCurrentRole = entry.endDate === 'present';
  const plainText = normalizeBulletText(bulletText).replace(/^I /, '');
  const text = extractPredicate(plainText, isCurrentRole);
  if (!text) return undefined;
  const hasCliche = findWeakPhrases(text).some(({ rule }) => rule.kind === 'vague');
  if (hasCliche) return undefined;
  if (ROLE_OPENING.test(text)) return createCopulaClause(text, isCurrentRole);
  if (/^was [a-z]+ed /.test(text)) return { text, tense: 'past' };
  if (PASSIVE_OPENING.test(text)) return { text: `was ${text}`, tense: 'past' };
  if (DESCRIPTIVE_OPENING.test(text)) return undefined;

  const form = findLeadingVerb(text)?.form;
  if (form === undefined) return undefined;
  if (form === 'past')
    return opensWithInvariantPresent(text, entry)
      ? createPresentClause(text)
      : { text, tense: 'past' };
  // Among past-tense bullets, a present form is usually a noun: "Design system for…".
  const isNoun =
    form !== 'gerund' && findLeadingVerb(plainText)?.form === form && isWrittenInPastTense(entry);
  return isNoun ? undefined : conjugatePredicate(text, form, isCurrentRole);
}
