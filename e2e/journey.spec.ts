import type { Page } from '@playwright/test';

import { createEmail, openAccount, signIn, waitUntilSynced } from './support/account';
import { completeOnboarding } from './support/completeOnboarding';
import { openTab, pressButton } from './support/controls';
import { getSheet, getSummary } from './support/diary';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { addWeighIn } from './support/weight';

const JOURNEY_TIMEOUT_MS = 300_000;

async function selectDevOption(page: Page, option: string): Promise<void> {
  await pressButton(page, 'Developer panel');
  await pressButton(page, option);
  await pressButton(page, 'Close developer panel');
}

async function repeatBreakfastOnNextDay(page: Page): Promise<void> {
  await selectDevOption(page, 'Clock: +1 day');
  await expect(getSummary(page)).toHaveAccessibleName(/^0 of/);
  await pressButton(page, /^Same as yesterday/);
  await expect(getSummary(page)).toHaveAccessibleName(/^2,000 of/);
}

test('a new user goes from onboarding through Pro and its expiry to a second phone', async ({
  page,
  openDevice,
}) => {
  test.setTimeout(JOURNEY_TIMEOUT_MS);

  await test.step('log 2,000 kcal a day at a steady 80 kg, from 6 to 19 January', async () => {
    await openApp(page, { sample: 'fresh', now: '2027-01-06T08:30', panel: 'visible' });
    await completeOnboarding(page);
    await pressButton(page, 'Quick add');
    await page.getByLabel('Calories').fill('2000');
    await getSheet(page).getByRole('button', { name: 'Add to Breakfast' }).click();
    await expect(getSummary(page)).toHaveAccessibleName(/^2,000 of 2,040/);
    for (let dayIndex = 1; dayIndex < 14; dayIndex += 1) {
      await repeatBreakfastOnNextDay(page);
      if (dayIndex % 2 > 0) continue;
      await openTab(page, 'Weight');
      await addWeighIn(page, '80');
      await openTab(page, 'Today');
    }
    await openTab(page, 'Coach');
    await expect(page.getByText('Today’s food counts from tomorrow morning.')).toBeVisible();
  });

  await test.step('buy Pro to accept the first suggestion', async () => {
    await selectDevOption(page, 'Clock: +1 day');
    await pressButton(page, 'Accept, Pro feature');
    await pressButton(page, 'Subscribe');
    await expect(page.getByText(/^Your target is 1,560\skcal a day/)).toBeVisible();
  });

  await test.step('weigh in offline a week later, after Pro has expired', async () => {
    await selectDevOption(page, 'Store: expired');
    await selectDevOption(page, 'Clock: +1 week');
    // The entitlement is checked when the day changes. Offline, the cached one would still hold.
    await openTab(page, 'Settings');
    await expect(page.getByText(/^Ended on/)).toBeVisible();
    await selectDevOption(page, 'Network: offline');
    await openTab(page, 'Weight');
    // The trend falls by 0.3 kg in 21 days, which adds 110 kcal to the estimate.
    await addWeighIn(page, '77');
    await openTab(page, 'Coach');
    await expect(page.getByText('2,110', { exact: true })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Accept, Pro feature' })).toBeVisible();
  });

  await test.step('continue on a second phone', async () => {
    const email = createEmail();
    await selectDevOption(page, 'Network: online');
    await openAccount(page);
    await signIn(page, email);
    await waitUntilSynced(page);

    const secondPage = await openDevice();
    await openApp(secondPage, { sample: 'fresh', now: '2027-01-27T12:00' });
    await pressButton(secondPage, 'I already have an account');
    await signIn(secondPage, email);
    await expect(getSummary(secondPage)).toHaveAccessibleName(/^0 of 1,560/);
    await openTab(secondPage, 'Coach');
    await expect(secondPage.getByText('2,110', { exact: true })).toBeVisible();
    await expect(secondPage.getByText('New targets suggested')).toBeVisible();
  });
});
