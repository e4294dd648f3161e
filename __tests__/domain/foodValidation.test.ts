import { hasEnergyMismatch, hasImpossibleComposition } from '../../src/domain/foodValidation';

describe('hasImpossibleComposition', () => {
  it.each([
    [60, 50, 10, true],
    [0, 0.1, 100, true],
    [0, 0, 100, false],
    [0.2, 83.9, 15.9, false],
  ])('for protein %d, carbs %d and fat %d is %s', (protein100, carbs100, fat100, expected) => {
    expect(hasImpossibleComposition({ protein100, carbs100, fat100 })).toBe(expected);
  });
});

describe('hasEnergyMismatch', () => {
  it.each([
    [79, true],
    [80, false],
    [120, false],
    [121, true],
  ])('for %d kcal against 100 kcal of macros is %s', (kcal100, expected) => {
    expect(hasEnergyMismatch({ kcal100, protein100: 5, carbs100: 20, fat100: 0 })).toBe(expected);
  });
});
