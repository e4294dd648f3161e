import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';
import { openSettingsRow } from '../support/settings';

const STATES = [
  { name: 'products', options: { store: 'free' }, text: 'Yearly' },
  { name: 'pro', options: { store: 'pro' }, text: 'You have Pro' },
  { name: 'lapsed', options: { store: 'expired' }, text: 'Your Pro ended' },
  { name: 'offline', options: { offline: true }, text: 'to subscribe or restore' },
  { name: 'unavailable', options: { store: 'unavailable' }, text: 'The store is unavailable' },
] as const;

for (const { name, options, text } of STATES) {
  test(name, async ({ page }) => {
    await openApp(page, { sample: 'onboarded', ...options });
    await openSettingsRow(page, 'Trendplate Pro');
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `paywall-${name}`);
  });
}

const FAILURES = [
  { name: 'cancelled', store: 'cancel', button: 'Subscribe', text: 'Purchase cancelled' },
  { name: 'refused', store: 'refuse', button: 'Subscribe', text: 'The store declined' },
  { name: 'nothing-to-restore', store: 'free', button: 'Restore', text: 'No active subscription' },
] as const;

for (const { name, store, button, text } of FAILURES) {
  test(name, async ({ page }) => {
    await openApp(page, { sample: 'onboarded', store });
    await openSettingsRow(page, 'Trendplate Pro');
    await pressButton(page, button);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `paywall-${name}`);
  });
}
