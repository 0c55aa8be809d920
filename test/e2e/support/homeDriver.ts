import { expect, type Page } from '@playwright/test';

export async function renameResume(page: Page, title: string, newTitle: string) {
  await page.getByRole('button', { name: `More options for ${title}` }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Title' }).fill(newTitle);
  await page.keyboard.press('Enter');
}
