export const BRAND_COLORS = {
  violet: '#6200EE',
  teal: '#03DAC6',
  paper: '#FFFFFF',
  ink: '#1C1B1F',
} as const;

export interface AccentPreset {
  name: string;
  /** The stored value, and the primary colour of the light theme. */
  light: string;
  dark: string;
}

export const DEFAULT_ACCENT: AccentPreset = {
  name: 'Violet',
  light: BRAND_COLORS.violet,
  dark: '#BB86FC',
};

export const ACCENT_PRESETS: readonly AccentPreset[] = [
  DEFAULT_ACCENT,
  { name: 'Blue', light: '#1565C0', dark: '#64B5F6' },
  { name: 'Teal', light: '#00695C', dark: '#4DD0C0' },
  { name: 'Green', light: '#256B29', dark: '#81C784' },
  { name: 'Amber', light: '#9A4A00', dark: '#FFB74D' },
  { name: 'Rose', light: '#AD1457', dark: '#F48FB1' },
  { name: 'Slate', light: '#37474F', dark: '#B0BEC5' },
];

const DARK_TEXT_COLORS = { onSurface: '#ECE8F0', onSurfaceVariant: '#B5B0BD', outline: '#938F99' };

export const NEUTRAL_COLORS = {
  light: {
    background: '#F7F6FA',
    surface: '#FFFFFF',
    surfaceVariant: '#EFEDF4',
    outlineVariant: '#E3E0EA',
    onSurface: '#1C1B1F',
    onSurfaceVariant: '#5D5966',
    outline: '#7F7A88',
  },
  dark: {
    background: '#1C1B1F',
    surface: '#27262B',
    surfaceVariant: '#35333B',
    outlineVariant: '#3A3840',
    ...DARK_TEXT_COLORS,
  },
  black: {
    background: '#000000',
    surface: '#121212',
    surfaceVariant: '#242327',
    outlineVariant: '#2A292D',
    ...DARK_TEXT_COLORS,
  },
};

export const DEFAULT_ACCENT_COLORS = {
  light: {
    primary: DEFAULT_ACCENT.light,
    onPrimary: '#FFFFFF',
    primaryContainer: '#EDE4FF',
    onPrimaryContainer: '#3A0092',
  },
  dark: {
    primary: DEFAULT_ACCENT.dark,
    onPrimary: '#22005D',
    primaryContainer: '#40305C',
    onPrimaryContainer: '#EADDFF',
  },
  black: {
    primary: DEFAULT_ACCENT.dark,
    onPrimary: '#22005D',
    primaryContainer: '#2F2147',
    onPrimaryContainer: '#EADDFF',
  },
};

/** `fill` is for rings, bars and stripes; only `text` has the contrast for text. */
export const STATUS_COLORS = {
  light: {
    green: { text: '#256B29', fill: '#2E9650', container: '#E6F3E6' },
    orange: { text: '#9A4A00', fill: '#D06F00', container: '#FFF1DF' },
    red: { text: '#B71C1C', fill: '#DB3B34', container: '#FDEAE8' },
    blue: { text: '#1565C0', fill: '#2B7DE0', container: '#E7F0FC' },
    teal: { text: '#00695C', fill: '#00917F', container: '#DFF3F0' },
  },
  dark: {
    green: { text: '#81C784', fill: '#81C784', container: '#26382A' },
    orange: { text: '#FFB74D', fill: '#FFB74D', container: '#40321C' },
    red: { text: '#FF8A80', fill: '#FF8A80', container: '#452A29' },
    blue: { text: '#64B5F6', fill: '#64B5F6', container: '#223447' },
    teal: { text: '#03DAC6', fill: '#03DAC6', container: '#173B38' },
  },
};
