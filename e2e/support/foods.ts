import type { Page } from '@playwright/test';

export async function openScanner(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
}

export async function scanCode(page: Page, code: string): Promise<void> {
  const input = page.getByLabel('Simulated code');
  await input.fill(code);
  await input.press('Enter');
}

export async function openMyFoods(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Recipes' }).click();
  await page.getByRole('button', { name: 'My Foods' }).click();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}
