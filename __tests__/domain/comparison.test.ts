import {
  calculateProteinPer100Kcal,
  calculateSwapChange,
  createComparedIngredient,
  sortByProteinDensity,
} from '../../src/domain/comparison';
import { buildFood, buildIngredient } from '../support/builders';

describe('calculateProteinPer100Kcal', () => {
  it.each([
    { kcal100: 50, protein100: 10, expected: 20 },
    { kcal100: 5, protein100: 0, expected: 0 },
    { kcal100: 1, protein100: 0.1, expected: null },
    { kcal100: 0, protein100: 0, expected: null },
  ])('is $expected for $protein100 g in $kcal100 kcal', ({ expected, ...food }) => {
    expect(calculateProteinPer100Kcal(food)).toBe(expected);
  });
});

describe('sortByProteinDensity', () => {
  it('sorts by protein per 100 kcal, then by fewest kcal', () => {
    const cola = { kcal100: 42, protein100: 0 };
    const dietCola = { kcal100: 0, protein100: 0 };
    const milk = { kcal100: 64, protein100: 3.3 };

    expect(sortByProteinDensity([cola, dietCola, milk])).toEqual([milk, dietCola, cola]);
  });
});

describe('a recipe ingredient', () => {
  const ingredient = buildIngredient({ grams: 400, kcal: 480, protein: 16 });

  it('is compared by its own snapshot, in the category of its food', () => {
    const food = buildFood({ kcal100: 999, category: 'en:yogurts' });

    expect(createComparedIngredient(ingredient, food)).toMatchObject({
      kcal100: 120,
      protein100: 4,
      category: 'en:yogurts',
    });
  });

  it('changes each serving by its share of the difference at the same weight', () => {
    const food = buildFood({ kcal100: 60, protein100: 11 });

    expect(calculateSwapChange(ingredient, food, 4)).toEqual({ kcal: -60, protein: 7 });
  });
});
