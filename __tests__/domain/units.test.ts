import { convertFromCm, convertFromKg, convertToCm, convertToKg } from '../../src/domain/units';

it.each([
  ['kg', 100],
  ['lb', 45.359237],
] as const)('converts 100 %s to %d kg', (unit, expectedKg) => {
  expect(convertToKg(100, unit)).toBeCloseTo(expectedKg, 6);
});

it('returns 180.2 lb after storing it in kg', () => {
  expect(convertFromKg(convertToKg(180.2, 'lb'), 'lb')).toBeCloseTo(180.2, 10);
});

it('converts feet and inches to centimetres', () => {
  expect(convertToCm(5, 11)).toBeCloseTo(180.34);
});

it.each([
  [180, 5, 11],
  [182.5, 6, 0],
])('rounds %d cm to %d ft %d in', (cm, feet, inches) => {
  expect(convertFromCm(cm)).toEqual({ feet, inches });
});
