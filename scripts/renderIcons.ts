import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './support/findChromium';

const SQUARE = '#background { rx: 0 }';
const NO_BACKGROUND = '#background { display: none }';
const SAFE_ZONE = '#foreground { transform: scale(0.7); transform-origin: center }';
const SILHOUETTE = 'path { stroke: white }';

const ICONS = [
  { path: 'assets/icons/icon.png', size: 1024, css: SQUARE },
  { path: 'assets/icons/adaptive-foreground.png', size: 1024, css: NO_BACKGROUND + SAFE_ZONE },
  {
    path: 'assets/icons/adaptive-monochrome.png',
    size: 1024,
    css: NO_BACKGROUND + SAFE_ZONE + SILHOUETTE,
  },
  { path: 'assets/icons/notification.png', size: 96, css: NO_BACKGROUND + SILHOUETTE },
  { path: 'assets/icons/splash.png', size: 512, css: '' },
  { path: 'assets/icons/favicon.png', size: 96, css: '' },
  { path: 'public/icons/icon-192.png', size: 192, css: '' },
  { path: 'public/icons/icon-512.png', size: 512, css: '' },
  { path: 'public/icons/maskable-512.png', size: 512, css: SQUARE + SAFE_ZONE },
  { path: 'public/icons/apple-touch-icon.png', size: 180, css: SQUARE },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { path, size, css } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${logo}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
