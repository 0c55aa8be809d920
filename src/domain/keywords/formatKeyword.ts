import type { JobKeyword, KeywordKind } from '@/types/keyword.types';

import { findSkillSpelling } from './skillDictionary';

/** Capitalizes a common noun, and leaves names such as "dbt", "iOS" and "eDiscovery" as they are. */
export function formatKeywordTerm(spelling: string, kind: KeywordKind): string {
  const isProductName = kind === 'tool' && !/\s|s$/.test(spelling);
  if (isProductName || /^[a-z]+[A-Z]/.test(spelling)) return spelling;
  return spelling.charAt(0).toUpperCase() + spelling.slice(1);
}

/** The form of a keyword in the middle of a sentence: "data analysis", but "Python". */
export function formatKeywordInSentence({ term, kind }: Pick<JobKeyword, 'term' | 'kind'>): string {
  const spelling = findSkillSpelling(term)?.text;
  if (spelling?.toLowerCase() === term.toLowerCase()) return spelling;
  const isCommonNoun = spelling
    ? spelling === spelling.toLowerCase()
    : kind !== 'tool' && kind !== 'language' && /^[A-Z][^A-Z\d]+$/.test(term);
  return isCommonNoun ? term.toLowerCase() : term;
}
