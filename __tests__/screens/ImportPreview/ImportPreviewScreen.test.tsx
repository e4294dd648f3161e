import { screen } from '@testing-library/react-native';

import { type SharedContent } from '../../../src/domain/sharePayload';
import { buildFood, buildPantryItem, buildRecipe } from '../../support/builders';
import type { TestServices } from '../../support/createTestServices';
import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';
import { encodeText } from '../../support/sharedRecipes';
import { listStoredRecords, storeRecords } from '../../support/storedRecords';
import { pressButton } from '../../support/userActions';

let services: TestServices;

beforeEach(async () => {
  services = await createOnboardedServices();
  await renderApp(services);
});

function openPreview(content: SharedContent): Promise<void> {
  return openScreen('ImportPreview', { payloadText: encodeText(content) });
}

it('shows and saves an estimated recipe with its badge', async () => {
  await openPreview({ type: 'recipe', recipe: buildRecipe({ isEstimate: true }) });
  await screen.findByText('Estimate');

  await pressButton('Save');

  await screen.findByText('Dal saved to your recipes');
  expect(await listStoredRecords(services, 'recipe')).toMatchObject([{ isEstimate: true }]);
});

it('saves nothing on Cancel', async () => {
  await openPreview({ type: 'recipe', recipe: buildRecipe() });

  await pressButton('Cancel');

  expect(await listStoredRecords(services, 'recipe')).toEqual([]);
});

it('says that an identical recipe exists', async () => {
  await storeRecords(services, 'recipe', [buildRecipe()]);

  await openPreview({ type: 'recipe', recipe: buildRecipe() });

  expect(await screen.findByText('You already have this recipe.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save a copy' })).toBeOnTheScreen();
});

it('saves a free user’s pantry item after a purchase', async () => {
  await openPreview({ type: 'pantry', food: buildFood(), pantryItem: buildPantryItem() });

  await pressButton('Save, Pro feature');
  await screen.findByRole('button', { name: 'Subscribe', disabled: false });
  await pressButton('Subscribe');

  await screen.findByText('Lentil stew added to your pantry');
  expect(await listStoredRecords(services, 'pantryItem')).toHaveLength(1);
});

it('offers no Save for an item that is already in the pantry', async () => {
  const food = buildFood();
  const pantryItem = buildPantryItem({ foodId: food.id });
  await storeRecords(services, 'food', [food]);
  await storeRecords(services, 'pantryItem', [pantryItem]);

  await openPreview({ type: 'pantry', food, pantryItem });

  expect(await screen.findByText(/already in your pantry/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Save/ })).toBeNull();
});

it.each([
  ['{"version":1,"type":"recipe","data":{"na', 'This code is damaged'],
  ['{"version":2,"type":"recipe","data":{}}', 'Update to open this code'],
  ['https://example.com', 'Not a Trendplate code'],
])('explains %s and offers no Save', async (payloadText, expectedTitle) => {
  await openScreen('ImportPreview', { payloadText });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Save/ })).toBeNull();
});
