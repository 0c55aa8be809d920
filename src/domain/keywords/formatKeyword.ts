import type { JobKeyword } from '@/types/keyword.types';
import { createWordSet } from '@/utils/createWordSet';

import { findSkillSpelling } from './skillDictionary';

/** Products whose makers write them without a capital. */
const LOWER_CASE_NAMES = createWordSet(`
  asyncio athenahealth dbt dplyr erwin esbuild ggplot2 htmx k6 kdb+ n8n npm pandas pgvector pnpm
  project44 pytest scikit-learn shadcn/ui statsmodels styled-components systemd think-cell tidyverse
`);

/** Capitalizes a common noun, and leaves names such as "dbt", "iOS" and "eDiscovery" as they are. */
export function formatKeywordTerm(spelling: string): string {
  if (LOWER_CASE_NAMES.has(spelling) || /^[a-z]\S*[A-Z]/.test(spelling)) return spelling;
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
