import { matchJob } from '@/domain/keywords/matchJob';
import type { JobPosting } from '@/types/job.types';
import type { JobKeyword, KeywordImportance } from '@/types/keyword.types';
import type { Resume } from '@/types/resume.types';
import { formatCount } from '@/utils/formatCount';

import { joinList } from '../formatText';
import { listUnprovenKeywords } from './listUnprovenKeywords';

export interface SkillGapGroup {
  importance: KeywordImportance;
  title: string;
  keywords: JobKeyword[];
}

export interface SkillGap {
  matchedCount: number;
  keywordCount: number;
  /** Matched keywords that the resume names only as being learned or not held. */
  unprovenTerms: string[];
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
    unprovenTerms: listUnprovenKeywords(resume, matched).map(({ term }) => term),
    groups: groupByImportance(missing),
  };
}

export function describeCoverage({ matchedCount, keywordCount, unprovenTerms }: SkillGap): string {
  const coverage = `Your resume shows ${matchedCount} of ${formatCount(keywordCount, 'skill')} in this posting.`;
  return unprovenTerms.length > 0
    ? `${coverage} That counts ${joinList(unprovenTerms)}, which it lists as still to come.`
    : coverage;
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
