import { MONTH_SPELLINGS, PRESENT_WORDS, SEASON_WORDS } from '@/data/parsing/dateWords';

const MONTH_NUMBERS = new Map(
  MONTH_SPELLINGS.flatMap((spellings, index) =>
    spellings.split(' ').map((spelling) => [spelling, index + 1] as const),
  ),
);
/** Two-digit years below this value are in the 2000s. */
const CENTURY_PIVOT = 50;

const YEAR = '(?:19|20)\\d\\d';
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
export const MONTH_SOURCE = `(?:${[...MONTH_NUMBERS.keys()].join('|')})\\.?`;

/** Regular expression source that matches one date. Longer forms come first. */
export const DATE_SOURCE = [
  `(?:${DAY}[ .-]{1,2})?${MONTH_SOURCE}(?: ${DAY})?(?: de | of |[ ,/-]{0,2})${YEAR}`,
  `${MONTH_SOURCE}(?: ?['’‘]|-)\\d\\d`,
  `(?:${SEASON_WORDS})(?: semester| term)?,? (?:${YEAR}|['’‘]\\d\\d)`,
  `\\d{1,2}[/.-]\\d{1,2}[/.-]${YEAR}`,
  `${YEAR}[/.-](?:1[0-2]|0?[1-9])(?:[/.-][0-3]?\\d)?(?![\\d/])`,
  `(?:1[0-2]|0?[1-9])(?: ?/ ?|[.-])${YEAR}`,
  YEAR,
].join('|');

const WHOLE_DATE_PATTERN = new RegExp(
  `^(?:${DATE_SOURCE}|(?:1[0-2]|0?[1-9])[/ ](?:${YEAR}|\\d\\d)|${MONTH_SOURCE} \\d\\d|${YEAR} ${MONTH_SOURCE})$`,
  'i',
);
const YEAR_PATTERN = new RegExp(`^${YEAR}$`);
const PRESENT_PATTERN = new RegExp(`^(?:${PRESENT_WORDS})$`, 'i');

export function isPresent(text: string): boolean {
  return PRESENT_PATTERN.test(text);
}

/** The number, 1 to 12, of the first month that `text` names. */
export function findMonthNumber(text: string): number | undefined {
  const words = text.toLowerCase().match(/[a-zà-ÿ]+/g) ?? [];
  return words.map((word) => MONTH_NUMBERS.get(word)).find(Boolean);
}

/** "03/04/2021" is March or April depending on the country, so it has no month. */
function findNumericMonth(numbers: string[]): number | undefined {
  const isYearFirst = numbers[0]?.length === 4;
  if (isYearFirst) return numbers[1] ? Number(numbers[1]) : undefined;
  const candidates = new Set(
    numbers
      .slice(0, -1)
      .map(Number)
      .filter((value) => value >= 1 && value <= 12),
  );
  return candidates.size === 1 ? [...candidates][0] : undefined;
}

/**
 * Converts one written date to its stored form: `YYYY-MM`, `YYYY` or `present`.
 * Returns null when `text` is not a date. A season gives only its year.
 */
export function parseResumeDate(text: string): string | null {
  if (YEAR_PATTERN.test(text)) return text;
  const date = text.trim().replace(/\s+/g, ' ');
  if (isPresent(date)) return 'present';
  if (!WHOLE_DATE_PATTERN.test(date)) return null;

  const numbers = date.match(/\d+/g) ?? [];
  const shortYear = Number(numbers[numbers.length - 1]);
  const year =
    numbers.find((digits) => digits.length === 4) ??
    String(shortYear + (shortYear < CENTURY_PIVOT ? 2000 : 1900));
  const month = /[a-z]/i.test(date) ? findMonthNumber(date) : findNumericMonth(numbers);
  return month ? `${year}-${String(month).padStart(2, '0')}` : year;
}
