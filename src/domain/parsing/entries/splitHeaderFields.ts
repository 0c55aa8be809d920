import { EXTRA_FIELD_KEYS } from '@/data/sectionTypes';
import type { DetailSectionType, Entry } from '@/types/resume.types';

import type { Paragraph } from '../documentLine';
import { type DateRangeMatch, findDateRange, isDurationText } from '../findDateRange';
import { splitOutsideBrackets, trimSeparators } from '../textShape';
import { FIELD_LABEL_PATTERN, findEntryDetail } from './entryDetails';
import { type LocatedParts, takeLocation } from './takeLocation';

/** Text of a header that is neither a date, a location nor a detail. */
export interface HeaderPart {
  text: string;
  lineIndex: number;
  /** The field that a label such as "Employer:" assigns. */
  labeledField?: 'title' | 'org';
  /** The length of the leading text in another face, or 0. */
  leadLength: number;
}

export interface HeaderFields extends LocatedParts, Pick<Entry, 'startDate' | 'endDate' | 'extra'> {
  /** Parts that name nothing, such as "Full-time". */
  remarks: string[];
}

interface HeaderDate {
  match: DateRangeMatch;
  lineIndex: number;
  lineText: string;
}

const FIELD_SEPARATOR_PATTERN =
  /\t|\s?\|\s?|\s[·•∙⋅◦▪◆♦](?:\s|$)|\s\/\/\s|, (?=expected|anticipated|graduat|exp\.|expir|valid )/gi;
const EXPIRY_PATTERN =
  /\b(?:exp\.?|expires|expiry|expiration|valid (?:until|through|thru|to))(?: date| on| in)?:? [^\t|·•()]{4,20}$/i;
const TITLE_LABEL_PATTERN = /^(?:role|position|job title|title|designation|degree|project)/i;
const REMARK_PATTERN =
  /^\(?(?:(?:full|part)[ -]time|contract|permanent|temporary|seasonal|internship|(?:expected|anticipated|graduat)\D*\d+)\)?$/i;
const AUTHOR_LIST_PATTERN = /^\p{Lu}[\p{L}'’-]+,? \p{Lu}\./u;

/** A last cell that is a date outranks a year inside a name. */
function findLineDate(text: string): DateRangeMatch | null {
  const cellStart = text.lastIndexOf('\t') + 1;
  const date = cellStart > 0 ? findDateRange(text.slice(cellStart)) : null;
  return date
    ? { ...date, start: date.start + cellStart, end: date.end + cellStart }
    : findDateRange(text);
}

function isMainRange({ match, lineText }: HeaderDate): boolean {
  return match.isRange && !/dean|honou?r roll/i.test(lineText);
}

function isOwnField({ match: { start }, lineText }: HeaderDate): boolean {
  return /(?:^|[\t|·•] ?)$/.test(lineText.slice(Math.max(0, start - 3), start));
}

/** The header's first date range, or else the first date that is a field of its own, or else any but an expiry date. */
function findHeaderDate(texts: readonly string[]): HeaderDate | undefined {
  const dates: HeaderDate[] = [];
  texts.forEach((lineText, lineIndex) => {
    const match = findLineDate(lineText);
    const isExpiry = match && !match.isRange && EXPIRY_PATTERN.test(lineText.slice(0, match.end));
    if (match && !isExpiry) dates.push({ match, lineIndex, lineText });
  });
  return dates.find(isMainRange) ?? dates.find(isOwnField) ?? dates[0];
}

/** Replaces a range of `text` by a cell break. Inside brackets, it joins what is left instead. */
function removeRange(text: string, start: number, end: number): string {
  const before = text.slice(0, start);
  const after = text.slice(end);
  if (before.lastIndexOf('(') <= before.lastIndexOf(')'))
    return `${before}\t${after.replace(/^\./, '')}`;
  const separator = /\($/.test(before) || /^\)/.test(after) ? '' : ', ';
  return `${trimSeparators(before)}${separator}${trimSeparators(after)}`.replace(/ ?\(\)/, '');
}

/** Moves the details that `type` has fields for into `extra`, and returns the rest of `text`. */
function takeDetails(
  text: string,
  type: DetailSectionType,
  extra: Entry['extra'],
  isFirstLine: boolean,
): string {
  return EXTRA_FIELD_KEYS[type].reduceRight((remainingText, key) => {
    const detail = extra[key] ? null : findEntryDetail(remainingText, key);
    const start = remainingText.indexOf(detail?.source ?? '');
    // A project may be named after its domain.
    const isName = key === 'url' && isFirstLine && start === 0 && !detail?.source.includes('/');
    if (!detail || isName) return remainingText;
    extra[key] = detail.value;
    return removeRange(remainingText, start, start + detail.source.length);
  }, text);
}

function isRemark({ text }: HeaderPart): boolean {
  return REMARK_PATTERN.test(text) || EXPIRY_PATTERN.exec(text)?.index === 0;
}

function createPart(text: string, paragraph: Paragraph | undefined, lineIndex: number): HeaderPart {
  // A client stands for the employer only when no employer is named above it.
  const clientLabel = lineIndex === 0 ? /^client ?: /i.exec(text) : null;
  const label = text.includes(':')
    ? ((clientLabel ?? FIELD_LABEL_PATTERN.exec(`${text} `))?.[0] ?? '')
    : '';
  const isMainCell = paragraph?.text.startsWith(text, paragraph.mainCellIndex);
  const labeledField = TITLE_LABEL_PATTERN.test(label) ? 'title' : 'org';
  return {
    text: trimSeparators(text.slice(label.length)),
    lineIndex,
    leadLength: !label && paragraph && isMainCell ? paragraph.leadLength : 0,
    labeledField: label && !/^location/i.test(label) ? labeledField : undefined,
  };
}

/** Takes the dates, the location and the details out of an entry's header. */
export function splitHeaderFields(
  header: readonly Paragraph[],
  type: DetailSectionType,
): HeaderFields {
  const extra: Entry['extra'] = {};
  const texts = header.map(({ text }, index) => takeDetails(text, type, extra, index === 0));
  const date = findHeaderDate(texts);
  if (date) texts[date.lineIndex] = removeRange(date.lineText, date.match.start, date.match.end);
  const parts = texts
    .flatMap((text, index) =>
      splitOutsideBrackets(text, FIELD_SEPARATOR_PATTERN).map((partText) =>
        createPart(partText, header[index], index),
      ),
    )
    .filter(({ text }) => text && !isDurationText(text));

  // A citation starts with its authors: "Ruiz, A. (2021). Title."
  const hasLeadingAuthors =
    type === 'publications' &&
    !extra.authors &&
    parts.length > 1 &&
    AUTHOR_LIST_PATTERN.test(parts[0]?.text ?? '');
  if (hasLeadingAuthors) extra.authors = parts.shift()?.text ?? '';
  const remarkParts = parts.slice(1).filter(isRemark);
  const located = takeLocation(
    parts.filter((part) => !remarkParts.includes(part)),
    type,
  );
  return {
    location: located.location,
    parts: located.parts,
    startDate: date?.match.startDate ?? null,
    endDate: date?.match.endDate ?? null,
    extra,
    remarks: remarkParts.map(({ text }) => text),
  };
}
