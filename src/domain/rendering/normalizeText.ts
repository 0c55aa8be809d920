/** Control characters other than white space, and characters that are invisible or invalid in XML. */
const UNPRINTABLE_PATTERN = /[^\P{Cc}\s]|[\p{Cs}\u00ad\u200b\ufeff\ufffe\uffff]/gu;
const LIGATURE_PATTERN = /[\ufb00-\ufb06]/g;
/** Anything but printable ASCII with single spaces. Most lines have none, and need only a trim. */
const IRREGULAR_TEXT_PATTERN = /[^ -~]| {2}/;

/** Returns `text` as one printable line: no control characters, soft hyphens or ligatures. */
export function normalizeLine(text: string): string {
  if (!IRREGULAR_TEXT_PATTERN.test(text)) return text.trim();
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
