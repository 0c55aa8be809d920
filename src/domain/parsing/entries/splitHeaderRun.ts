import { EXTRA_FIELD_KEYS } from '@/data/sectionTypes';
import type { DetailSectionType } from '@/types/resume.types';

import { type Paragraph, getStyleKey } from '../documentLine';
import { findDateRange, isDateText } from '../findDateRange';
import { isLocation } from '../locations';
import { splitIntoRuns, trimSeparators } from '../textShape';
import { findEntryDetail } from './entryDetails';
import { getDegreeScore, getSchoolScore } from './fieldScores';
import { hasHeaderDate } from './hasHeaderDate';

type Header = Paragraph[];

/** Entries are set apart by at least this many font sizes more than the lines within one. */
const MIN_ENTRY_SPACING = 0.3;

/** True for a line that holds only a date, a location or a detail, and so cannot start an entry. */
export function isDetailLine(text: string, type: DetailSectionType): boolean {
  return text
    .split(/\t| [|·•] /)
    .every(
      (part) =>
        isDateText(part) ||
        isLocation(part) ||
        EXTRA_FIELD_KEYS[type].some((key) => findEntryDetail(part, key)?.source === part),
    );
}

/** Splits a header that has several dates. Each date is as far from its entry's start as the first. */
function splitAtDates(header: Header): Header[] {
  const dateIndexes = header.flatMap(({ text }, index) => (hasHeaderDate(text) ? [index] : []));
  const [firstDateIndex = 0] = dateIndexes;
  const startIndexes = new Set(
    dateIndexes
      .slice(1)
      .map((index, order) => Math.max(index - firstDateIndex, (dateIndexes[order] ?? 0) + 1)),
  );
  return splitIntoRuns([...header.entries()], ([index]) => startIndexes.has(index)).map((run) =>
    run.map(([, paragraph]) => paragraph),
  );
}

function splitAtSpacing(header: Header): Header[] {
  const minSpacing = header
    .slice(1)
    .reduce((spacing, { spaceBefore }) => Math.min(spacing, spaceBefore ?? Infinity), Infinity);
  return splitIntoRuns(
    header,
    ({ spaceBefore }) => (spaceBefore ?? 0) > minSpacing + MIN_ENTRY_SPACING,
  );
}

function splitAtRepeatedDegree(header: Header): Header[] {
  const isDegree = ({ text }: Paragraph): boolean =>
    getDegreeScore(text) > 2 && !/^(?:major|minor)/i.test(text);
  const isSchool = ({ text }: Paragraph): boolean =>
    getSchoolScore(text) > 0 && !/^(?:faculty|school of|college of|high school d)/i.test(text);
  return splitIntoRuns(
    header,
    (paragraph, _, run) =>
      (isDegree(paragraph) && run.some(isDegree)) ||
      (isSchool(paragraph) && !isDegree(paragraph) && run.some(isSchool) && run.some(isDegree)),
  );
}

function hasSecondField({ text }: Paragraph): boolean {
  const date = findDateRange(text);
  return /[|·•,–—\t]| - /.test(trimSeparators(date ? text.slice(0, date.start) : text));
}

/** Splits consecutive header paragraphs, which have no description between them, into entries. */
export function splitHeaderRun(
  run: Header,
  type: DetailSectionType,
  leadStyle: string | null,
): Header[] {
  const [first] = run;
  if (!first) return [];
  const isLead = (paragraph: Paragraph): boolean =>
    getStyleKey(paragraph) === leadStyle && !isDetailLine(paragraph.text, type);
  const styledHeaders = splitIntoRuns(
    run,
    (paragraph, previous, header) =>
      paragraph.isListItem ||
      (isLead(paragraph) &&
        header.some(isLead) &&
        (!isLead(previous) ||
          (type !== 'experience' && type !== 'education' && type !== 'volunteering'))),
  );
  const isSplitByStyle = first.isListItem || leadStyle !== null;

  return styledHeaders.flatMap((header) => {
    const dateCount = header.filter(({ text }) => hasHeaderDate(text)).length;
    const spacedHeaders = splitAtSpacing(header);
    const isPosition = type === 'experience' || type === 'volunteering';
    if (isPosition || type === 'education') {
      const hasOwnDates =
        spacedHeaders.length > 1 &&
        spacedHeaders.every((part) => part.some(({ text }) => hasHeaderDate(text)));
      const headers = (hasOwnDates ? spacedHeaders : [header]).flatMap(splitAtDates);
      if (type === 'education') return headers.flatMap(splitAtRepeatedDegree);
      return dateCount === 0 && header.every(hasSecondField) && header.length > 2
        ? header.map((paragraph) => [paragraph])
        : headers;
    }
    if (isSplitByStyle) return splitAtDates(header);
    if (spacedHeaders.length > 1) return spacedHeaders.flatMap(splitAtDates);
    // In plain text, a name above a dated line is one entry; otherwise each line is one.
    const isStacked =
      dateCount > 0 &&
      header.length % dateCount === 0 &&
      !header.some((paragraph) => paragraph === first && hasHeaderDate(paragraph.text)) &&
      !hasSecondField(first) &&
      header.length / dateCount <= 3;
    if (isStacked) return splitAtDates(header);
    return splitIntoRuns(
      header,
      ({ text }, previous) =>
        !isDetailLine(text, type) && !(isDateText(previous.text) && previous === first),
    );
  });
}
