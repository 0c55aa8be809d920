import { getTemplate } from '@/data/templates';
import {
  countCalendarDays,
  formatCalendarDate,
  toCalendarDate,
} from '@/domain/dates/calendarDates';
import type { Resume } from '@/types/resume.types';
import { matchesQuery } from '@/utils/matchesQuery';

export type ResumeSortOrder = 'updated' | 'title' | 'score';

const COMPARATORS: Record<ResumeSortOrder, (left: Resume, right: Resume) => number> = {
  updated: (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
  title: (left, right) => getResumeTitle(left).localeCompare(getResumeTitle(right)),
  score: (left, right) => (right.lastScore ?? 0) - (left.lastScore ?? 0),
};

export function getResumeTitle({ title }: Pick<Resume, 'title'>): string {
  return title.trim() || 'Untitled resume';
}

/** Formats `timestamp` as "today", "yesterday", "4 Jan" or "12 Nov 2026", in local time. */
export function formatUpdatedDate(timestamp: string, now: Date): string {
  const [date, today] = [toCalendarDate(timestamp), toCalendarDate(now)];
  return ['today', 'yesterday'][countCalendarDays(date, today)] ?? formatCalendarDate(date, today);
}

export function sortResumes(resumes: readonly Resume[], sortOrder: ResumeSortOrder): Resume[] {
  return [...resumes].sort(COMPARATORS[sortOrder]);
}

/** Keeps the resumes whose title, headline, name or template matches `query`. */
export function searchResumes(resumes: readonly Resume[], query: string): Resume[] {
  return resumes.filter((resume) =>
    matchesQuery(
      [
        getResumeTitle(resume),
        resume.headline,
        resume.contact.name,
        getTemplate(resume.templateId).name,
      ],
      query,
    ),
  );
}

/** "Analyst (copy)", then "Analyst (copy 2)", so that no two copies share a title. */
export function createCopyTitle(source: Resume, resumes: readonly Resume[]): string {
  const baseTitle = getResumeTitle(source).replace(/ \(copy(?: \d+)?\)$/, '');
  const usedTitles = new Set(resumes.map(({ title }) => title));
  let title = `${baseTitle} (copy)`;
  for (let copyNumber = 2; usedTitles.has(title); copyNumber++)
    title = `${baseTitle} (copy ${copyNumber})`;
  return title;
}
