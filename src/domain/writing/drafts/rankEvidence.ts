import { getVisibleSections, isDetailSection } from '@/domain/editing/resumeSections';
import { findKeywordRanges } from '@/domain/keywords/findKeywordRanges';
import { containsResultNumber } from '@/domain/scoring/containsResultNumber';
import type { JobKeyword } from '@/types/keyword.types';
import type { DetailSectionType, Entry, ResumeContent } from '@/types/resume.types';

import { describesLearning } from '../learningNotes';
import { trimBulletText } from '../normalizeBulletText';
import { createClause, type Clause } from './createClause';
import { compareByRecency, isCareerBreak } from './resumeEntries';

/** A bullet, with what makes it worth citing for a job. */
export interface Evidence {
  text: string;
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
/** A bullet that is not a clause is a list or a label more often than an achievement. */
const FRAGMENT_PENALTY = 1;
/** Breaks ties toward recent entries, and toward the bullets that the user put first. */
const ENTRY_INDEX_PENALTY = 0.5;
const BULLET_INDEX_PENALTY = 0.05;

/** In "the legal and marketing teams", the keywords name other people's skills. */
const FOLLOWING_GROUP =
  /^(?:,? and \w+)? (?:teams?|departments?|colleagues|managers|leaders|engineers|specialists|office|staff)\b/i;
/** Explains how a position began or ended, or whom it reported to. No draft or question cites it. */
const CIRCUMSTANCE =
  /\b(?:laid off|made redundant|let go|resigned|reason for leaving|furloughed|(?:role|position|contract) (?:was )?(?:ended|eliminated))\b|^(?:I )?(?:left|quit|(?:was )?(?:fired|dismissed) (?:for|after|from)|took (?:time off|a break|\w+ leave)|relocated (?:to|from)|report(?:s|ed|ing)? (?:directly )?to)\b/i;

function findOwnKeywords(text: string, keywords: readonly JobKeyword[]): JobKeyword[] {
  if (describesLearning(text)) return [];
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

/** The bullets of a career break are often personal, so one counts only when it shows a keyword. */
function isWorkEvidence({ text, entry, keywords }: Evidence): boolean {
  if (!text || CIRCUMSTANCE.test(text)) return false;
  return !isCareerBreak(entry.title) || keywords.length > 0;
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
      entry.bullets.map(({ text }, bulletIndex): Evidence => {
        const bulletKeywords = findOwnKeywords(text, keywords);
        const hasNumber = containsResultNumber(text);
        const clause = createClause(text, entry);
        const penalty =
          (clause ? 0 : FRAGMENT_PENALTY) +
          entryIndex * ENTRY_INDEX_PENALTY +
          bulletIndex * BULLET_INDEX_PENALTY +
          (WEAK_OPENING.test(text) ? WEAK_OPENING_PENALTY : 0);
        return {
          text: trimBulletText(text),
          entry,
          sectionType: section.type,
          clause,
          keywords: bulletKeywords,
          hasNumber,
          score: calculateKeywordPoints(bulletKeywords) + (hasNumber ? NUMBER_POINTS : 0) - penalty,
        };
      }),
    )
    .filter(isWorkEvidence)
    .sort((left, right) => right.score - left.score);
}
