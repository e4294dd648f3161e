import { createRecipeLoggable, calculateNutrients } from '../../../src/domain/amounts';
import type { Recipe } from '../../../src/domain/records/recipe';
import { ProRequiredError, refreshEntitlement } from '../../../src/services/billing/entitlement';
import { importPantryItem } from '../../../src/services/share/importPantryItem';
import { findIdenticalRecipe, importRecipe } from '../../../src/services/share/importRecipe';
import { buildFood, buildIngredient, buildPantryItem, buildRecipe } from '../../support/builders';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { buildAccentedRecipe, transferContent, transferRecipe } from '../../support/sharedRecipes';
import { listStoredRecords, storeRecords } from '../../support/storedRecords';

const BARCODE = '4006381333931';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ store: 'pro' });
  await refreshEntitlement(services);
});

const transferPantryItem = (food = buildFood()) =>
  transferContent({ type: 'pantry', food, pantryItem: buildPantryItem() });

describe('importing a recipe', () => {
  const findIdentical = (recipe: Recipe) =>
    services.database.read((connection) => findIdenticalRecipe(connection, transferRecipe(recipe)));

  it('gives the same kcal for 200 g of a recipe with a cooked weight', async () => {
    const calculateKcal = (recipe: Recipe) => {
      const loggable = createRecipeLoggable(recipe);
      return calculateNutrients(loggable, { ...loggable.units[0], quantity: 200 }).kcal;
    };
    const sentRecipe = buildAccentedRecipe();

    await importRecipe(services, transferRecipe(sentRecipe));

    const [receivedRecipe] = await listStoredRecords(services, 'recipe');
    expect(calculateKcal(receivedRecipe)).toBeCloseTo(calculateKcal(sentRecipe), 6);
  });

  it('never replaces a saved recipe', async () => {
    const recipe = buildRecipe();
    await storeRecords(services, 'recipe', [recipe]);

    await importRecipe(services, transferRecipe({ ...recipe, servings: 9 }));

    expect(await listStoredRecords(services, 'recipe')).toContainEqual(recipe);
  });

  it('creates no foods, however often it is repeated', async () => {
    await importRecipe(services, transferRecipe(buildRecipe()));
    await importRecipe(services, transferRecipe(buildRecipe()));

    expect(await listStoredRecords(services, 'food')).toEqual([]);
  });

  it('recognises an earlier import', async () => {
    const recipe = buildRecipe({ ingredients: [buildIngredient({ grams: 70.333, kcal: 71.119 })] });
    await importRecipe(services, transferRecipe(recipe));

    expect(await findIdentical(recipe)).toMatchObject({ name: recipe.name });
  });

  it('recognises the sender’s unrounded original', async () => {
    const recipe = buildRecipe({ ingredients: [buildIngredient({ grams: 70.333, kcal: 71.119 })] });
    await storeRecords(services, 'recipe', [recipe]);

    expect(await findIdentical(recipe)).toEqual(recipe);
  });

  it('distinguishes another recipe of the same name', async () => {
    await storeRecords(services, 'recipe', [buildRecipe({ servings: 3 })]);

    expect(await findIdentical(buildRecipe({ servings: 4 }))).toBeNull();
  });
});

describe('importing a pantry item', () => {
  it('saves the food and the item', async () => {
    await importPantryItem(services, transferPantryItem());

    const [food] = await listStoredRecords(services, 'food');
    expect(food).toMatchObject({ name: 'Lentil stew', source: 'import', packSize: 500 });
    expect(await listStoredRecords(services, 'pantryItem')).toMatchObject([
      { foodId: food.id, packSize: 500, servingsPerPack: 5, packsInStock: 2 },
    ]);
  });

  it.each([BARCODE, null])('twice with barcode %s gives one food and one item', async (barcode) => {
    const item = transferPantryItem(buildFood({ barcode, kcal100: 200.129 }));

    await importPantryItem(services, item);
    await importPantryItem(services, item);

    expect(await listStoredRecords(services, 'food')).toHaveLength(1);
    expect(await listStoredRecords(services, 'pantryItem')).toHaveLength(1);
  });

  it('keeps the values of the saved food with that barcode', async () => {
    const savedFood = buildFood({ name: 'My stew', barcode: BARCODE, kcal100: 180 });
    await storeRecords(services, 'food', [savedFood]);

    await importPantryItem(services, transferPantryItem(buildFood({ barcode: BARCODE })));

    expect(await listStoredRecords(services, 'food')).toEqual([{ ...savedFood, packSize: 500 }]);
  });

  it('does not confuse foods that only share a name', async () => {
    await storeRecords(services, 'food', [buildFood({ kcal100: 90 })]);

    await importPantryItem(services, transferPantryItem());

    expect(await listStoredRecords(services, 'food')).toHaveLength(2);
  });

  it('leaves existing stock unchanged', async () => {
    const food = buildFood();
    const pantryItem = buildPantryItem({ foodId: food.id, packsInStock: 7 });
    await storeRecords(services, 'food', [food]);
    await storeRecords(services, 'pantryItem', [pantryItem]);

    await importPantryItem(services, transferPantryItem(food));

    expect(await listStoredRecords(services, 'pantryItem')).toEqual([pantryItem]);
  });

  it('saves nothing for a free user', async () => {
    const freeServices = await createTestServices();

    await expect(importPantryItem(freeServices, transferPantryItem())).rejects.toThrow(
      ProRequiredError,
    );
    expect(await listStoredRecords(freeServices, 'food')).toEqual([]);
  });
});
