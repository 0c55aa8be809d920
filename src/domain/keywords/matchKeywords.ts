import type { FieldTarget } from '@/domain/editing/fieldPath';
import type { JobKeyword } from '@/types/keyword.types';
import type { ResumeContent } from '@/types/resume.types';

import { getKeywordIndex, searchKeywords } from './keywordSearch';
import { listResumeFields, type ResumeField } from './listResumeFields';
import { tokenizeText, type Token } from './tokenizeText';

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

interface TokenizedField {
  field: ResumeField;
  tokens: Token[];
}

const fieldsByResume = new WeakMap<ResumeContent, TokenizedField[]>();

/** A frozen `resume` is a stored record, which is matched against many jobs, so it is cached. */
function getTokenizedFields(resume: ResumeContent): TokenizedField[] {
  const fields =
    fieldsByResume.get(resume) ??
    listResumeFields(resume).map((field) => ({ field, tokens: tokenizeText(field.text) }));
  if (Object.isFrozen(resume)) fieldsByResume.set(resume, fields);
  return fields;
}

/** Finds `keywords` in the visible text of `resume`. Both lists keep the order of `keywords`. */
export function matchKeywords(
  resume: ResumeContent,
  keywords: readonly JobKeyword[],
): KeywordMatch {
  if (keywords.length === 0) return { matched: [], missing: [], percentage: 0 };

  const index = getKeywordIndex(keywords);
  const fieldsByKeyword = new Map<JobKeyword, ResumeField>();
  for (const { field, tokens } of getTokenizedFields(resume)) {
    for (const { keyword } of searchKeywords(tokens, index)) {
      if (!fieldsByKeyword.has(keyword)) fieldsByKeyword.set(keyword, field);
    }
  }

  const matched: MatchedKeyword[] = [];
  const missing: JobKeyword[] = [];
  for (const keyword of keywords) {
    const field = fieldsByKeyword.get(keyword);
    if (field) matched.push({ target: field.target, excerpt: field.text, ...keyword });
    else missing.push(keyword);
  }
  return {
    matched,
    missing,
    percentage: Math.round((100 * matched.length) / keywords.length),
  };
}
