import type { Locator, Page } from '@playwright/test';

import { getCenter, startTouch } from './appDriver';

/** A sortable list accepts a drag only after it has measured and positioned its items. */
const LIST_LAYOUT_DELAY_MS = 500;
const DRAG_ACTIVATION_DELAY_MS = 150;

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getBulletTexts(page: Page): Promise<string[]> {
  return page
    .getByRole('textbox', { name: /^Bullet \d+$/ })
    .evaluateAll((inputs) => inputs.map((input) => (input as HTMLTextAreaElement).value));
}

/** Drags the handle at `sourceIndex` to the one at `targetIndex` with real touch input. */
export async function dragHandle(
  page: Page,
  itemKind: string,
  sourceIndex: number,
  targetIndex: number,
) {
  const handles = page.getByTestId(`${itemKind}-drag-handle`).filter({ visible: true });
  await page.waitForTimeout(LIST_LAYOUT_DELAY_MS);
  const target = await getCenter(handles.nth(targetIndex));
  const touch = await startTouch(page, await getCenter(handles.nth(sourceIndex)));
  await page.waitForTimeout(DRAG_ACTIVATION_DELAY_MS);
  await touch.moveTo(target);
  await touch.release();
}

/** Makes every later IndexedDB write fail as it does when the disk is full. */
export async function refuseStorageWrites(page: Page) {
  await page.evaluate(`void (IDBObjectStore.prototype.put = () => {
    throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
  })`);
}
