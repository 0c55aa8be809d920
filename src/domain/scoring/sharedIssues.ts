import type { ScoreCategory } from '@/types/report.types';
import { formatCount } from '@/utils/formatCount';

import { WORK_SECTION_TYPES, type ResumeFacts, type SectionEntry } from './collectResumeFacts';
import {
  createEntryLocation,
  createSectionTypeLocation,
  createUndatedLocation,
} from './fixLocations';
import type { Issue } from './scoring.types';

export const MIN_WORD_COUNT = 400;

export const NO_EXPERIENCE_ISSUE: Issue = {
  id: 'noExperience',
  createAdvice: () => ({
    category: 'sections',
    message: 'Add your work experience',
    detail: 'Give dates and a few bullets. Internships and part-time jobs count.',
    locations: [createSectionTypeLocation('experience')],
  }),
};

export const MULTI_COLUMN_ISSUE: Issue = {
  id: 'template',
  createAdvice: () => ({
    category: 'parseability',
    message: 'Switch to an ATS-safe template',
    detail: 'A parser can read straight across two columns and mix them up',
    locations: [{ target: { kind: 'template' }, label: 'Template' }],
  }),
};

function listWorkEntries({ entries }: ResumeFacts): SectionEntry[] {
  return entries.filter(({ section }) => WORK_SECTION_TYPES.includes(section.type));
}

/** The cause of a resume having no bullets about work. */
export function createNoBulletsIssue(facts: ResumeFacts): Issue {
  const workEntries = listWorkEntries(facts);
  if (workEntries.length === 0) return NO_EXPERIENCE_ISSUE;
  return {
    id: 'noBullets',
    createAdvice: () => ({
      category: 'experience',
      message: 'Say what you achieved in bullets',
      detail: 'Start each with an action verb and give a number',
      locations: workEntries.map((parent) => createEntryLocation(parent, 'bullets')),
    }),
  };
}

export function createTooShortIssue(facts: ResumeFacts): Issue {
  const { wordCount, jobs } = facts;
  const firstEntry = jobs[0] ?? listWorkEntries(facts)[0];
  const missingWordCount = Math.max(10, Math.ceil((MIN_WORD_COUNT - wordCount) / 10) * 10);
  return {
    id: 'tooShort',
    createAdvice: () => ({
      category: 'length',
      message: `Write about ${missingWordCount} more words`,
      detail: `You have ${formatCount(wordCount, 'word')}; ${MIN_WORD_COUNT} or more works best. Add bullets with results.`,
      locations: [
        firstEntry
          ? createEntryLocation(firstEntry, 'bullets')
          : createSectionTypeLocation('experience'),
      ],
    }),
  };
}

/** `category` is the one that loses the points. */
export function createUndatedIssue(entries: SectionEntry[], category: ScoreCategory): Issue {
  return {
    id: 'undated',
    createAdvice: () => ({
      category,
      message: `Add dates to ${formatCount(entries.length, 'entry', 'entries')}`,
      detail: 'A parser works out your years of experience from them',
      locations: entries.map(createUndatedLocation),
    }),
  };
}
