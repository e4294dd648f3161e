import path from 'node:path';

import { buildFood, buildPantryItem } from '../../__tests__/support/builders';
import {
  buildAccentedRecipe,
  buildRecipeNearSizeLimit,
} from '../../__tests__/support/sharedRecipes';
import { captureScreen } from '../support/captureScreen';
import { fillFields, openTab, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openScanner, scanCode } from '../support/foods';
import { openApp } from '../support/openApp';
import { openEstimate, openRecipe, scanContent } from '../support/recipes';

const PHOTO_PATH = path.join(__dirname, '../../src/assets/icon.png');

test('Recipes and the editor', async ({ page }) => {
  await openApp(page, { sample: 'week1', store: 'pro' });
  await openTab(page, 'Recipes');
  await captureScreen(page, 'recipes');
  await page.getByRole('searchbox').fill('pizza');
  await captureScreen(page, 'recipes-no-match');
  await pressButton(page, 'Clear');

  await openRecipe(page, 'Salmon and rice');
  await captureScreen(page, 'recipe-editor');
  await pressButton(page, 'Recipe options');
  await captureScreen(page, 'recipe-editor-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Share by QR');
  await captureScreen(page, 'share-qr');
});

test('a first recipe', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  await openTab(page, 'Recipes');
  await captureScreen(page, 'recipes-empty');
  await pressButton(page, 'New recipe');
  await pressButton(page, 'Save');
  await captureScreen(page, 'recipe-editor-errors');

  await pressButton(page, 'Add ingredient');
  await page.getByRole('searchbox').fill('banana');
  await page
    .getByRole('button', { name: /^Banana/ })
    .first()
    .click();
  await captureScreen(page, 'ingredient-editor');
});

test('a recipe from a meal with a quick add', async ({ page }) => {
  await openApp(page, { sample: 'week1' });
  await pressButton(page, 'Quick add');
  await fillFields(page, { Calories: '180' });
  await page.getByRole('dialog').getByRole('button', { name: 'Add to Breakfast' }).click();
  await pressButton(page, 'Breakfast options');
  await pressButton(page, 'Save as recipe');
  await captureScreen(page, 'recipe-editor-from-meal');
  await pressButton(page, /Needs a weight/);
  await captureScreen(page, 'ingredient-editor-incomplete');
});

test('long names and large numbers in a recipe', async ({ page }) => {
  await openApp(page, { sample: 'extremes' });
  await openTab(page, 'Recipes');
  await captureScreen(page, 'recipes-extremes');
  await openRecipe(page, 'Great-grandmother');
  await captureScreen(page, 'recipe-editor-extremes');
});

test('import preview', async ({ page }) => {
  const recipe = buildAccentedRecipe();
  await openApp(page, { sample: 'onboarded' });
  await scanContent(page, { type: 'recipe', recipe });
  await expect(page.getByText('Per serving')).toBeVisible();
  await captureScreen(page, 'import-preview-recipe');
  await pressButton(page, 'Save');
  await scanContent(page, { type: 'recipe', recipe });
  await expect(page.getByText('You already have this recipe.')).toBeVisible();
  await captureScreen(page, 'import-preview-duplicate');
  await pressButton(page, 'Cancel');

  await scanContent(page, { type: 'pantry', food: buildFood(), pantryItem: buildPantryItem() });
  await expect(page.getByText('Pack size')).toBeVisible();
  await captureScreen(page, 'import-preview-pantry-locked');
  await pressButton(page, 'Cancel');

  for (const [name, version] of [
    ['damaged', 1],
    ['newer', 2],
  ] as const) {
    await openScanner(page);
    await scanCode(page, JSON.stringify({ version, type: 'recipe', data: {} }));
    await expect(page.getByText(/nothing was saved/)).toBeVisible();
    await captureScreen(page, `import-preview-${name}`);
    await pressButton(page, 'Close');
  }
});

test('a recipe at the size limit of a QR code', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  await scanContent(page, { type: 'recipe', recipe: buildRecipeNearSizeLimit() });
  await pressButton(page, 'Save');
  await openRecipe(page, 'Dal');
  await pressButton(page, 'Share by QR');
  await captureScreen(page, 'share-qr-dense');

  await pressButton(page, 'Done');
  await fillFields(page, { Name: 'Dal '.repeat(50) });
  await pressButton(page, 'Share by QR');
  await expect(page.getByText('Too large to share by QR')).toBeVisible();
  await captureScreen(page, 'share-qr-too-large');
});

test('estimate from a description', async ({ page }) => {
  await openApp(page, { sample: 'onboarded', store: 'pro' });
  await openEstimate(page);
  await captureScreen(page, 'estimate');
  await fillFields(page, { 'What did you eat?': 'chicken burrito with rice and guacamole' });
  await pressButton(page, 'Estimate');
  await captureScreen(page, 'estimate-consent');

  await page.route('**/estimate', () => undefined);
  await pressButton(page, 'Send');
  await captureScreen(page, 'estimate-progress');
  await pressButton(page, 'Cancel');

  for (const [name, status, json] of [
    ['failed', 504, {}],
    ['pro-refused', 402, {}],
    ['not-configured', 503, { error: { code: 'estimator_not_configured' } }],
    ['no-food', 200, { ingredients: [] }],
  ] as const) {
    await page.route('**/estimate', (route) => route.fulfill({ status, json }));
    await pressButton(page, 'Estimate');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen(page, `estimate-${name}`);
  }

  await page.unroute('**/estimate');
  await pressButton(page, 'Estimate');
  await expect(page.getByText('Check the estimate')).toBeVisible();
  await captureScreen(page, 'estimate-review');
  await pressButton(page, /^Guacamole/);
  await captureScreen(page, 'ingredient-editor-estimate');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save recipe');
  await captureScreen(page, 'estimate-log-offer');
});

test('estimate from a photo', async ({ page }) => {
  await openApp(page, { sample: 'onboarded', store: 'pro' });
  // The purchase is cached before the connection is lost.
  await openEstimate(page);
  await openApp(page, { offline: true, camera: 'denied' });
  await openEstimate(page);
  await page.getByRole('radio', { name: 'Photo' }).click();
  await captureScreen(page, 'estimate-offline');
  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'estimate-camera-denied');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await captureScreen(page, 'estimate-photo');
});
