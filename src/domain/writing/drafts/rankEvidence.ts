import type { FieldTarget } from '@/domain/editing/fieldPath';
import { getVisibleSections, isDetailSection } from '@/domain/editing/resumeSections';
import { findKeywordRanges } from '@/domain/keywords/findKeywordRanges';
import { containsResultNumber } from '@/domain/scoring/containsResultNumber';
import type { JobKeyword } from '@/types/keyword.types';
import type { DetailSectionType, Entry, ResumeContent } from '@/types/resume.types';

import { createClause, type Clause } from './createClause';
import { compareByRecency } from './resumeEntries';

/** A bullet, with what makes it worth citing for a job. */
export interface Evidence {
  text: string;
  target: FieldTarget;
  entry: Entry;
  sectionType: DetailSectionType;
  clause: Clause | undefined;
  keywords: JobKeyword[];
  hasNumber: boolean;
  score: number;
}

const EVIDENCE_SECTION_TYPES: readonly DetailSectionType[] = [
  'experience',
  'projects',
  'volunteering',
  'education',
];
const KEYWORD_POINTS = { required: 3, preferred: 2 };
const NUMBER_POINTS = 2;
const MAX_KEYWORD_POINTS = 8;
/** A bullet that opens with one of these verbs says little about what the writer achieved. */
const WEAK_OPENING = /^(?:help|assist|work|use|utili[sz]e|participate|attend)(?:s|e?d)? /i;
const WEAK_OPENING_PENALTY = 1.5;
/** Breaks ties toward recent entries, and toward the bullets that the user put first. */
const ENTRY_INDEX_PENALTY = 0.5;
const BULLET_INDEX_PENALTY = 0.05;

/** In "the legal and marketing teams", the keywords name other people's skills. */
const FOLLOWING_GROUP =
  /^(?:,? and \w+)? (?:teams?|departments?|colleagues|managers|leaders|engineers|specialists|office|staff)\b/i;
const PASSING_CONTACT =
  /\b(?:exposure to|familiar with|learn(?:ed|t|ing) about|shadow(?:ed|ing))\b/i;

function findOwnKeywords(text: string, keywords: readonly JobKeyword[]): JobKeyword[] {
  if (PASSING_CONTACT.test(text)) return [];
  const ranges = findKeywordRanges(text, keywords).filter(
    ({ end }) => !FOLLOWING_GROUP.test(text.slice(end)),
  );
  return [...new Set(ranges.map(({ keyword }) => keyword))];
}

function calculateKeywordPoints(keywords: readonly JobKeyword[]): number {
  return Math.min(
    MAX_KEYWORD_POINTS,
    keywords.reduce((sum, { importance }) => sum + KEYWORD_POINTS[importance], 0),
  );
}

/** The visible bullets of `resume`, with the strongest evidence for `keywords` first. */
export function rankEvidence(resume: ResumeContent, keywords: readonly JobKeyword[]): Evidence[] {
  return getVisibleSections(resume)
    .filter(isDetailSection)
    .filter((section) => EVIDENCE_SECTION_TYPES.includes(section.type))
    .flatMap((section) => section.entries.map((entry) => ({ section, entry })))
    .filter(({ entry }) => entry.bullets.length > 0)
    .sort((left, right) => compareByRecency(left.entry, right.entry))
    .flatMap(({ section, entry }, entryIndex) =>
      entry.bullets.map(({ id, text }, bulletIndex): Evidence => {
        const bulletKeywords = findOwnKeywords(text, keywords);
        const hasNumber = containsResultNumber(text);
        const penalty =
          entryIndex * ENTRY_INDEX_PENALTY +
          bulletIndex * BULLET_INDEX_PENALTY +
          (WEAK_OPENING.test(text) ? WEAK_OPENING_PENALTY : 0);
        return {
          text: text.trim(),
          target: { kind: 'bullet', sectionId: section.id, entryId: entry.id, bulletId: id },
          entry,
          sectionType: section.type,
          clause: createClause(text, entry),
          keywords: bulletKeywords,
          hasNumber,
          score: calculateKeywordPoints(bulletKeywords) + (hasNumber ? NUMBER_POINTS : 0) - penalty,
        };
      }),
    )
    .sort((left, right) => right.score - left.score);
}
