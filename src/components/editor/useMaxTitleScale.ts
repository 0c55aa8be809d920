import { MAX_BAR_FONT_SCALE } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';

/** Below this width, "Certifications" at 200% is wider than the space between a handle and a menu. */
const MIN_FULL_SCALE_WIDTH = 360;

/** The `maxFontSizeMultiplier` that keeps the words of a card's or an entry's title whole. */
export function useMaxTitleScale(): number | undefined {
  return useLayout().contentWidth < MIN_FULL_SCALE_WIDTH ? MAX_BAR_FONT_SCALE : undefined;
}
