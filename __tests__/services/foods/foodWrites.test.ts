import type { Database } from '../../../src/db/database';
import { findRecord } from '../../../src/db/recordRows';
import { saveRecords } from '../../../src/db/recordWrites';
import { listSavedFoods } from '../../../src/db/repositories/foods';
import { deriveProductId } from '../../../src/domain/ids';
import { deleteFood, restoreFood } from '../../../src/services/foods/deleteFood';
import { saveFood } from '../../../src/services/foods/saveFood';
import { setFavourite } from '../../../src/services/foods/setFavourite';
import { buildEntry, buildFood, buildPantryItem } from '../../support/builders';
import { createTestDatabase } from '../../support/createTestDatabase';

const BARCODE = '5012345678900';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('saveFood', () => {
  const newFood = { ...buildFood(), id: undefined };

  it('derives a new food’s id from its barcode, so two devices create one record', async () => {
    expect(await saveFood({ database }, { ...newFood, barcode: BARCODE })).toMatchObject({
      food: { id: deriveProductId(BARCODE) },
    });
  });

  it('gives each food without a barcode its own id', async () => {
    await saveFood({ database }, newFood);
    await saveFood({ database }, newFood);

    expect(await database.read(listSavedFoods)).toHaveLength(2);
  });

  it('refuses a barcode that another food has', async () => {
    const existingFood = buildFood({ barcode: BARCODE });
    await saveFood({ database }, existingFood);

    expect(await saveFood({ database }, { ...newFood, barcode: BARCODE })).toEqual({
      status: 'duplicate_barcode',
      existingFood,
    });
  });

  it('updates a food that keeps its barcode', async () => {
    const food = buildFood({ barcode: BARCODE });
    await saveFood({ database }, food);
    await saveFood({ database }, { ...food, name: 'Dal' });

    expect(await database.read(listSavedFoods)).toEqual([{ ...food, name: 'Dal' }]);
  });
});

describe('deleteFood', () => {
  const food = buildFood();
  const pantryItem = buildPantryItem({ foodId: food.id });
  const entry = buildEntry({ foodId: food.id });
  const findPantryItem = () =>
    database.read((connection) => findRecord(connection, 'pantryItem', pantryItem.id));

  beforeEach(() =>
    database.write(async (transaction) => {
      await saveRecords(transaction, 'food', [food]);
      await saveRecords(transaction, 'pantryItem', [pantryItem]);
      await saveRecords(transaction, 'diaryEntry', [entry]);
    }),
  );

  it('deletes the food with its pantry item', async () => {
    await deleteFood({ database }, food.id);

    expect(await database.read(listSavedFoods)).toEqual([]);
    expect(await findPantryItem()).toBeNull();
  });

  it('keeps the food’s diary entries', async () => {
    await deleteFood({ database }, food.id);

    expect(
      await database.read((connection) => findRecord(connection, 'diaryEntry', entry.id)),
    ).toEqual(entry);
  });

  it('is undone by restoreFood', async () => {
    await restoreFood({ database }, await deleteFood({ database }, food.id));

    expect(await database.read(listSavedFoods)).toEqual([food]);
    expect(await findPantryItem()).toEqual(pantryItem);
  });
});

describe('setFavourite', () => {
  it('saves a database food that is not saved yet', async () => {
    const food = buildFood({ source: 'database' });
    await setFavourite({ database }, food, true);

    expect(await database.read(listSavedFoods)).toEqual([{ ...food, favourite: true }]);
  });

  it('does not overwrite the saved food with a stale copy', async () => {
    const food = buildFood();
    await saveFood({ database }, { ...food, name: 'Dal' });
    await setFavourite({ database }, food, true);

    expect(await database.read(listSavedFoods)).toMatchObject([{ name: 'Dal', favourite: true }]);
  });
});
