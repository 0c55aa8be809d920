import { CONNECTOR_WORDS } from '@/data/parsing/entryWords';
import { createWordSet } from '@/utils/createWordSet';

import { memoizeByText } from './memoizeByText';

const CONNECTORS = createWordSet(CONNECTOR_WORDS);
const EDGE_SEPARATORS = ' \t,;:|•·∙⋅◦▪■◆♦–—-/';
const LETTER_PATTERN = /\p{L}/u;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\d]/u;
const LOWER_CASE_LETTER_PATTERN = /^\p{Ll}/u;
const WORD_PATTERN = /[\p{L}\d]+/gu;
const LOWER_CASE_START_PATTERN = /^\p{Ll}[\p{Ll}'’-]*(?:[\s,;:)]|\.(?:\s|$)|$)/u;
const TITLE_WORD_PATTERN = /\p{L}+(?:['’](?:s|ve)\b)?/gu;

/** The words of `text` in lower case, without accents or punctuation. */
export const listWords = memoizeByText((text): readonly string[] => {
  if (/^[\t -&(-~–—·•]*$/.test(text)) return text.toLowerCase().match(/[a-z\d]+/g) ?? [];
  return (
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f'’]/g, '')
      .toLowerCase()
      .match(WORD_PATTERN) ?? []
  );
});

/** A set of the words of a word list, in the form that `listWords` returns. */
export function createFoldedWordSet(wordList: string): ReadonlySet<string> {
  return new Set(listWords(wordList));
}

export function splitAtWhitespace(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

export function containsLetter(text: string): boolean {
  return LETTER_PATTERN.test(text);
}

export function containsLetterOrDigit(text: string): boolean {
  return LETTER_OR_DIGIT_PATTERN.test(text);
}

export function startsWithLowerCaseLetter(text: string): boolean {
  return LOWER_CASE_LETTER_PATTERN.test(text);
}

export function isConnector(word: string): boolean {
  return CONNECTORS.has(word);
}

export function isUpperCase(text: string): boolean {
  return !/[a-z]/.test(text) && text === text.toUpperCase() && text !== text.toLowerCase();
}

/** False for names such as "iOS" and for addresses, which start in lower case anywhere. */
export function startsWithLowerCaseWord(text: string): boolean {
  return LOWER_CASE_START_PATTERN.test(text);
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

export function trimSeparators(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && EDGE_SEPARATORS.includes(text.charAt(start))) start += 1;
  while (end > start && EDGE_SEPARATORS.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end);
}

/** Overwrites bracketed text, keeping its length, so that a search skips it. */
export function maskBrackets(text: string): string {
  if (!text.includes('(') && !text.includes('[')) return text;
  return text.replace(/\([^()]*\)|\[[^[\]]*\]/g, (group) => '_'.repeat(group.length));
}

/** The matches of the global `pattern`. `matchAll` would copy and compile it again on every call. */
export function listMatches(text: string, pattern: RegExp, startIndex = 0): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  pattern.lastIndex = startIndex;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

/** Splits at each match of the global `separator` that is outside brackets. Omits blank parts. */
export function splitOutsideBrackets(text: string, separator: RegExp): string[] {
  const parts: string[] = [];
  let start = 0;
  for (const match of listMatches(maskBrackets(text), separator)) {
    parts.push(text.slice(start, match.index));
    start = match.index + match[0].length;
  }
  parts.push(text.slice(start));
  return parts.map((part) => part.trim()).filter(Boolean);
}

/** Rewrites text in capitals as "Title Case". Other text is returned unchanged. */
export function convertCapitalsToTitleCase(text: string): string {
  if (!isUpperCase(text)) return text;
  return text
    .toLowerCase()
    .replace(TITLE_WORD_PATTERN, (word, index: number) =>
      index > 0 && word.length > 1 && /^(?:and|of|the|in)$/.test(word)
        ? word
        : word.charAt(0).toUpperCase() + word.slice(1),
    );
}

/** The key whose items have the highest total weight. An item weighs 1 without `getWeight`. */
export function findMostCommon<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
  getWeight?: (item: Item) => number,
): Key | undefined {
  const totals = new Map<Key, number>();
  for (const item of items) {
    const key = getKey(item);
    totals.set(key, (totals.get(key) ?? 0) + (getWeight?.(item) ?? 1));
  }
  return [...totals].sort((left, right) => right[1] - left[1])[0]?.[0];
}

/** Splits `items` into runs. A run starts at the first item and wherever `startsRun` is true. */
export function splitIntoRuns<Item>(
  items: readonly Item[],
  startsRun: (item: Item, previous: Item, run: readonly [Item, ...Item[]]) => boolean,
): [Item, ...Item[]][] {
  const runs: [Item, ...Item[]][] = [];
  for (const item of items) {
    const run = runs[runs.length - 1];
    if (run && !startsRun(item, run[run.length - 1] ?? run[0], run)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
