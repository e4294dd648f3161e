import { SAMPLE_BARCODES } from '../dev/standIns/sampleProducts';
import { fillFields, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openMyFoods, openScanner, scanCode } from './support/foods';
import { openApp } from './support/openApp';

test('acceptance 2: an unknown barcode scanned offline is saved to My Foods', async ({ page }) => {
  await openApp(page, { sample: 'onboarded', offline: true });
  await openScanner(page);
  await scanCode(page, SAMPLE_BARCODES.unknown);

  await expect(page.getByRole('textbox', { name: 'Barcode' })).toHaveValue(SAMPLE_BARCODES.unknown);
  await fillFields(page, {
    Name: 'Rye bread',
    Calories: '230',
    Fat: '2',
    Carbs: '45',
    Protein: '8',
  });
  await pressButton(page, 'Save');
  await expect(page.getByText(/230.kcal per 100 g/)).toBeVisible();

  await openApp(page, { offline: true });
  await openMyFoods(page);
  await expect(page.getByRole('button', { name: /Rye bread/ })).toBeVisible();
});

test('acceptance 5: macros over 100 g per 100 g block saving', async ({ page }) => {
  await openApp(page, { sample: 'onboarded' });
  await openMyFoods(page);
  await pressButton(page, 'New food');

  await fillFields(page, { Name: 'Bar', Calories: '530', Fat: '10', Carbs: '50', Protein: '60' });
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText(/add up to 120.g per 100.g/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expect(page.getByText('No foods of your own yet')).toBeVisible();
});
