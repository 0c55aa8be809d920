export type ScoreBand = 'strong' | 'fair' | 'needsWork';

export const MIN_STRONG_SCORE = 75;
export const MIN_FAIR_SCORE = 50;

export const SCORE_BAND_LABELS: Record<ScoreBand, string> = {
  strong: 'Strong',
  fair: 'Fair',
  needsWork: 'Needs work',
};

export function getScoreBand(score: number): ScoreBand {
  if (score >= MIN_STRONG_SCORE) return 'strong';
  return score >= MIN_FAIR_SCORE ? 'fair' : 'needsWork';
}
