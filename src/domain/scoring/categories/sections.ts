import { formatCount } from '@/utils/formatCount';

import { countDistinctSkills, WORK_SECTION_TYPES } from '../collectResumeFacts';
import { createSectionTypeLocation, SUMMARY_LOCATION } from '../fixLocations';
import type { Deduction, Issue, ScoringInput } from '../scoring.types';
import { NO_EXPERIENCE_ISSUE } from '../sharedIssues';

export const NO_EXPERIENCE_PENALTY = 35;
/** Replaces `NO_EXPERIENCE_PENALTY` when the resume has projects or volunteering. */
export const UNPAID_EXPERIENCE_ONLY_PENALTY = 15;
export const NO_EDUCATION_PENALTY = 20;
export const NO_SUMMARY_PENALTY = 20;
export const MIN_SKILL_COUNT = 5;
export const MISSING_SKILL_PENALTY = 5;

const NO_EDUCATION_ISSUE: Issue = {
  id: 'noEducation',
  createAdvice: () => ({
    category: 'sections',
    message: 'Add your education',
    detail: 'Your highest qualification is enough, finished or not',
    locations: [createSectionTypeLocation('education')],
  }),
};

const NO_SUMMARY_ISSUE: Issue = {
  id: 'noSummary',
  createAdvice: () => ({
    category: 'sections',
    message: 'Write a short summary',
    detail: 'Two or three sentences on what you do best',
    locations: [SUMMARY_LOCATION],
  }),
};

function createFewSkillsIssue(skillCount: number): Issue {
  const noun = skillCount === 0 ? 'skill' : 'more skill';
  return {
    id: 'fewSkills',
    createAdvice: () => ({
      category: 'sections',
      message: `List ${formatCount(MIN_SKILL_COUNT - skillCount, noun)}`,
      detail: `Recruiters search by skill, so list at least ${MIN_SKILL_COUNT}`,
      locations: [createSectionTypeLocation('skills')],
    }),
  };
}

export function findSectionDeductions({ resume, facts }: ScoringInput): Deduction[] {
  const deductions: Deduction[] = [];
  if (facts.jobs.length === 0) {
    const hasUnpaidWork = facts.sections.some(({ type }) => WORK_SECTION_TYPES.includes(type));
    const points = hasUnpaidWork ? UNPAID_EXPERIENCE_ONLY_PENALTY : NO_EXPERIENCE_PENALTY;
    deductions.push({ issue: NO_EXPERIENCE_ISSUE, points });
  }
  if (!facts.sections.some(({ type }) => type === 'education')) {
    deductions.push({ issue: NO_EDUCATION_ISSUE, points: NO_EDUCATION_PENALTY });
  }
  if (!resume.summary.trim()) {
    deductions.push({ issue: NO_SUMMARY_ISSUE, points: NO_SUMMARY_PENALTY });
  }
  const skillCount = countDistinctSkills(facts.skillNames);
  if (skillCount < MIN_SKILL_COUNT) {
    const points = (MIN_SKILL_COUNT - skillCount) * MISSING_SKILL_PENALTY;
    deductions.push({ issue: createFewSkillsIssue(skillCount), points });
  }
  return deductions;
}
