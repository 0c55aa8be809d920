export const LIKELIHOOD_LEVELS = ['low', 'medium', 'high'] as const;
export type Likelihood = (typeof LIKELIHOOD_LEVELS)[number];

export const LIKELIHOOD_LABELS: Record<Likelihood, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

const MIN_HIGH_MATCH = 70;
const MIN_MEDIUM_MATCH = 40;
const MIN_ATS_TOTAL = 60;

/** The level of `matchPercentage`, one lower when `atsTotal` is below 60. */
export function estimateInterviewLikelihood(matchPercentage: number, atsTotal: number): Likelihood {
  const isLowered = atsTotal < MIN_ATS_TOTAL;
  if (matchPercentage >= MIN_HIGH_MATCH) return isLowered ? 'medium' : 'high';
  if (matchPercentage >= MIN_MEDIUM_MATCH) return isLowered ? 'low' : 'medium';
  return 'low';
}
