import { SAMPLE_BARCODES } from '../../dev/standIns/sampleProducts';
import { captureScreen } from '../support/captureScreen';
import { fillFields, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { scanCode } from '../support/foods';
import { openApp } from '../support/openApp';
import { openCompare, openPantry, pickFood, scanProduct } from '../support/pantry';
import { openRecipe } from '../support/recipes';

test('adding to the pantry', async ({ page }) => {
  await openApp(page, { sample: 'onboarded', store: 'pro' });
  await openPantry(page);
  await captureScreen(page, 'pantry-empty');
  await scanProduct(page, SAMPLE_BARCODES.oatDrink);
  await captureScreen(page, 'pantry-editor-scanned');
  await pressButton(page, 'Save');
  await scanProduct(page, SAMPLE_BARCODES.oatDrink);
  await captureScreen(page, 'pantry-rescan');
  await pressButton(page, 'Add a 1,000 ml pack');
  await pressButton(page, 'Add to pantry');
  await pickFood(page, 'olive oil', /Olive oil/);
  await page.getByRole('radio', { name: 'ml' }).click();
  await pressButton(page, 'Save');
  await captureScreen(page, 'pantry-editor-errors');
});

test('pantry', async ({ page }) => {
  await openApp(page, { sample: 'week1', store: 'pro' });
  await openPantry(page);
  await pressButton(page, /Peanut butter/);
  await fillFields(page, { 'Packs in stock': '0.12' });
  await captureScreen(page, 'pantry-editor');
  await pressButton(page, 'Save');
  await captureScreen(page, 'pantry-list');
  await pressButton(page, /Tuna/);
  await pressButton(page, 'Remove from pantry');
  await captureScreen(page, 'pantry-undo');
});

test('pantry with extreme values', async ({ page }) => {
  await openApp(page, { sample: 'extremes', store: 'pro' });
  await openPantry(page);
  await captureScreen(page, 'pantry-extremes');
});

test('pantry after Pro has ended', async ({ page }) => {
  await openApp(page, { sample: 'week1', store: 'expired' });
  await openPantry(page);
  await captureScreen(page, 'pantry-read-only');
  await pressButton(page, /Oat drink/);
  await captureScreen(page, 'pantry-editor-read-only');
});

test('compare', async ({ page }) => {
  await openApp(page, { sample: 'week1', store: 'pro' });
  await openCompare(page);
  await captureScreen(page, 'compare-empty');
  await scanProduct(page, SAMPLE_BARCODES.greekYoghurt);
  await page.getByRole('radio').first().waitFor();
  await captureScreen(page, 'compare-similar');
  await page.getByRole('link', { name: /Open Food Facts/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'compare-products');
  await pressButton(page, 'Scan an alternative');
  await scanCode(page, SAMPLE_BARCODES.oatDrink);
  await expect(page.getByText(/^Left is per 100 g/)).toBeInViewport();
  await captureScreen(page, 'compare-mixed-units');
  await pressButton(page, /^Your pick/);
  await pickFood(page, 'diet cola', /Diet cola/);
  await captureScreen(page, 'compare-zero-kcal');
});

test('compare with hits that lack nutrients', async ({ page }) => {
  await openApp(page, { sample: 'onboarded', store: 'pro' });
  await openCompare(page);
  await scanProduct(page, SAMPLE_BARCODES.oatDrink);
  await page
    .getByText(/Tap to load nutrition/)
    .first()
    .waitFor();
  await page.getByRole('link', { name: /Open Food Facts/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'compare-incomplete-hits');
});

test('swap', async ({ page }) => {
  await openApp(page, { sample: 'week1', store: 'pro' });
  await openRecipe(page, 'Chicken burrito');
  await pressButton(page, 'Swap Sour cream');
  await page.getByRole('radio').first().waitFor();
  await captureScreen(page, 'compare-swap');
  await pressButton(page, 'Back');
  await pressButton(page, 'Swap Guacamole');
  await captureScreen(page, 'compare-no-similar-foods');
});

for (const products of ['slow', 'unavailable'] as const) {
  test(`compare with products=${products}`, async ({ page }) => {
    await openApp(page, { sample: 'onboarded', store: 'pro', products });
    await openCompare(page);
    await pressButton(page, 'Search for a food');
    await pickFood(page, 'mayonnaise', /Mayonnaise/);
    await page.getByRole('radio').first().waitFor();
    await captureScreen(page, `compare-${products}`);
  });
}

test('compare after Pro has ended', async ({ page }) => {
  await openApp(page, { sample: 'onboarded', store: 'pro', panel: 'visible' });
  await openCompare(page);
  await pressButton(page, 'Developer panel');
  await pressButton(page, 'Store: expired');
  await pressButton(page, 'Clock: +1 day');
  await pressButton(page, 'Close developer panel');
  await page.getByText('Compare is part of Pro').waitFor();
  await captureScreen(page, 'compare-locked');
});
