import { resolveTypedAmount } from '../../../src/domain/mealText/typedAmount';
import type { Food } from '../../../src/domain/records/food';
import { buildFood } from '../../support/builders';

function buildFoodWithPortions(name: string, amounts: Record<string, number>): Food {
  const portions = Object.entries(amounts).map(([name, amount]) => ({ name, amount }));
  return buildFood({ name, portions });
}

const FOODS = {
  egg: buildFoodWithPortions('Egg', { large: 50, medium: 44 }),
  rice: buildFoodWithPortions('Rice', { cup: 160 }),
  almonds: buildFoodWithPortions('Almonds', { handful: 28, almond: 1.2 }),
  lamb: buildFoodWithPortions('Lamb', { oz: 28.4 }),
  milk: buildFood({ basis: 'ml' }),
  bar: buildFood({ servingSize: 60 }),
  stew: buildFood(),
};

type FoodKey = keyof typeof FOODS;

describe('resolveTypedAmount', () => {
  it.each<[number, string | null, FoodKey, number, string]>([
    [150, 'g', 'stew', 150, 'g'],
    [5, 'kg', 'stew', 5000, 'g'],
    [8, 'oz', 'stew', 226.8, 'g'],
    [1, 'lb', 'stew', 453.59, 'g'],
    [1.5, 'l', 'milk', 1500, 'ml'],
    [200, 'g', 'milk', 200, 'ml'],
    [8, 'oz', 'milk', 236.56, 'ml'],
    [1, 'tbsp', 'milk', 14.79, 'ml'],
    [2, 'tbsp', 'rice', 20, 'g'],
    [150, null, 'rice', 150, 'g'],
    [20, null, 'egg', 20, 'g'],
    [100, null, 'almonds', 100, 'g'],
  ])('converts %d %s of %s to %d %s', (quantity, unit, foodKey, expectedQuantity, expectedUnit) => {
    expect(resolveTypedAmount(FOODS[foodKey], { quantity, unit })).toMatchObject({
      quantity: expectedQuantity,
      unit: expectedUnit,
    });
  });

  it.each<[number, string | null, FoodKey, string | null]>([
    [2, null, 'egg', 'large'],
    [2, 'medium', 'egg', 'medium'],
    [0.5, 'cup', 'rice', 'cup'],
    [2, null, 'rice', 'cup'],
    [30, null, 'almonds', 'almond'],
    [1, 'serving', 'almonds', 'handful'],
    [2, 'count', 'bar', null],
  ])('counts %d %s of %s in the portion %s', (quantity, unit, foodKey, servingName) => {
    expect(resolveTypedAmount(FOODS[foodKey], { quantity, unit })).toMatchObject({
      quantity,
      unit: 'serving',
      servingName,
    });
  });

  it.each<[number, string | null, FoodKey]>([
    [2, 'slice', 'egg'],
    [1, 'cup', 'stew'],
    [100, 'ml', 'stew'],
    [2, null, 'stew'],
    [2, null, 'lamb'],
    [10, null, 'rice'],
  ])('returns null instead of guessing %d %s of %s', (quantity, unit, foodKey) => {
    expect(resolveTypedAmount(FOODS[foodKey], { quantity, unit })).toBeNull();
  });

  it.each([
    [0, 'g'],
    [5001, 'g'],
    [5.1, 'kg'],
    [Infinity, 'g'],
    [NaN, 'g'],
  ])('rejects the quantity %d %s', (quantity, unit) => {
    expect(resolveTypedAmount(FOODS.stew, { quantity, unit })).toBeNull();
  });
});
