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

interface PhraseIndex {
  patternsByFirstWord: Map<string, PhrasePattern[]>;
  /** The longest word of each phrase. */
  anchorWords: Set<string>;
}

function listLetterRuns(text: string): string[] {
  return text.toLowerCase().match(/[a-z]+/g) ?? [];
}

function buildPhraseIndex(): PhraseIndex {
  const index = new Map<string, PhrasePattern[]>();
  const anchorWords = new Set<string>();
  const addPhrase = (phrase: string, rule: WeakPhraseRule, mustOpenText: boolean): void => {
    const words = phrase.split(/[ -]/);
    const pattern = new RegExp(`${words.join('[\\s-]{1,3}')}(?![\\w-])`, 'iy');
    const firstWord = words[0] ?? '';
    index.set(firstWord, [...(index.get(firstWord) ?? []), { pattern, rule, mustOpenText }]);
    anchorWords.add(
      listLetterRuns(phrase).sort((left, right) => right.length - left.length)[0] ?? '',
    );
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
  return { patternsByFirstWord: index, anchorWords };
}

let phraseIndex: PhraseIndex | undefined;

/** False when `text` has no anchor word. A sentence without one needs no `findWeakPhrases`. */
export function hasWeakPhraseAnchor(text: string): boolean {
  const { anchorWords } = (phraseIndex ??= buildPhraseIndex());
  return listLetterRuns(text).some((word) => anchorWords.has(word));
}

/** Finds the bundled weak phrases in `text`, in order and without overlaps. */
export function findWeakPhrases(text: string): WeakPhrase[] {
  const { patternsByFirstWord } = (phraseIndex ??= buildPhraseIndex());
  const phrases: WeakPhrase[] = [];
  const wordPattern = /[a-z]+/gi;
  let firstWordIndex: number | undefined;
  for (let word = wordPattern.exec(text); word; word = wordPattern.exec(text)) {
    firstWordIndex ??= word.index;
    const patterns = patternsByFirstWord.get(word[0].toLowerCase());
    if (!patterns) continue;
    for (const { pattern, rule, mustOpenText } of patterns) {
      if (mustOpenText && word.index !== firstWordIndex) continue;
      pattern.lastIndex = word.index;
      if (!pattern.test(text)) continue;
      const end = pattern.lastIndex;
      phrases.push({ phrase: text.slice(word.index, end), start: word.index, end, rule });
      wordPattern.lastIndex = end;
      break;
    }
  }
  return phrases;
}
