import {
  calculatePerServing,
  createEntryIngredient,
  createFoodIngredient,
  findIngredientProblem,
  isCookedWeightTooLow,
  resizeIngredient,
} from '../../src/domain/recipes';
import { buildEntry, buildFood, buildIngredient } from '../support/builders';

it('scales a food to the grams of the ingredient', () => {
  const food = buildFood();

  expect(createFoodIngredient(food, 150)).toEqual({
    foodId: food.id,
    name: food.name,
    grams: 150,
    kcal: 300,
    protein: 15,
    carbs: 33,
    fat: 12,
  });
});

it.each([
  ['grams', { quantity: 80 }, 80],
  ['millilitres', { quantity: 250, unit: 'ml', basis: 'ml' }, 250],
  ['portions', { quantity: 2, unit: 'serving', servingSize: 118 }, 236],
  ['a serving of unknown size', { quantity: 2, unit: 'serving', basis: null }, null],
] as const)('takes the weight of an entry in %s', (_label, fields, expectedGrams) => {
  expect(createEntryIngredient(buildEntry(fields)).grams).toBe(expectedGrams);
});

describe('findIngredientProblem', () => {
  it.each([
    [{}, null],
    [{ grams: null }, 'missingWeight'],
    [{ fat: null }, 'missingMacros'],
    [{ grams: 5000 }, null],
    [{ grams: 5001 }, 'impossibleValues'],
    [{ kcal: 900 }, null],
    [{ kcal: 901 }, 'impossibleValues'],
    [{ protein: 60, carbs: 30, fat: 10 }, null],
    [{ protein: 60, carbs: 50, fat: 10 }, 'impossibleValues'],
  ])('maps %j to %s', (fields, expectedProblem) => {
    expect(findIngredientProblem({ ...buildIngredient(), ...fields })).toBe(expectedProblem);
  });

  it.each([0.07, 1.1, 13.3, 4999.9])('accepts %d g of a pure fat', (grams) => {
    const lard = buildFood({ kcal100: 900, protein100: 0, carbs100: 0, fat100: 100 });

    expect(findIngredientProblem(createFoodIngredient(lard, grams))).toBeNull();
  });
});

describe('calculatePerServing', () => {
  it('divides the total by the servings', () => {
    const ingredients = [buildIngredient(), buildIngredient()];

    expect(calculatePerServing(ingredients, 4)).toEqual({
      kcal: 100,
      protein: 5,
      carbs: 11,
      fat: 4,
    });
  });

  it('leaves a macro unknown when one ingredient lacks it', () => {
    const ingredients = [buildIngredient(), { ...buildIngredient(), fat: null }];

    expect(calculatePerServing(ingredients, 1)).toMatchObject({ protein: 20, fat: null });
  });
});

describe('resizeIngredient', () => {
  it('scales the nutrients with the weight', () => {
    expect(resizeIngredient(buildIngredient(), 50)).toEqual(
      buildIngredient({ grams: 50, kcal: 100, protein: 5, carbs: 11, fat: 4 }),
    );
  });

  it('keeps the nutrients when the previous weight is unknown', () => {
    const quickAdd = { ...buildIngredient(), grams: null, fat: null };

    expect(resizeIngredient(quickAdd, 350)).toEqual({ ...quickAdd, grams: 350 });
  });
});

it.each([
  [null, false],
  [1.2, true],
  [199, true],
  [200, false],
])('treats a cooked weight of %s g for 1,800 kcal as too low: %s', (cookedGrams, expected) => {
  const ingredients = [buildIngredient({ grams: 1000, kcal: 1800 })];

  expect(isCookedWeightTooLow({ ingredients, cookedGrams })).toBe(expected);
});
