import { toBasisQuantity } from '../../../src/domain/amounts';
import { resolveTypedAmount } from '../../../src/domain/mealText/typedAmount';
import type { Food } from '../../../src/domain/records/food';
import { getFoodSearch } from '../../../src/services/foodSearch/foodSearch';
import { resolveMealText } from '../../../src/services/foodSearch/resolveMealText';
import { searchGenericFoods } from '../../../src/services/foodSearch/searchGenericFoods';
import { buildFood } from '../../support/builders';
import { createSeededDatabase } from '../../support/createSeededDatabase';

async function resolveText(text: string, ownFoods: Food[] = []) {
  const database = await createSeededDatabase('food', ownFoods);
  return resolveMealText(getFoodSearch(database), text, '.');
}

async function resolveNames(text: string, ownFoods: Food[] = []) {
  return (await resolveText(text, ownFoods)).map(({ foods }) => foods[0]?.name);
}

describe('resolveMealText', () => {
  it('returns the full result list for an ordinary query', async () => {
    expect(await resolveText('banana')).toEqual([
      { text: 'banana', query: 'banana', typedAmount: null, foods: searchGenericFoods('banana') },
    ]);
  });

  it('returns no part for blank text', async () => {
    expect(await resolveText('  ')).toEqual([]);
  });

  it.each([
    ['150g greek yoghurt', 'Greek yoghurt, plain, fat free', 150],
    ['2 eggs', 'Egg', 100],
    ['1/2 cup rice', 'White rice, cooked', 79],
    ['150 rice', 'White rice, cooked', 150],
    ['rice, 150 g', 'White rice, cooked', 150],
    ['half an avocado', 'Avocado', 75],
    ['2 slices of bread', 'White bread', 58],
    ['1,5 l milk', 'Whole milk', 1500],
    ['2 eggs, boiled', 'Egg, boiled', 100],
    [
      '200g Soup, chicken vegetable, canned, condensed',
      'Soup, chicken vegetable, canned, condensed',
      200,
    ],
    ['3 cucumber slices', 'Cucumber', 21],
    ['5 cherry tomatoes', 'Tomato', 85],
  ])('resolves "%s" to %s and %d g or ml', async (text, expectedName, expectedQuantity) => {
    const parts = await resolveText(text);
    const results = parts.map(({ foods: [food], typedAmount }) => [
      food?.name,
      toBasisQuantity(resolveTypedAmount(food!, typedAmount!)!),
    ]);
    expect(results).toEqual([[expectedName, expectedQuantity]]);
  });

  it.each([
    ['egg, boiled', 'Egg, boiled'],
    ['Chicken breast, roasted', 'Chicken breast, roasted'],
    ['rice, brown', 'Brown rice, cooked'],
    ['soup, tomato', 'Tomato soup'],
    ['cheese, feta', 'Feta'],
    ['fruit, apple', 'Apple'],
    ['nuts, almonds', 'Almonds'],
    ['fish, salmon', 'Salmon, cooked'],
    ["McDonald's, french fries", "McDonald's, french fries"],
    ['Soup, chicken vegetable, canned, condensed', 'Soup, chicken vegetable, canned, condensed'],
  ])('reads "%s" as one food', async (text, expectedName) => {
    expect(await resolveNames(text)).toEqual([expectedName]);
  });

  it.each([
    ['fish, chips', ['Cod, cooked', 'Chips (French fries)']],
    ['egg, toast', ['Egg', 'Toast, white']],
    ['banana, milk', ['Banana', 'Whole milk']],
    ['banana, bread', ['Banana', 'White bread']],
    ['bread, egg', ['White bread', 'Egg']],
    ['milk, yoghurt', ['Whole milk', 'Yoghurt, plain, whole milk']],
    ['egg, egg white', ['Egg', 'Egg white']],
    ['2 eggs, 150g rice', ['Egg', 'White rice, cooked']],
    ['egg, fried, toast', ['Egg, fried', 'Toast, white']],
  ])('reads "%s" as two foods', async (text, expectedNames) => {
    expect(await resolveNames(text)).toEqual(expectedNames);
  });

  it.each(['2% milk', '7up', '7 up', '7', '3 musketeers'])('reads "%s" as a name', async (text) => {
    const parts = await resolveText(text);
    expect(parts.map(({ typedAmount, foods }) => [typedAmount, foods.length > 0])).toEqual([
      [null, true],
    ]);
  });

  it('returns a part that matches nothing', async () => {
    const parts = await resolveText('2 eggs, xyzzy, toast');
    expect(parts[1]).toEqual({ text: 'xyzzy', query: 'xyzzy', typedAmount: null, foods: [] });
  });

  it('returns one query when no part matches', async () => {
    expect(await resolveText('xyzzy, plugh')).toMatchObject([{ query: 'xyzzy, plugh', foods: [] }]);
  });

  it("reads an own food's name with a comma as one food", async () => {
    const food = buildFood({ name: 'Chicken, rice' });
    expect(await resolveNames('chicken, rice', [food])).toEqual(['Chicken, rice']);
  });

  it('prefers the own food that an amount names', async () => {
    const food = buildFood({ name: 'Greek yoghurt 2%', brand: 'Acme' });
    expect(await resolveNames('150g greek yoghurt', [food])).toEqual(['Greek yoghurt 2%']);
  });

  it('prefers the plain food to an own dish that only contains it', async () => {
    expect(await resolveNames('2 eggs', [buildFood({ name: 'Egg curry' })])).toEqual(['Egg']);
  });
});
