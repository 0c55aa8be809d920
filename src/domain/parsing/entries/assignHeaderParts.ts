import type { DetailSectionType } from '@/types/resume.types';

import { containsContactDetail } from '../contactPatterns';
import { hasTownNameShape } from '../locations';
import { getSchoolScore, getTitleScore } from './fieldScores';
import { hasReversibleNames } from './sectionShape';
import type { HeaderPart } from './splitHeaderFields';
import { getTitleEvidence, splitNamePair } from './splitNamePair';

export interface HeaderNames {
  title: string;
  org: string;
  location: string;
  /** Header text that fits no field. It becomes the entry's first bullets. */
  remarks: string[];
  /** Positive when the words suggest that the title comes first, negative for the organisation. */
  orderEvidence: number;
  /** The organisation is on the header's first line and the title is below it. */
  isUnderEmployerLine: boolean;
}

interface NameChoice {
  titlePart?: HeaderPart;
  orgPart?: HeaderPart;
  orderEvidence: number;
}

const LABEL_EVIDENCE = 9;
/** Each step away from the start of the header costs this much evidence. */
const POSITION_COST = 0.4;
const MAX_CANDIDATE_COUNT = 5;
const BARE_DEGREE_PATTERN = /^(?:\S+|(?:bachelor|master|doctor|associate)\S* (?:of \S+|degree))$/i;
const HONORS_PATTERN = /\d|hono|laude|class|distinction|merit|dean/i;

function splitPart(part: HeaderPart, type: DetailSectionType): HeaderPart[] {
  return splitNamePair(part.text, part.leadLength, type).map((text) => ({
    ...part,
    text,
    leadLength: 0,
  }));
}

function holdsBothNames(part: HeaderPart, type: DetailSectionType): boolean {
  if (part.leadLength === 0 && !/[,:—]| (?:at|@|from|[–/-]) /.test(part.text)) return false;
  const [beforeAt = '', afterAt] = part.text.split(/ (?:at|@) /);
  if (afterAt && getTitleScore(beforeAt) > 1) return true;
  const evidences = splitPart(part, type).map(({ text }) => getTitleEvidence(text, type));
  return Math.max(...evidences) > 1 && Math.min(...evidences) < (type === 'education' ? 0 : -2);
}

/** Splits the part that holds both names, unless another part names the organisation. */
export function listNameParts(
  parts: readonly HeaderPart[],
  type: DetailSectionType,
): readonly HeaderPart[] {
  const combinedPart =
    parts.length === 1 ? parts[0] : parts.find((part) => holdsBothNames(part, type));
  if (!combinedPart) return parts;
  const hasOtherOrganization = parts.some(
    (part) => part !== combinedPart && getTitleEvidence(part.text, type) < 0,
  );
  return parts.flatMap((part) =>
    part === combinedPart && !hasOtherOrganization ? splitPart(part, type) : [part],
  );
}

/** Splits "**Leiden University**, Marine Biology", where a change of face sets the subject apart. */
function splitSubject(part?: HeaderPart): [school: string, subject?: string] {
  const [, school = '', subject = ''] = /^(.+), ([^,]+)$/.exec(part?.text ?? '') ?? [];
  const isSetApart = Math.abs((part?.leadLength ?? 0) - school.length) <= 1 && subject !== '';
  return isSetApart && getSchoolScore(subject) === 0 ? [school, subject] : [part?.text ?? ''];
}

function chooseNames(
  parts: readonly HeaderPart[],
  type: DetailSectionType,
  orderBias: number,
): NameChoice {
  const [firstPart, secondPart] = parts;
  const evidences = parts.slice(0, MAX_CANDIDATE_COUNT).map(({ text, labeledField }) => {
    if (labeledField) return labeledField === 'title' ? LABEL_EVIDENCE : -LABEL_EVIDENCE;
    return hasReversibleNames(type) ? getTitleEvidence(text, type) : 0;
  });
  if (!secondPart) {
    const isOrganization = (evidences[0] ?? 0) + Math.sign(orderBias) / 4 < 0;
    return isOrganization
      ? { orgPart: firstPart, orderEvidence: 0 }
      : { titlePart: firstPart, orderEvidence: 0 };
  }
  let bestChoice: NameChoice = { orderEvidence: 0 };
  let bestScore = -Infinity;
  evidences.forEach((titleEvidence, titleIndex) => {
    evidences.forEach((orgEvidence, orgIndex) => {
      const order = Math.sign(orgIndex - titleIndex);
      const evidence = titleEvidence - orgEvidence;
      const score = evidence + order * orderBias - (titleIndex + orgIndex) * POSITION_COST;
      if (order === 0 || score <= bestScore) return;
      bestScore = score;
      bestChoice = {
        titlePart: parts[titleIndex],
        orgPart: parts[orgIndex],
        orderEvidence: evidence * order,
      };
    });
  });
  return bestChoice;
}

/** Positive when the words of `parts` suggest that the title comes first. */
export function getOrderEvidence(
  parts: readonly HeaderPart[],
  type: DetailSectionType,
  orderBias: number,
): number {
  return chooseNames(parts, type, orderBias).orderEvidence;
}

/**
 * Decides which of the parts from `listNameParts` is the title and which the organisation. `orderBias` is what the section's
 * other entries suggest: positive when titles come first.
 */
export function assignHeaderParts(
  parts: readonly HeaderPart[],
  type: DetailSectionType,
  orderBias: number,
): HeaderNames {
  const { titlePart, orgPart, orderEvidence } = chooseNames(parts, type, orderBias);
  const title = titlePart?.text ?? '';
  const others = parts
    .filter((part) => part !== titlePart && part !== orgPart)
    .map(({ text }) => text);
  const candidates = others.filter(
    (text) => !HONORS_PATTERN.test(text) && getSchoolScore(text) === 0,
  );
  // A subject that stands apart completes a bare degree.
  const needsSubject = type === 'education' && BARE_DEGREE_PATTERN.test(title);
  const [org, subjectAfterSchool] = needsSubject ? splitSubject(orgPart) : [orgPart?.text ?? ''];
  const subject = subjectAfterSchool ?? (needsSubject ? candidates.shift() : undefined);
  // Among the contact details of a reference, a short phrase is a role or an employer.
  const location =
    type === 'custom' && others.some(containsContactDetail)
      ? undefined
      : candidates.find((text) => hasTownNameShape(text) && !text.includes(','));
  return {
    title: subject ? `${title}, ${subject}` : title,
    org,
    location: location ?? '',
    remarks: others.filter((text) => text !== subject && text !== location),
    orderEvidence,
    isUnderEmployerLine: orgPart?.lineIndex === 0 && (titlePart?.lineIndex ?? 0) > 0,
  };
}
