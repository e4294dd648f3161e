import { screen } from '@testing-library/react-native';

import type { StoreMode } from '../../../dev/standIns/fakeStore';
import { SAMPLE_BARCODES } from '../../../dev/standIns/sampleProducts';
import { refreshEntitlement } from '../../../src/services/billing/entitlement';
import { buildFood, buildPantryItem, buildRecipe } from '../../support/builders';
import { createOnboardedServices, openTab, renderApp, waitForRoute } from '../../support/renderApp';
import { storeRecords } from '../../support/storedRecords';
import { fillField, pressButton, runRowAction, scanCode } from '../../support/userActions';

async function openRecipes(recipes = [buildRecipe()], store: StoreMode = 'free') {
  const services = await createOnboardedServices({ store });
  await refreshEntitlement(services);
  await storeRecords(services, 'recipe', recipes);
  await renderApp(services);
  await openTab('Recipes');
  return services;
}

it('filters by name without regard to accents', async () => {
  await openRecipes([buildRecipe({ name: 'Crêpes' }), buildRecipe()]);

  await fillField('Search recipes', 'crepe');

  expect(await screen.findByText('Crêpes')).toBeOnTheScreen();
  expect(screen.queryByText('Dal')).toBeNull();
});

it('deletes the last recipe and restores it with Undo', async () => {
  await openRecipes();
  await runRowAction(/Dal/, 'delete');
  await screen.findByText('No recipes yet');

  await pressButton('Undo');

  expect(await screen.findByText('Dal')).toBeOnTheScreen();
});

it('opens the Quantity step for a scanned food barcode', async () => {
  const services = await openRecipes();
  await pressButton('Scan a QR code or barcode');

  await scanCode(services, SAMPLE_BARCODES.oatDrink);

  expect(await screen.findByText('Oat drink')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to Breakfast' })).toBeOnTheScreen();
});

it.each([
  ['free', 'Pantry, Pro feature', 'Paywall'],
  ['free', 'Compare, Pro feature', 'Paywall'],
  ['pro', 'Pantry', 'Pantry'],
  ['pro', 'Compare', 'Compare'],
] as const)('leads a %s user from "%s" to %s', async (store, buttonName, expectedRoute) => {
  await openRecipes([], store);

  await pressButton(buttonName);

  await waitForRoute(expectedRoute);
});

it('opens the Pantry after Pro has lapsed if it has items', async () => {
  const services = await openRecipes([], 'expired');
  const food = buildFood();
  await storeRecords(services, 'food', [food]);
  await storeRecords(services, 'pantryItem', [buildPantryItem({ foodId: food.id })]);

  await pressButton('Pantry, Pro feature');

  await waitForRoute('Pantry');
});
