import { findGoalCaution } from '../../src/domain/goalCaution';

const ADULT = { goal: 'lose', birthYear: 1990, heightCm: 200, weightKg: 90 } as const;

describe('findGoalCaution', () => {
  it.each([
    [2010, 'underage'],
    [2009, 'underage'],
    [2008, null],
  ])('returns for birthYear=%d in 2027: %s', (birthYear, expectedCaution) => {
    expect(findGoalCaution({ ...ADULT, birthYear }, 2027)).toBe(expectedCaution);
  });

  it.each([
    [73.9, 'underweight'],
    [74, null],
    [null, null],
  ])('returns for weightKg=%s at 200 cm: %s', (weightKg, expectedCaution) => {
    expect(findGoalCaution({ ...ADULT, weightKg }, 2027)).toBe(expectedCaution);
  });

  it.each(['maintain', 'gain'] as const)('returns null for the goal %s', (goal) => {
    expect(findGoalCaution({ ...ADULT, goal, birthYear: 2012, weightKg: 50 }, 2027)).toBeNull();
  });
});
