import { findRecord } from '../../../src/db/recordRows';
import { deleteRecords } from '../../../src/db/recordWrites';
import { cacheEntitlement, ProRequiredError } from '../../../src/services/billing/entitlement';
import { logItems } from '../../../src/services/diary/logItems';
import {
  buildFood,
  buildGramAmount,
  buildIngredient,
  buildPantryItem,
  buildRecipe,
  TODAY,
} from '../../support/builders';
import { createTestServices } from '../../support/createTestServices';
import { runInTimeZone } from '../../support/runInTimeZone';
import { listStoredEntries, storeRecords } from '../../support/storedRecords';

const LUNCH = { date: TODAY, meal: 'lunch' };

function logFood(services, food, grams, destination = LUNCH) {
  return logItems(
    services,
    [{ item: { kind: 'food', food }, amount: buildGramAmount(grams) }],
    destination,
  );
}

describe('logItems', () => {
  it('stores the nutrients of the logged amount', async () => {
    const services = await createTestServices();
    await logFood(services, buildFood({ kcal100: 200, protein100: 10 }), 150);
    expect(await listStoredEntries(services)).toMatchObject([
      { kcal: 300, protein: 15, fibre: null },
    ]);
  });

  it.each([
    ['2027-01-13', 'eaten'],
    ['2027-01-14', 'eaten'],
    ['2027-01-15', 'planned'],
  ])('stores an entry on %s as %s', async (date, status) => {
    const services = await createTestServices();
    await logFood(services, buildFood(), 100, { date, meal: 'dinner' });
    expect(await listStoredEntries(services, date)).toMatchObject([{ date, status }]);
  });

  it('saves a database food on its first use', async () => {
    const services = await createTestServices();
    const food = buildFood({ source: 'database' });
    await logFood(services, food, 100);
    expect(
      await services.database.read((connection) => findRecord(connection, 'food', food.id)),
    ).toEqual(food);
  });

  it('keeps the entry when its food is deleted', async () => {
    const services = await createTestServices();
    const food = buildFood();
    await logFood(services, food, 150);
    await services.database.write((transaction) => deleteRecords(transaction, 'food', [food.id]));
    expect(await listStoredEntries(services)).toMatchObject([{ name: food.name, kcal: 300 }]);
  });

  it('keeps the logging order when the clock moves backwards', async () => {
    const services = await createTestServices();
    await logFood(services, buildFood({ name: 'First' }), 100);
    services.clock.advanceMs(-60_000);
    await logFood(services, buildFood({ name: 'Second' }), 100);
    expect((await listStoredEntries(services)).map(({ name }) => name)).toEqual([
      'First',
      'Second',
    ]);
  });

  it('keeps the date of an entry after a time zone change', async () => {
    const services = await createTestServices();
    await runInTimeZone('Europe/Berlin', async () => {
      services.clock.setNow('2027-06-03T00:30');
      await logFood(services, buildFood(), 100, { date: '2027-06-03', meal: 'snacks' });
    });
    await runInTimeZone('America/Los_Angeles', async () => {
      expect(await listStoredEntries(services, '2027-06-03')).toHaveLength(1);
    });
  });

  it('logs none of the items when one amount is invalid', async () => {
    const services = await createTestServices();
    const item = { kind: 'food', food: buildFood() };
    const itemAmounts = [100, 5001].map((grams) => ({ item, amount: buildGramAmount(grams) }));
    await expect(logItems(services, itemAmounts, LUNCH)).rejects.toThrow();
    expect(await listStoredEntries(services)).toEqual([]);
  });

  it('passes the estimate flag of a recipe to its entry', async () => {
    const services = await createTestServices();
    const recipe = buildRecipe({ isEstimate: true, ingredients: [buildIngredient()] });
    await logItems(
      services,
      [{ item: { kind: 'recipe', recipe }, amount: buildGramAmount(50) }],
      LUNCH,
    );
    expect(await listStoredEntries(services)).toMatchObject([
      { recipeId: recipe.id, isEstimate: true },
    ]);
  });

  it('removes the entry on undo', async () => {
    const services = await createTestServices();
    const { undo } = await logFood(services, buildFood(), 100);
    await undo();
    expect(await listStoredEntries(services)).toEqual([]);
  });
});

describe('logItems from the pantry', () => {
  async function createPantry({ pro }) {
    const services = await createTestServices();
    const food = buildFood();
    const pantryItem = buildPantryItem({ foodId: food.id, packSize: 500, packsInStock: 1 });
    await storeRecords(services, 'pantryItem', [pantryItem]);
    await cacheEntitlement(services, { pro, expiresAt: null, checkedAt: '2027-01-14T08:00:00Z' });
    return {
      logGrams: (grams) =>
        logItems(
          services,
          [{ item: { kind: 'pantry', food, pantryItem }, amount: buildGramAmount(grams) }],
          LUNCH,
        ),
      readPackCount: () =>
        services.database.read(
          async (connection) =>
            (await findRecord(connection, 'pantryItem', pantryItem.id)).packsInStock,
        ),
    };
  }

  it.each([
    [125, 0.75],
    [800, 0],
  ])('takes %d g out of stock, leaving %d packs', async (grams, expectedPackCount) => {
    const { logGrams, readPackCount } = await createPantry({ pro: true });
    await logGrams(grams);
    expect(await readPackCount()).toBe(expectedPackCount);
  });

  it('returns on undo only what was in stock', async () => {
    const { logGrams, readPackCount } = await createPantry({ pro: true });
    const { undo } = await logGrams(800);
    await undo();
    expect(await readPackCount()).toBe(1);
  });

  it('requires Pro', async () => {
    const { logGrams } = await createPantry({ pro: false });
    await expect(logGrams(100)).rejects.toThrow(ProRequiredError);
  });
});
