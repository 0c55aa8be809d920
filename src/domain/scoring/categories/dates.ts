import { formatDateRange } from '@/domain/dates/resumeDates';
import { findEntry } from '@/domain/editing/resumeLookup';
import type { Entry } from '@/types/resume.types';
import { formatCount } from '@/utils/formatCount';

import { quoteText } from '../adviceText';
import { hasDate, type ResumeFacts, type SectionEntry } from '../collectResumeFacts';
import { createEntryLocation } from '../fixLocations';
import type { Advice, Deduction, FixLocation, Issue, ScoringInput } from '../scoring.types';
import { createUndatedIssue, NO_EXPERIENCE_ISSUE } from '../sharedIssues';

export const FLAGGED_DATE_PENALTY = 15;

const YEAR_LENGTH = 'YYYY'.length;

type DateFormat = 'year' | 'month';

function getDateFormat(date: string | null): DateFormat | null {
  if (date === null || date === 'present') return null;
  return date.length === YEAR_LENGTH ? 'year' : 'month';
}

function usesFormat({ startDate, endDate }: Entry, format: DateFormat): boolean {
  return getDateFormat(startDate) === format || getDateFormat(endDate) === format;
}

/** Compares at the precision that both dates have, so "Jun 2020 – 2020" is in order. */
export function endsBeforeStart({
  startDate,
  endDate,
}: Pick<Entry, 'startDate' | 'endDate'>): boolean {
  if (!startDate || !endDate || endDate === 'present') return false;
  const length = Math.min(startDate.length, endDate.length);
  return endDate.slice(0, length) < startDate.slice(0, length);
}

function removeMonths({ startDate, endDate }: Entry): Pick<Entry, 'startDate' | 'endDate'> {
  const removeMonth = (date: string | null): string | null =>
    date && getDateFormat(date) ? date.slice(0, YEAR_LENGTH) : date;
  return { startDate: removeMonth(startDate), endDate: removeMonth(endDate) };
}

function createDateLocation(parent: SectionEntry, field: 'startDate' | 'endDate'): FixLocation {
  return { ...createEntryLocation(parent, field), text: formatDateRange(parent.entry) };
}

/** Has no automatic edit: the dates may be swapped, or one of them may be mistyped. */
function createReversedAdvice(entries: SectionEntry[]): Advice {
  const locations = entries.map((parent) => createDateLocation(parent, 'endDate'));
  return {
    category: 'dates',
    message: `Correct ${formatCount(entries.length, 'date range')}`,
    detail: `${quoteText(locations[0]?.text ?? '')} ends before it starts`,
    locations,
  };
}

/** Has no automatic edit, because a month is never invented. */
function createAddMonthsAdvice(entries: SectionEntry[]): Advice {
  const locations = entries.map((parent) =>
    createDateLocation(
      parent,
      getDateFormat(parent.entry.startDate) === 'year' ? 'startDate' : 'endDate',
    ),
  );
  return {
    category: 'dates',
    message: 'Use one date format',
    detail: `Add months to ${quoteText(locations[0]?.text ?? '')}, as in your other dates`,
    locations,
  };
}

function createRemoveMonthsAdvice(entries: SectionEntry[]): Advice {
  const locations = entries.map((parent) => ({
    ...createDateLocation(parent, 'startDate'),
    replacement: formatDateRange(removeMonths(parent.entry)),
  }));
  const [{ text = '', replacement = '' } = {}] = locations;
  return {
    category: 'dates',
    message: 'Use one date format',
    detail: `Add months to your other dates, or change ${quoteText(text)} to ${quoteText(replacement)}`,
    locations,
    automaticEdit: {
      confirmation: 'Date ranges now show years only',
      apply: (draft) => {
        for (const { section, entry } of entries) {
          const draftEntry = findEntry(draft, { sectionId: section.id, entryId: entry.id });
          if (draftEntry) Object.assign(draftEntry, removeMonths(draftEntry));
        }
      },
    },
  };
}

/** The ranges in the rarer format. In a tie those without months are flagged. */
function findMixedFormatEntries(ranges: SectionEntry[]): {
  entries: SectionEntry[];
  createAdvice: (entries: SectionEntry[]) => Advice;
} {
  const withYears = ranges.filter(({ entry }) => usesFormat(entry, 'year'));
  const withMonths = ranges.filter(({ entry }) => usesFormat(entry, 'month'));
  return withYears.length <= withMonths.length
    ? { entries: withYears, createAdvice: createAddMonthsAdvice }
    : { entries: withMonths, createAdvice: createRemoveMonthsAdvice };
}

function createNoDatesIssue({ entries, jobs }: ResumeFacts): Issue {
  if (entries.length === 0) return NO_EXPERIENCE_ISSUE;
  return createUndatedIssue(jobs.length > 0 ? jobs : entries, 'dates');
}

export function findDateDeductions({ facts }: ScoringInput): Deduction[] {
  if (!facts.entries.some(({ entry }) => hasDate(entry))) {
    return [{ issue: createNoDatesIssue(facts), cap: 0 }];
  }
  const ranges = facts.entries.filter(
    ({ entry: { startDate, endDate } }) => startDate && endDate && startDate !== endDate,
  );
  const reversed = ranges.filter(({ entry }) => endsBeforeStart(entry));
  const mixed = findMixedFormatEntries(ranges);
  // An entry with both faults costs the penalty once.
  const mixedEntries = mixed.entries.filter(({ entry }) => !endsBeforeStart(entry));
  return [
    {
      issue: { id: 'reversedDates', createAdvice: () => createReversedAdvice(reversed) },
      points: reversed.length * FLAGGED_DATE_PENALTY,
    },
    {
      issue: { id: 'mixedDates', createAdvice: () => mixed.createAdvice(mixedEntries) },
      points: mixedEntries.length * FLAGGED_DATE_PENALTY,
    },
  ].filter(({ points }) => points > 0);
}
