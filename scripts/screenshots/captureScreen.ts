import { expect, test, type Page } from '@playwright/test';

import { THEME_NAMES } from '@/types/settings.types';
import { DESKTOP, findAccessibilityViolations, openApp, PHONE } from '@test/e2e/support/appDriver';
import type { SeedData } from '@test/support/storageEntries';

const DEVICES = [
  { ...PHONE, viewport: { width: 320, height: 640 }, deviceScaleFactor: 2 },
  { ...PHONE, deviceScaleFactor: 2 },
  { ...DESKTOP, viewport: { width: 820, height: 1100 } },
  DESKTOP,
];

const SETTLE_DELAY_MS = 500;

export interface ScreenState {
  path: string;
  seed?: SeedData;
  /** Runs before the app opens, for example to install a route or an init script. */
  setUp?: (page: Page) => Promise<unknown>;
  /** Brings the opened screen into the state. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Saves `screenshots/<name>.<theme>-<width>.png` for every theme and width, and runs axe on each. */
export function captureScreen(name: string, { path, seed, setUp, prepare }: ScreenState): void {
  for (const device of DEVICES) {
    test.describe(() => {
      test.use(device);
      for (const theme of THEME_NAMES) {
        const variant = `${theme}-${device.viewport.width}`;
        test(`${name} ${variant}`, async ({ page }) => {
          await setUp?.(page);
          await openApp(page, path, { ...seed, settings: { ...seed?.settings, theme } });
          await prepare?.(page);
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({ path: `screenshots/${name}.${variant}.png` });
          expect(await findAccessibilityViolations(page)).toEqual([]);
        });
      }
    });
  }
}
