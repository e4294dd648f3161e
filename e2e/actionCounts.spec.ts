import { SAMPLE_BARCODES } from '../dev/standIns/sampleProducts';
import { getMeal, getSheet, getSummary } from './support/diary';
import { expect, test } from './support/fixtures';
import { scanCode } from './support/foods';
import { openApp } from './support/openApp';

/** A tap is one action, and so is filling one field, which must already have the focus. */
function createActionCounter(page) {
  let actionCount = 0;
  return {
    async tapButton(locator) {
      actionCount += 1;
      await locator.click();
    },
    async fillField(locator, text) {
      actionCount += 1;
      await expect(locator).toBeFocused();
      await locator.fill(text);
    },
    async expectAtMost(maxActionCount) {
      await expect(getSheet(page)).toBeHidden();
      await expect(getSummary(page)).toBeVisible();
      console.log(`${test.info().title}: ${actionCount} actions (at most ${maxActionCount})`);
      expect(actionCount).toBeLessThanOrEqual(maxActionCount);
    },
  };
}

test('search and log two new foods with amounts', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  const { tapButton, fillField, expectAtMost } = createActionCounter(page);
  await tapButton(page.getByRole('button', { name: 'Search foods' }));
  await fillField(page.getByRole('searchbox'), '150g greek yoghurt, 2 eggs');
  await tapButton(page.getByRole('button', { name: 'Add 2 foods' }));

  await expectAtMost(4);
  await expect(getMeal(page, 'Breakfast')).toContainText(/Greek yoghurt.*150 g.*Egg.*2 /);
});

test('log two foods eaten before', async ({ page }) => {
  await openApp(page, { sample: 'week1' });
  const { tapButton, expectAtMost } = createActionCounter(page);
  const addButtons = getSheet(page).getByRole('button', { name: /^Add (?!to )/ });
  await tapButton(page.getByRole('button', { name: 'Add to Snacks' }));
  await tapButton(addButtons.nth(1));
  await tapButton(addButtons.nth(0));
  await expect(page.getByText('2 foods added')).toBeVisible();
  await tapButton(page.getByRole('button', { name: 'Done' }));

  await expectAtMost(4);
  await expect(getMeal(page, 'Snacks').getByText(/^\d+P$/)).toHaveCount(2);
});

test('scan and log with a new amount', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  const { tapButton, fillField, expectAtMost } = createActionCounter(page);
  await tapButton(page.getByRole('button', { name: 'Scan' }));
  // The camera reads the code by itself.
  await scanCode(page, SAMPLE_BARCODES.greekYoghurt);
  await fillField(page.getByLabel('Amount'), '2');
  await tapButton(getSheet(page).getByRole('button', { name: 'Add to Breakfast' }));

  await expectAtMost(3);
  await expect(getMeal(page, 'Breakfast')).toContainText('2 servings');
});

test('quick add calories', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  const { tapButton, fillField, expectAtMost } = createActionCounter(page);
  await tapButton(page.getByRole('button', { name: 'Quick add' }));
  await fillField(page.getByLabel('Calories'), '350');
  await tapButton(getSheet(page).getByRole('button', { name: 'Add to Breakfast' }));

  await expectAtMost(3);
  await expect(getSummary(page)).toHaveAccessibleName(/^350 of/);
});

test('repeat yesterday’s meal', async ({ page }) => {
  await openApp(page, { sample: 'flat21' });
  const { tapButton, expectAtMost } = createActionCounter(page);
  await tapButton(page.getByRole('button', { name: /^Same as yesterday/ }).first());

  await expectAtMost(1);
  await expect(getSummary(page)).toHaveAccessibleName(/^[1-9]/);
});
