import {
  calculateNutrients,
  createEntryLoggable,
  createRecipeLoggable,
  getDefaultAmount,
  type Amount,
} from '../../../src/domain/amounts';
import { createFoodIngredient } from '../../../src/domain/recipes';
import type { Recipe } from '../../../src/domain/records/recipe';
import { logItems } from '../../../src/services/diary/logItems';
import { createMealDraft } from '../../../src/services/recipes/recipeDraft';
import { deleteRecipe, saveRecipe } from '../../../src/services/recipes/recipeWrites';
import { buildEntry, buildFood, buildIngredient, buildRecipe } from '../../support/builders';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { listStoredRecords, storeRecords } from '../../support/storedRecords';

const LUNCH = { date: '2027-01-14', meal: 'lunch' } as const;

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function logRecipe(
  recipe: Recipe,
  amount: Amount = getDefaultAmount(createRecipeLoggable(recipe)),
) {
  return logItems(services, [{ item: { kind: 'recipe', recipe }, amount }], LUNCH);
}

describe('saving a recipe', () => {
  it('saves a database food that is used as an ingredient', async () => {
    const food = buildFood({ source: 'database' });

    await saveRecipe(services, buildRecipe({ ingredients: [createFoodIngredient(food, 50)] }), [
      food,
      food,
    ]);

    expect(await listStoredRecords(services, 'food')).toEqual([food]);
  });

  it('keeps the user’s edit of a database food', async () => {
    const food = buildFood({ source: 'database' });
    await storeRecords(services, 'food', [{ ...food, favourite: true }]);

    await saveRecipe(services, buildRecipe(), [food]);

    expect(await listStoredRecords(services, 'food')).toMatchObject([{ favourite: true }]);
  });

  it('does not restore a custom food that was deleted meanwhile', async () => {
    await saveRecipe(services, buildRecipe(), [buildFood({ source: 'custom' })]);

    expect(await listStoredRecords(services, 'food')).toEqual([]);
  });

  it('leaves a logged serving at 500 kcal when the recipe changes to 650', async () => {
    const recipe = buildRecipe({ servings: 1, ingredients: [buildIngredient({ kcal: 500 })] });
    await saveRecipe(services, recipe);
    await logRecipe(recipe);

    await saveRecipe(services, { ...recipe, ingredients: [buildIngredient({ kcal: 650 })] });

    const [entry] = await listStoredRecords(services, 'diaryEntry');
    expect(entry.kcal).toBe(500);
    expect(calculateNutrients(createEntryLoggable(entry, null), entry).kcal).toBe(500);
  });
});

it('logs 450 kcal for 300 g of a recipe of 1,200 g cooked and 1,800 kcal', async () => {
  const ingredients = [buildIngredient({ grams: 1500, kcal: 1800 })];
  const recipe = buildRecipe({ ingredients, cookedGrams: 1200 });

  const { entries } = await logRecipe(recipe, {
    ...createRecipeLoggable(recipe).units[0],
    quantity: 300,
  });

  expect(entries[0].kcal).toBeCloseTo(450);
});

describe('deleting a recipe', () => {
  it('keeps its entries', async () => {
    const recipe = buildRecipe();
    await saveRecipe(services, recipe);
    const { entries } = await logRecipe(recipe);

    await deleteRecipe(services, recipe.id);

    expect(await listStoredRecords(services, 'recipe')).toEqual([]);
    expect(await listStoredRecords(services, 'diaryEntry')).toEqual(entries);
  });

  it('can be undone', async () => {
    const recipe = buildRecipe();
    await saveRecipe(services, recipe);

    const restoreRecipe = await deleteRecipe(services, recipe.id);
    await restoreRecipe();

    expect(await listStoredRecords(services, 'recipe')).toEqual([recipe]);
  });
});

describe('a draft from a meal', () => {
  const readDraft = () =>
    services.database.read((connection) => createMealDraft(connection, LUNCH));

  it('has only that meal’s entries, as one serving', async () => {
    await storeRecords(services, 'diaryEntry', [
      buildEntry({ name: 'Soup' }),
      buildEntry({ meal: 'dinner', isEstimate: true }),
      buildEntry({ date: '2027-01-13' }),
    ]);

    expect(await readDraft()).toMatchObject({
      servings: 1,
      isEstimate: false,
      ingredients: [{ name: 'Soup', grams: 100, kcal: 200 }],
    });
  });

  it('is an estimate if one entry is', async () => {
    await storeRecords(services, 'diaryEntry', [buildEntry(), buildEntry({ isEstimate: true })]);

    expect((await readDraft()).isEstimate).toBe(true);
  });

  it('leaves the weight and macros unknown for a quick add', async () => {
    await storeRecords(services, 'diaryEntry', [
      buildEntry({ quantity: 1, unit: 'serving', basis: null, protein: null }),
    ]);

    expect((await readDraft()).ingredients).toMatchObject([
      { grams: null, protein: null, kcal: 200 },
    ]);
  });
});
