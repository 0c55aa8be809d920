import './global.css';

import type { VitaeTheme } from '@/config/theme';

/** Colours the page background, the scroll bars and the focus ring. */
export function applySystemTheme({ colors, dark }: VitaeTheme): void {
  const { style } = document.body;
  style.backgroundColor = colors.background;
  style.colorScheme = dark ? 'dark' : 'light';
  style.setProperty('--focus-color', colors.primary);
}
