import type { FrameLocator, Page } from '@playwright/test';

export function getPreviewFrame(page: Page): FrameLocator {
  return page.getByTitle('Resume preview').filter({ visible: true }).contentFrame();
}

export async function waitForPreview(page: Page): Promise<void> {
  await page
    .getByText(/ · \d+ pages?$/)
    .filter({ visible: true })
    .waitFor();
}
