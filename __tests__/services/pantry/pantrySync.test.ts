import { savePantryItem } from '../../../src/services/pantry/editPantry';
import { buildFood, buildPantryItem } from '../../support/builders';
import { setUpTestServer } from '../../support/sync/setUpTestServer';
import { createEmail } from '../../support/sync/syncDevice';

const { createSignedInDevice } = setUpTestServer();

it('keeps one item, the later one, when two phones add the same food before syncing', async () => {
  const email = createEmail();
  const food = buildFood();
  const first = await createSignedInDevice(email);
  const second = await createSignedInDevice(email);
  await first.setStoreMode('pro');
  await second.setStoreMode('pro');
  await savePantryItem(first.services, food, buildPantryItem({ packsInStock: 1 }));
  second.clock.advanceMs(1000);
  await savePantryItem(second.services, food, buildPantryItem({ packsInStock: 3 }));

  for (const device of [first, second, first]) await device.sync();

  expect(await first.list('pantryItem')).toMatchObject([{ foodId: food.id, packsInStock: 3 }]);
  expect(await second.list('pantryItem')).toEqual(await first.list('pantryItem'));
});
