import { act, fireEvent, screen } from '@testing-library/react-native';

import type { StoreMode } from '../../../dev/standIns/fakeStore';
import type { Recipe } from '../../../src/domain/records/recipe';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { runScreenCallback } from '../../../src/navigation/screenCallback';
import { refreshEntitlement } from '../../../src/services/billing/entitlement';
import { buildEntry, buildFood, buildIngredient, buildRecipe } from '../../support/builders';
import type { TestServices } from '../../support/createTestServices';
import { provideScrollViewHandle } from '../../support/provideScrollViewHandle';
import {
  createOnboardedServices,
  openScreen,
  renderApp,
  waitForRoute,
} from '../../support/renderApp';
import { listStoredRecords, listStoredVersions, storeRecords } from '../../support/storedRecords';
import { chooseOption, fillField, pressButton, runRowAction } from '../../support/userActions';

const RICE = buildIngredient({ name: 'Rice', grams: 200, kcal: 260 });

let services: TestServices;

provideScrollViewHandle();

async function openEditor(fields: Partial<Recipe> = {}, store: StoreMode = 'free') {
  const recipe = buildRecipe({ ingredients: [buildIngredient(), RICE], ...fields });
  services = await createOnboardedServices({ store });
  await refreshEntitlement(services);
  await storeRecords(services, 'recipe', [recipe]);
  await renderApp(services);
  await openScreen('RecipeEditor', { recipeId: recipe.id });
  await screen.findByText('Per serving');
  return recipe;
}

async function saveAndReadRecipe(): Promise<Recipe> {
  await pressButton('Save');
  await waitForRoute('Today');
  return (await listStoredRecords(services, 'recipe'))[0];
}

describe('servings', () => {
  it('update the totals when stepped', async () => {
    await openEditor({ servings: 3 });

    await pressButton('More servings');

    expect(await screen.findByText('115')).toBeOnTheScreen();
  });

  it('are refused above 100 when typed', async () => {
    await openEditor();

    await fillField('Servings', '101');
    await pressButton('Save');

    expect(await screen.findByText('Enter 100 or less.')).toBeOnTheScreen();
  });
});

describe('an ingredient', () => {
  it('is added in portions of a built-in food, which is then saved', async () => {
    await openEditor();
    await pressButton('Add ingredient');
    await fillField('Search foods', 'banana');
    fireEvent.press((await screen.findAllByRole('button', { name: /^Banana/ }))[0]);

    await fillField('Amount', '2');
    await chooseOption(/^medium/);
    await pressButton('Add');

    const { ingredients } = await saveAndReadRecipe();
    const [food] = await listStoredRecords(services, 'food');
    expect(ingredients[2]).toMatchObject({ foodId: food.id, grams: 236 });
  });

  it('scales with its grams, and the recipe stays an estimate', async () => {
    await openEditor({ isEstimate: true });

    await pressButton(/^Rice/);
    await fillField('Amount', '50');
    await pressButton('Done');

    expect(await saveAndReadRecipe()).toMatchObject({
      isEstimate: true,
      ingredients: [{}, { grams: 50, kcal: 65, protein: 2.5 }],
    });
  });

  it('scales a corrected value too', async () => {
    await openEditor();

    await pressButton(/^Rice/);
    await fillField('Calories', '300');
    await fillField('Amount', '100');
    await pressButton('Done');

    expect((await saveAndReadRecipe()).ingredients[1]).toMatchObject({ grams: 100, kcal: 150 });
  });

  it('is refused when its macros outweigh it', async () => {
    await openEditor();

    await pressButton(/^Rice/);
    await fillField('Protein', '190');
    await pressButton('Done');

    expect(await screen.findByText(/can’t hold that much/)).toBeOnTheScreen();
  });

  it('moves by an accessibility action', async () => {
    await openEditor();

    await runRowAction(/^Rice/, 'moveUp');

    expect((await saveAndReadRecipe()).ingredients[0]).toEqual(RICE);
  });

  it('returns to its position after Remove and Undo', async () => {
    const recipe = await openEditor();
    await runRowAction(/^Lentils/, 'delete');
    await screen.findByText('130');

    await pressButton('Undo');

    await screen.findByText('230');
    expect(await saveAndReadRecipe()).toEqual(recipe);
  });

  it('keeps its grams when it is swapped', async () => {
    await openEditor({}, 'pro');
    const food = buildFood({ name: 'Quinoa', kcal100: 120, source: 'database' });
    await pressButton('Swap Rice');
    await waitForRoute('Compare');
    const { swap } = navigationRef.getCurrentRoute().params;

    await act(async () => {
      navigationRef.goBack();
      runScreenCallback(swap.onFood, food);
    });

    expect((await saveAndReadRecipe()).ingredients[1]).toMatchObject({
      foodId: food.id,
      grams: 200,
      kcal: 240,
    });
  });

  it('offers Pro when a free user swaps it', async () => {
    await openEditor();

    await pressButton('Swap Rice, Pro feature');

    expect(await screen.findByText('Trendplate Pro')).toBeOnTheScreen();
  });
});

describe('the recipe', () => {
  it('is duplicated with its Estimate flag', async () => {
    const recipe = await openEditor({ isEstimate: true });

    await pressButton('Recipe options');
    await pressButton('Duplicate');

    await screen.findByDisplayValue('Dal (copy)');
    expect(await listStoredRecords(services, 'recipe')).toEqual(
      expect.arrayContaining([recipe, { ...recipe, id: expect.any(String), name: 'Dal (copy)' }]),
    );
  });

  it('is deleted without a question about unsaved edits', async () => {
    await openEditor();
    await fillField('Name', 'Tarka dal');

    await pressButton('Recipe options');
    await pressButton('Delete');

    await waitForRoute('Today');
    expect(await listStoredRecords(services, 'recipe')).toEqual([]);
  });

  it('is saved before a serving is logged', async () => {
    await openEditor();
    await fillField('Servings', '4');

    await pressButton('Log a serving');
    await screen.findByLabelText('Amount');
    await pressButton('Add to Breakfast');

    await screen.findByText(/added/);
    expect(await listStoredRecords(services, 'recipe')).toMatchObject([{ servings: 4 }]);
    expect((await listStoredRecords(services, 'diaryEntry'))[0].kcal).toBeCloseTo(115);
  });

  it('is not written again when nothing changed', async () => {
    await openEditor();
    const expectedVersions = await listStoredVersions(services);

    await saveAndReadRecipe();

    expect(await listStoredVersions(services)).toEqual(expectedVersions);
  });

  it('asks before edits are discarded', async () => {
    await openEditor();
    await runRowAction(/^Rice/, 'moveUp');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('explains a cooked weight that was typed in kilograms', async () => {
    await openEditor();

    await fillField('Cooked weight (optional)', '1.2');
    await pressButton('Save');

    expect(await screen.findByText(/too light for these ingredients/)).toBeOnTheScreen();
  });
});

describe('a recipe from a meal with a quick add', () => {
  beforeEach(async () => {
    services = await createOnboardedServices();
    await storeRecords(services, 'diaryEntry', [
      buildEntry({ name: 'Canteen soup', quantity: 1, unit: 'serving', basis: null, fat: null }),
    ]);
    await renderApp(services);
    await openScreen('RecipeEditor', { fromMeal: { date: '2027-01-14', meal: 'lunch' } });
    await fillField('Name', 'Work lunch');
  });

  it('is not saved while a value is missing', async () => {
    await pressButton('Save');

    expect(await screen.findByText(/Tap each marked ingredient/)).toBeOnTheScreen();
    expect(await listStoredRecords(services, 'recipe')).toEqual([]);
  });

  it('keeps the logged kcal while the missing values are typed', async () => {
    await pressButton(/Needs a weight/);
    await fillField('Amount', '35');
    await fillField('Fat', '6');
    await fillField('Amount', '350');
    await pressButton('Done');

    expect((await saveAndReadRecipe()).ingredients).toMatchObject([
      { grams: 350, kcal: 200, fat: 6 },
    ]);
  });
});
