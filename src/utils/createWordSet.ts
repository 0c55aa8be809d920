/** Splits `words` at whitespace, so that a long word list stays compact in source. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
