import { test } from '@playwright/test';

import { startWebServer } from '../../../scripts/support/startWebServer';

/** Points the tests of this file at the build of the dev entry, which knows the Firebase emulators. */
export function configureDevEntry() {
  test.use({
    async baseURL({}, provideUrl) {
      const server = await startWebServer('dev/dist', 0);
      await provideUrl(server.url);
      server.close();
    },
  });
}
