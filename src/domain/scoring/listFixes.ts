import { Immer } from 'immer';

import { SCORE_CATEGORIES } from '@/types/report.types';
import type { Resume } from '@/types/resume.types';

import type { Evaluation } from './evaluateResume';
import { calculateWeightedTotal, scoreCategories } from './scoreCategories';
import type { Issue, ScoreFix } from './scoring.types';

/** Immer would otherwise freeze the parts that a trial edit shares with the caller's resume. */
const trialEditor = new Immer({ autoFreeze: false });

function listDistinctIssues({ deductions }: Evaluation): Issue[] {
  const issuesById = new Map<string, Issue>();
  for (const { issue } of SCORE_CATEGORIES.flatMap((category) => deductions[category])) {
    if (!issuesById.has(issue.id)) issuesById.set(issue.id, issue);
  }
  return [...issuesById.values()];
}

function createFix(issue: Issue, { deductions, input, total }: Evaluation): ScoreFix {
  const advice = issue.createAdvice();
  const resolvedScores = scoreCategories(deductions, issue.id);
  return {
    ...advice,
    id: issue.id,
    target: advice.locations[0]?.target ?? { kind: 'title' },
    points: calculateWeightedTotal(resolvedScores, input.match !== null) - total,
  };
}

/**
 * An edit can change other categories too, so its points come from scoring the edited resume. An
 * edit that would lower the total is left for the user to make in other words.
 */
function verifyAutomaticEdit(
  fix: ScoreFix,
  { input, total }: Evaluation,
  calculateTotal: (resume: Resume) => number,
): ScoreFix {
  if (!fix.automaticEdit) return fix;
  const points = calculateTotal(trialEditor.produce(input.resume, fix.automaticEdit.apply)) - total;
  if (points >= 0) return { ...fix, points };
  const locations = fix.locations.map((location) => ({ ...location, replacement: undefined }));
  return { ...fix, locations, automaticEdit: undefined };
}

/** One fix for each issue of `evaluation`, sorted by the points that it gains. */
export function listFixes(
  evaluation: Evaluation,
  calculateTotal: (resume: Resume) => number,
): ScoreFix[] {
  return listDistinctIssues(evaluation)
    .map((issue) => verifyAutomaticEdit(createFix(issue, evaluation), evaluation, calculateTotal))
    .sort((left, right) => right.points - left.points);
}
