import { calculatePresetTargets } from '../../../src/domain/targets';
import { createInitialValues } from '../../../src/screens/TargetsEditor/initialValues';
import { buildTargetSet } from '../../support/builders';

const SUGGESTED_TARGETS = { kcal: 2400, proteinG: 144, carbsG: 260, fatG: 87 };
const LOW_CARB_SET = buildTargetSet({
  ...calculatePresetTargets('lowCarb', 1900),
  origin: 'preset',
});

describe('createInitialValues', () => {
  it.each([
    [false, '1900'],
    [true, '2400'],
  ])('keeps the current preset, with isReview=%s at %s kcal', (isReview, presetKcal) => {
    expect(createInitialValues(LOW_CARB_SET, SUGGESTED_TARGETS, isReview)).toMatchObject({
      origin: 'preset',
      presetName: 'lowCarb',
      presetKcal,
    });
  });

  it.each([
    ['coach', false, 'custom'],
    ['coach', true, 'suggested_start'],
    ['suggested_start', false, 'suggested_start'],
  ] as const)('opens origin=%s with isReview=%s on %s', (origin, isReview, expectedOrigin) => {
    const values = createInitialValues(buildTargetSet({ origin }), SUGGESTED_TARGETS, isReview);

    expect(values.origin).toBe(expectedOrigin);
  });

  it('opens on custom when there is no suggestion', () => {
    const currentSet = buildTargetSet({ origin: 'suggested_start' });

    expect(createInitialValues(currentSet, null, true).origin).toBe('custom');
  });
});
