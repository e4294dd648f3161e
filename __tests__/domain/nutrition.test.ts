import { calculateMacroKcal, scaleNutrients, sumNutrients } from '../../src/domain/nutrition';

it('counts 4, 4 and 9 kcal per gram of protein, carbs and fat', () => {
  expect(calculateMacroKcal({ protein: 10, carbs: 20, fat: 5 })).toBe(165);
});

it('scales known nutrients without rounding and leaves unknown ones null', () => {
  const nutrients = { kcal: 101, protein: 3, carbs: 0, fat: null, fibre: 1, sugar: null };

  expect(scaleNutrients(nutrients, 0.5)).toEqual({
    kcal: 50.5,
    protein: 1.5,
    carbs: 0,
    fat: null,
    fibre: 0.5,
    sugar: null,
  });
});

it.each([
  [[2, 3], 5],
  [[2, null], 2],
  [[0, null], 0],
  [[null, null], null],
  [[], 0],
])('sums the fibre values %j to %s', (values, expectedFibre) => {
  expect(sumNutrients(values.map((fibre) => ({ fibre }))).fibre).toBe(expectedFibre);
});
