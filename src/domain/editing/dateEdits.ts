import { formatResumeDate } from '@/domain/dates/resumeDates';
import { findDateRange, isDateText } from '@/domain/parsing/findDateRange';
import { parseResumeDate } from '@/domain/parsing/parseResumeDate';
import { endsBeforeStart } from '@/domain/scoring/categories/dates';
import type { Entry, Resume } from '@/types/resume.types';

import { findEntry, type EntryLocation } from './resumeLookup';

export type DateField = 'startDate' | 'endDate';

/** Students write this before or after a graduation date. */
const EXPECTED_NOTE_PATTERN = /\(?\b(?:expected|anticipated)\b[:)]?/i;
const TRAILING_DASH_PATTERN = /[-–—−~→]\W*$/;

/** The text of a date field: its date, or else what was typed that is not a date. */
export function getDateText(entry: Entry, field: DateField): string {
  return formatResumeDate(entry[field]) || (entry.dateDrafts?.[field] ?? '');
}

/** Stores the date that `text` spells. Any other text clears the date and is kept as a draft. */
export function setDateText(
  draft: Resume,
  location: EntryLocation,
  field: DateField,
  text: string,
): void {
  const entry = findEntry(draft, location);
  if (!entry) return;
  const parsedDate = parseResumeDate(text.replace(EXPECTED_NOTE_PATTERN, ''));
  entry[field] = field === 'startDate' && parsedDate === 'present' ? null : parsedDate;

  const dateDrafts = { ...entry.dateDrafts, [field]: text };
  if (entry[field] !== null || !text.trim()) delete dateDrafts[field];
  if (Object.keys(dateDrafts).length > 0) entry.dateDrafts = dateDrafts;
  else delete entry.dateDrafts;
}

/**
 * Sets both dates when the draft of `field` is a whole range, such as "Jun 2025 - Sep 2025".
 * An incomplete range, such as "Jun 2025 -", sets only `field`.
 */
export function applyDateRangeDraft(
  draft: Resume,
  location: EntryLocation,
  field: DateField,
): void {
  const entry = findEntry(draft, location);
  const text = entry?.dateDrafts?.[field]?.trim() ?? '';
  const range = isDateText(text) ? findDateRange(text) : null;
  if (!entry || !range?.isRange) return;
  if (TRAILING_DASH_PATTERN.test(text)) {
    setDateText(draft, location, field, range.startDate ?? text);
    return;
  }
  entry.startDate = range.startDate;
  entry.endDate = range.endDate;
  delete entry.dateDrafts;
}

export function findDateError(entry: Entry, field: DateField): string | undefined {
  if (entry[field] === null && entry.dateDrafts?.[field]) {
    return field === 'startDate'
      ? 'Write it like Mar 2023 or 2023'
      : 'Write it like Mar 2023, 2023 or Present';
  }
  return field === 'endDate' && endsBeforeStart(entry) ? 'This is before the start' : undefined;
}

export function hasDateError(entry: Entry): boolean {
  return Boolean(findDateError(entry, 'startDate') ?? findDateError(entry, 'endDate'));
}
