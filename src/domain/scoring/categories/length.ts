import { formatCount } from '@/utils/formatCount';

import type { ResumeFacts } from '../collectResumeFacts';
import { countCoveredYears } from '../countCoveredYears';
import { createEntryLocation, SUMMARY_LOCATION } from '../fixLocations';
import type { Deduction, Issue, ScoringInput } from '../scoring.types';
import { createTooShortIssue, MIN_WORD_COUNT } from '../sharedIssues';

export const MAX_WORD_COUNT = 900;
export const SENIOR_MAX_WORD_COUNT = 1300;
export const SENIOR_EXPERIENCE_YEARS = 10;

function createTooLongIssue(facts: ResumeFacts, maxWordCount: number): Issue {
  return {
    id: 'tooLong',
    createAdvice: () => {
      const excessWordCount = Math.ceil((facts.wordCount - maxWordCount) / 10) * 10;
      const hasPublications = facts.sections.some(({ type }) => type === 'publications');
      const hint = hasPublications ? 'An academic CV can be longer.' : 'Trim older roles first.';
      const describedJobs = facts.jobs.filter(({ entry }) => entry.bullets.length > 0);
      const lastEntry = describedJobs.pop() ?? facts.entries[facts.entries.length - 1];
      return {
        category: 'length',
        message: `Cut about ${formatCount(excessWordCount, 'word')}`,
        detail: `You have ${formatCount(facts.wordCount, 'word')}; up to ${formatCount(maxWordCount, 'word')} works best. ${hint}`,
        locations: [lastEntry ? createEntryLocation(lastEntry, 'bullets') : SUMMARY_LOCATION],
      };
    },
  };
}

/** Outside the range, the score falls by the percentage that the word count is under or over. */
export function findLengthDeductions({ facts, today }: ScoringInput): Deduction[] {
  const { wordCount, hasBody } = facts;
  if (!hasBody || wordCount < MIN_WORD_COUNT) {
    const cap = hasBody ? Math.floor((100 * wordCount) / MIN_WORD_COUNT) : 0;
    return [{ issue: createTooShortIssue(facts), cap }];
  }
  if (wordCount <= MAX_WORD_COUNT) return [];

  const jobs = facts.jobs.map(({ entry }) => entry);
  const isSenior = countCoveredYears(jobs, today) >= SENIOR_EXPERIENCE_YEARS;
  const maxWordCount = isSenior ? SENIOR_MAX_WORD_COUNT : MAX_WORD_COUNT;
  if (wordCount <= maxWordCount) return [];
  const points = Math.ceil((100 * (wordCount - maxWordCount)) / maxWordCount);
  return [{ issue: createTooLongIssue(facts, maxWordCount), points }];
}
