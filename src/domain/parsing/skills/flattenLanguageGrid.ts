import type { Paragraph } from '../documentLine';
import { isLevel, isSpokenLanguage } from './parseSkill';

const COLUMN_LABEL_PATTERN =
  /^(?:understanding|speak(?:ing)?|writ(?:e|ing)|listening|read(?:ing)?|languages?|spoken (?:production|interaction)|\s)+$/i;
const CAPTION_PATTERN = /^(?:other language\(s\):?$|levels: A1|common european framework)/i;
const MOTHER_TONGUE_PATTERN = /^(mother tongue)(?:\(s\)|s)?:?\s(.+)$/i;

/** Rewrites a row as "French (B1/A2)", with each distinct level once. */
function convertRow(text: string): string {
  const [, level, names] = MOTHER_TONGUE_PATTERN.exec(text) ?? [];
  if (names)
    return names
      .split(/, ?|\t| \| /)
      .map((name) => `${name} (${level})`)
      .join(', ');
  const [name = '', ...levels] = text.split('\t');
  const isGridRow = levels.length > 1 && isSpokenLanguage(name) && levels.every(isLevel);
  return isGridRow ? `${name} (${[...new Set(levels)].join('/')})` : text;
}

/** Turns a Europass self-assessment grid into a list, without its column labels and legend. */
export function flattenLanguageGrid(paragraphs: readonly Paragraph[]): Paragraph[] {
  const isHeaderRow = (text: string): boolean =>
    text.includes('\t') && COLUMN_LABEL_PATTERN.test(text);
  return paragraphs
    .filter(({ text }) => !isHeaderRow(text) && !CAPTION_PATTERN.test(text))
    .map((paragraph) => {
      const text = convertRow(paragraph.text);
      return text === paragraph.text ? paragraph : { ...paragraph, text, leadLength: 0 };
    });
}
