import type { DetailSectionType } from '@/types/resume.types';

import { listMatches, maskBrackets, startsWithLowerCaseLetter, trimSeparators } from '../textShape';
import {
  getDegreeScore,
  getOrganizationScore,
  getSchoolScore,
  getTitleScore,
  isLegalForm,
} from './fieldScores';
import { hasPositions, hasReversibleNames } from './sectionShape';

interface Cut {
  start: number;
  end: number;
  /** How surely the separator divides a title from an organisation. */
  weight: number;
}

const DASH_WEIGHT = 2;
const FACE_CHANGE_WEIGHT = 1.5;
const COMMA_WEIGHT = 0.5;
const SEPARATORS: readonly (readonly [RegExp, number])[] = [
  [/ (?:at|@) /g, 2.5],
  [/ (?:[–—-]|--) |—/g, DASH_WEIGHT],
  [/: | from | \/ /g, 1],
  [/, /g, COMMA_WEIGHT],
];
const CERTIFICATE_LEVEL_PATTERN =
  /^(?:associate|professional|specialty|foundation(?:al)?|expert|level \w+)\b(?! [\p{L}&])|\+$/iu;
const EVIDENCE_WEIGHT = 1.5;
const MAX_CUT_COUNT = 12;

/** Positive for a title, negative for an organisation. */
export function getTitleEvidence(text: string, type: DetailSectionType): number {
  if (type === 'education') {
    const degreeScore = getDegreeScore(text);
    return degreeScore - getSchoolScore(text) - (degreeScore ? 0 : getOrganizationScore(text) / 2);
  }
  const titleScore = hasPositions(type) || type === 'custom' ? getTitleScore(text) : 0;
  const organizationScore = getOrganizationScore(text);
  // In "Store Manager" the first word only qualifies the title.
  const isQualifier = titleScore > 1 && organizationScore === 1 && /^\S+ \S+$/.test(text);
  return titleScore - (isQualifier ? 0 : organizationScore);
}

function listCuts(text: string, leadLength: number): Cut[] {
  const maskedText = maskBrackets(text);
  const cuts: Cut[] = [];
  for (const [pattern, weight] of SEPARATORS) {
    for (const { index, 0: separator } of listMatches(maskedText, pattern)) {
      if (cuts.length < MAX_CUT_COUNT)
        cuts.push({ start: index, end: index + separator.length, weight });
    }
  }
  if (leadLength <= 0 || leadLength >= text.length) return cuts;
  const cutAtFaceChange = cuts.find(
    ({ start, end }) => start - 1 <= leadLength && leadLength <= end,
  );
  if (cutAtFaceChange) cutAtFaceChange.weight += FACE_CHANGE_WEIGHT;
  else cuts.push({ start: leadLength, end: leadLength, weight: FACE_CHANGE_WEIGHT });
  return cuts;
}

/** True when the cut falls inside one name, as in "Acme, Inc." or "MSc, Marine Biology". */
function isInsideName(text: string, { start, end, weight }: Cut, type: DetailSectionType): boolean {
  const [left, right] = [text.slice(0, start), text.slice(end)];
  if (isLegalForm(right.split(/,| [–—-] /)[0] ?? '')) return true;
  if (type === 'education') {
    if (weight >= DASH_WEIGHT) return false;
    if (getSchoolScore(text) > 0)
      return getSchoolScore(left) > 0 && getDegreeScore(left) + getDegreeScore(right) === 0;
    return !/^[A-Z]{2,6}$/.test(right) && !/ in /.test(left);
  }
  if (hasReversibleNames(type)) return false;
  if (CERTIFICATE_LEVEL_PATTERN.test(right)) return true;
  const allowsComma = type === 'certifications' || type === 'awards';
  return (
    /[:/]/.test(text.slice(start, end)) ||
    startsWithLowerCaseLetter(right) ||
    (weight <= COMMA_WEIGHT && !allowsComma)
  );
}

/** Splits text that may hold both names at the separator that tells them apart best. */
export function splitNamePair(text: string, leadLength: number, type: DetailSectionType): string[] {
  const [best] = listCuts(text, leadLength)
    .filter((cut) => !isInsideName(text, cut, type))
    .map(({ start, end, weight }) => {
      const [left, right] = [trimSeparators(text.slice(0, start)), trimSeparators(text.slice(end))];
      const difference = getTitleEvidence(left, type) - getTitleEvidence(right, type);
      // Of equal cuts, the shortest organisation keeps a subject or a department with its title.
      const orgLength = (difference < 0 ? left : right).length;
      return {
        names: [left, right],
        score: weight + Math.abs(difference) * EVIDENCE_WEIGHT - orgLength / 1000,
      };
    })
    .filter(({ names }) => names.every(Boolean))
    .sort((first, second) => second.score - first.score);
  return best?.names ?? [text];
}
