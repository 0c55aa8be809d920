import { VERB_FORMS_BY_NOUN } from '@/data/postings/actionNouns';
import { STOP_WORDS } from '@/data/stopWords';
import { createWordSet } from '@/utils/createWordSet';

import { normalizeWord } from './normalizeWord';
import { continuesPhrase, getPhrases, type PhraseIndex, type PhraseMatch } from './phraseIndex';
import { getSkillDictionary } from './skillDictionary';
import type { Token } from './tokenizeText';

const MAX_OBJECT_DISTANCE = 5;
const WORDS_BEFORE_OBJECT = createWordSet('a an the all our their and or');

const NOUN_KEYS_BY_VERB = new Map(
  Object.entries(VERB_FORMS_BY_NOUN).flatMap(([noun, verbs]) =>
    verbs.split(' ').map((verb) => [normalizeWord(verb), normalizeWord(noun)] as const),
  ),
);

/** The two-word phrases with `keys`, as a match of the one token at `wordIndex`. */
function createMatch<Value>(
  index: PhraseIndex<Value>,
  keys: readonly string[],
  wordIndex: number,
): PhraseMatch<Value> | undefined {
  const phrases = getPhrases(index, keys);
  return phrases && { startIndex: wordIndex, endIndex: wordIndex + 1, phrases };
}

function isSkill(first: Token | undefined, second: Token | undefined): boolean {
  if (!first || !continuesPhrase(second)) return false;
  return getPhrases(getSkillDictionary(), [first.key, second.key]) !== undefined;
}

/** The index of the word after the "and", "or" or slash at `index`, if there is one. */
function skipCoordinator(tokens: readonly Token[], index: number): number | undefined {
  const token = tokens[index];
  if (token?.separator === 'slash') return index;
  return token?.separator === 'space' && (token.key === 'and' || token.key === 'or')
    ? index + 1
    : undefined;
}

/**
 * A phrase that shares a word with the skill beside it: "unit tests" in "unit and integration
 * tests", and "accounts receivable" in "accounts payable/receivable".
 */
function findCoordinatedPhrase<Value>(
  index: PhraseIndex<Value>,
  tokens: readonly Token[],
  startIndex: number,
): PhraseMatch<Value> | undefined {
  const firstKey = tokens[startIndex]?.key ?? '';

  const modifierIndex = skipCoordinator(tokens, startIndex + 1);
  if (modifierIndex !== undefined) {
    const head = tokens[modifierIndex + 1];
    const match = createMatch(index, [firstKey, head?.key ?? ''], startIndex);
    return match && isSkill(tokens[modifierIndex], head) ? match : undefined;
  }
  const headIndex = skipCoordinator(tokens, startIndex + 2);
  if (headIndex === undefined || !endsNounPhrase(tokens, headIndex)) return undefined;
  const match = createMatch(index, [firstKey, tokens[headIndex]?.key ?? ''], headIndex);
  return match && isSkill(tokens[startIndex], tokens[startIndex + 1]) ? match : undefined;
}

function endsNounPhrase(tokens: readonly Token[], index: number): boolean {
  const next = tokens[index + 1];
  return (
    !continuesPhrase(next) || STOP_WORDS.has(next.word) || /(?:ly|ing|^worth)$/.test(next.word)
  );
}

/** A phrase that is said with a verb: "budget management" in "managed a $2M budget". */
function findVerbPhrase<Value>(
  index: PhraseIndex<Value>,
  tokens: readonly Token[],
  verbIndex: number,
  nounKey: string,
): PhraseMatch<Value> | undefined {
  for (
    let objectIndex = verbIndex + 1;
    objectIndex <= verbIndex + MAX_OBJECT_DISTANCE;
    objectIndex++
  ) {
    const object = tokens[objectIndex];
    if (!continuesPhrase(object)) break;
    if (STOP_WORDS.has(object.word) && !WORDS_BEFORE_OBJECT.has(object.word)) break;
    const match = createMatch(index, [object.key, nounKey], objectIndex);
    // "Design systems" and "managed care" are skills of their own.
    if (match && endsNounPhrase(tokens, objectIndex) && !isSkill(tokens[verbIndex], object))
      return match;
  }
  return undefined;
}

/** A two-word phrase of `index` whose words start at `tokens[startIndex]` but are not adjacent. */
export function findRewordedPhrase<Value>(
  index: PhraseIndex<Value>,
  tokens: readonly Token[],
  startIndex: number,
): PhraseMatch<Value> | undefined {
  const match = findCoordinatedPhrase(index, tokens, startIndex);
  const nounKey = NOUN_KEYS_BY_VERB.get(tokens[startIndex]?.key ?? '');
  return match ?? (nounKey ? findVerbPhrase(index, tokens, startIndex, nounKey) : undefined);
}
