import { WEAK_PHRASES, type WeakPhraseRule } from '@/data/writing/weakPhrases';

import { conjugateVerbPhrase, VERB_FORMS } from './verbForms';

export interface WeakPhrase {
  /** The phrase as it is written in the text. */
  phrase: string;
  start: number;
  end: number;
  rule: WeakPhraseRule;
}

interface PhrasePattern {
  pattern: RegExp;
  rule: WeakPhraseRule;
  /** A present form may be a noun inside a sentence ("research work on"), so it must come first. */
  mustOpenText: boolean;
}

function buildPhraseIndex(): Map<string, PhrasePattern[]> {
  const index = new Map<string, PhrasePattern[]>();
  const addPhrase = (phrase: string, rule: WeakPhraseRule, mustOpenText: boolean): void => {
    const words = phrase.split(/[ -]/);
    const pattern = new RegExp(`${words.join('[\\s-]{1,3}')}(?![\\w-])`, 'iy');
    const firstWord = words[0] ?? '';
    index.set(firstWord, [...(index.get(firstWord) ?? []), { pattern, rule, mustOpenText }]);
  };
  const longestFirst = [...WEAK_PHRASES].sort(([left], [right]) => right.length - left.length);
  for (const [phrase, rule] of longestFirst) {
    if (!phrase.startsWith('*')) {
      addPhrase(phrase, rule, false);
      continue;
    }
    for (const form of VERB_FORMS) {
      addPhrase(conjugateVerbPhrase(phrase.slice(1), form), rule, form !== 'past');
    }
  }
  return index;
}

let phraseIndex: Map<string, PhrasePattern[]> | undefined;

/** Finds the bundled weak phrases in `text`, in order and without overlaps. */
export function findWeakPhrases(text: string): WeakPhrase[] {
  phraseIndex ??= buildPhraseIndex();
  const phrases: WeakPhrase[] = [];
  const wordPattern = /[a-z]+/gi;
  let isFirstWord = true;
  for (let word = wordPattern.exec(text); word; word = wordPattern.exec(text)) {
    for (const { pattern, rule, mustOpenText } of phraseIndex.get(word[0].toLowerCase()) ?? []) {
      if (mustOpenText && !isFirstWord) continue;
      pattern.lastIndex = word.index;
      if (!pattern.test(text)) continue;
      const end = pattern.lastIndex;
      phrases.push({ phrase: text.slice(word.index, end), start: word.index, end, rule });
      wordPattern.lastIndex = end;
      break;
    }
    isFirstWord = false;
  }
  return phrases;
}
