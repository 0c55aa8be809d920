import { getVisibleSections, isDetailSection } from '@/domain/editing/resumeSections';
import type { DetailSectionType, Entry, ResumeContent } from '@/types/resume.types';

import { hasUnfinishedNote, statesUnfinishedCourse } from '../learningNotes';
import { removeTrailingNote } from './formatNames';

export type CompletionStatus = 'inProgress' | 'completed' | 'unfinished' | 'unknown';

/** Sorts the latest entry first. "present" sorts after every date as text. */
export function compareByRecency(left: Entry, right: Entry): number {
  const getLatestDate = ({ startDate, endDate }: Entry): string => endDate ?? startDate ?? '';
  return getLatestDate(right).localeCompare(getLatestDate(left));
}

/** The visible entries of `type` that have a title, the latest first. */
export function listTitledEntries(resume: ResumeContent, type: DetailSectionType): Entry[] {
  return getVisibleSections(resume)
    .filter(isDetailSection)
    .flatMap((section) => (section.type === type ? section.entries : []))
    .filter((entry) => removeTrailingNote(entry.title))
    .sort(compareByRecency);
}

export function getCompletionStatus(
  { title, endDate, bullets }: Entry,
  today: Date,
): CompletionStatus {
  const [year = 0, month] = (endDate ?? '').split('-').map(Number);
  const monthsUntilEnd = (year - today.getFullYear()) * 12 + (month ?? 12) - (today.getMonth() + 1);
  if (endDate === 'present' || (endDate && monthsUntilEnd > 0)) return 'inProgress';
  if (hasUnfinishedNote(title) || bullets.some(({ text }) => statesUnfinishedCourse(text)))
    return 'unfinished';
  return endDate ? 'completed' : 'unknown';
}

export function isCareerBreak(title: string): boolean {
  return /\b(?:career break|sabbatical|gap year|(?:parental|maternity|paternity|medical) leave$|unemployed|career gap|homemaker|stay[ -]at[ -]home|(?:full[ -]time|family) (?:parent|mum|mom|dad|carer|caregiver))/i.test(
    title,
  );
}
