import { MAX_HEADING_LENGTH, splitIntoHeadingWords } from '../classifyHeading';

/** Kerning leaves some pairs of a letter-spaced word together, so not every token is one letter. */
const MIN_SINGLE_CHARACTER_RATIO = 0.6;

const MIN_LETTER_COUNT = 3;
const SINGLE_CHARACTER_PATTERN = /^[\p{L}\d]$/u;
const WORD_END_PATTERN = /([\p{Ll}\d,])(?=\p{Lu})/gu;

export function isLetterSpaced(text: string): boolean {
  if (text.length < 2 * MIN_LETTER_COUNT - 1 || /\S{5}/.test(text)) return false;
  const tokens = text.trim().split(' ');
  const singleCount = tokens.filter((token) => SINGLE_CHARACTER_PATTERN.test(token)).length;
  return (
    singleCount >= MIN_LETTER_COUNT && singleCount >= tokens.length * MIN_SINGLE_CHARACTER_RATIO
  );
}

/** Turns "W O R K E X P E R I E N C E" into "WORK EXPERIENCE". Other text is returned unchanged. */
export function removeLetterSpacing(text: string): string {
  if (!isLetterSpaced(text)) {
    // A heading with slight spacing breaks at a few letters only: "EDUC ATION".
    const isCandidate = text.length <= MAX_HEADING_LENGTH && /^[A-Z]+(?: [A-Z&]+)+$/.test(text);
    const words = isCandidate ? splitIntoHeadingWords(text.replace(/ /g, '')) : null;
    return words && words.length < text.split(' ').length ? words.join(' ') : text;
  }
  const letters = text.replace(/ /g, '');
  if (/[@/]/.test(letters)) return letters;
  const headingWords = letters.length <= MAX_HEADING_LENGTH ? splitIntoHeadingWords(letters) : null;
  return headingWords?.join(' ') ?? letters.replace(WORD_END_PATTERN, '$1 ');
}
