import type { ResumeStyle, Spacing } from '@/types/resume.types';

import { MAX_TEXT_SIZE_PT, MIN_TEXT_SIZE_PT, TEXT_SIZE_STEP_PT } from './resumeStyles';

const SPACINGS_WIDEST_FIRST: readonly Spacing[] = ['relaxed', 'normal', 'compact'];

/**
 * Returns `style` with the largest text size that fits on one page and the widest spacing that
 * fits at that size, or null when no combination fits.
 */
export async function findOnePageStyle(
  style: ResumeStyle,
  countPages: (style: ResumeStyle) => Promise<number>,
): Promise<ResumeStyle | null> {
  const tightestStyle: ResumeStyle = { ...style, sizePt: MIN_TEXT_SIZE_PT, spacing: 'compact' };
  if ((await countPages(tightestStyle)) > 1) return null;
  for (let sizePt = MAX_TEXT_SIZE_PT; sizePt >= MIN_TEXT_SIZE_PT; sizePt -= TEXT_SIZE_STEP_PT) {
    for (const spacing of SPACINGS_WIDEST_FIRST) {
      const candidate = { ...style, sizePt, spacing };
      if ((await countPages(candidate)) === 1) return candidate;
    }
  }
  return tightestStyle;
}
