import { matchJob } from '@/domain/keywords/matchJob';
import type { JobPosting } from '@/types/job.types';
import type { JobKeyword, KeywordImportance } from '@/types/keyword.types';
import type { Resume } from '@/types/resume.types';

export interface SkillGapGroup {
  importance: KeywordImportance;
  title: string;
  keywords: JobKeyword[];
}

export interface SkillGap {
  matchedCount: number;
  keywordCount: number;
  /** Required skills first. A group with no missing skill is omitted. */
  groups: SkillGapGroup[];
}

const GROUPS = [
  { importance: 'required', title: 'Required' },
  { importance: 'preferred', title: 'Preferred' },
] as const;

function groupByImportance(keywords: readonly JobKeyword[]): SkillGapGroup[] {
  return GROUPS.map((group) => ({
    ...group,
    keywords: keywords.filter(({ importance }) => importance === group.importance),
  })).filter((group) => group.keywords.length > 0);
}

export function sortRequiredFirst(keywords: readonly JobKeyword[]): JobKeyword[] {
  return groupByImportance(keywords).flatMap((group) => group.keywords);
}

export function findSkillGap(resume: Resume, job: JobPosting): SkillGap {
  const { matched, missing } = matchJob(resume, job);
  return {
    matchedCount: matched.length,
    keywordCount: matched.length + missing.length,
    groups: groupByImportance(missing),
  };
}

export function describeCoverage({ matchedCount, keywordCount }: SkillGap): string {
  return `Your resume shows ${matchedCount} of the ${keywordCount} skills in this posting.`;
}

export function formatSkillGap(gap: SkillGap): string {
  return [
    describeCoverage(gap),
    ...gap.groups.flatMap(({ title, keywords }) => [
      `MISSING: ${title.toUpperCase()}`,
      ...keywords.map(({ term, sentence }) => `${term}\n“${sentence}”`),
    ]),
  ].join('\n\n');
}
