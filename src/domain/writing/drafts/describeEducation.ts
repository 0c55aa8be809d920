import type { ResumeContent } from '@/types/resume.types';

import { addIndefiniteArticle } from '../formatText';
import { formatOrganization, normalizeCapitals } from './formatNames';
import { getCompletionStatus, listTitledEntries, type CompletionStatus } from './resumeEntries';

export interface Education {
  /** "a BSc in Biology" for a degree, and the title as written for anything else. */
  qualification: string;
  isDegree: boolean;
  isSecondarySchool: boolean;
  school: string;
  status: CompletionStatus;
}

const DEGREE_ABBREVIATION =
  /^(?:[BM]\.?(?:Sc?|A|Eng|Ed|Tech|Com|FA|BA|SN|SW|PH|M|Phil|Res|Arch)\.?|A\.?A?[AS]\.?|Ph\.?D\.?|LL\.?[BM]\.?|PGCE|HN[CD])(?: \(Hon(?:ou?r)?s\.?\))?(?=[ ,:]|$)/;
const DEGREE_NAME =
  /^(?:bachelor|master|associate|doctor)(?:['’]?s)?(?: degree| of [a-z]+(?: [a-z]+)?)?(?=[,:]| [-–—] )/i;
const DEGREE_WORD = /\b(?:bachelor|master|associate|doctor|diploma|certificate|degree)/i;
/** A grade or a second subject after the name of a degree. */
const DEGREE_DETAIL =
  /(?:[,;] | \(| [-–—|] )(?:minor|distinction|merit|expected|predicted|in progress|ongoing|c?GPA|first class|(?:summa |magna )?cum laude|\d).*/i;

/** "Bachelor of Arts: Major in English" gives "a Bachelor of Arts in English". */
function formatDegree(text: string): string {
  const degree = (DEGREE_ABBREVIATION.exec(text) ?? DEGREE_NAME.exec(text))?.[0];
  if (!degree) return addIndefiniteArticle(normalizeCapitals(text).replace(/, Major in /i, ' in '));
  const subject = text.slice(degree.length).replace(/^[ ,:–—-]+(?:(?:major )?in )?/i, '');
  const name = DEGREE_ABBREVIATION.test(degree) ? degree : normalizeCapitals(degree);
  return addIndefiniteArticle(subject ? `${name} in ${normalizeCapitals(subject)}` : name);
}

/** Describes the latest education entry, other than a course that was left unfinished. */
export function describeEducation(resume: ResumeContent, today: Date): Education | undefined {
  const entry = listTitledEntries(resume, 'education').find(
    (candidate) => getCompletionStatus(candidate, today) !== 'unfinished',
  );
  if (!entry) return undefined;
  const title = entry.title.trim().replace(DEGREE_DETAIL, '');
  const isDegree = DEGREE_ABBREVIATION.test(title) || DEGREE_WORD.test(title);
  return {
    // "A-Levels: Business, English" gives "A-Levels in Business, English".
    qualification: isDegree ? formatDegree(title) : title.replace(': ', ' in '),
    isDegree,
    isSecondarySchool: /high school/i.test(title),
    school: formatOrganization(entry.org),
    status: getCompletionStatus(entry, today),
  };
}
