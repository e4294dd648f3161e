import {
  createTargetsValues,
  PRESET_NAMES,
  type TargetsValues,
} from '../../components/targets/targetsSchema';
import { hasSameFigures } from '../../domain/hasSameFigures';
import type { Targets, TargetSet } from '../../domain/records/targetSet';
import { calculatePresetTargets } from '../../domain/targets';

/** Starts from the current set, or with `isReview` from the suggestion in the current preset. */
export function createInitialValues(
  currentSet: TargetSet,
  suggestedTargets: Targets | null,
  isReview: boolean,
): TargetsValues {
  const { origin, kcal } = currentSet;
  const targets = (isReview && suggestedTargets) || currentSet;
  if (origin === 'preset') {
    const presetName = PRESET_NAMES.find((name) =>
      hasSameFigures(calculatePresetTargets(name, kcal), currentSet),
    );
    return createTargetsValues(targets, 'preset', presetName);
  }
  const startsOnSuggestion = suggestedTargets && (isReview || origin === 'suggested_start');
  return createTargetsValues(currentSet, startsOnSuggestion ? 'suggested_start' : 'custom');
}
