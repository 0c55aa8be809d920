import { NUMBER_WORDS } from '@/data/writing/functionWords';
import { countCoveredYears } from '@/domain/scoring/countCoveredYears';
import type { Entry, ResumeContent } from '@/types/resume.types';

import { areTitlesRelated, isSameProfession } from './compareTitles';
import { formatOrganization, formatTitle } from './formatNames';
import { isCareerBreak, listTitledEntries } from './resumeEntries';

export interface Position {
  entryId: string;
  title: string;
  employer: string;
  isCurrent: boolean;
  /** Counted over the positions of the same profession. */
  yearCount: number;
  /** `yearCount` as "seven years". Empty under `MIN_STATED_YEAR_COUNT`. */
  duration: string;
  /** Whether every position in `yearCount` has this `title`. */
  hasSingleTitle: boolean;
  /** Whether `title` is in the field of the job. */
  isRelated: boolean;
}

export interface Positions {
  /** The position that introduces the writer. */
  position: Position | undefined;
  /** An earlier position in the field of the job, when `position` is not in it. */
  earlierPosition: Position | undefined;
}

const MIN_STATED_YEAR_COUNT = 2;
const UNPAID_TITLE = /\bvolunteer\b/i;

/** "2023 – Present" may have begun in December, so counting from January would overstate it. */
function assumeMidYearStart(entry: Entry): Entry {
  const isYearOnly = (date: string | null): boolean => /^\d{4}$/.test(date ?? '');
  return isYearOnly(entry.startDate) && !isYearOnly(entry.endDate)
    ? { ...entry, startDate: `${entry.startDate}-07` }
    : entry;
}

/** Volunteer work stands for a position only when there is no other. */
function listPositionEntries(resume: ResumeContent): Entry[] {
  const entries = listTitledEntries(resume, 'experience').filter(
    ({ title }) => formatTitle(title) !== '' && !isCareerBreak(title),
  );
  const paidEntries = entries.filter(({ title }) => !UNPAID_TITLE.test(title));
  return paidEntries.length > 0 ? paidEntries : entries;
}

/** Selects the latest position, unless it is a short one outside the field of `targetRole`. */
export function describePositions(
  resume: ResumeContent,
  targetRole: string,
  today: Date,
): Positions {
  const entries = listPositionEntries(resume);

  function describePosition(entry: Entry | undefined): Position | undefined {
    if (!entry) return undefined;
    const title = formatTitle(entry.title);
    // Ten years of teaching do not make a first-year analyst an analyst with ten years of experience.
    const countedEntries = entries.filter((other) => isSameProfession(other.title, entry.title));
    const yearCount = countCoveredYears(countedEntries.map(assumeMidYearStart), today);
    return {
      entryId: entry.id,
      title,
      employer: formatOrganization(entry.org),
      isCurrent: entry.endDate === 'present',
      yearCount,
      duration:
        yearCount < MIN_STATED_YEAR_COUNT ? '' : `${NUMBER_WORDS[yearCount] ?? yearCount} years`,
      hasSingleTitle: countedEntries.every((other) => formatTitle(other.title) === title),
      isRelated: areTitlesRelated(title, targetRole),
    };
  }

  const latest = describePosition(entries[0]);
  const related = describePosition(
    entries.find(({ title }) => areTitlesRelated(title, targetRole)),
  );
  if (!related || latest?.isRelated) return { position: latest, earlierPosition: undefined };
  return latest?.duration && !related.isCurrent
    ? { position: latest, earlierPosition: related }
    : { position: related, earlierPosition: undefined };
}
