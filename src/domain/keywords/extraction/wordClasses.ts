import {
  COMMON_NAMES,
  DEPARTMENT_NAMES,
  DUTY_VERBS,
  GENERIC_MODIFIERS,
  GENERIC_NOUNS,
  GENERIC_SUFFIXES,
  PEOPLE_NOUNS,
  SKILL_NOUNS,
} from '@/data/postings/genericWords';
import { STOP_WORDS } from '@/data/stopWords';
import { createWordSet } from '@/utils/createWordSet';

import { normalizeWord } from '../normalizeWord';
import { getTokenKeys, splitPhraseList } from '../phraseIndex';
import type { Token } from '../tokenizeText';

/** `specific` is any word that the lists of generic words lack. */
export type WordClass =
  'stop' | 'verb' | 'modifier' | 'suffix' | 'people' | 'noun' | 'commonName' | 'specific';

interface WordLists {
  classesByKey: Map<string, WordClass>;
  skillNouns: ReadonlySet<string>;
  departmentKeys: ReadonlySet<string>;
}

const USAGE_NOUNS = createWordSet('handling management operation usage');

let wordLists: WordLists | undefined;

function listKeys(words: string): string[] {
  return [...createWordSet(words)].map(normalizeWord);
}

function listVerbForms(verb: string): string[] {
  const stem = verb.replace(/e$/, '');
  const doubled = verb + verb.slice(-1);
  return [verb, `${stem}ing`, `${doubled}ing`, `${stem.replace(/y$/, 'i')}ed`, `${stem}ed`];
}

function buildWordLists(): WordLists {
  const keysByClass: [WordClass, string[]][] = [
    ['commonName', listKeys(COMMON_NAMES)],
    ['noun', listKeys(GENERIC_NOUNS)],
    ['verb', listKeys(DUTY_VERBS).flatMap(listVerbForms)],
    ['modifier', listKeys(GENERIC_MODIFIERS)],
    ['people', listKeys(PEOPLE_NOUNS)],
    ['suffix', listKeys(GENERIC_SUFFIXES)],
    ['stop', [...STOP_WORDS].map(normalizeWord)],
  ];
  const classesByKey = new Map<string, WordClass>();
  for (const [wordClass, keys] of keysByClass) {
    for (const key of keys) classesByKey.set(key, wordClass);
  }
  return {
    classesByKey,
    skillNouns: new Set(listKeys(SKILL_NOUNS)),
    departmentKeys: new Set(
      splitPhraseList(DEPARTMENT_NAMES).map((name) => getTokenKeys(name).join('')),
    ),
  };
}

export function getWordClass({ key }: Token): WordClass {
  wordLists ??= buildWordLists();
  const wordClass = wordLists.classesByKey.get(key);
  if (wordClass) return wordClass;
  const isNumberOrAdverb = key < 'a' ? /^\d/.test(key) : key.endsWith('ly') && !key.endsWith('bly');
  return isNumberOrAdverb ? 'stop' : 'specific';
}

export function isSkillNoun({ key }: Token): boolean {
  wordLists ??= buildWordLists();
  return wordLists.skillNouns.has(key);
}

/** The noun that names the use of the tool before it: "ventilator management". */
export function isUsageNoun(token: Token | undefined): boolean {
  return USAGE_NOUNS.has(token?.key ?? '');
}

export function isDepartmentName(phraseKey: string): boolean {
  wordLists ??= buildWordLists();
  return wordLists.departmentKeys.has(phraseKey);
}

export function startsWithCapital({ text }: Token): boolean {
  return text >= 'A' && text < '[';
}

export function isAdjective(token: Token | undefined): boolean {
  return /(?:ed|al|ic|ive|ous|ble|ful|ary)$/.test(token?.word ?? '');
}

/** Whether `tokens[index]` is the "experience" of "experience mentoring engineers". */
export function introducesActivity(tokens: readonly Token[], index: number): boolean {
  const next = tokens[index + 1];
  return (
    tokens[index]?.word === 'experience' && next?.separator === 'space' && next.word.endsWith('ing')
  );
}
