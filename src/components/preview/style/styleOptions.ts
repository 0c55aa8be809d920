import { hsla, toHex } from 'color2k';

import { PAPER_SIZES, SPACINGS, type PaperSize, type Spacing } from '@/types/resume.types';

export const PAPER_LABELS: Record<PaperSize, string> = { a4: 'A4', letter: 'Letter' };
const SPACING_LABELS: Record<Spacing, string> = {
  compact: 'Compact',
  normal: 'Normal',
  relaxed: 'Relaxed',
};

export const PAPER_OPTIONS = PAPER_SIZES.map((value) => ({ value, label: PAPER_LABELS[value] }));
export const SPACING_OPTIONS = SPACINGS.map((value) => ({ value, label: SPACING_LABELS[value] }));

const HUES = {
  red: 0,
  orange: 24,
  gold: 44,
  green: 135,
  teal: 175,
  cyan: 195,
  blue: 218,
  indigo: 245,
  purple: 280,
  pink: 330,
};
const LIGHTNESSES = { Bright: 0.42, Deep: 0.24 };
const SATURATION = 0.72;

export const COLOR_SWATCHES = Object.entries(LIGHTNESSES).flatMap(([shadeName, lightness]) =>
  Object.entries(HUES).map(([hueName, hue]) => ({
    name: `${shadeName} ${hueName}`,
    color: toHex(hsla(hue, SATURATION, lightness, 1)).toUpperCase(),
  })),
);
