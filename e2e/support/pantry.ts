import type { Page } from '@playwright/test';

import { openTab, pressButton } from './controls';
import { scanCode } from './foods';

export async function openPantry(page: Page): Promise<void> {
  await openTab(page, 'Recipes');
  await pressButton(page, /^Pantry/);
}

export async function openCompare(page: Page): Promise<void> {
  await openTab(page, 'Recipes');
  await pressButton(page, /^Compare/);
}

/** Starts on the Pantry screen, or on Compare before a food is chosen. */
export async function scanProduct(page: Page, barcode: string): Promise<void> {
  await pressButton(page, 'Scan a product');
  await scanCode(page, barcode);
}

/** Starts on the food picker. */
export async function pickFood(page: Page, query: string, name: RegExp): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search foods' }).fill(query);
  await page.getByRole('button', { name }).first().click();
}
