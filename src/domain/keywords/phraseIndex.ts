import { tokenizeText, type Token } from './tokenizeText';

export interface Phrase<Value> {
  text: string;
  tokenCount: number;
  value: Value;
}

/** A trie over the keys of tokens. A node holds the phrases that end at it. */
export interface PhraseIndex<Value> {
  phrases: Phrase<Value>[] | undefined;
  children: Map<string, PhraseIndex<Value>> | undefined;
}

/** The tokens from `startIndex` up to, and not including, `endIndex`. */
export interface TokenSpan {
  startIndex: number;
  endIndex: number;
}

export interface PhraseMatch<Value> extends TokenSpan {
  phrases: Phrase<Value>[];
  /** The next shorter match from the same token. */
  shorterMatch?: PhraseMatch<Value>;
}

export function createPhraseIndex<Value>(): PhraseIndex<Value> {
  return { phrases: undefined, children: undefined };
}

/** Splits a list in `src/data` at its commas and line breaks. */
export function splitPhraseList(list: string): string[] {
  return list.trim().split(/[,\n]\s*/);
}

function insertPhrase<Value>(
  index: PhraseIndex<Value>,
  keys: readonly string[],
  phrase: Phrase<Value>,
): void {
  let node = index;
  for (const key of keys) {
    node.children ??= new Map();
    let child = node.children.get(key);
    if (!child) {
      child = createPhraseIndex();
      node.children.set(key, child);
    }
    node = child;
  }
  if (node.phrases) node.phrases.push(phrase);
  else node.phrases = [phrase];
}

/** A name or a hyphenated word is also found without its break: "PowerBI", "frontend". */
export function addPhrase<Value>(index: PhraseIndex<Value>, text: string, value: Value): void {
  const tokens = tokenizeText(text);
  const keys = tokens.map(({ key }) => key);
  const phrase = { text, tokenCount: tokens.length, value };
  insertPhrase(index, keys, phrase);
  const first = tokens[0];
  const second = tokens[1];
  if (first && second && (second.separator === 'hyphen' || first.text !== first.word)) {
    insertPhrase(index, [first.word + second.key, ...keys.slice(2)], phrase);
  }
}

/** The phrases of `index` whose tokens have exactly `keys`. */
export function getPhrases<Value>(
  index: PhraseIndex<Value>,
  keys: readonly string[],
): Phrase<Value>[] | undefined {
  let node: PhraseIndex<Value> | undefined = index;
  for (const key of keys) node = node?.children?.get(key);
  return node?.phrases;
}

export function getTokenKeys(text: string): string[] {
  return tokenizeText(text).map(({ key }) => key);
}

export function continuesPhrase(token: Token | undefined): token is Token {
  return (
    token !== undefined &&
    (token.separator === 'space' || token.separator === 'hyphen' || token.separator === 'slash')
  );
}

export function isConjunction(token: Token | undefined): boolean {
  return token !== undefined && (token.key === 'and' || token.key === 'or');
}

/** Follows `tokens` from `endIndex` down the trie below `startNode`. */
function extendMatch<Value>(
  startNode: PhraseIndex<Value> | undefined,
  tokens: readonly Token[],
  startIndex: number,
  firstEndIndex: number,
): PhraseMatch<Value> | undefined {
  let match: PhraseMatch<Value> | undefined;
  let node = startNode;
  for (let endIndex = firstEndIndex; node; endIndex++) {
    if (node.phrases) match = { startIndex, endIndex, phrases: node.phrases, shorterMatch: match };
    const next = tokens[endIndex];
    node = continuesPhrase(next) ? node.children?.get(next.key) : undefined;
  }
  return match;
}

/** False when no phrase of `index` can match `tokens`, whether adjacent or reworded. */
export function hasPhraseStart<Value>(
  index: PhraseIndex<Value>,
  tokens: readonly Token[],
): boolean {
  return tokens.some(
    ({ key, separator }) => separator === 'hyphen' || index.children?.has(key) === true,
  );
}

/** The longest phrase of `index` that starts at `tokens[startIndex]`. */
export function findPhraseAt<Value>(
  index: PhraseIndex<Value>,
  tokens: readonly Token[],
  startIndex: number,
): PhraseMatch<Value> | undefined {
  const first = tokens[startIndex];
  if (!first) return undefined;
  const node = index.children?.get(first.key);
  const match = node && extendMatch(node, tokens, startIndex, startIndex + 1);
  if (match) return match;
  const second = tokens[startIndex + 1];
  if (second?.separator !== 'hyphen') return undefined;
  // A hyphen may split a word: "trouble-shooting".
  return extendMatch(
    index.children?.get(first.word + second.key),
    tokens,
    startIndex,
    startIndex + 2,
  );
}
