import type { Page } from '@playwright/test';

import { SAMPLE_BARCODES } from '../../dev/standIns/sampleProducts';
import { captureScreen } from '../support/captureScreen';
import { fillFields, openTab, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openMyFoods, openScanner, scanCode } from '../support/foods';
import { openApp } from '../support/openApp';

async function searchProducts(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('searchbox').press('Enter');
}

test('scanner', async ({ page }) => {
  await openApp(page, { sample: 'onboarded', products: 'slow' });
  await openScanner(page);
  await captureScreen(page, 'scanner-ready');
  await scanCode(page, 'https://example.com');
  await captureScreen(page, 'scanner-foreign-qr');
  await scanCode(page, '00000000');
  await expect(page.getByText(/couldn’t be read/)).toBeVisible();
  await captureScreen(page, 'scanner-unreadable');
  await pressButton(page, 'Type the barcode');
  await fillFields(page, { Barcode: '12' });
  await pressButton(page, 'Look up');
  await captureScreen(page, 'scanner-typed-error');
  await pressButton(page, 'Back');
  await scanCode(page, SAMPLE_BARCODES.oatDrink);
  await captureScreen(page, 'scanner-looking-up');
  await expect(page.getByText(/taking too long/)).toBeVisible();
  await captureScreen(page, 'food-editor-timeout');
});

for (const camera of ['denied', 'no_camera'] as const) {
  test(`scanner with camera=${camera}`, async ({ page }) => {
    await openApp(page, { sample: 'onboarded', camera });
    await openScanner(page);
    await captureScreen(page, `scanner-${camera.replace('_', '-')}`);
  });
}

test('food editor after a scan', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  for (const [state, barcode] of Object.entries({
    'not-found': SAMPLE_BARCODES.unknown,
    'missing-values': SAMPLE_BARCODES.missingNutrients,
    'implausible-values': SAMPLE_BARCODES.implausibleEnergy,
    'calculated-energy': SAMPLE_BARCODES.missingEnergy,
  })) {
    await openScanner(page);
    await scanCode(page, barcode);
    await page.getByRole('heading', { name: 'New food' }).waitFor();
    await captureScreen(page, `food-editor-${state}`);
    await pressButton(page, 'Back');
  }
});

test('quick label entry', async ({ page }) => {
  await openApp(page, { sample: 'onboarded', camera: 'denied' });
  await openScanner(page);
  await pressButton(page, 'Enter the label instead');
  await captureScreen(page, 'food-editor-quick-label');
  await page.getByRole('radio', { name: 'Per serving' }).click();
  await fillFields(page, { Name: 'Oat bar', 'Serving size': '40', Calories: '250' });
  await fillFields(page, { Fat: '7', Carbs: '22', Protein: '4' });
  await captureScreen(page, 'food-editor-energy-warning');
  await fillFields(page, { Protein: '24' });
  await captureScreen(page, 'food-editor-composition-error');
});

test('my foods', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  await openMyFoods(page);
  await captureScreen(page, 'my-foods-empty');

  await openApp(page, { sample: 'weeks12' });
  await openMyFoods(page);
  await captureScreen(page, 'my-foods-list');
  await page
    .getByRole('button', { name: /kcal per 100/ })
    .first()
    .click();
  await captureScreen(page, 'food-editor-edit');
  await pressButton(page, 'Add a portion');
  await page.getByRole('button', { name: 'Delete food' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'food-editor-portions');
  await pressButton(page, 'Delete food');
  await page.getByRole('searchbox').fill('quince');
  await captureScreen(page, 'my-foods-no-match');
});

test('product search', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  await pressButton(page, 'Search foods');
  await searchProducts(page, 'millrace');
  await captureScreen(page, 'product-search-hits');
  await searchProducts(page, 'zzzz');
  await captureScreen(page, 'product-search-empty');
});

test('offline', async ({ page }) => {
  await openApp(page, { sample: 'onboarded', offline: true });
  await openScanner(page);
  await scanCode(page, SAMPLE_BARCODES.unknown);
  await page.getByRole('heading', { name: 'New food' }).waitFor();
  await captureScreen(page, 'food-editor-offline');
  await pressButton(page, 'Back');

  await pressButton(page, 'Search foods');
  await searchProducts(page, 'marmalade');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'product-search-offline');
});

test('food picker', async ({ page }) => {
  await openApp(page, { sample: 'weeks12' });
  await openTab(page, 'Recipes');
  await pressButton(page, 'New recipe');
  await pressButton(page, 'Add ingredient');
  await expect(page.getByText('Recent', { exact: true })).toBeVisible();
  await captureScreen(page, 'food-picker-recent');
  await page.getByRole('searchbox').fill('rice');
  await expect(page.getByText('More matches')).toBeVisible();
  await captureScreen(page, 'food-picker-search');
});

for (const products of ['slow', 'unavailable', 'rate_limited'] as const) {
  test(`product search with products=${products}`, async ({ page }) => {
    await openApp(page, { sample: 'onboarded', products });
    await pressButton(page, 'Search foods');
    await searchProducts(page, 'marmalade');
    await captureScreen(page, `product-search-${products.replace('_', '-')}`);
  });
}
