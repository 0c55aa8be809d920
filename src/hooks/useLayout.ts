import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS, SPACING } from '@/constants/designTokens';

export const SIDEBAR_WIDTHS = { rail: 64, expanded: 240 } as const;

const LARGE_FONT_SCALE = 1.3;
const MIN_WIDE_HEIGHT = 480;
const MIN_REGULAR_WIDTH = 360;

export interface Layout {
  /** True when the sidebar replaces the bottom tabs. */
  isWide: boolean;
  sidebarWidth: number;
  /** The window's width without the sidebar. */
  contentWidth: number;
  screenMargin: number;
  /** True when text is enlarged so far that side-by-side controls should stack. */
  hasLargeText: boolean;
  /** True when `contentWidth` divided by the font scale is under 360. */
  isNarrow: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= BREAKPOINTS.wide;
  const isExpanded = width >= BREAKPOINTS.expanded && height >= MIN_WIDE_HEIGHT;
  const sidebarWidth = isWide ? SIDEBAR_WIDTHS[isExpanded ? 'expanded' : 'rail'] : 0;
  const contentWidth = width - sidebarWidth;
  return {
    isWide,
    sidebarWidth,
    contentWidth,
    screenMargin: isWide ? SPACING.xl : SPACING.lg,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
    isNarrow: contentWidth / fontScale < MIN_REGULAR_WIDTH,
  };
}
