import type { Tone } from '@/config/theme';
import { getScoreBand } from '@/domain/scoring/getScoreBand';

const BAND_TONES = { strong: 'green', fair: 'orange', needsWork: 'red' } as const;

export function getScoreTone(score: number): Tone {
  return BAND_TONES[getScoreBand(score)];
}
