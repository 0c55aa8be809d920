import { DETERMINERS } from '@/data/writing/functionWords';
import { AUTHORING_VERBS, COMPOUND_HEAD_NOUNS } from '@/data/writing/nounCategories';

import { findNounCategory, findObject, isPluralNoun } from './findObject';
import type { Word } from './splitWords';
import { findVerb } from './verbForms';

/**
 * True when the first word may be a noun modifier rather than a verb: "Stock control", "Design
 * docs" and "Wiring diagrams", but not "Stock shelves", "Design the docs" or "Drawing diagrams".
 */
export function opensWithCompoundNoun([firstWord, ...otherWords]: readonly Word[]): boolean {
  const verb = findVerb(firstWord?.text ?? '');
  const object = findObject(otherWords);
  if (!firstWord || !verb || verb.form === 'past' || !object) return false;
  if (object.words.some(({ text }) => DETERMINERS.has(text) || /\d/.test(text))) return false;
  const hasCompoundHead = COMPOUND_HEAD_NOUNS.has(object.words[0]?.text ?? '');
  if (verb.form === 'gerund') return hasCompoundHead && !AUTHORING_VERBS.has(verb.conjugation.base);
  const isNoun = findNounCategory(firstWord.text) !== undefined;
  return isNoun && (hasCompoundHead || !isPluralNoun(object.head.text));
}
