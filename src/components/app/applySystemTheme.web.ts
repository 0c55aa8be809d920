import './global.css';

import type { VitaeTheme } from '@/config/theme';

/** Colours the page background, the browser's toolbar, the scroll bars and the focus ring. */
export function applySystemTheme({ colors, dark }: VitaeTheme): void {
  const { style } = document.body;
  style.backgroundColor = colors.background;
  style.colorScheme = dark ? 'dark' : 'light';
  style.setProperty('--focus-color', colors.primary);
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', colors.background);
}
