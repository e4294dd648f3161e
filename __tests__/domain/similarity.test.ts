import { areInterchangeable } from '../../src/domain/similarity';

function buildComposition(name: string, protein100: number, carbs100: number, fat100: number) {
  return { name, protein100, carbs100, fat100 };
}

const GREEK_YOGHURT = buildComposition('Greek style yoghurt', 4, 4.5, 10);
const SKYR = buildComposition('Skyr', 11, 4, 0.2);

describe('areInterchangeable', () => {
  it.each([
    [GREEK_YOGHURT, SKYR, true],
    [buildComposition('Mayonnaise', 1, 1, 75), buildComposition('Light mayo', 1, 9, 22), true],
    [buildComposition('Rice', 3, 28, 0), buildComposition('Rice, dry', 7, 80, 1), false],
    [buildComposition('Milk', 3, 5, 4), buildComposition('Low fat dry milk', 36, 52, 1), false],
    [buildComposition('Cod, raw', 18, 0, 1), buildComposition('Cod, baked', 23, 0, 1), false],
    [buildComposition('Beef', 21, 0, 5), buildComposition('Beef liver', 20, 4, 4), false],
  ])(
    'gives foods of one kind, %j and %j, the result %s in both orders',
    (first, second, expected) => {
      expect(areInterchangeable(first, second, true)).toBe(expected);
      expect(areInterchangeable(second, first, true)).toBe(expected);
    },
  );

  it('allows foods of different kinds a smaller difference', () => {
    expect(areInterchangeable(GREEK_YOGHURT, SKYR, false)).toBe(false);
  });
});
