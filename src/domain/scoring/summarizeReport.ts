import { formatCount } from '@/utils/formatCount';

import { getScoreBand } from './getScoreBand';
import { MAX_SCORE } from './scoreCategories';
import type { ScoreReport } from './scoring.types';
import { MULTI_COLUMN_ISSUE, NO_EXPERIENCE_ISSUE } from './sharedIssues';

/** One or two sentences for the user on where the resume stands. */
export function summarizeReport({ total, fixes }: ScoreReport): string {
  const firstFixId = fixes[0]?.id;
  if (firstFixId === undefined) return 'Every check passes. Next, match it to a job.';
  if (total === MAX_SCORE) return 'Only finishing touches are left.';
  if (firstFixId === MULTI_COLUMN_ISSUE.id)
    return 'This template can confuse a parser. Start there.';
  if (firstFixId === NO_EXPERIENCE_ISSUE.id) return 'Start by adding your work experience.';
  const gain = `${formatCount(fixes.length, 'fix', 'fixes')} could add ${formatCount(MAX_SCORE - total, 'point')}.`;
  return getScoreBand(total) === 'strong' ? `A good base. ${gain}` : gain;
}
