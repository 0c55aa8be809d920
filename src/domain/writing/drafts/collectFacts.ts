import { findKeywordRanges } from '@/domain/keywords/findKeywordRanges';
import { findRoleKeywords } from '@/domain/keywords/findRoleKeywords';
import { getJobKeywords } from '@/domain/keywords/matchJob';
import type { JobPosting } from '@/types/job.types';
import type { JobKeyword } from '@/types/keyword.types';
import type { Entry, Resume } from '@/types/resume.types';

import { describeEducation, type Education } from './describeEducation';
import { describePositions, type Position, type Positions } from './describePositions';
import { formatOrganization, formatTitle } from './formatNames';
import { listClaimedSkills, type ClaimedSkills } from './listClaimedSkills';
import { rankEvidence, type Evidence } from './rankEvidence';
import { getCompletionStatus, listTitledEntries } from './resumeEntries';

export interface WritingInput {
  resume: Resume;
  job?: JobPosting;
  today: Date;
}

/** Everything that an offline draft may state. Each value comes from the resume or the job. */
export interface WritingFacts extends Positions, ClaimedSkills {
  name: string;
  targetRole: string;
  company: string;
  education: Education | undefined;
  /** True when the studies say more about the writer than the latest position does. */
  leadsWithEducation: boolean;
  certifications: string[];
  evidence: Evidence[];
}

const MAX_CERTIFICATION_COUNT = 2;
/** A title that does not read as a name: "Admitted to the Bar", "Passed the CPA exam". */
const STATEMENT_TITLE = /^(?:\w+ed (?:to|in|as|by|with|the|an?) |passed |completed |hold)/i;
/** A student's position that is shorter than this is read as a side job. */
const MIN_CAREER_YEAR_COUNT = 4;

export function isCareer(position: Position): boolean {
  return position.yearCount >= MIN_CAREER_YEAR_COUNT;
}

/** An entry with two dates in the past may give the period in which it was valid. */
function isHeldCertification(entry: Entry, today: Date): boolean {
  const status = getCompletionStatus(entry, today);
  return (
    status === 'unknown' ||
    (status === 'completed' && (!entry.startDate || entry.startDate === entry.endDate))
  );
}

function listCertifications(
  { resume, today }: WritingInput,
  keywords: readonly JobKeyword[],
): string[] {
  const countKeywords = (title: string): number => findKeywordRanges(title, keywords).length;
  return listTitledEntries(resume, 'certifications')
    .filter((entry) => isHeldCertification(entry, today) && !STATEMENT_TITLE.test(entry.title))
    .map(({ title }) =>
      title
        .replace(/ (?:#|No\.? ?\d).*/, '')
        .trim()
        .replace(/^(?=.* (?:certificate|diploma|licen[cs]e|card)$)/i, 'the '),
    )
    .sort((left, right) => countKeywords(right) - countKeywords(left))
    .slice(0, MAX_CERTIFICATION_COUNT);
}

export function collectFacts(input: WritingInput): WritingFacts {
  const { resume, job, today } = input;
  const keywords = job ? getJobKeywords(job).active : (findRoleKeywords(resume)?.keywords ?? []);
  const targetRole = formatTitle(job?.role ?? '');
  const evidence = rankEvidence(resume, keywords);
  const { position, earlierPosition } = describePositions(resume, targetRole, today);
  const education = describeEducation(resume, today);
  const hasRelevantPosition = targetRole
    ? position?.isRelated && !/intern\b/i.test(position.title)
    : position && isCareer(position);
  return {
    name: resume.contact.name.trim(),
    targetRole,
    company: formatOrganization(job?.company ?? ''),
    position,
    earlierPosition,
    education,
    leadsWithEducation:
      education !== undefined &&
      (!position || (education.status === 'inProgress' && !hasRelevantPosition)),
    ...listClaimedSkills(resume, keywords, job ? evidence : []),
    certifications: listCertifications(input, keywords),
    evidence,
  };
}
