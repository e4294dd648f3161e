import { openTab, pressButton } from './support/controls';
import { getSummary } from './support/diary';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { openSettingsRow } from './support/settings';

test('Thursday keeps the old target after a change on Friday', async ({ page }) => {
  await openApp(page, { sample: 'week1', now: '2027-01-15T09:00' });
  await openSettingsRow(page, 'Targets');
  await pressButton(page, 'Change targets');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Calories a day').fill('1850');
  await pressButton(page, 'Save targets');
  await expect(page.getByText(/to 14 Jan 2027/)).toBeVisible();
  await pressButton(page, 'Back');

  await openTab(page, 'Today');
  await expect(getSummary(page)).toHaveAccessibleName(/of 1,850 kcal/);
  await page.getByRole('tab', { name: /Thursday,? 14 January/ }).click();
  await expect(getSummary(page)).toHaveAccessibleName(/of 2,100 kcal/);
});

test('the theme survives a restart', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  await openApp(page);

  await expect(page.getByText('Nothing logged yet')).toHaveCSS('color', 'rgb(242, 245, 250)');
});
