import { defineConfig } from '@playwright/test';

import { findTestChromium } from '../../scripts/support/findChromium';
import { PHONE } from './support/appDriver';

const BUILD_URL = 'http://127.0.0.1:4173';

/** Tests the production build in dist/, or the running app that `APP_URL` names. */
export default defineConfig({
  fullyParallel: true,
  workers: process.env.APP_URL ? 1 : '50%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  outputDir: '../../test-results/e2e',
  use: {
    ...PHONE,
    baseURL: process.env.APP_URL ?? BUILD_URL,
    locale: 'en-GB',
    actionTimeout: 30_000,
    serviceWorkers: 'block',
    launchOptions: { executablePath: findTestChromium() },
  },
  webServer: process.env.APP_URL
    ? undefined
    : { command: 'npm run serve:web', cwd: '../..', url: BUILD_URL },
});
