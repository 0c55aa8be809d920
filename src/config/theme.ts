import { mix, toHex, transparentize } from 'color2k';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { FONT_FAMILIES } from '@/constants/designTokens';
import {
  ACCENT_PRESETS,
  BRAND_COLORS,
  DEFAULT_ACCENT,
  DEFAULT_ACCENT_COLORS,
  NEUTRAL_COLORS,
  STATUS_COLORS,
  type AccentPreset,
} from '@/constants/palettes';
import type { ThemeName } from '@/types/settings.types';

export type Tone = keyof typeof STATUS_COLORS.light | 'primary' | 'neutral';

export interface ToneColors {
  /** For text on a surface or on `container`. */
  text: string;
  /** For rings, bars and stripes, never text. */
  fill: string;
  container: string;
}

export interface VitaeTheme extends MD3Theme {
  name: ThemeName;
  tones: Record<Tone, ToneColors>;
}

const FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILIES.regular, fontWeight: '400', letterSpacing: 0 },
});

/** A colour that is not a preset, as a backup may hold, gives the default preset. */
export function getAccentPreset(accent: string): AccentPreset {
  return ACCENT_PRESETS.find(({ light }) => light === accent.toUpperCase()) ?? DEFAULT_ACCENT;
}

function getAccentColors(
  name: ThemeName,
  preset: AccentPreset,
): typeof DEFAULT_ACCENT_COLORS.light {
  if (preset === DEFAULT_ACCENT) return DEFAULT_ACCENT_COLORS[name];
  const { surface, onSurface } = NEUTRAL_COLORS[name];
  return name === 'light'
    ? {
        primary: preset.light,
        onPrimary: surface,
        primaryContainer: toHex(mix(surface, preset.light, 0.12)),
        onPrimaryContainer: preset.light,
      }
    : {
        primary: preset.dark,
        onPrimary: BRAND_COLORS.ink,
        primaryContainer: toHex(mix(surface, preset.dark, 0.22)),
        onPrimaryContainer: onSurface,
      };
}

export function createTheme(name: ThemeName, accent: string): VitaeTheme {
  const isLight = name === 'light';
  const preset = getAccentPreset(accent);
  const neutrals = NEUTRAL_COLORS[name];
  const accents = getAccentColors(name, preset);
  const statuses = STATUS_COLORS[isLight ? 'light' : 'dark'];
  const { surface } = neutrals;

  return {
    ...DefaultTheme,
    name,
    dark: !isLight,
    fonts: FONTS,
    colors: {
      ...DefaultTheme.colors,
      ...neutrals,
      ...accents,
      onBackground: neutrals.onSurface,
      secondaryContainer: accents.primaryContainer,
      onSecondaryContainer: accents.onPrimaryContainer,
      inverseSurface: isLight
        ? NEUTRAL_COLORS.dark.surfaceVariant
        : NEUTRAL_COLORS.light.surfaceVariant,
      inverseOnSurface: NEUTRAL_COLORS[isLight ? 'dark' : 'light'].onSurface,
      surfaceDisabled: transparentize(neutrals.onSurface, 0.88),
      onSurfaceDisabled: transparentize(neutrals.onSurface, 0.62),
      inversePrimary: isLight ? preset.dark : preset.light,
      error: statuses.red.text,
      errorContainer: statuses.red.container,
      backdrop: transparentize(NEUTRAL_COLORS.black.background, isLight ? 0.6 : 0.4),
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
    tones: {
      ...statuses,
      primary: {
        text: accents.onPrimaryContainer,
        fill: accents.primary,
        container: accents.primaryContainer,
      },
      neutral: {
        text: neutrals.onSurfaceVariant,
        fill: neutrals.outline,
        container: neutrals.surfaceVariant,
      },
    },
  };
}
