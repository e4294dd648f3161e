import type { Page } from '@playwright/test';

/** Opens the Settings tab and presses the row whose title starts with `rowTitle`. */
export async function openSettingsRow(page: Page, rowTitle: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: new RegExp(`^${rowTitle}`) }).click();
}
