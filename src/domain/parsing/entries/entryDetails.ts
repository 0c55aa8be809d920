import type { ExtraFieldKey } from '@/data/sectionTypes';

import { findUrl } from '../contactPatterns';

const GRADE_VALUE = '\\d{1,3}(?:[.,]\\d{1,2})?(?: ?(?:/|out of) ?\\d{1,3}(?:[.,]\\d{1,2})?| ?%)?';

/** The first group of a pattern, or else its whole match, is the value. */
const DETAIL_PATTERNS: Record<Exclude<ExtraFieldKey, 'url'>, RegExp> = {
  grade: new RegExp(
    `\\b(?:final )?grade: ([^\\t|·•]+)|\\b(?:cumulative |overall |major )?c?gpa(?::| of)? ?${GRADE_VALUE}|\\b${GRADE_VALUE} c?gpa\\b`,
    'i',
  ),
  credentialId:
    /\bcredential id:? ([^\t|·•]+)|\b(?:licen[cs]e|certificate|id)(?: no\.?| number)?:? ?#? ?[A-Z-]{0,8}\d[\w-]{3,}/i,
  authors: /\bauthors?: ([^\t|·•]+)/i,
};

export interface DetailMatch {
  value: string;
  /** The matched text, with its label. */
  source: string;
}

export function findEntryDetail(text: string, key: ExtraFieldKey): DetailMatch | null {
  if (key === 'url') {
    const url = findUrl(text);
    return url ? { value: url, source: url } : null;
  }
  const match = DETAIL_PATTERNS[key].exec(text);
  return match && { value: (match[1] ?? match[0]).trim(), source: match[0] };
}
