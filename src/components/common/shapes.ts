import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';

/** A circular touch target with centred content. */
export const ROUND_TARGET_SHAPE = {
  width: TOUCH_TARGET_SIZE,
  height: TOUCH_TARGET_SIZE,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADII.full,
} as const;

/** A tinted row of an icon and a message. */
export const BANNER_SHAPE = {
  minHeight: TOUCH_TARGET_SIZE,
  flexDirection: 'row',
  alignItems: 'center',
  columnGap: SPACING.md,
  paddingHorizontal: 14,
  borderRadius: RADII.card,
} as const;

export const SHEET_SHAPE = {
  width: '100%',
  maxWidth: 560,
  borderTopLeftRadius: RADII.sheet,
  borderTopRightRadius: RADII.sheet,
} as const;
