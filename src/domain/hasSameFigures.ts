import type { Targets } from './records/targetSet';

/** Compares whole numbers, which is the precision that the screens show and prefill. */
export function hasSameFigures(left: Targets, right: Targets): boolean {
  return (['kcal', 'proteinG', 'carbsG', 'fatG'] as const).every(
    (field) => Math.round(left[field]) === Math.round(right[field]),
  );
}
