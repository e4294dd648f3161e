import { MIN_TARGET_KCAL } from './limits';
import { calculateMacroKcal, KCAL_PER_GRAM, type Macro } from './nutrition';
import type { Profile } from './records/profile';
import type { Targets } from './records/targetSet';

export type BodyData = Pick<Profile, 'sex' | 'birthYear' | 'heightCm' | 'activity' | 'goal'> & {
  weightKg: number;
};

export const PROTEIN_GRAMS_PER_KG = 1.8;

/** Percentages of kcal. */
export const PRESETS = {
  balanced: { protein: 30, carbs: 40, fat: 30 },
  highProtein: { protein: 40, carbs: 30, fat: 30 },
  lowCarb: { protein: 35, carbs: 15, fat: 50 },
} satisfies Record<string, Record<Macro, number>>;

export type PresetName = keyof typeof PRESETS;

const GOAL_FACTORS: Record<Profile['goal'], number> = { lose: 0.85, maintain: 1, gain: 1.15 };
const DEFAULT_CARBS_SHARE = 4 / 7;
const MACRO_MISMATCH_TOLERANCE = 0.05;

/** Mifflin-St Jeor multiplied by the activity factor, in kcal a day. */
export function calculateFormulaExpenditure(body: BodyData, currentYear: number): number {
  const age = currentYear - body.birthYear;
  const sexOffset = body.sex === 'male' ? 5 : -161;
  return (10 * body.weightKg + 6.25 * body.heightCm - 5 * age + sexOffset) * body.activity;
}

export function roundTargetKcal(kcal: number): number {
  return Math.max(MIN_TARGET_KCAL, Math.round(kcal / 10) * 10);
}

/**
 * Sets protein from `weightKg` and gives `carbsShare` (0 to 1) of the remaining energy to carbs
 * and the rest to fat. Protein is capped so that the macros never exceed `kcal`.
 */
export function splitTargetKcal(
  kcal: number,
  weightKg: number,
  carbsShare = DEFAULT_CARBS_SHARE,
): Targets {
  const proteinG = Math.min(weightKg * PROTEIN_GRAMS_PER_KG, kcal / KCAL_PER_GRAM.protein);
  const remainingKcal = kcal - proteinG * KCAL_PER_GRAM.protein;
  return {
    kcal,
    proteinG,
    carbsG: (remainingKcal * carbsShare) / KCAL_PER_GRAM.carbs,
    fatG: (remainingKcal * (1 - carbsShare)) / KCAL_PER_GRAM.fat,
  };
}

export function calculateSuggestedTargets(body: BodyData, currentYear: number): Targets {
  const kcal = calculateFormulaExpenditure(body, currentYear) * GOAL_FACTORS[body.goal];
  return splitTargetKcal(roundTargetKcal(kcal), body.weightKg);
}

export function calculatePresetTargets(presetName: PresetName, kcal: number): Targets {
  const calculateGrams = (macro: Macro) =>
    (kcal * PRESETS[presetName][macro]) / 100 / KCAL_PER_GRAM[macro];
  return {
    kcal,
    proteinG: calculateGrams('protein'),
    carbsG: calculateGrams('carbs'),
    fatG: calculateGrams('fat'),
  };
}

export function getTargetGrams(targets: Targets): Record<Macro, number> {
  return { protein: targets.proteinG, carbs: targets.carbsG, fat: targets.fatG };
}

export type TargetWarning = 'lowKcal' | 'macroMismatch';

/** Warnings never block saving. */
export function listTargetWarnings(targets: Targets): TargetWarning[] {
  const mismatchKcal = Math.abs(calculateMacroKcal(getTargetGrams(targets)) - targets.kcal);
  const warnings: TargetWarning[] = [];
  if (targets.kcal < MIN_TARGET_KCAL) warnings.push('lowKcal');
  if (mismatchKcal > targets.kcal * MACRO_MISMATCH_TOLERANCE) warnings.push('macroMismatch');
  return warnings;
}
