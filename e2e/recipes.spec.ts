import type { Page } from '@playwright/test';

import { buildAccentedRecipe, buildRecipeNearSizeLimit } from '../__tests__/support/sharedRecipes';
import { SAMPLE_BARCODES } from '../dev/standIns/sampleProducts';
import { fillFields, openTab, pressButton } from './support/controls';
import { getSheet } from './support/diary';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { openPantry, scanProduct } from './support/pantry';
import { captureQrCode, openEstimate, openRecipe, scanContent, scanImage } from './support/recipes';
import { swipeLeft } from './support/swipeLeft';

const getTotals = (page: Page) => page.getByRole('group', { name: 'Per serving' });

function listIngredientTexts(page: Page): Promise<string[]> {
  return page
    .getByText(/^[\d,.]+.g · [\d,]+.kcal$/)
    .filter({ visible: true })
    .allInnerTexts();
}

test('acceptance 10: a described meal becomes an editable recipe with the Estimate badge', async ({
  page,
}) => {
  await openApp(page, { sample: 'onboarded', store: 'pro' });
  await openEstimate(page);
  await fillFields(page, { 'What did you eat?': 'chicken burrito with rice and guacamole' });
  await pressButton(page, 'Estimate');
  await pressButton(page, 'Send');
  await expect(getTotals(page)).toContainText('840');

  await pressButton(page, /^Guacamole/);
  await fillFields(page, { Amount: '100' });
  await pressButton(page, 'Done');
  await expect(getTotals(page)).toContainText('918');

  await pressButton(page, 'Save recipe');
  await pressButton(page, 'Log it');
  const sheet = getSheet(page);
  await sheet.getByRole('button', { name: 'Add to Dinner' }).click();
  const burrito = page.getByRole('button', { name: /^Chicken burrito with rice and guacamole/ });
  await expect(burrito).toContainText(/Estimate.*918/);

  await openTab(page, 'Recipes');
  await expect(burrito).toContainText(/Estimate.*918.kcal a serving/);
});

test('acceptance 11: a recipe’s QR code imports it on a second device', async ({
  page,
  openDevice,
}) => {
  await openApp(page, { sample: 'week1' });
  await openRecipe(page, 'Beef chilli');
  const expectedTotals = await getTotals(page).innerText();
  const expectedIngredients = await listIngredientTexts(page);
  await pressButton(page, 'Share by QR');
  const image = await captureQrCode(page);

  const secondPage = await openDevice();
  await openApp(secondPage, { sample: 'onboarded' });
  await scanImage(secondPage, image);
  await expect(secondPage.getByRole('heading', { name: 'Beef chilli' })).toBeVisible();
  expect(await getTotals(secondPage).innerText()).toBe(expectedTotals);
  expect(expectedIngredients).toHaveLength(4);
  expect(await listIngredientTexts(secondPage)).toEqual(expectedIngredients);

  await pressButton(secondPage, 'Save');
  await openRecipe(secondPage, 'Beef chilli');
  await expect(secondPage.getByRole('textbox', { name: /Cooked weight/ })).toHaveValue('1600');
  expect(await getTotals(secondPage).innerText()).toBe(expectedTotals);
});

test('an imported ingredient can be corrected and swapped', async ({ page }) => {
  const yoghurt = { name: 'Greek yoghurt', grams: 200, kcal: 240, protein: 9, carbs: 10, fat: 18 };
  const recipe = {
    name: 'Tzatziki',
    servings: 1,
    cookedGrams: null,
    isEstimate: false,
    ingredients: [{ ...yoghurt, foodId: null }],
  };
  await openApp(page, { sample: 'onboarded', store: 'pro' });
  await scanContent(page, { type: 'recipe', recipe });
  await pressButton(page, 'Save');
  await openRecipe(page, 'Tzatziki');

  await pressButton(page, /^Greek yoghurt/);
  await fillFields(page, { Name: 'Thick yoghurt', Calories: '250', Amount: '400' });
  await pressButton(page, 'Done');
  await expect(getTotals(page)).toContainText('500');

  await pressButton(page, 'Swap Thick yoghurt');
  await page.getByRole('radio', { name: /Strained yoghurt 0%/ }).click();
  await pressButton(page, 'Use in recipe');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Tzatziki.*220.kcal/ })).toBeVisible();
});

for (const [title, recipe] of [
  ['20 ingredients with accented names', buildAccentedRecipe()],
  ['the densest code', buildRecipeNearSizeLimit()],
] as const) {
  test(`a second device reads ${title} from a screen in dark mode`, async ({
    page,
    openDevice,
  }) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await openApp(page, { sample: 'onboarded' });
    await scanContent(page, { type: 'recipe', recipe });
    await pressButton(page, 'Save');
    await openRecipe(page, recipe.name);
    await pressButton(page, 'Share by QR');
    const image = await captureQrCode(page);

    const secondPage = await openDevice();
    await openApp(secondPage, { sample: 'onboarded' });
    await scanImage(secondPage, image);
    await pressButton(secondPage, 'Save');
    await openRecipe(secondPage, recipe.name);

    await expect(secondPage.getByRole('button', { name: /g · / })).toContainText(
      recipe.ingredients.map(({ name }) => name),
    );
  });
}

test('a pantry item’s QR code imports it on a second device', async ({ page, openDevice }) => {
  await openApp(page, { sample: 'onboarded', store: 'pro' });
  await openPantry(page);
  await scanProduct(page, SAMPLE_BARCODES.oatDrink);
  await pressButton(page, 'Save');
  await pressButton(page, /^Oat drink/);
  await pressButton(page, 'Share by QR');
  const image = await captureQrCode(page);

  const secondPage = await openDevice();
  await openApp(secondPage, { sample: 'onboarded', store: 'pro' });
  await scanImage(secondPage, image);
  await pressButton(secondPage, 'Save');
  await scanImage(secondPage, image);
  await pressButton(secondPage, 'Open Pantry');

  await expect(secondPage.getByRole('button', { name: /^Oat drink.*4 servings/ })).toHaveCount(1);
});

test('a dragged ingredient keeps its new position after a restart', async ({ page }) => {
  await openApp(page, { sample: 'week1' });
  await openRecipe(page, 'Beef chilli');
  await expect(getTotals(page)).toBeVisible();
  const [first, second, ...others] = await listIngredientTexts(page);
  const swapButton = page.getByRole('button', { name: /^Swap/ }).first();
  await swapButton.hover();
  const { x, y, width, height } = (await swapButton.boundingBox())!;

  // The drag handle is as wide as the Swap button and follows it.
  await page.mouse.move(x + width * 1.5, y + height / 2);
  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(x + width * 1.5, y + height * 2, { steps: 10 });
  await page.waitForTimeout(500);
  await page.mouse.up();
  await expect.poll(() => listIngredientTexts(page)).toEqual([second, first, ...others]);
  await pressButton(page, 'Save');
  await expect(page.getByText('Beef chilli saved to your recipes')).toBeVisible();

  await openApp(page);
  await openRecipe(page, 'Beef chilli');
  await expect.poll(() => listIngredientTexts(page)).toEqual([second, first, ...others]);
});

test('a swipe removes an ingredient and Undo restores it', async ({ page }) => {
  await openApp(page, { sample: 'week1' });
  await openRecipe(page, 'Beef chilli');
  const row = page.getByRole('button', { name: /^Olive oil/ });

  await swipeLeft(row);
  await expect(row).toBeHidden();
  await pressButton(page, 'Undo');

  await expect(row).toBeVisible();
});

test('an ingredient error scrolls into view on a short screen', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 480 });
  await openApp(page, { sample: 'onboarded' });
  await openTab(page, 'Recipes');
  await pressButton(page, 'New recipe');
  await fillFields(page, { Name: 'Dal' });

  await pressButton(page, 'Save');

  await expect(page.getByText('Add at least one ingredient.')).toBeInViewport();
});
