import AxeBuilder from '@axe-core/playwright';
import type { FileChooser, Locator, Page } from '@playwright/test';

import { createStorageEntries, type SeedData } from '@test/support/storageEntries';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const DESKTOP = { viewport: { width: 1440, height: 900 }, hasTouch: false, isMobile: false };

/** Leaves out the title of the loading state, which a screen replaces. */
export const SCREEN_TITLE_SELECTOR = 'h1:not([role=status] *)';

export interface Point {
  x: number;
  y: number;
}

/** Writes raw entries to the app's IndexedDB, from a page of the same origin that runs no app. */
export async function writeStorageEntries(page: Page, entries: [string, string][]) {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate(`new Promise((resolve) => {
    const request = indexedDB.open('clearvitae');
    request.onupgradeneeded = () => request.result.createObjectStore('entries');
    request.onsuccess = () => {
      const transaction = request.result.transaction('entries', 'readwrite');
      for (const [key, value] of ${JSON.stringify(entries)}) transaction.objectStore('entries').put(value, key);
      transaction.oncomplete = () => resolve();
    };
  })`);
}

/** Opens `path`, after storing `seed`, and waits for the screen's title. */
export async function openApp(page: Page, path = '/', seed?: SeedData) {
  // A development server reloads the page through these sockets when a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  if (seed) await writeStorageEntries(page, createStorageEntries(seed));
  await page.goto(path);
  await page
    .getByRole('heading', { level: 1 })
    .and(page.locator(SCREEN_TITLE_SELECTOR))
    .first()
    .waitFor();
}

/** Unlike `page.goBack`, does not wait for a navigation, which the app may cancel. */
export async function pressBrowserBack(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', {
    entryId: entries[currentIndex - 1]?.id ?? 0,
  });
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger down at `start`, as real touch input, and returns the rest of the gesture. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  let position = start;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  return {
    async moveTo(end: Point, stepCount = 12) {
      for (let step = 1; step <= stepCount; step++) {
        const fraction = step / stepCount;
        const point = {
          x: position.x + (end.x - position.x) * fraction,
          y: position.y + (end.y - position.y) * fraction,
        };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
        await page.waitForTimeout(20);
      }
      position = end;
    },
    release: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
}

/** Presses `button` and gives `file` to the picker that it opens. */
export async function chooseFile(
  page: Page,
  button: Locator,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(file);
}
