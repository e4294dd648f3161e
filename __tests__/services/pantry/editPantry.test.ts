import { MAX_PACKS_IN_STOCK, type PantryValues } from '../../../src/domain/pantry';
import type { Food } from '../../../src/domain/records/food';
import { ProRequiredError } from '../../../src/services/billing/entitlement';
import {
  adjustStock,
  deletePantryItem,
  savePantryItem,
} from '../../../src/services/pantry/editPantry';
import { readPantryEditorData } from '../../../src/services/pantry/pantryDraft';
import { buildFood, buildPantryItem } from '../../support/builders';
import type { TestServices } from '../../support/createTestServices';
import { createProServices } from '../../support/proServices';
import { listStoredRecords, storeRecords } from '../../support/storedRecords';

const FOOD = buildFood({ packSize: null });
const VALUES: PantryValues = { packSize: 750, sizeUnit: 'ml', servingsPerPack: 6, packsInStock: 2 };

let services: TestServices;

beforeEach(async () => {
  services = await createProServices();
});

function readEditorData(food: Food) {
  return services.database.read((connection) => readPantryEditorData(connection, food));
}

describe('savePantryItem', () => {
  it('saves a food that is not saved yet, with the pack size', async () => {
    await savePantryItem(services, FOOD, VALUES);

    expect(await listStoredRecords(services, 'food')).toEqual([{ ...FOOD, packSize: 750 }]);
  });

  it('keeps an edit that the food received after it was picked', async () => {
    await storeRecords(services, 'food', [{ ...FOOD, name: 'Dal' }]);

    await savePantryItem(services, FOOD, VALUES);

    expect(await listStoredRecords(services, 'food')).toMatchObject([{ name: 'Dal' }]);
  });

  it('replaces the item of the same food, whatever its id', async () => {
    const existingItem = buildPantryItem({ foodId: FOOD.id });
    await storeRecords(services, 'pantryItem', [existingItem]);

    await savePantryItem(services, FOOD, VALUES);

    expect(await listStoredRecords(services, 'pantryItem')).toEqual([
      { ...existingItem, ...VALUES },
    ]);
  });
});

describe('a deleted item', () => {
  it('still fills in its pack, with a stock of 1', async () => {
    const { id } = await savePantryItem(services, FOOD, VALUES);
    await deletePantryItem(services, id);

    expect(await readEditorData(FOOD)).toMatchObject({
      pantryItem: null,
      draft: { ...VALUES, packsInStock: 1 },
    });
  });

  it('is restored by saving it', async () => {
    const pantryItem = await savePantryItem(services, FOOD, VALUES);
    const deletedItem = await deletePantryItem(services, pantryItem.id);

    await savePantryItem(services, FOOD, deletedItem!);

    expect(await listStoredRecords(services, 'pantryItem')).toEqual([pantryItem]);
  });

  it('is not restored by a stock adjustment', async () => {
    const { id } = await savePantryItem(services, FOOD, VALUES);
    await deletePantryItem(services, id);

    await adjustStock(services, id, 1);

    expect(await listStoredRecords(services, 'pantryItem')).toEqual([]);
  });
});

describe('adjustStock', () => {
  it.each([
    { before: 0.5, packDelta: 1, after: 1.5 },
    { before: 0.5, packDelta: -1, after: 0 },
    { before: MAX_PACKS_IN_STOCK, packDelta: 1, after: MAX_PACKS_IN_STOCK },
  ])('changes $before by $packDelta to $after', async ({ before, packDelta, after }) => {
    const { id } = await savePantryItem(services, FOOD, { ...VALUES, packsInStock: before });

    expect(await adjustStock(services, id, packDelta)).toBe(after - before);
    expect((await readEditorData(FOOD)).draft.packsInStock).toBe(after);
  });
});

describe('after Pro has expired', () => {
  it.each([
    ['savePantryItem', () => savePantryItem(services, FOOD, { ...VALUES, packsInStock: 9 })],
    ['adjustStock', (id: string) => adjustStock(services, id, 1)],
    ['deletePantryItem', (id: string) => deletePantryItem(services, id)],
  ])('%s rejects and the item stays', async (_name, write) => {
    const pantryItem = await savePantryItem(services, FOOD, VALUES);
    services.clock.advanceDays(400);

    await expect(write(pantryItem.id)).rejects.toThrow(ProRequiredError);
    expect(await listStoredRecords(services, 'pantryItem')).toEqual([pantryItem]);
  });
});
