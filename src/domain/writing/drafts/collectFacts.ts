import { getVisibleSections } from '@/domain/editing/resumeSections';
import { findKeywordRanges } from '@/domain/keywords/findKeywordRanges';
import { findRoleKeywords } from '@/domain/keywords/findRoleKeywords';
import { formatKeywordInSentence } from '@/domain/keywords/formatKeyword';
import { getJobKeywords } from '@/domain/keywords/matchJob';
import type { JobPosting } from '@/types/job.types';
import type { JobKeyword } from '@/types/keyword.types';
import type { Resume, SkillEntry } from '@/types/resume.types';

import {
  areTitlesRelated,
  cleanTitle,
  describeEducation,
  describePosition,
  getCompletionStatus,
  hasUnfinishedNote,
  listTitledEntries,
  type Education,
  type Position,
} from './describeBackground';
import { rankEvidence, type Evidence } from './rankEvidence';

export interface WritingInput {
  resume: Resume;
  job?: JobPosting;
  today: Date;
}

/** Everything that an offline draft may state. Each value comes from the resume or the job. */
export interface WritingFacts {
  name: string;
  targetRole: string;
  company: string;
  position: Position | undefined;
  education: Education | undefined;
  /** True when the studies say more about the writer than the latest position does. */
  leadsWithEducation: boolean;
  /** The job's skills that the resume shows, in their mid-sentence form. */
  matchedSkills: string[];
  otherSkills: string[];
  certifications: string[];
  evidence: Evidence[];
}

const BEGINNER_NOTE = /\b(?:beginner|basic|novice|elementary|currently learning)\b|\(learning\)/i;
const MAX_SKILL_WORD_COUNT = 4;
const MAX_CERTIFICATION_COUNT = 2;
/** A student's position that is shorter than this is taken for a side job. */
const MIN_CAREER_YEAR_COUNT = 4;

function listClaimedSkills(resume: Resume): SkillEntry[] {
  return getVisibleSections(resume)
    .flatMap((section) => (section.type === 'skills' ? section.entries : []))
    .filter(({ name, level = '' }) => !BEGINNER_NOTE.test(`${name} ${level}`));
}

function findKeywords(text: string, keywords: readonly JobKeyword[]): JobKeyword[] {
  return findKeywordRanges(text, keywords).map(({ keyword }) => keyword);
}

/** Only bullets and skills count: a summary or an employer's name may mention a skill without claiming it. */
function selectMatchedSkills(
  keywords: readonly JobKeyword[],
  skills: readonly SkillEntry[],
  evidence: readonly Evidence[],
): JobKeyword[] {
  const listed = new Set(skills.flatMap(({ name }) => findKeywords(name, keywords)));
  // Having helped with something is not having the skill.
  const shown = new Set(
    evidence.flatMap(({ text, keywords: bulletKeywords }) =>
      /^(?:help|assist)/i.test(text) ? [] : bulletKeywords,
    ),
  );
  const countSources = (keyword: JobKeyword): number =>
    (listed.has(keyword) ? 2 : 0) + (shown.has(keyword) ? 1 : 0);
  return keywords
    .filter(
      (keyword) =>
        keyword.kind !== 'credential' && keyword.kind !== 'language' && countSources(keyword) > 0,
    )
    .sort((left, right) => countSources(right) - countSources(left));
}

function listCertifications(
  { resume, today }: WritingInput,
  keywords: readonly JobKeyword[],
): string[] {
  const countKeywords = (title: string): number => findKeywords(title, keywords).length;
  return listTitledEntries(resume, 'certifications')
    .filter(
      (entry) =>
        !hasUnfinishedNote(entry.title) && getCompletionStatus(entry, today) !== 'inProgress',
    )
    .map((entry) =>
      entry.title.trim().replace(/^(?=.* (?:certificate|diploma|licen[cs]e|card)$)/i, 'the '),
    )
    .sort((left, right) => countKeywords(right) - countKeywords(left))
    .slice(0, MAX_CERTIFICATION_COUNT);
}

export function collectFacts(input: WritingInput): WritingFacts {
  const { resume, job, today } = input;
  const keywords = job ? getJobKeywords(job).active : (findRoleKeywords(resume)?.keywords ?? []);
  const targetRole = cleanTitle(job?.role ?? '');
  const evidence = rankEvidence(resume, keywords);
  const skills = listClaimedSkills(resume);
  const position = describePosition(resume, targetRole, today);
  const education = describeEducation(resume, today);
  const hasRelevantPosition =
    position &&
    (targetRole
      ? areTitlesRelated(position.title, targetRole) && !/intern\b/i.test(position.title)
      : position.yearCount >= MIN_CAREER_YEAR_COUNT);
  return {
    name: resume.contact.name.trim(),
    targetRole,
    company: job?.company?.trim() ?? '',
    position,
    education,
    leadsWithEducation:
      education !== undefined &&
      (!position || (education.status === 'inProgress' && !hasRelevantPosition)),
    matchedSkills: selectMatchedSkills(keywords, skills, job ? evidence : []).map(
      formatKeywordInSentence,
    ),
    otherSkills: skills
      .map(({ name }) => name.trim())
      .filter(
        (name) =>
          name.split(' ').length <= MAX_SKILL_WORD_COUNT &&
          findKeywords(name, keywords).length === 0,
      )
      .map((term) => formatKeywordInSentence({ term, kind: 'tool' })),
    certifications: listCertifications(input, keywords),
    evidence,
  };
}
