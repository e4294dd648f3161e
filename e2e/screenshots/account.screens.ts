import type { Page } from '@playwright/test';

import {
  createEmail,
  enterLatestCode,
  openAccount,
  requestCode,
  signIn,
  waitUntilSynced,
} from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openApp, type AppOptions } from '../support/openApp';

const SYNC_URL = '**/sync*';
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Expose-Headers': '*' };

async function captureState(
  page: Page,
  name: string,
  expectedText: string | RegExp,
): Promise<void> {
  // Settings stays mounted below the Account screen and repeats its status.
  const visibleText = page.getByText(expectedText).filter({ visible: true });
  await expect(visibleText).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, `account-${name}`);
}

async function openAccountWith(page: Page, options: AppOptions): Promise<void> {
  await openApp(page, options);
  await openAccount(page);
}

async function backUp(page: Page, email: string, options: AppOptions): Promise<void> {
  await openAccountWith(page, options);
  await signIn(page, email);
  await waitUntilSynced(page);
}

test('no server and offline', async ({ page }) => {
  await openAccountWith(page, { sample: 'onboarded', apiUrl: 'none' });
  await captureState(page, 'no-server', 'Cloud backup isn’t set up');
  await openAccountWith(page, { offline: true });
  await captureState(page, 'email-offline', 'You’re offline');
});

test('sign-in', async ({ page }) => {
  const email = createEmail();
  await openAccountWith(page, { sample: 'week1' });
  await captureState(page, 'email', 'Keep your diary safe');

  const headers = { ...CORS_HEADERS, 'Retry-After': '1500' };
  await page.route('**/auth/request', (route) => route.fulfill({ status: 429, headers }), {
    times: 1,
  });
  await requestCode(page, email);
  await captureState(page, 'rate-limited', 'Too many tries');

  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill('482');
  await captureState(page, 'code', 'Check your email');
  await page.getByLabel('6-digit code').fill('482913');
  await captureState(page, 'wrong-code', 'That code is wrong');

  await enterLatestCode(page, email);
  await captureState(page, 'synced', 'Backup is up to date');

  await page.route(SYNC_URL, () => undefined);
  await pressButton(page, 'Sync now');
  await captureState(page, 'syncing', 'Syncing…');
});

test('sync failures', async ({ page }) => {
  await openAccountWith(page, { sample: 'week1', store: 'pro' });
  await page.route(SYNC_URL, (route) => route.abort());
  await signIn(page, createEmail());
  await captureState(page, 'unavailable', 'Sync unavailable');

  await page.route(SYNC_URL, async (route) => {
    const body = route.request().postDataJSON() as { records: { type: string }[] } | null;
    if (body?.records[0]?.type !== 'weighIn') return route.continue();
    const results = body.records.map((_, index) => ({
      status: index === 0 ? 'invalid' : 'applied',
    }));
    return route.fulfill({ json: { results }, headers: CORS_HEADERS });
  });
  await pressButton(page, 'Sync now');
  await captureState(page, 'rejected', 'Backup is incomplete');

  await openAccountWith(page, { offline: true });
  await captureState(page, 'offline', 'You’re offline');

  await page.route(SYNC_URL, (route) => route.fulfill({ status: 401, headers: CORS_HEADERS }));
  await openAccountWith(page, {});
  await captureState(page, 'session-expired', 'You’ve been signed out');
});

test('deleting', async ({ page }) => {
  await backUp(page, createEmail(), { sample: 'week1' });
  await pressButton(page, 'Delete cloud data');
  await captureState(page, 'delete-cloud-data', 'Delete your cloud data?');
  await pressButton(page, 'Delete backup');
  await page.getByRole('heading', { name: 'Backup is paused' }).scrollIntoViewIfNeeded();
  await captureState(page, 'paused', /^Your cloud data was deleted/);

  await pressButton(page, 'Resume backup');
  await waitUntilSynced(page);
  await pressButton(page, 'Delete account');
  await captureState(page, 'delete-account', 'Delete your account?');
  await pressButton(page, 'Delete my account');
  await expect(page.getByText('Keep your diary safe')).toBeVisible();
});

test('choices', async ({ page, openDevice }) => {
  const email = createEmail();
  await backUp(await openDevice(), email, { sample: 'week1' });
  await backUp(page, createEmail(), { sample: 'extremes' });
  await pressButton(page, 'Sign out');
  await signIn(page, email);
  await page.getByRole('radio', { name: /Merge/ }).click();
  await captureState(page, 'other-owner', 'This phone has another diary');

  await pressButton(page, 'Continue');
  await captureState(page, 'choose-targets', 'Which targets do you want to keep?');
});

test('before onboarding', async ({ page, openDevice }) => {
  const email = createEmail();
  await backUp(await openDevice(), email, { sample: 'weeks12', store: 'pro' });
  await openApp(page, { sample: 'fresh' });
  await pressButton(page, 'I already have an account');
  await captureState(page, 'welcome-back', 'Welcome back');
  await signIn(page, createEmail());
  await captureState(page, 'empty', 'No diary to restore yet');

  await pressButton(page, 'Sign out');
  // The second page is left unanswered, which keeps the progress on screen.
  await page.route('**/sync?since=*', () => undefined);
  await signIn(page, email);
  await captureState(page, 'restoring', 'Restoring your diary');
});
