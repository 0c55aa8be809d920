import { setBackgroundColorAsync } from 'expo-system-ui';

import type { VitaeTheme } from '@/config/theme';

/** Colours what the system draws around the app. */
export function applySystemTheme({ colors }: VitaeTheme): void {
  void setBackgroundColorAsync(colors.background);
}
