import type { Page } from '@playwright/test';

import { pressButton } from './controls';

/** Starts on the Weight tab. `date` is an earlier date of the current month. */
export async function addWeighIn(page: Page, weight: string, date?: string): Promise<void> {
  await pressButton(page, 'Add weigh-in');
  await page.getByRole('textbox', { name: 'Weight' }).fill(weight);
  if (date) {
    await pressButton(page, 'Date: Today');
    await pressButton(page, date);
  }
  await pressButton(page, 'Save');
}
