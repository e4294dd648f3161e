import { SAMPLE_BARCODES } from '../dev/standIns/sampleProducts';
import { openTab, pressButton } from './support/controls';
import { getMeal, getSheet } from './support/diary';
import { expect, test } from './support/fixtures';
import { scanCode } from './support/foods';
import { openApp } from './support/openApp';
import { openCompare, openPantry, scanProduct } from './support/pantry';
import { openRecipe } from './support/recipes';
import { swipeLeft } from './support/swipeLeft';

test('logging a scanned pantry item takes it out of stock', async ({ page }) => {
  await openApp(page, { sample: 'onboarded', store: 'pro' });
  await openPantry(page);
  await scanProduct(page, SAMPLE_BARCODES.oatDrink);
  await expect(page.getByRole('textbox', { name: 'Pack size' })).toHaveValue('1000');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /Oat drink.*1,000 ml.*4 servings/ })).toBeVisible();

  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await pressButton(page, 'Add to Lunch');
  await getSheet(page).getByRole('tab', { name: 'Pantry' }).click();
  await getSheet(page).getByText('Oat drink').click();
  await getSheet(page).getByRole('button', { name: 'Add to Lunch' }).click();
  await expect(getMeal(page, 'Lunch')).toContainText('115');

  await openPantry(page);
  await expect(page.getByText('3 servings left · 1 pack')).toBeVisible();

  await scanProduct(page, SAMPLE_BARCODES.oatDrink);
  await pressButton(page, 'Add a 1,000 ml pack');
  await expect(page.getByText('7 servings left · 2 packs')).toBeVisible();
});

test('scanning a second product compares the two and can log it', async ({ page }) => {
  await openApp(page, { sample: 'onboarded', store: 'pro' });
  await openCompare(page);
  await scanProduct(page, SAMPLE_BARCODES.greekYoghurt);
  await pressButton(page, 'Scan an alternative');
  await scanCode(page, SAMPLE_BARCODES.skyr);

  await expect(page.getByLabel('Protein per 100 kcal: 3.8 g against 17.5 g')).toBeVisible();

  await pressButton(page, 'Log alternative');
  await getSheet(page).getByRole('button', { name: 'Add to Breakfast' }).click();
  await openTab(page, 'Today');
  await expect(getMeal(page, 'Breakfast')).toContainText('Natural skyr yoghurt');
});

test('a swap keeps the grams and changes the saved recipe', async ({ page }) => {
  await openApp(page, { sample: 'week1', store: 'pro' });
  await openRecipe(page, 'Overnight oats');
  await pressButton(page, 'Swap Greek yoghurt 2%');
  await page.getByRole('radio', { name: /Strained yoghurt 0%/ }).click();
  await expect(page.getByText('Per serving: −45 kcal, +0.7 g protein')).toBeVisible();

  await pressButton(page, 'Use in recipe');
  await expect(page.getByRole('button', { name: /Strained yoghurt 0%.*248 g/ })).toBeVisible();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Overnight oats.*364 kcal/ })).toBeVisible();
});

test('a swipe removes a pantry item and Undo restores it', async ({ page }) => {
  await openApp(page, { sample: 'onboarded', store: 'pro' });
  await openPantry(page);
  for (const barcode of [SAMPLE_BARCODES.oatDrink, SAMPLE_BARCODES.skyr]) {
    await scanProduct(page, barcode);
    await pressButton(page, 'Save');
  }
  const row = page.getByRole('button', { name: /Oat drink.*4 servings/ });

  await swipeLeft(row);
  await expect(row).toBeHidden();
  await expect(page.getByRole('button', { name: /^Natural skyr/ })).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(row).toBeVisible();
});
