import { CLAUSE_OPENERS, DETERMINERS, PREPOSITIONS } from '@/data/writing/functionWords';
import {
  IRREGULAR_PLURALS,
  NOUN_CATEGORIES,
  type NounCategoryName,
} from '@/data/writing/nounCategories';

import { isPunctuation, type Word } from './splitWords';
import { findVerb } from './verbForms';

export interface NounPhrase {
  words: Word[];
  /** The last word, which names what the phrase refers to. */
  head: Word;
  category: NounCategoryName | undefined;
}

const PEOPLE_CATEGORIES: readonly (NounCategoryName | undefined)[] = [
  'colleagues',
  'partners',
  'customers',
  'patients',
  'learners',
];

let categoryIndex: Map<string, NounCategoryName> | undefined;

export function findNounCategory(noun: string): NounCategoryName | undefined {
  categoryIndex ??= new Map(
    (Object.keys(NOUN_CATEGORIES) as NounCategoryName[]).flatMap((name) =>
      [...NOUN_CATEGORIES[name].nouns].map((singular) => [singular, name] as const),
    ),
  );
  return (
    categoryIndex.get(IRREGULAR_PLURALS.get(noun) ?? noun) ??
    categoryIndex.get(noun.replace(/s$/, '')) ??
    categoryIndex.get(noun.replace(/ies$/, 'y').replace(/(ss|ch|sh|x)es$/, '$1'))
  );
}

export function isPeopleCategory(category: NounCategoryName | undefined): boolean {
  return PEOPLE_CATEGORIES.includes(category);
}

export function isPluralNoun(noun: string): boolean {
  return IRREGULAR_PLURALS.has(noun) || /^[a-z-]+[^isuc'’]s$/.test(noun);
}

export function isConjunction(word: string): boolean {
  return word === 'and' || word === '&' || word === 'or';
}

function endsNounPhrase(word: string, previousWord: string | undefined): boolean {
  if (isPunctuation(word) || isConjunction(word) || PREPOSITIONS.has(word)) return true;
  if (previousWord === undefined) return false;
  if (word === 'aged' && isPluralNoun(previousWord)) return true;
  if (CLAUSE_OPENERS.has(word) || /^(?:a|an|the|each|every|daily|weekly|monthly)$/.test(word)) {
    return !DETERMINERS.has(previousWord) && !/\d/.test(previousWord);
  }
  if (findNounCategory(previousWord) === undefined) return false;
  // "Customers find…" and "a dashboard used by…": the noun is complete, and a verb follows it.
  const form = findVerb(word)?.form;
  if (findNounCategory(word) !== undefined && !previousWord.endsWith('s')) return false;
  return (
    form === 'past' ||
    (form !== undefined && isPluralNoun(previousWord) && previousWord !== 'staff')
  );
}

/** Reads the noun phrase at the start of `words`, up to a preposition, conjunction or verb. */
export function findObject(words: readonly Word[]): NounPhrase | undefined {
  const endIndex = words.findIndex((word, index) =>
    endsNounPhrase(word.text, words[index - 1]?.text),
  );
  const phraseWords = words.slice(0, endIndex < 0 ? undefined : endIndex);
  const head = phraseWords[phraseWords.length - 1];
  return head && { words: phraseWords, head, category: findNounCategory(head.text) };
}
