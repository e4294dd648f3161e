import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';
import { openSettingsRow } from '../support/settings';

test('settings and information pages', async ({ page }) => {
  await openApp(page, { sample: 'onboarded', store: 'pro' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'settings');

  const pages = { Privacy: 'privacy', 'Health note': 'health', Terms: 'terms', About: 'about' };
  for (const [title, name] of Object.entries(pages)) {
    await openSettingsRow(page, title);
    await captureScreen(page, `settings-${name}`);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});

test('targets with a history', async ({ page }) => {
  await openApp(page, { sample: 'weeks12' });
  await openSettingsRow(page, 'Targets');
  await page.getByRole('button', { name: 'Change targets' }).click();
  await page.getByRole('radio', { name: 'Suggested' }).click();
  await captureScreen(page, 'targets-editor-suggested');
  await page.getByRole('button', { name: 'Save targets' }).click();
  await page.getByRole('button', { name: 'Change targets' }).click();

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Protein', { exact: true }).fill('');
  await page.getByRole('button', { name: 'Save targets' }).click();
  await captureScreen(page, 'targets-editor-error');

  await page.getByLabel('Protein', { exact: true }).fill('150');
  await page.getByRole('button', { name: 'Save targets' }).click();
  await expect(page.getByText(/replaced that day/)).toBeVisible();
  await captureScreen(page, 'targets-history');
});

test('first targets and the profile', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  await openSettingsRow(page, 'Targets');
  await expect(page.getByText('History')).toBeVisible();
  await captureScreen(page, 'targets-first');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await openSettingsRow(page, 'Profile and goal');
  await page.getByRole('radio', { name: /Lose weight/ }).click();
  await captureScreen(page, 'profile');

  await page.getByRole('radio', { name: /Very active/ }).click();
  await captureScreen(page, 'profile-activity');

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Review your targets?')).toBeVisible();
  await captureScreen(page, 'profile-review');
});
