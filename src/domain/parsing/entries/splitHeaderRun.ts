import type { Paragraph } from '../documentLine';
import { findDateRange, isDateText } from '../findDateRange';
import { splitIntoRuns, trimSeparators } from '../textShape';
import { isDetailLine } from './entryDetails';
import { getDegreeScore, getSchoolScore } from './fieldScores';
import { hasHeaderDate } from './hasHeaderDate';
import { type SectionShape, hasLeadStyle, hasReversibleNames } from './sectionShape';

type Header = readonly Paragraph[];

/** Entries are set apart by at least this many font sizes more than the lines within one. */
const MIN_ENTRY_SPACING = 0.3;
const MAX_HEADER_PARAGRAPH_COUNT = 8;
const MAX_STACKED_LINE_COUNT = 3;
const LICENSE_PATTERN = /^(?:Certified|Chartered|Licensed) \p{Lu}/u;

function countDates(header: Header): number {
  return header.filter(({ text }) => hasHeaderDate(text)).length;
}

/** Splits a header that has several dates. Each date is as far from its entry's start as the first. */
function splitAtDates(header: Header): Paragraph[][] {
  const dateIndexes = header.flatMap(({ text }, index) => (hasHeaderDate(text) ? [index] : []));
  const [firstDateIndex = 0] = dateIndexes;
  const starts = new Set(
    dateIndexes
      .slice(1)
      .map(
        (index, order) => header[Math.max(index - firstDateIndex, (dateIndexes[order] ?? 0) + 1)],
      ),
  );
  return splitIntoRuns(header, (paragraph) => starts.has(paragraph));
}

function splitAtSpacing(header: Header): Paragraph[][] {
  const minSpacing = header
    .slice(1)
    .reduce((spacing, { spaceBefore }) => Math.min(spacing, spaceBefore ?? Infinity), Infinity);
  return splitIntoRuns(
    header,
    ({ spaceBefore }) => (spaceBefore ?? 0) > minSpacing + MIN_ENTRY_SPACING,
  );
}

/** Prefers the spacing, when it leaves each entry a date. */
function splitDatedEntries(header: Header): Paragraph[][] {
  const spacedHeaders = splitAtSpacing(header);
  return (spacedHeaders.every((part) => countDates(part) > 0) ? spacedHeaders : [header]).flatMap(
    splitAtDates,
  );
}

function isDegree({ text }: Paragraph): boolean {
  return getDegreeScore(text) > 2 && !/^(?:major|minor)/i.test(text);
}

function isSchool({ text }: Paragraph): boolean {
  return getSchoolScore(text) > 0 && !/^(?:faculty|school of|college of|high school d)/i.test(text);
}

function isCourse(paragraph: Paragraph): boolean {
  return (
    /\b(?:course|training|programme|program)\b/i.test(paragraph.text) && hasSecondField(paragraph)
  );
}

/** A dated line such as "Dean's List 2015–2017" names no degree or school, and stays with its entry. */
function splitEducation(header: Header, shape: SectionShape): Paragraph[][] {
  const namesEntry = (part: Header): boolean =>
    part.some(
      (paragraph) =>
        isDegree(paragraph) ||
        isSchool(paragraph) ||
        isCourse(paragraph) ||
        hasLeadStyle(paragraph, shape),
    ) || part.length > 1;
  const headers = header[0]?.isListItem ? [[...header]] : splitDatedEntries(header);
  return splitIntoRuns(headers, namesEntry).flatMap((parts) =>
    splitIntoRuns(
      parts.flat(),
      (paragraph, _, run) =>
        run.length >= MAX_HEADER_PARAGRAPH_COUNT ||
        (run.some(isDegree) &&
          (isDegree(paragraph) ||
            LICENSE_PATTERN.test(paragraph.text) ||
            (isSchool(paragraph) && run.some(isSchool)))),
    ),
  );
}

function hasSecondField({ text }: Paragraph): boolean {
  return /[|·•,–—\t]| - /.test(trimSeparators(text.slice(0, findDateRange(text)?.start)));
}

function splitPositions(header: Header): Paragraph[][] {
  const isOnePerLine =
    header.length > 2 && countDates(header) === 0 && header.every(hasSecondField);
  return isOnePerLine ? header.map((paragraph) => [paragraph]) : splitDatedEntries(header);
}

/** Splits entries such as certificates in plain text, where each line is an entry unless the layout says otherwise. */
function splitPlainEntries(header: Header, shape: SectionShape): Paragraph[][] {
  const [first] = header;
  const spacedHeaders = splitAtSpacing(header);
  if (spacedHeaders.length > 1) return spacedHeaders.flatMap(splitAtDates);
  const lineCount = header.length / countDates(header);
  const dateIndex = header.findIndex(({ text }) => hasHeaderDate(text));
  // Only details follow the issuer and date of a stacked entry. Other text is an undated entry.
  const hasEntryAfterDate =
    dateIndex > 0 &&
    dateIndex < lineCount - 1 &&
    !isDateText(header[dateIndex]?.text ?? '') &&
    !isDetailLine(header[dateIndex + 1]?.text ?? '', shape.type);
  const isStacked =
    first &&
    !hasEntryAfterDate &&
    Number.isInteger(lineCount) &&
    lineCount <= MAX_STACKED_LINE_COUNT &&
    ((!hasSecondField(first) && !first.text.endsWith(')')) ||
      isDetailLine(header[1]?.text ?? '', shape.type));
  if (isStacked) return splitAtDates(header);
  return splitIntoRuns(
    header,
    ({ text }, previous) =>
      !isDetailLine(text, shape.type) && !(previous === first && isDateText(previous.text)),
  );
}

/** Splits consecutive header paragraphs, which have no description between them, into entries. */
export function splitHeaderRun(run: Header, shape: SectionShape): Paragraph[][] {
  const { type } = shape;
  const isLead = (paragraph: Paragraph): boolean =>
    hasLeadStyle(paragraph, shape) && !isDetailLine(paragraph.text, type);
  // An employer and a title may both be bold, one above the other.
  const startsEntry = (paragraph: Paragraph, previous: Paragraph, header: Header): boolean =>
    paragraph.isListItem ||
    (isLead(paragraph) && header.some(isLead) && !(isLead(previous) && hasReversibleNames(type)));
  return splitIntoRuns(run, startsEntry).flatMap((header) => {
    if (type === 'education') return splitEducation(header, shape);
    if (hasReversibleNames(type)) return splitPositions(header);
    return shape.isList || shape.leadStyle !== null
      ? splitAtDates(header)
      : splitPlainEntries(header, shape);
  });
}
