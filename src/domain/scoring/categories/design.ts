import type { Deduction, Issue, ScoringInput } from '../scoring.types';
import { MULTI_COLUMN_ISSUE, NO_EXPERIENCE_ISSUE } from '../sharedIssues';

export const MULTI_COLUMN_DESIGN_CAP = 50;
export const MIN_TEXT_SIZE_PT = 9.5;
export const SMALL_TEXT_PENALTY = 15;

function createSmallTextIssue(sizePt: number): Issue {
  return {
    id: 'smallText',
    createAdvice: () => ({
      category: 'design',
      message: 'Use a larger text size',
      detail: `${sizePt} pt is hard to read in print. Use ${MIN_TEXT_SIZE_PT} pt or more.`,
      locations: [{ target: { kind: 'style' }, label: 'Text size' }],
      automaticEdit: {
        confirmation: `The text size is now ${MIN_TEXT_SIZE_PT} pt`,
        apply: (draft) => {
          draft.style.sizePt = MIN_TEXT_SIZE_PT;
        },
      },
    }),
  };
}

export function findDesignDeductions({ resume, facts, template }: ScoringInput): Deduction[] {
  const deductions: Deduction[] = [];
  const { sizePt } = resume.style;
  if (sizePt < MIN_TEXT_SIZE_PT) {
    deductions.push({ issue: createSmallTextIssue(sizePt), points: SMALL_TEXT_PENALTY });
  }
  if (!template.singleColumn) {
    deductions.push({ issue: MULTI_COLUMN_ISSUE, cap: MULTI_COLUMN_DESIGN_CAP });
  }
  if (!facts.hasBody) deductions.push({ issue: NO_EXPERIENCE_ISSUE, cap: 0 });
  return deductions;
}
