import type { Page } from '@playwright/test';

import { createEmail, signIn } from './support/account';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { openSettingsRow } from './support/settings';

async function pressEstimateAsFreeUser(page: Page): Promise<void> {
  await openApp(page, { sample: 'onboarded', store: 'free' });
  await pressButton(page, 'Add to Lunch');
  await pressButton(page, /^Estimate with AI/);
}

test('acceptance 9: Estimate with AI shows the Paywall to a free user', async ({ page }) => {
  await pressEstimateAsFreeUser(page);

  await expect(page.getByRole('heading', { name: 'Trendplate Pro' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Yearly.*29\.99/ })).toBeChecked();
});

test('a purchase continues to the estimate that needed Pro', async ({ page }) => {
  await pressEstimateAsFreeUser(page);

  await pressButton(page, 'Subscribe');

  await expect(page.getByRole('heading', { name: 'Estimate with AI' })).toBeVisible();
});

test('Pro lasts offline until its expiry date', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  await openSettingsRow(page, 'Trendplate Pro');
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await pressButton(page, 'Subscribe');
  await expect(page.getByText('Pro is unlocked')).toBeVisible();

  await openApp(page, { offline: true, now: '2027-02-13T08:30' });
  await openSettingsRow(page, 'Trendplate Pro');
  await expect(page.getByText('You have Pro')).toBeVisible();

  await openApp(page, { offline: true, now: '2027-02-15T08:30' });
  await openSettingsRow(page, 'Trendplate Pro');
  await expect(page.getByText('Your Pro ended on 14 Feb 2027')).toBeVisible();
});

test('without a store, the Paywall leads to sign-in and then to the account check', async ({
  page,
}) => {
  const email = createEmail();
  await openApp(page, { sample: 'onboarded', store: 'unavailable' });
  await openSettingsRow(page, 'Trendplate Pro');

  await pressButton(page, 'Sign in');
  await signIn(page, email);
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Check my account' })).toBeVisible();
  await pressButton(page, 'Close');
  await expect(page.getByRole('button', { name: /^Account/ })).toContainText(email);
});
