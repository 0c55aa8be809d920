import { EXTRA_FIELD_KEYS, type ExtraFieldKey } from '@/data/sectionTypes';
import type { DetailSectionType } from '@/types/resume.types';

import { findUrl } from '../contactPatterns';
import { isDateText } from '../findDateRange';
import { isLocation } from '../locations';

export interface DetailMatch {
  value: string;
  /** The matched text, with its label. */
  source: string;
}

export const FIELD_LABEL_PATTERN =
  /^(?:company(?: name)?|employer|organi[sz]ation|role|position|(?:job )?title|designation|location|degree|school|institution|university|issuer|issued by|project(?: name)?)\s?:\s/i;

export const DESCRIPTION_LABEL_PATTERN =
  /^(?:tech|tools|stack|built|relevant|course|skills|key|environment|description|responsibilit|features|outcome|result|activit|honou?rs|advis[eo]rs?:|supervisors?:|thesis|dissertation|reason|reported|reports)/i;

/** Europass writes these labels without a colon. */
export const EUROPASS_LABEL_PATTERN =
  /^(?:level in eqf|eqf level|business or sector|fields? of study|field\(s\) of study)\b/i;

const GRADE_VALUE = '\\d{1,3}(?:[.,]\\d{1,2})?(?: ?(?:/|out of) ?\\d{1,3}(?:[.,]\\d{1,2})?| ?%)?';
const PART_SEPARATOR_PATTERN = /\t| [|·•] /;

/** The first group of a pattern, or else its whole match, is the value. */
const DETAIL_PATTERNS: Record<Exclude<ExtraFieldKey, 'url'>, RegExp> = {
  grade: new RegExp(
    `\\b(?:final )?grade: ([^\\t|·•]+)|\\b(?:cumulative |cum\\. |overall |major )?c?gpa(?::| of)? ?${GRADE_VALUE}|\\b${GRADE_VALUE} c?gpa\\b|\\t\\d\\d(?:\\.\\d\\d?)? ?%`,
    'i',
  ),
  credentialId:
    /\bcredential id:? ([^\t|·•]+)|\b(?:licen[cs]e|id)(?: no\.?| number)?:? ?#? ?[A-Z-]{0,8}\d[\w-]{4,}|#[A-Z-]{0,8}\d[\w-]{4,}/i,
  authors: /\bauthors?: ([^\t|·•]+)/i,
};

export function findEntryDetail(text: string, key: ExtraFieldKey): DetailMatch | null {
  if (key === 'url') {
    const url = findUrl(text);
    return url ? { value: url, source: url } : null;
  }
  const match = DETAIL_PATTERNS[key].exec(text);
  return match && { value: (match[1] ?? match[0]).trim(), source: match[0] };
}

function isDetail(text: string, type: DetailSectionType): boolean {
  return EXTRA_FIELD_KEYS[type].some((key) => findEntryDetail(text, key)?.source === text);
}

export function startsWithDetail(text: string, type: DetailSectionType): boolean {
  return isDetail(text.split(PART_SEPARATOR_PATTERN)[0] ?? '', type);
}

/** True for a line that holds only dates, locations and details, and so cannot start an entry. */
export function isDetailLine(text: string, type: DetailSectionType): boolean {
  return text
    .split(PART_SEPARATOR_PATTERN)
    .every((part) => isDateText(part) || isLocation(part) || isDetail(part, type));
}
