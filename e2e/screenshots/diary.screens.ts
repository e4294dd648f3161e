import { captureScreen } from '../support/captureScreen';
import { openTab, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openApp } from '../support/openApp';

test('Today', async ({ page }) => {
  await openApp(page, { sample: 'weeks12' });
  await expect(page.getByText('Overnight oats')).toBeVisible();
  await captureScreen(page, 'today');

  await pressButton(page, 'Day options');
  await captureScreen(page, 'today-day-menu');
  await pressButton(page, 'Day details');
  await captureScreen(page, 'day-details');
  await pressButton(page, 'Back');

  await pressButton(page, 'Lunch options');
  await captureScreen(page, 'today-meal-menu');
  await pressButton(page, 'Delete all');
  await captureScreen(page, 'today-undo');

  await page.getByRole('tab', { name: /15 January/ }).click();
  await captureScreen(page, 'today-tomorrow');
  await pressButton(page, /open calendar/);
  await captureScreen(page, 'today-calendar');
});

test('Add Food', async ({ page }) => {
  await openApp(page, { sample: 'weeks12' });
  await pressButton(page, 'Add to Breakfast');
  const sheet = page.getByRole('dialog', { name: 'Add food' });
  await sheet
    .getByRole('button', { name: /^Add (?!to )/ })
    .first()
    .click();
  await expect(sheet.getByText('1 food added')).toBeVisible();
  // A click that is retried while the sheet opens scrolls its row to the top of the list.
  await sheet.getByText('Usual at breakfast').scrollIntoViewIfNeeded();
  await captureScreen(page, 'add-food');

  await sheet.getByRole('tab', { name: 'Pantry' }).click();
  await captureScreen(page, 'add-food-pantry-locked');

  await sheet.getByRole('searchbox').fill('banana');
  await captureScreen(page, 'add-food-search');
  await sheet
    .getByRole('button', { name: /^Banana/ })
    .first()
    .click();
  await captureScreen(page, 'quantity');
  await sheet.getByLabel('Amount').fill('0');
  await sheet.getByRole('button', { name: 'Add to Breakfast' }).click();
  await captureScreen(page, 'quantity-error');
  await sheet.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'discard-changes');
  await pressButton(page, 'Discard');

  await sheet.getByRole('searchbox').fill('2 eggs, 150g greek yoghurt, zzyzx');
  await captureScreen(page, 'add-food-meal-text');
});

test('an empty diary', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  await captureScreen(page, 'today-empty');
  await pressButton(page, 'Add');
  await captureScreen(page, 'add-food-empty');
  await page.getByRole('dialog').getByRole('button', { name: 'Quick add' }).click();
  await page.getByLabel('Calories').fill('350');
  await captureScreen(page, 'quick-add');
});

test('long names and large numbers', async ({ page }) => {
  await openApp(page, { sample: 'extremes', store: 'pro' });
  await captureScreen(page, 'today-extremes');
  await page.getByRole('group', { name: 'Breakfast' }).getByRole('button').nth(2).click();
  await captureScreen(page, 'edit-entry-extremes');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add to Breakfast');
  await captureScreen(page, 'add-food-extremes');
  await openTab(page, 'Pantry');
  await captureScreen(page, 'add-food-pantry-extremes');
});
