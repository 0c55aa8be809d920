/** Control characters other than white space, and characters that are invisible or invalid in XML. */
const UNPRINTABLE_PATTERN = /[^\P{Cc}\s]|[\p{Cs}\u00ad\u200b\ufeff\ufffe\uffff]/gu;
const LIGATURE_PATTERN = /[\ufb00-\ufb06]/g;

/** Returns `text` as one printable line: no control characters, soft hyphens or ligatures. */
export function normalizeLine(text: string): string {
  return text
    .replace(UNPRINTABLE_PATTERN, '')
    .replace(LIGATURE_PATTERN, (ligature) => ligature.normalize('NFKC'))
    .replace(/[^\S\u00a0]+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Splits `text` at line breaks and returns its non-blank lines, normalized. */
export function splitIntoLines(text: string): string[] {
  return text
    .split(/[\n\r\u2028\u2029]/)
    .map(normalizeLine)
    .filter(Boolean);
}

/** Splits `text` at blank lines and returns the normalized lines of each paragraph. */
export function splitIntoParagraphs(text: string): string[][] {
  return text
    .split(/\n[^\S\n]*\n/)
    .map(splitIntoLines)
    .filter((lines) => lines.length > 0);
}
