import { defineConfig } from '@playwright/test';

import baseConfig from '../../test/e2e/playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  workers: process.env.APP_URL ? 1 : '100%',
  outputDir: '../../test-results/screenshots',
  use: {
    ...baseConfig.use,
    contextOptions: { reducedMotion: 'reduce' },
    // Scale emulation does not reach the preview's sandboxed iframe.
    launchOptions: { ...baseConfig.use?.launchOptions, args: ['--force-device-scale-factor=2'] },
  },
});
