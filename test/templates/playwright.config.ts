import { defineConfig } from '@playwright/test';

import { findTestChromium } from '../../scripts/support/findChromium';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  reporter: 'dot',
  use: { launchOptions: { executablePath: findTestChromium() } },
});
