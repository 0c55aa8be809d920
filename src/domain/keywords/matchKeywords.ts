import type { FieldTarget } from '@/domain/editing/fieldPath';
import type { JobKeyword } from '@/types/keyword.types';
import type { ResumeContent } from '@/types/resume.types';

import { getKeywordIndex, searchKeywords } from './keywordSearch';
import { listResumeFields, type ResumeField } from './listResumeFields';

export interface MatchedKeyword extends JobKeyword {
  /** The field that says the keyword. A bullet is chosen over a skill list. */
  target: FieldTarget;
  /** The whole text of that field. */
  excerpt: string;
}

export interface KeywordMatch {
  matched: MatchedKeyword[];
  missing: JobKeyword[];
  /** The matched share of the keywords, a whole number from 0 to 100. 0 without keywords. */
  percentage: number;
}

/** Finds `keywords` in the visible text of `resume`. Both lists keep the order of `keywords`. */
export function matchKeywords(
  resume: ResumeContent,
  keywords: readonly JobKeyword[],
): KeywordMatch {
  if (keywords.length === 0) return { matched: [], missing: [], percentage: 0 };

  const index = getKeywordIndex(keywords);
  const fieldsByKeyword = new Map<JobKeyword, ResumeField>();
  for (const field of listResumeFields(resume)) {
    for (const { keyword } of searchKeywords(field.text, index)) {
      if (!fieldsByKeyword.has(keyword)) fieldsByKeyword.set(keyword, field);
    }
  }

  const matched = keywords.flatMap((keyword) => {
    const field = fieldsByKeyword.get(keyword);
    return field ? [{ ...keyword, target: field.target, excerpt: field.text }] : [];
  });
  return {
    matched,
    missing: keywords.filter((keyword) => !fieldsByKeyword.has(keyword)),
    percentage: Math.round((100 * matched.length) / keywords.length),
  };
}
