import {
  DETERMINERS,
  NUMBER_WORDS,
  PREPOSITIONS,
  VERB_PARTICLES,
} from '@/data/writing/functionWords';
import { MASS_NOUNS } from '@/data/writing/nounCategories';
import { findSkillSpelling } from '@/domain/keywords/skillDictionary';

import { isSeparator } from '../conjugateClause';
import { findNounCategory, findObject, isPluralNoun, type NounPhrase } from '../findObject';
import { splitWords, type Word } from '../splitWords';
import { findVerb } from '../verbForms';

/** These prepositions take a bare noun: "by email", "per shift", "as treasurer". */
const BARE_NOUN_PREPOSITION = /^(?:as|by|per|under|via)$/;
const ABSTRACT_NOUN = /(?:ing|[st]ion|ment|[ae]nce|ity|ency|ics|ness|ship)$/;

/** True for the verb that opens the clause, and for one after "and", a comma, "to" or "helped". */
function isVerbAt(words: readonly Word[], index: number): boolean {
  const [word, previousWord] = [words[index]?.text ?? '', words[index - 1]];
  if (!previousWord) return true;
  if (!findVerb(word)) return false;
  if (
    isSeparator(previousWord) ||
    /^(?:to|that|which|help(?:s|ed)?|am|was)$/.test(previousWord.text)
  )
    return true;
  return word.endsWith('ing') && PREPOSITIONS.has(previousWord.text);
}

function isCompletePhrase(clause: string, { words, head }: NounPhrase): boolean {
  const hasDeterminer = words.some(
    ({ text }) => (DETERMINERS.has(text) && text !== 'new') || /['’]s?$/.test(text),
  );
  if (hasDeterminer || isPluralNoun(head.text) || MASS_NOUNS.has(head.text)) return true;
  if (/\d|ly$/.test(head.text) || NUMBER_WORDS.includes(head.text)) return true;
  if (VERB_PARTICLES.has(head.text) || /^(?:one|responsible|accountable)$/.test(head.text))
    return true;
  // "Migration of the service" and "$40M acquisition" name one event, so they need an article.
  const isSingleEvent =
    /^ (?:and [a-z]+ )?of /.test(clause.slice(head.end)) || /\d/.test(words[0]?.text ?? '');
  if (isSingleEvent) return false;
  const isName =
    /[A-Z]/.test(clause.slice(head.start, head.end)) &&
    !findNounCategory(head.text) &&
    head.text !== 'award';
  return isName || ABSTRACT_NOUN.test(head.text) || findSkillSpelling(head.text) !== undefined;
}

/**
 * True when a noun phrase of `clause` has no article and may need one: "mentored team of 5". A
 * bullet may omit an article and a sentence may not. An unknown singular noun counts as needing one.
 */
export function mayOmitArticle(clause: string): boolean {
  const words = splitWords(clause);
  return words.some(({ text }, index) => {
    const opensPhrase =
      isVerbAt(words, index) || (PREPOSITIONS.has(text) && !BARE_NOUN_PREPOSITION.test(text));
    if (!opensPhrase || isVerbAt(words, index + 1)) return false;
    const phrase = findObject(words.slice(index + 1));
    return phrase !== undefined && !isCompletePhrase(clause, phrase);
  });
}
