import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { VitaeTheme } from '@/config/theme';

/** Colours what the system draws for the app: the window, the keyboard and the share sheet. */
export function applySystemTheme({ colors, dark }: VitaeTheme, followsDevice: boolean): void {
  const colorScheme = dark ? 'dark' : 'light';
  Appearance.setColorScheme(followsDevice ? 'unspecified' : colorScheme);
  void setBackgroundColorAsync(colors.background);
}
