import { test as base } from '@playwright/test';

import { BrowserRenderer } from '../../../scripts/rendering/BrowserRenderer';

export { expect } from '@playwright/test';

/** `renderer` is shared by the tests of a worker, so the fonts load once. */
export const test = base.extend<object, { renderer: BrowserRenderer }>({
  renderer: [
    async ({ browser }, provideRenderer) => {
      const renderer = await BrowserRenderer.create(browser);
      await provideRenderer(renderer);
      await renderer.page.close();
    },
    { scope: 'worker' },
  ],
});
