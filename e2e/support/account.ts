import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { openTab, pressButton } from './controls';

export function createEmail(): string {
  return `sam.${randomUUID().slice(0, 6)}@example.com`;
}

export async function openAccount(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Account/);
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Send code');
}

export async function enterLatestCode(page: Page, email: string): Promise<void> {
  const codeInput = page.getByLabel('6-digit code');
  await codeInput.waitFor();
  const response = await page.request.get(`${API_URL}/dev/latest-code`, { params: { email } });
  await codeInput.fill(((await response.json()) as { code: string }).code);
}

/** Starts on the Account screen. */
export async function signIn(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await enterLatestCode(page, email);
}

export async function waitUntilSynced(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Backup is up to date' })).toBeVisible({
    timeout: 60_000,
  });
}
