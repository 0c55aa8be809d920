import { getContrast, getLuminance, mix, toHex } from 'color2k';

import { memoizeShortText } from '@/utils/memoizeShortText';

const MIN_TEXT_CONTRAST = 4.5;
const MIX_STEP = 0.04;
const WHITE = '#ffffff';
const BLACK = '#000000';
const INK = '#1b1d22';

/** The colours for one background. `text`, `muted` and `accent` are readable on it and on `tint`. */
export interface SurfaceColors {
  background: string;
  text: string;
  muted: string;
  accent: string;
  /** Text on an `accent` fill. */
  onAccent: string;
  tint: string;
  /** A stronger tint, behind `text` only. */
  highlight: string;
  rule: string;
}

export type SurfaceName = 'paper' | 'gray' | 'tint' | 'solid' | 'dark';
export type Palette = Record<SurfaceName, SurfaceColors>;

function mixColors(from: string, to: string, weight: number): string {
  return toHex(mix(from, to, weight));
}

/** Mixes `color` toward `target` until it reaches `minContrast` against `background`. */
function ensureContrast(
  color: string,
  target: string,
  background: string,
  minContrast = MIN_TEXT_CONTRAST,
): string {
  for (let weight = 0; weight < 1; weight += MIX_STEP) {
    const candidate = mixColors(color, target, weight);
    if (getContrast(candidate, background) >= minContrast) return candidate;
  }
  return target;
}

function createLightSurface(accent: string, background: string): SurfaceColors {
  const tint = mixColors(background, accent, 0.1);
  const darkestFill = getLuminance(tint) < getLuminance(background) ? tint : background;
  return {
    background,
    text: INK,
    muted: ensureContrast('#555a64', BLACK, darkestFill),
    accent: ensureContrast(accent, BLACK, darkestFill),
    onAccent: WHITE,
    tint,
    highlight: mixColors(background, accent, 0.24),
    rule: mixColors(background, mixColors(accent, '#555a64', 0.35), 0.38),
  };
}

function createDarkSurface(accent: string, background: string): SurfaceColors {
  const tint = mixColors(background, WHITE, 0.1);
  return {
    background,
    text: WHITE,
    muted: ensureContrast(mixColors(background, WHITE, 0.8), WHITE, tint),
    accent: ensureContrast(accent, WHITE, tint),
    onAccent: background,
    tint,
    highlight: tint,
    rule: mixColors(background, WHITE, 0.32),
  };
}

/** Derives every colour of a page from `accent`, which is darkened or lightened where text needs it. */
export function createPalette(accent: string): Palette {
  // The extra contrast leaves white text readable on the lighter tint of this fill.
  const solid = ensureContrast(accent, BLACK, WHITE, 6);
  const dark = ensureContrast(mixColors('#161b28', accent, 0.07), BLACK, WHITE, 12);
  return {
    paper: createLightSurface(accent, WHITE),
    gray: createLightSurface(accent, '#f3f4f6'),
    tint: createLightSurface(accent, mixColors(WHITE, accent, 0.1)),
    solid: createDarkSurface(mixColors(solid, WHITE, 0.85), solid),
    dark: createDarkSurface(mixColors(accent, WHITE, 0.25), dark),
  };
}

/** Memoized, because the preview resolves its design on each keystroke. */
export const getPalette = memoizeShortText(createPalette);
