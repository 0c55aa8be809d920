import type { FieldTarget } from '@/domain/editing/fieldPath';
import { getVisibleSections, isDetailSection } from '@/domain/editing/resumeSections';
import { findKeywordRanges } from '@/domain/keywords/findKeywordRanges';
import { containsResultNumber } from '@/domain/scoring/containsResultNumber';
import type { JobKeyword } from '@/types/keyword.types';
import type { DetailSectionType, Entry, ResumeContent } from '@/types/resume.types';

import { createClause, type Clause } from './createClause';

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
const NUMBER_POINTS = 3;
const MAX_KEYWORD_POINTS = 8;
/** Breaks ties toward the entries and bullets that the user put first. */
const ENTRY_INDEX_PENALTY = 0.5;
const BULLET_INDEX_PENALTY = 0.05;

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
    .flatMap((section) =>
      section.entries.flatMap((entry, entryIndex) =>
        entry.bullets.map(({ id, text }, bulletIndex): Evidence => {
          const bulletKeywords = [
            ...new Set(findKeywordRanges(text, keywords).map(({ keyword }) => keyword)),
          ];
          const hasNumber = containsResultNumber(text);
          const ageIndex = entryIndex + (section.type === 'experience' ? 0 : 1);
          return {
            text: text.trim(),
            target: { kind: 'bullet', sectionId: section.id, entryId: entry.id, bulletId: id },
            entry,
            sectionType: section.type,
            clause: createClause(text, entry),
            keywords: bulletKeywords,
            hasNumber,
            score:
              calculateKeywordPoints(bulletKeywords) +
              (hasNumber ? NUMBER_POINTS : 0) -
              ageIndex * ENTRY_INDEX_PENALTY -
              bulletIndex * BULLET_INDEX_PENALTY,
          };
        }),
      ),
    )
    .sort((left, right) => right.score - left.score);
}
