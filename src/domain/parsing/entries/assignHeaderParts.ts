import type { DetailSectionType } from '@/types/resume.types';

import { hasPlaceNameShape } from '../locations';
import { trimSeparators } from '../textShape';
import {
  getDegreeScore,
  getOrganizationScore,
  getSchoolScore,
  getTitleScore,
  isLegalForm,
} from './fieldScores';
import type { HeaderPart } from './splitHeaderFields';

export interface HeaderNames {
  title: string;
  org: string;
  location: string;
  /** Header text that fits no field. It becomes the entry's first bullets. */
  remarks: string[];
  /** Positive when the words suggest that the title comes first, negative for the organisation. */
  orderEvidence: number;
  /** The line of the header that names the organisation. */
  orgLineIndex: number;
}

/** Separators inside one part, and how surely each divides a title from an organisation. */
const INNER_SEPARATORS: readonly (readonly [RegExp, number])[] = [
  [/ (?:at|@) /g, 2.5],
  [/ (?:[–—-]|--) |—/g, 2],
  [/: | from | \/ /g, 1],
  [/, /g, 0.5],
];
const FACE_CHANGE_WEIGHT = 1.5;
const EMPLOYMENT_TYPE_PATTERN =
  /^\(?(?:(?:full|part)[ -]time|contract|permanent|temporary|seasonal|internship)\)?$/i;

/** Positive for a title, negative for an organisation. */
export function getTitleEvidence(text: string, type: DetailSectionType): number {
  if (type === 'education')
    return (
      getDegreeScore(text) -
      getSchoolScore(text) -
      (getDegreeScore(text) ? 0 : getOrganizationScore(text) / 2)
    );
  const titleScore =
    type === 'experience' || type === 'volunteering' || type === 'custom' ? getTitleScore(text) : 0;
  return titleScore - getOrganizationScore(text);
}

/** Splits a part that holds both names at the separator that tells them apart best. */
function splitPart(part: HeaderPart, type: DetailSectionType): HeaderPart[] {
  const { text, leadLength } = part;
  const isPosition = type === 'experience' || type === 'volunteering' || type === 'education';
  const masked = text.replace(/\([^()]*\)/g, (group) => '_'.repeat(group.length));
  const cuts = INNER_SEPARATORS.flatMap(([pattern, weight]) =>
    [...masked.matchAll(pattern)].map((match) => ({
      start: match.index,
      end: match.index + match[0].length,
      weight,
    })),
  );
  if (leadLength > 0 && leadLength < text.length) {
    const cut = cuts.find(({ start, end }) => start - 1 <= leadLength && leadLength <= end);
    if (cut) cut.weight += FACE_CHANGE_WEIGHT;
    else cuts.push({ start: leadLength, end: leadLength, weight: FACE_CHANGE_WEIGHT });
  }
  const [best] = cuts
    .map(({ start, end, weight }) => {
      const [left, right] = [trimSeparators(text.slice(0, start)), trimSeparators(text.slice(end))];
      const [leftEvidence, rightEvidence] = [
        getTitleEvidence(left, type),
        getTitleEvidence(right, type),
      ];
      const isOneName =
        isLegalForm(right.split(/,| [–—-] /)[0] ?? '') ||
        (!isPosition &&
          (/[:/]/.test(text.slice(start, end)) ||
            /^\p{Ll}/u.test(right) ||
            (weight < 1 && type !== 'certifications' && type !== 'awards'))) ||
        (type === 'education' &&
          Math.min(leftEvidence, rightEvidence) >= 0 &&
          getSchoolScore(text) === 0 &&
          weight < 2 &&
          !/^[A-Z]{2,6}$/.test(right) &&
          !/ in | of /.test(left)) ||
        (type === 'education' &&
          Math.max(leftEvidence, rightEvidence) <= 0 &&
          getDegreeScore(text) === 0 &&
          leftEvidence < 0 &&
          weight < 2);
      // Of equal cuts, the one next to the school keeps the subject with its degree.
      const schoolLength =
        type === 'education' ? (leftEvidence < rightEvidence ? left : right).length : 0;
      return {
        left,
        right,
        score: isOneName
          ? -1
          : weight + Math.abs(leftEvidence - rightEvidence) * 1.5 - schoolLength / 1000,
      };
    })
    .filter(({ left, right, score }) => left && right && score > 0)
    .sort((first, second) => second.score - first.score);
  return best
    ? [best.left, best.right].map((partText) => ({ ...part, text: partText, leadLength: 0 }))
    : [part];
}

function holdsBothNames(part: HeaderPart, type: DetailSectionType): boolean {
  const evidences = splitPart(part, type).map(({ text }) => getTitleEvidence(text, type));
  return Math.max(...evidences) > 0 && Math.min(...evidences) < 0;
}

/** Splits the part that holds both names, unless another part already supplies the second name. */
function listNameParts(parts: readonly HeaderPart[], type: DetailSectionType): HeaderPart[] {
  const [onlyPart] = parts;
  if (onlyPart && parts.length === 1) return splitPart(onlyPart, type);
  const combinedPart = parts.find(
    (part) =>
      holdsBothNames(part, type) ||
      (/ (?:at|@) /.test(part.text) && getTitleScore(part.text.split(/ (?:at|@) /)[0] ?? '') > 1),
  );
  const isSuppliedElsewhere = parts.some(
    (part) => part !== combinedPart && getTitleEvidence(part.text, type) < 0,
  );
  if (
    isSuppliedElsewhere ||
    (type !== 'education' &&
      !/ (?:at|@) /.test(combinedPart?.text ?? '') &&
      !parts.some((part) =>
        splitPart(part, type).some(({ text }) => getOrganizationScore(text) > 2),
      ))
  )
    return [...parts];
  return parts.flatMap((part) => (part === combinedPart ? splitPart(part, type) : [part]));
}

/**
 * Decides which part is the title and which the organisation. `orderBias` is what the section's
 * other entries suggest: positive when titles come first.
 */
export function assignHeaderParts(
  headerParts: readonly HeaderPart[],
  type: DetailSectionType,
  orderBias: number,
): HeaderNames {
  const allParts = listNameParts(
    headerParts.filter(({ text }, index) => index === 0 || !EMPLOYMENT_TYPE_PATTERN.test(text)),
    type,
  );
  const evidences = allParts.map(({ text, labeledField }) =>
    labeledField ? (labeledField === 'title' ? 9 : -9) : getTitleEvidence(text, type),
  );
  const isPosition = type === 'experience' || type === 'volunteering' || type === 'education';

  let best = { titleIndex: 0, orgIndex: -1, score: -Infinity, evidence: 0 };
  if (allParts.length === 1 && isPosition && (evidences[0] ?? 0) + Math.sign(orderBias) / 4 < 0)
    best = { ...best, titleIndex: -1, orgIndex: 0 };
  evidences.slice(0, 5).forEach((titleEvidence, titleIndex, candidates) => {
    candidates.forEach((orgEvidence, orgIndex) => {
      const order = Math.sign(orgIndex - titleIndex);
      const evidence = isPosition ? titleEvidence - orgEvidence : 0;
      const score = evidence + order * orderBias - (titleIndex + orgIndex) * 0.4;
      if (order !== 0 && score > best.score)
        best = { titleIndex, orgIndex, score, evidence: evidence * order };
    });
  });

  let title = allParts[best.titleIndex]?.text ?? '';
  const others = allParts
    .filter((_, index) => index !== best.titleIndex && index !== best.orgIndex)
    .map(({ text }) => text);
  // A subject on a line of its own completes a bare degree.
  const subjectIndex =
    type === 'education' &&
    !/ in |, /.test(title) &&
    /^(?:\S+|(?:bachelor|master|doctor|associate)\S* (?:of \S+|degree))$/i.test(title)
      ? others.findIndex((text) => !/\d|hono|laude|class/i.test(text) && getSchoolScore(text) === 0)
      : -1;
  if (subjectIndex >= 0) title = `${title}, ${others.splice(subjectIndex, 1).join('')}`;
  const locationIndex = others.findIndex(
    (text) => hasPlaceNameShape(text) && !/hono|laude|class|distinction|merit|dean/i.test(text),
  );
  return {
    title,
    org: allParts[best.orgIndex]?.text ?? '',
    location: locationIndex < 0 ? '' : others.splice(locationIndex, 1).join(''),
    remarks: [
      ...others,
      ...headerParts
        .slice(1)
        .map(({ text }) => text)
        .filter((text) => EMPLOYMENT_TYPE_PATTERN.test(text)),
    ],
    orderEvidence: best.evidence,
    orgLineIndex: allParts[best.orgIndex]?.lineIndex ?? -1,
  };
}
