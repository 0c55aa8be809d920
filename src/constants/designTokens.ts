export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = {
  thumbnail: 4,
  badge: 6,
  control: 8,
  card: 12,
  panel: 16,
  sheet: 28,
  full: 999,
} as const;

export const TOUCH_TARGET_SIZE = 48;

/** Text in a bar that stays on screen grows this far, which leaves room for the content. */
export const MAX_BAR_FONT_SCALE = 1.5;

/** From `wide` the sidebar replaces the tabs; from `expanded` it shows labels. */
export const BREAKPOINTS = { wide: 720, expanded: 900 } as const;

export const CONTENT_WIDTHS = { form: 640, page: 1120 } as const;

export const SHADOWS = {
  page: '0 2px 8px rgba(0, 0, 0, 0.13)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.2)',
  sheet: '0 -4px 20px rgba(0, 0, 0, 0.13)',
  dragged: '0 12px 28px rgba(0, 0, 0, 0.27)',
} as const;

export const DURATIONS_MS = {
  press: 100,
  select: 150,
  collapse: 200,
  enter: 300,
  exit: 200,
  change: 300,
  countUp: 600,
} as const;

export const EASING_CURVE = [0.2, 0, 0, 1] as const;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  monospace: 'RobotoMono_400Regular',
} as const;

export const TYPOGRAPHY = {
  score: { fontFamily: FONT_FAMILIES.bold, fontSize: 48, lineHeight: 52, letterSpacing: -2 },
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 36, letterSpacing: -1 },
  headline: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  titleLarge: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.3,
  },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  bodyLarge: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24, letterSpacing: 0 },
  input: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  chip: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 20, letterSpacing: 0 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  chart: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
  monospace: {
    fontFamily: FONT_FAMILIES.monospace,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0,
  },
} as const;
