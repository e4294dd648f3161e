import type { Page } from '@playwright/test';

import { openTab, pressButton } from './controls';

export async function openScanner(page: Page): Promise<void> {
  await pressButton(page, 'Scan');
}

export async function scanCode(page: Page, code: string): Promise<void> {
  const input = page.getByLabel('Simulated code');
  await input.fill(code);
  await input.press('Enter');
}

export async function openMyFoods(page: Page): Promise<void> {
  await openTab(page, 'Recipes');
  await pressButton(page, /^My Foods/);
}
