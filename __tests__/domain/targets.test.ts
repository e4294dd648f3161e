import fc from 'fast-check';

import { calculateMacroKcal } from '../../src/domain/nutrition';
import {
  calculateFormulaExpenditure,
  calculatePresetTargets,
  calculateSuggestedTargets,
  getTargetGrams,
  listTargetWarnings,
  splitTargetKcal,
  type BodyData,
} from '../../src/domain/targets';

const CURRENT_YEAR = 2027;
const BODY: BodyData = {
  sex: 'male',
  birthYear: 1997,
  heightCm: 180,
  weightKg: 80,
  activity: 1.55,
  goal: 'maintain',
};

it.each([
  ['male', 2759],
  ['female', 2501.7],
] as const)('applies Mifflin-St Jeor and the activity factor for sex "%s"', (sex, expectedKcal) => {
  expect(calculateFormulaExpenditure({ ...BODY, sex }, CURRENT_YEAR)).toBeCloseTo(expectedKcal);
});

it.each([
  ['lose', 2350],
  ['maintain', 2760],
  ['gain', 3170],
] as const)('suggests for the goal "%s" %d kcal', (goal, expectedKcal) => {
  expect(calculateSuggestedTargets({ ...BODY, goal }, CURRENT_YEAR).kcal).toBe(expectedKcal);
});

it('never suggests less than 1200 kcal', () => {
  const body: BodyData = { ...BODY, heightCm: 145, weightKg: 40, activity: 1.2, goal: 'lose' };

  expect(calculateSuggestedTargets(body, CURRENT_YEAR).kcal).toBe(1200);
});

it('sets protein to 1.8 g/kg and splits the remaining energy 4:3', () => {
  expect(splitTargetKcal(2400, 100)).toEqual({
    kcal: 2400,
    proteinG: 180,
    carbsG: expect.closeTo(240),
    fatG: expect.closeTo(80),
  });
});

it('splits any target into non-negative macros that add up to it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1200, max: 6000 }),
      fc.integer({ min: 20, max: 400 }),
      (kcal, weightKg) => {
        const grams = getTargetGrams(splitTargetKcal(kcal, weightKg));
        expect(Math.min(...Object.values(grams))).toBeGreaterThanOrEqual(0);
        expect(calculateMacroKcal(grams)).toBeCloseTo(kcal);
      },
    ),
    { seed: 1 },
  );
});

it.each([
  ['balanced', 135, 180, 60],
  ['highProtein', 180, 135, 60],
  ['lowCarb', 157.5, 67.5, 100],
] as const)('applies the %s preset to 1800 kcal', (presetName, proteinG, carbsG, fatG) => {
  expect(calculatePresetTargets(presetName, 1800)).toEqual({ kcal: 1800, proteinG, carbsG, fatG });
});

it.each([
  [1200, 1200, []],
  [1199, 1199, ['lowKcal']],
  [2000, 2100, []],
  [2000, 2101, ['macroMismatch']],
  [2000, 1899, ['macroMismatch']],
])(
  'gives a target of %d kcal with macros of %d kcal the warnings %j',
  (kcal, macroKcal, expected) => {
    expect(listTargetWarnings({ kcal, proteinG: 0, carbsG: macroKcal / 4, fatG: 0 })).toEqual(
      expected,
    );
  },
);
