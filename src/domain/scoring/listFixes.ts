import { Immer } from 'immer';

import { findKeywordRanges } from '@/domain/keywords/findKeywordRanges';
import { matchKeywords } from '@/domain/keywords/matchKeywords';
import type { JobKeyword } from '@/types/keyword.types';
import { SCORE_CATEGORIES } from '@/types/report.types';

import { collectResumeFacts } from './collectResumeFacts';
import { evaluateResume, type Evaluation } from './evaluateResume';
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
    id: issue.id,
    target: advice.locations[0]?.target ?? { kind: 'title' },
    points: calculateWeightedTotal(resolvedScores, input.match !== null) - total,
    ...advice,
  };
}

/** False when each replaced text has the same keywords before and after, so the match stands. */
function changesKeywords({ locations }: ScoreFix, keywords: JobKeyword[]): boolean {
  const listTerms = (text = ''): string =>
    findKeywordRanges(text, keywords)
      .map(({ keyword }) => keyword.term)
      .join();
  return locations.some(({ text, replacement }) => listTerms(text) !== listTerms(replacement));
}

/**
 * An edit can change other categories too, so its points come from scoring the edited resume. An
 * edit that would lower the total is left for the user to make in other words.
 */
function verifyAutomaticEdit(
  fix: ScoreFix,
  { input, total }: Evaluation,
  keywords: JobKeyword[],
): ScoreFix {
  if (!fix.automaticEdit) return fix;
  const resume = trialEditor.produce(input.resume, fix.automaticEdit.apply);
  const isMatchStale = input.match !== null && changesKeywords(fix, keywords);
  const match = isMatchStale ? matchKeywords(resume, keywords) : input.match;
  const facts = collectResumeFacts(resume, input.facts);
  const points = evaluateResume({ ...input, resume, facts, match }).total - total;
  if (points >= 0) return { ...fix, points };
  const locations = fix.locations.map((location) => ({ ...location, replacement: undefined }));
  return { ...fix, locations, automaticEdit: undefined };
}

/** One fix for each issue of `evaluation`, sorted by its points. `keywords` are the job's. */
export function listFixes(evaluation: Evaluation, keywords: JobKeyword[]): ScoreFix[] {
  return listDistinctIssues(evaluation)
    .map((issue) => verifyAutomaticEdit(createFix(issue, evaluation), evaluation, keywords))
    .sort((left, right) => right.points - left.points);
}
