import type { Page } from '@playwright/test';

import { createEmail, openAccount, signIn, waitUntilSynced } from './support/account';
import { openTab, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { addWeighIn } from './support/weight';

async function backUpSample(page: Page, email: string): Promise<void> {
  await openApp(page, { sample: 'week1' });
  await openAccount(page);
  await signIn(page, email);
  await waitUntilSynced(page);
}

async function signInBeforeOnboarding(page: Page, email: string): Promise<void> {
  await openApp(page, { sample: 'fresh' });
  await pressButton(page, 'I already have an account');
  await signIn(page, email);
}

test('acceptance 12: three weigh-ins from device A appear on device B after sync', async ({
  page,
  openDevice,
}) => {
  const email = createEmail();
  await openApp(page, { sample: 'onboarded' });
  await openTab(page, 'Weight');
  await addWeighIn(page, '81.4', '2027-01-12');
  await addWeighIn(page, '81.1', '2027-01-13');
  await addWeighIn(page, '80.8');
  await openAccount(page);
  await signIn(page, email);
  await waitUntilSynced(page);

  const secondPage = await openDevice();
  await signInBeforeOnboarding(secondPage, email);
  await openTab(secondPage, 'Weight');

  for (const name of [/Tue,? 12 Jan.*81\.4 kg/, /Yesterday.*81\.1 kg/, /Today.*80\.8 kg/]) {
    await expect(secondPage.getByRole('button', { name })).toBeVisible();
  }
});

test('an empty account continues with onboarding', async ({ page }) => {
  await signInBeforeOnboarding(page, createEmail());

  await pressButton(page, 'Set up my diary');

  await expect(page.getByRole('button', { name: 'I already have an account' })).toBeVisible();
});

test('the session survives a restart', async ({ page }) => {
  await backUpSample(page, createEmail());

  await openApp(page);
  await openAccount(page);

  await waitUntilSynced(page);
});

test("replacing another account's diary shows the restore and ends on Today", async ({
  page,
  openDevice,
}) => {
  const email = createEmail();
  await backUpSample(await openDevice(), email);
  await openApp(page, { sample: 'onboarded' });
  await openAccount(page);
  await signIn(page, createEmail());
  await waitUntilSynced(page);
  await pressButton(page, 'Sign out');
  await signIn(page, email);
  await page.route('**/sync*', (route) => route.abort());

  await page.getByRole('radio', { name: /Replace/ }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Replace');
  await expect(page.getByRole('heading', { name: 'Sync unavailable' })).toBeVisible();
  await page.unrouteAll();

  await expect(page.getByText('Overnight oats')).toBeVisible({ timeout: 30_000 });
});

test('an unanswered choice of targets is asked again after a restart', async ({
  page,
  openDevice,
}) => {
  const email = createEmail();
  await backUpSample(await openDevice(), email);
  await openApp(page, { sample: 'extremes' });
  await openAccount(page);
  await signIn(page, email);
  await page.getByRole('radio', { name: /From your backup/ }).waitFor();

  await openApp(page);
  await pressButton(page, 'Keep these targets');

  await waitUntilSynced(page);
});
