import { DATE_LABEL_WORDS, PRESENT_WORDS } from '@/data/parsing/dateWords';
import type { Entry } from '@/types/resume.types';

import { memoizeByText } from './memoizeByText';
import {
  DATE_SOURCE,
  MONTH_SOURCE,
  findMonthNumber,
  isPresent,
  parseResumeDate,
} from './parseResumeDate';
import { listMatches, trimSeparators } from './textShape';

export interface DateRangeMatch extends Pick<Entry, 'startDate' | 'endDate'> {
  /** The bounds of the match in the text, with labels such as "Graduated" and brackets. */
  start: number;
  end: number;
  isRange: boolean;
}

const DASH = '[-–—−~→]';
const TO = `(?:\\s{0,2}${DASH}{1,3}\\s{0,2}(?:to |till )?|\\s(?:to|until|till|through|thru|bis|à|a|au|hasta)\\s)`;
const SHORT_DATE = `(?:1[0-2]|0?[1-9])/\\d\\d|${MONTH_SOURCE} \\d\\d`;
const LABEL = `(?:(?:${DATE_LABEL_WORDS})(?: in| on)?:? )?`;
const NOTE = '(?:,? \\(?(?:expected|anticipated|projected|est\\.)\\)?)?';
const DURATION_UNIT = '\\d{1,2} (?:years?|yrs?|months?|mos?)';
const DURATION = `(?:(?: [·•|])?\\s\\(?${DURATION_UNIT}(?:,? ${DURATION_UNIT})?\\)?)?`;
const BOUNDARY = '(^|[^\\w$€£#@./+-]|\\.(?=[a-z]))';

/** A year of four digits, or of two after a month. Most lines have none and need no further search. */
const YEAR_PATTERN = /(?:19|20)\d\d|['’‘/-]\d\d\b|[a-z.] \d\d ?(?:[–—-]|to )/i;
/** Every range has one of these. The test is far cheaper than a failed search for a range. */
const RANGE_SIGN_PATTERN = new RegExp(`${TO}|summer`, 'i');
const MAX_LENGTH_BEFORE_YEAR = 48;
const MAX_DATE_LENGTH = 80;
const RANGE_PATTERN = new RegExp(
  `${BOUNDARY}${LABEL}(${DATE_SOURCE}|${SHORT_DATE}|${MONTH_SOURCE})${TO}${LABEL}` +
    `(${DATE_SOURCE}|${SHORT_DATE}|${PRESENT_WORDS}|\\d\\d(?![/.]\\d))(?![\\w%+])${NOTE}${DURATION}`,
  'gi',
);
/** "Summers 2014, 2015 and 2016", with the groups of `RANGE_PATTERN`. */
const SUMMERS_PATTERN = /(^|\W)summers? (\d{4})(?:, \d{4}){0,8}(?:,|,? and| &) (\d{4})\b/gi;
const NUMERIC_DATE_PATTERN = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4})$/;
const SINGLE_PATTERN = new RegExp(
  `${BOUNDARY}${LABEL}(${DATE_SOURCE})(?![\\w%+@]|[.:/-]\\d)( ?${DASH}(?=\\t|\\)|$)| onwards?)?${NOTE}`,
  'gi',
);

const DURATION_PATTERN = new RegExp(`^\\(?${DURATION_UNIT}(?:,? ${DURATION_UNIT})?\\)?$`, 'i');
const NEXT_WORD_PATTERN = /^ [\p{L}\d]/u;

type Dates = Pick<DateRangeMatch, 'startDate' | 'endDate'>;

/**
 * Rewrites "01/09/2018" as "09/2018" when the range shows which number is the day: one above 12, or
 * else the 1 of its start, since jobs and courses start on the first of a month.
 */
function removeDays(startText: string, endText: string): [startText: string, endText: string] {
  const start = NUMERIC_DATE_PATTERN.exec(startText);
  const end = NUMERIC_DATE_PATTERN.exec(endText);
  if (!start && !end) return [startText, endText];
  const dayGroup =
    [1, 2].find((group) => Number(start?.[group]) > 12 || Number(end?.[group]) > 12) ??
    [1, 2].find((group) => Number(start?.[group]) === 1);
  if (!dayGroup) return [startText, endText];
  const replacement = dayGroup === 1 ? '$2/$3' : '$1/$3';
  return [
    startText.replace(NUMERIC_DATE_PATTERN, replacement),
    endText.replace(NUMERIC_DATE_PATTERN, replacement),
  ];
}

/** Completes "Jan – Mar 2020" and "2019–21", where one date borrows from the other. */
function parseRange(startText: string, endText: string): Dates | null {
  const writtenStart = parseResumeDate(startText);
  const isShortYear = /^\d\d$/.test(endText) && writtenStart?.length === 4;
  const endDate = isShortYear ? writtenStart.slice(0, 2) + endText : parseResumeDate(endText);
  if (!endDate || (isShortYear && endDate <= writtenStart)) return null;
  if (writtenStart) return { startDate: writtenStart, endDate };

  const startMonth = findMonthNumber(startText);
  const [endYear, endMonth] = endDate.split('-').map(Number);
  if (!startMonth || !endYear || !endMonth) return null;
  const startYear = startMonth > endMonth ? endYear - 1 : endYear;
  return { startDate: `${startYear}-${String(startMonth).padStart(2, '0')}`, endDate };
}

function createMatch(
  text: string,
  match: RegExpExecArray,
  { startDate, endDate }: Dates,
): DateRangeMatch {
  const start = match.index + (match[1] ?? '').length;
  const end = match.index + match[0].length;
  const bracketLength =
    /[([]/.test(text.charAt(start - 1)) && /[)\]]/.test(text.charAt(end)) ? 1 : 0;
  return {
    startDate,
    endDate,
    start: start - bracketLength,
    end: end + bracketLength,
    isRange: startDate !== null,
  };
}

/** A year inside a phrase, as in "Office 2019 Specialist", is part of a name and not its date. */
function isSetApart(text: string, { start, end }: DateRangeMatch): boolean {
  const isBareYear = end - start === 4;
  return !isBareYear || !NEXT_WORD_PATTERN.test(text.slice(end, end + 2)) || start === 0;
}

/** Finds the first date range in `text`, or else its last single date, which becomes `endDate`. */
export const findDateRange = memoizeByText((text): DateRangeMatch | null => {
  const yearIndex = text.search(YEAR_PATTERN);
  if (yearIndex < 0) return null;
  const startIndex = Math.max(0, yearIndex - MAX_LENGTH_BEFORE_YEAR);
  const rangePattern = /summers? \d{4}(?:,| and| &) \d{4}\b/i.test(text)
    ? SUMMERS_PATTERN
    : RANGE_PATTERN;
  const rangeMatches = RANGE_SIGN_PATTERN.test(text)
    ? listMatches(text, rangePattern, startIndex)
    : [];
  for (const match of rangeMatches) {
    const dates = parseRange(...removeDays(match[2] ?? '', match[3] ?? ''));
    if (dates) return createMatch(text, match, dates);
  }
  const singleDates = listMatches(text, SINGLE_PATTERN, startIndex).map((match) => {
    const date = parseResumeDate(match[2] ?? '');
    const isOngoing = Boolean(match[3]) || /\bsince /i.test(match[0]);
    const dates = isOngoing
      ? { startDate: date, endDate: 'present' }
      : { startDate: null, endDate: date };
    return createMatch(text, match, dates);
  });
  return singleDates.filter((match) => isSetApart(text, match)).pop() ?? null;
});

/** True when `text` is a date or a date range and nothing else. */
export const isDateText = memoizeByText((text): boolean => {
  if (text.length > MAX_DATE_LENGTH) return false;
  const match = findDateRange(text);
  if (!match) return isPresent(text);
  return trimSeparators(text.slice(0, match.start) + text.slice(match.end)) === '';
});

/** True when a line that ends in `text` broke inside a date or a date range that `nextText` finishes. */
export function completesDate(text: string, nextText: string): boolean {
  if (!/^.{0,12}(?:\d|present|current|now)/i.test(nextText)) return false;
  const tail = text.slice(-40);
  const match = findDateRange(`${tail} ${nextText.slice(0, 40)}`);
  return match !== null && match.start < tail.length && match.end > tail.length + 1;
}

/** True for a length of time such as "2 years 3 months", which only repeats an entry's dates. */
export function isDurationText(text: string): boolean {
  return DURATION_PATTERN.test(text);
}
