import { getContrast } from 'color2k';

import { ACCENT_PRESETS } from '@/constants/palettes';
import { THEME_NAMES } from '@/types/settings.types';

import { createTheme } from './theme';

const cases = THEME_NAMES.flatMap((name) =>
  ACCENT_PRESETS.map((preset) => [name, preset.name, preset.light]),
);

test.each(cases)(
  'text has 4.5:1 contrast in the %s theme with the %s accent',
  (name, _presetName, accent) => {
    const { colors, tones } = createTheme(name, accent);
    const pairs = [
      [colors.onPrimary, colors.primary],
      [colors.inversePrimary, colors.inverseSurface],
      [colors.primary, colors.background],
      [colors.primary, colors.surface],
      ...Object.values(tones).flatMap(({ text, container }) => [
        [text, container],
        [text, colors.surface],
      ]),
    ];
    expect(pairs.filter(([text, background]) => getContrast(text, background) < 4.5)).toEqual([]);
  },
);
