import { DETERMINERS, NUMBER_WORDS, PREPOSITIONS } from '@/data/writing/functionWords';
import { COUNTABLE_NOUNS, VERBS_BY_NOMINALIZATION } from '@/data/writing/nounCategories';

import { isSeparator } from '../conjugateClause';
import { isPluralNoun } from '../findObject';
import { addIndefiniteArticle } from '../formatText';
import { isPunctuation, splitWords, type Word } from '../splitWords';
import { findVerb } from '../verbForms';

const MAX_OBJECT_WORD_COUNT = 6;
/** The object of these verbs is new to the reader, so it takes "a" and not "the". */
const INTRODUCING_VERB =
  /^(?:architect|build|create|design|develop|earn|establish|found|implement|introduce|launch|receive|win|write)$/;
/** Words that can only follow a complete noun phrase. */
const MODIFIER_OPENING =
  /^(?:that|which|\(|used|adopted|serving|supporting|reducing|enabling|handling|covering|processing)$/;

/** Skips the verbs of "designed and built" and the preposition of "contributed to". */
function findObjectIndex(words: readonly Word[]): number {
  if (words[1]?.text === 'and' && findVerb(words[2]?.text ?? '')) return 3;
  return /^contribute/.test(words[0]?.text ?? '') && words[1]?.text === 'to' ? 2 : 1;
}

function rulesOutArticle(word: Word): boolean {
  const { text } = word;
  return (
    DETERMINERS.has(text) ||
    NUMBER_WORDS.includes(text) ||
    PREPOSITIONS.has(text) ||
    isSeparator(word) ||
    isPunctuation(text) ||
    /^[$£€~]?\d|['’]|^(?:up|out|off|down|no|one|another|it)$/.test(text)
  );
}

function endsObject([nextWord, followingWord]: readonly Word[]): boolean {
  if (!nextWord || PREPOSITIONS.has(nextWord.text)) return true;
  if (nextWord.text === ',') return findVerb(followingWord?.text ?? '')?.form === 'gerund';
  // In "payment system processing and support", "processing" is the noun.
  return (
    MODIFIER_OPENING.test(nextWord.text) &&
    followingWord !== undefined &&
    !isSeparator(followingWord)
  );
}

/** Restores the article that a bullet leaves out: "mentored team of 5" gives "mentored a team of 5". */
export function insertMissingArticle(clause: string): string {
  const words = splitWords(clause);
  const objectIndex = findObjectIndex(words);
  const objectWords = words.slice(objectIndex);
  const verb = findVerb(words[objectIndex - 1]?.text ?? '')?.conjugation.base ?? '';
  const objectStart = objectWords[0]?.start ?? 0;
  const [opening, object] = [clause.slice(0, objectStart), clause.slice(objectStart)];
  // After "helped", "plan" and "design" are verbs.
  if (verb === 'help') return clause;

  for (const [index, word] of objectWords.slice(0, MAX_OBJECT_WORD_COUNT).entries()) {
    const followingWords = objectWords.slice(index + 1);
    if (rulesOutArticle(word)) break;
    const isFollowedByOf = followingWords[0]?.text === 'of';
    if (isFollowedByOf && VERBS_BY_NOMINALIZATION.has(word.text)) return `${opening}the ${object}`;
    if (COUNTABLE_NOUNS.has(word.text) && endsObject(followingWords)) {
      const isIndefinite = isFollowedByOf || INTRODUCING_VERB.test(verb);
      return opening + (isIndefinite ? addIndefiniteArticle(object) : `the ${object}`);
    }
    if (isPluralNoun(word.text) && findVerb(followingWords[0]?.text ?? '')) break;
  }
  return clause;
}
