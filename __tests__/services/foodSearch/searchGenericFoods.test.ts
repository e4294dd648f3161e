import fc from 'fast-check';

import { searchGenericFoods } from '../../../src/services/foodSearch/searchGenericFoods';

function findFirstName(query: string): string | undefined {
  return searchGenericFoods(query)[0]?.name;
}

describe('searchGenericFoods', () => {
  it.each([
    ['egg', 'Egg'],
    ['banana', 'Banana'],
    ['rice', 'White rice, cooked'],
    ['milk', 'Whole milk'],
    ['chicken breast', 'Chicken breast, roasted'],
    ['coffee', 'Coffee, black'],
    ['bread', 'White bread'],
    ['orange juice', 'Orange juice'],
    ['olive oil', 'Olive oil'],
    ['raw apple', 'Apple'],
    ['2% milk', 'Semi-skimmed milk (2%)'],
    ['chocolate milk', 'Chocolate milk'],
    ['milk chocolate', 'Milk chocolate'],
  ])('ranks the plain food first for "%s"', (query, expectedName) => {
    expect(findFirstName(query)).toBe(expectedName);
  });

  it.each([
    ['courgette', 'Courgette (zucchini)'],
    ['zucchini', 'Courgette (zucchini)'],
    ['mince', 'Beef mince (ground beef), 20% fat, cooked'],
    ['porridge', 'Porridge (oatmeal), made with water'],
    ['coke', 'Cola'],
    ['7up', 'Lemon-lime soda'],
  ])('finds the synonym "%s"', (query, expectedName) => {
    expect(findFirstName(query)).toBe(expectedName);
  });

  it.each([
    ['CHICKEN BREAST', 'chicken breast'],
    ['breast chicken', 'chicken breast'],
    ['pâté', 'pate'],
    ['tomatoes', 'tomato'],
    ['strawberry', 'strawberries'],
    ['yoghurt', 'yogurt'],
  ])('ranks the same food first for "%s" and "%s"', (query, equivalentQuery) => {
    expect(findFirstName(query)).toBe(searchGenericFoods(equivalentQuery)[0]?.name ?? 'no result');
  });

  it.each([
    ['strawberries', 'Strawberries'],
    ['yoghurt', 'Yoghurt, plain, whole milk'],
    ['tomatoes', 'Tomato'],
  ])('keeps one food first from the fourth letter of "%s"', (word, expectedName) => {
    const prefixes = [...word].map((_, index) => word.slice(0, index + 1)).slice(3);
    expect(new Set(prefixes.map(findFirstName))).toEqual(new Set([expectedName]));
  });

  it.each([
    ['brocoli', 'Broccoli'],
    ['bananna', 'Banana'],
    ['avacado', 'Avocado'],
    ['chikcen breast', 'Chicken breast, roasted'],
  ])('corrects the typo in "%s"', (query, expectedName) => {
    expect(findFirstName(query)).toBe(expectedName);
  });

  it.each(['', ' ,!', 'xyzzy', 'banana xyzzy', 'latte', 'constructor'])(
    'finds nothing for "%s"',
    (query) => {
      expect(searchGenericFoods(query)).toEqual([]);
    },
  );

  it('returns at most `limit` distinct foods for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ maxLength: 3 }), fc.string({ unit: 'binary' })), (query) => {
        const ids = searchGenericFoods(query, 10).map(({ id }) => id);
        expect(ids).toEqual([...new Set(ids)].slice(0, 10));
      }),
      { seed: 1 },
    );
  });
});
