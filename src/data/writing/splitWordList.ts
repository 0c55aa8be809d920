/** Splits a whitespace-separated `list` into its words. */
export function splitWordList(list: string): string[] {
  return list.trim().split(/\s+/);
}
