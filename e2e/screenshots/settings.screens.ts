import { captureScreen } from '../support/captureScreen';
import { openTab, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';
import { openSettingsRow } from '../support/settings';

test('settings and information pages', async ({ page }) => {
  await openApp(page, { sample: 'onboarded', store: 'pro' });
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');

  const pages = { Privacy: 'privacy', 'Health note': 'health', Terms: 'terms', About: 'about' };
  for (const [title, name] of Object.entries(pages)) {
    await openSettingsRow(page, title);
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, 'Back');
  }
});

test('targets with a history', async ({ page }) => {
  await openApp(page, { sample: 'weeks12' });
  await openSettingsRow(page, 'Targets');
  await pressButton(page, 'Change targets');
  await page.getByRole('radio', { name: 'Suggested' }).click();
  await captureScreen(page, 'targets-editor-suggested');
  await pressButton(page, 'Save targets');
  await pressButton(page, 'Change targets');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Protein', { exact: true }).fill('');
  await pressButton(page, 'Save targets');
  await captureScreen(page, 'targets-editor-error');

  await page.getByLabel('Protein', { exact: true }).fill('150');
  await pressButton(page, 'Save targets');
  await expect(page.getByText(/replaced that day/)).toBeVisible();
  await captureScreen(page, 'targets-history');
});

test('first targets and the profile', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  await openSettingsRow(page, 'Targets');
  await expect(page.getByText('History')).toBeVisible();
  await captureScreen(page, 'targets-first');
  await pressButton(page, 'Back');

  await openSettingsRow(page, 'Profile and goal');
  await page.getByRole('radio', { name: /Lose weight/ }).click();
  await captureScreen(page, 'profile');

  await page.getByRole('radio', { name: /Very active/ }).click();
  await captureScreen(page, 'profile-activity');

  await pressButton(page, 'Save');
  await expect(page.getByText('Review your targets?')).toBeVisible();
  await captureScreen(page, 'profile-review');
});
