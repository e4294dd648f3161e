import type { Page } from '@playwright/test';

import { encodeSharePayload, type SharedContent } from '../../src/domain/sharePayload';
import { openTab, pressButton } from './controls';
import { openScanner, scanCode } from './foods';

export async function openRecipe(page: Page, name: string): Promise<void> {
  await openTab(page, 'Recipes');
  await pressButton(page, new RegExp(`^${name}`));
}

export async function openEstimate(page: Page): Promise<void> {
  await pressButton(page, 'Add to Dinner');
  await pressButton(page, 'Estimate with AI');
}

/** Returns the pixels of the whole screen, as another phone's camera would see it. */
export async function captureQrCode(page: Page): Promise<Buffer> {
  await page.getByRole('img', { name: /^QR code/ }).waitFor();
  return page.screenshot();
}

export async function scanImage(page: Page, buffer: Buffer): Promise<void> {
  await openScanner(page);
  await page
    .getByLabel('Simulated image')
    .setInputFiles({ name: 'code.png', mimeType: 'image/png', buffer });
}

export async function scanContent(page: Page, content: SharedContent): Promise<void> {
  const payload = encodeSharePayload(content);
  if (payload.status !== 'ok') throw new Error(`encodeSharePayload returned ${payload.status}`);
  await openScanner(page);
  await scanCode(page, payload.text);
}
