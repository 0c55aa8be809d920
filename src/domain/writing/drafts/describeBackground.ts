import { NUMBER_WORDS } from '@/data/writing/functionWords';
import { getVisibleSections, isDetailSection } from '@/domain/editing/resumeSections';
import { calculateExperienceYears } from '@/domain/scoring/calculateExperienceYears';
import type { DetailSectionType, Entry, ResumeContent } from '@/types/resume.types';
import { createWordSet } from '@/utils/createWordSet';

import { addIndefiniteArticle } from '../formatText';

export interface Position {
  title: string;
  employer: string;
  isCurrent: boolean;
  /** Counted over the positions with a related title. */
  yearCount: number;
  /** `yearCount` as "seven years". Empty under two years. */
  duration: string;
  /** Whether every position in `yearCount` has this `title`. */
  hasSingleTitle: boolean;
}

export interface Education {
  /** "a BSc in Biology" for a degree, and the title as written for anything else. */
  qualification: string;
  isDegree: boolean;
  school: string;
  status: 'inProgress' | 'completed' | 'unknown';
}

/** Words that two unrelated job titles can share. */
const GENERIC_TITLE_WORDS = createWordSet(`
  and assistant associate chief deputy for graduate head intern junior lead manager officer part
  principal senior specialist staff student the time trainee`);
const DEGREE_ABBREVIATION =
  /^(?:[BM]\.?(?:Sc?|A|Eng|Ed|Tech|Com|FA|BA|SN|SW|PH)\.?|A\.?A?[AS]\.?|Ph\.?D\.?|LL\.?[BM]\.?|PGCE|HN[CD])(?: \(Hons\))?(?=[ ,]|$)/;
const DEGREE_WORD = /\b(?:bachelor|master|associate|doctor|diploma|certificate|degree)/i;
const UNFINISHED_NOTE =
  /\b(?:incomplete|unfinished|coursework|toward|expected|in progress|candidate|withdrew|studying|pending|scheduled|expired|lapsed|prep)/i;

/** Removes what follows the name of a role: "Analyst (Remote) | REQ-12" gives "Analyst". */
export function cleanTitle(title: string): string {
  return (title.split(/\(|\[|\|| [-–—] /)[0] ?? '').trim().replace(/[,.:]$/, '');
}

/** `name` as it reads after "at": "the University of Leeds", and nothing for "Self-employed". */
export function formatOrganization(name: string): string {
  if (/^(?:self[ -]?employed|freelance|independent|various|n\/a|-)$/i.test(name.trim())) return '';
  return name
    .trim()
    .replace(
      /^(?=(?:University|College|Institute|School|Department|Ministry|City) (?:of|for) )/,
      'the ',
    );
}

export function isCareerBreak(title: string): boolean {
  return /\b(?:career break|sabbatical|gap year|(?:parental|maternity|paternity|medical) leave$|unemployed)/i.test(
    title,
  );
}

function listTitleStems(title: string): string[] {
  return (
    cleanTitle(title)
      .toLowerCase()
      .match(/[a-z]{2,}/g) ?? []
  )
    .filter((word) => !GENERIC_TITLE_WORDS.has(word))
    .map((word) => word.slice(0, 5));
}

export function areTitlesRelated(left: string, right: string): boolean {
  const rightStems = listTitleStems(right);
  return (
    cleanTitle(left) === cleanTitle(right) ||
    listTitleStems(left).some((stem) => rightStems.includes(stem))
  );
}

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
    .filter((entry) => cleanTitle(entry.title))
    .sort(compareByRecency);
}

export function getCompletionStatus({ title, endDate }: Entry, today: Date): Education['status'] {
  const [year = 0, month] = (endDate ?? '').split('-').map(Number);
  const monthsUntilEnd = (year - today.getFullYear()) * 12 + (month ?? 12) - (today.getMonth() + 1);
  if (endDate === 'present' || (endDate && monthsUntilEnd > 0)) return 'inProgress';
  return endDate && !UNFINISHED_NOTE.test(title) ? 'completed' : 'unknown';
}

export function hasUnfinishedNote(title: string): boolean {
  return UNFINISHED_NOTE.test(title);
}

/** The latest position related to `targetRole`, or else the latest position. */
export function describePosition(
  resume: ResumeContent,
  targetRole: string,
  today: Date,
): Position | undefined {
  const entries = listTitledEntries(resume, 'experience').filter(
    ({ title }) => !isCareerBreak(title),
  );
  const position = entries.find((entry) => areTitlesRelated(entry.title, targetRole)) ?? entries[0];
  if (!position) return undefined;
  // Ten years of teaching do not make a first-year analyst an analyst with ten years of experience.
  const relatedEntries = entries.filter((entry) => areTitlesRelated(entry.title, position.title));
  const yearCount = calculateExperienceYears(
    {
      ...resume,
      sections: [{ id: 'related', type: 'experience', collapsed: false, entries: relatedEntries }],
    },
    today,
  );
  return {
    title: cleanTitle(position.title),
    employer: formatOrganization(position.org),
    isCurrent: position.endDate === 'present',
    yearCount,
    hasSingleTitle: relatedEntries.every((entry) => entry.title === position.title),
    duration: yearCount < 2 ? '' : `${NUMBER_WORDS[yearCount] ?? yearCount} years`,
  };
}

function formatDegree(title: string): string {
  const abbreviation = DEGREE_ABBREVIATION.exec(title)?.[0];
  const subject = title.slice(abbreviation?.length).replace(/^[ ,]+(?:in )?/, '');
  return addIndefiniteArticle(abbreviation && subject ? `${abbreviation} in ${subject}` : title);
}

export function describeEducation(resume: ResumeContent, today: Date): Education | undefined {
  const [entry] = listTitledEntries(resume, 'education');
  if (!entry) return undefined;
  const title = entry.title.trim();
  const isDegree =
    !hasUnfinishedNote(title) && (DEGREE_ABBREVIATION.test(title) || DEGREE_WORD.test(title));
  return {
    qualification: isDegree ? formatDegree(title) : title,
    isDegree,
    school: formatOrganization(entry.org),
    status: getCompletionStatus(entry, today),
  };
}
