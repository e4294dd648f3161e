import fc from 'fast-check';

import { calculateMacroKcal } from '../../src/domain/nutrition';
import {
  recommendTargets,
  resolveSuggestion,
  SUGGESTION_STATUSES,
} from '../../src/domain/suggestion';
import { calculatePresetTargets, getTargetGrams } from '../../src/domain/targets';
import { buildProfile, buildTargetSet, TODAY } from '../support/builders';

function createRecommendation(expenditureKcal: number, goal = 'lose', targets = buildTargetSet()) {
  const estimate = { calculatedOn: TODAY, expenditureKcal, trendChange: { endKg: 80 } };
  return recommendTargets(estimate, buildProfile({ goal }), targets);
}

describe('recommendTargets', () => {
  it.each([
    ['lose', 2020],
    ['maintain', 2460],
    ['gain', 2900],
  ])('for the goal %s at 0.5 percent of 80 kg gives %i kcal', (goal, expectedKcal) => {
    expect(createRecommendation(2463, goal).targets.kcal).toBe(expectedKcal);
  });

  it.each([
    [1600, true],
    [1640, false],
  ])('at an expenditure of %i kcal gives 1,200 with isFloored %s', (expenditure, isFloored) => {
    expect(createRecommendation(expenditure)).toMatchObject({ targets: { kcal: 1200 }, isFloored });
  });

  it('sets protein to 1.8 g per kg of trend weight', () => {
    expect(createRecommendation(2400).targets.proteinG).toBeCloseTo(144);
  });

  it("keeps the current target's ratio of carbs to fat", () => {
    const lowCarb = calculatePresetTargets('lowCarb', 2000);
    const { carbsG, fatG } = createRecommendation(2400, 'lose', lowCarb).targets;
    expect(carbsG / fatG).toBeCloseTo(lowCarb.carbsG / lowCarb.fatG);
  });

  it('fills its kcal when the current target has neither carbs nor fat', () => {
    const { targets } = createRecommendation(2400, 'lose', buildTargetSet({ carbsG: 0, fatG: 0 }));
    expect(calculateMacroKcal(getTargetGrams(targets))).toBeCloseTo(targets.kcal);
  });
});

describe('resolveSuggestion', () => {
  it.each([
    [1950, null],
    [1949, 'pending'],
    [2050, null],
    [2051, 'pending'],
  ])('offers 2,000 kcal against a target of %i with status %s', (kcal, expectedStatus) => {
    const suggestion = resolveSuggestion({
      today: TODAY,
      suggestion: null,
      recommendation: createRecommendation(2000, 'maintain'),
      targetSet: buildTargetSet({ kcal }),
    });
    expect(suggestion?.status ?? null).toBe(expectedStatus);
  });

  it('is idempotent, so storing its result causes no further write', () => {
    const arbitraryKcal = fc.integer({ min: 1900, max: 2100 });
    const arbitraryDate = fc.constantFrom('2027-01-04', '2027-01-11');
    const arbitraryId = fc.constantFrom('first', 'second');
    const arbitraryInput = fc.record({
      today: fc.constant(TODAY),
      recommendation: fc.option(
        arbitraryKcal.map((kcal) => createRecommendation(kcal, 'maintain')),
      ),
      targetSet: fc.record({
        id: arbitraryId,
        kcal: arbitraryKcal,
        origin: fc.constantFrom('coach', 'custom'),
        effectiveFrom: arbitraryDate,
      }),
      suggestion: fc.option(
        fc.record({
          kcal: arbitraryKcal,
          weekStart: arbitraryDate,
          createdOn: arbitraryDate,
          status: fc.constantFrom(...SUGGESTION_STATUSES),
          targetSetId: arbitraryId,
        }),
      ),
    });
    const property = fc.property(arbitraryInput, (input) => {
      const suggestion = resolveSuggestion(input);
      expect(resolveSuggestion({ ...input, suggestion })).toEqual(suggestion);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
