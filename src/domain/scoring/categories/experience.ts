import { formatCount } from '@/utils/formatCount';

import { WORK_SECTION_TYPES } from '../collectResumeFacts';
import { createProseLocation } from '../fixLocations';
import type { ProseField } from '../listProseFields';
import type { Deduction, Issue, ScoringInput } from '../scoring.types';
import { createNoBulletsIssue } from '../sharedIssues';

/** The points for all bullets starting with an action verb. */
export const ACTION_VERB_POINTS = 50;
/** The points for all bullets containing a number. */
export const RESULT_NUMBER_POINTS = 50;

function createNoActionVerbIssue(bullets: ProseField[]): Issue {
  return {
    id: 'noActionVerb',
    createAdvice: () => ({
      category: 'experience',
      message: `Start ${formatCount(bullets.length, 'bullet')} with an action verb`,
      detail: 'Lead with what you did, such as “Built”, “Cut” or “Trained”',
      locations: bullets.map(createProseLocation),
    }),
  };
}

function createNoNumberIssue(bullets: ProseField[], totalCount: number): Issue {
  const passedCount = totalCount - bullets.length;
  return {
    id: 'noNumber',
    createAdvice: () => ({
      category: 'experience',
      message:
        bullets.length === 1
          ? 'Add a number to 1 bullet'
          : `Add numbers to ${bullets.length} bullets`,
      detail:
        passedCount === 0
          ? 'Say how many, how much or how fast. Use real figures only.'
          : `${passedCount} of your ${totalCount} bullets ${passedCount === 1 ? 'has' : 'have'} one. Use real figures only.`,
      locations: bullets.map(createProseLocation),
    }),
  };
}

export function findExperienceDeductions({ facts }: ScoringInput): Deduction[] {
  const bullets = facts.proseFields.filter(
    ({ parent }) => parent && WORK_SECTION_TYPES.includes(parent.section.type),
  );
  if (bullets.length === 0) return [{ issue: createNoBulletsIssue(facts), cap: 0 }];

  const withoutVerb = bullets.filter(({ analysis }) => !analysis.hasActionVerb);
  const withoutNumber = bullets.filter(({ analysis }) => !analysis.hasResultNumber);
  return [
    {
      issue: createNoActionVerbIssue(withoutVerb),
      points: (ACTION_VERB_POINTS * withoutVerb.length) / bullets.length,
    },
    {
      issue: createNoNumberIssue(withoutNumber, bullets.length),
      points: (RESULT_NUMBER_POINTS * withoutNumber.length) / bullets.length,
    },
  ].filter(({ points }) => points > 0);
}
