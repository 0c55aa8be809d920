export interface Word {
  /** Lower case. Punctuation is a word of its own. */
  text: string;
  start: number;
  end: number;
}

/** A full stop or comma between two letters or digits stays in the word: "Node.js", "1,200". */
const WORD_OR_PUNCTUATION = /(?:[^\s,;:.!?()]|\.(?=\w)|,(?=\d))+|[,;:.!?()]/g;

export function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(WORD_OR_PUNCTUATION), (match) => ({
    text: match[0].toLowerCase(),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function isPunctuation(word: string): boolean {
  return /^[,;:.!?()–—-]$/.test(word);
}
