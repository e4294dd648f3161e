import { EPSILON } from './floatingPoint';
import { calculateMacroKcal } from './nutrition';
import type { Food } from './records/food';

export const MAX_GRAMS_PER_100 = 100;

const ENERGY_MISMATCH_TOLERANCE = 0.2;

export type MacrosPer100 = Pick<Food, 'protein100' | 'carbs100' | 'fat100'>;

export function calculateMacroKcalPer100({ protein100, carbs100, fat100 }: MacrosPer100): number {
  return calculateMacroKcal({ protein: protein100, carbs: carbs100, fat: fat100 });
}

export function sumMacroGrams({ protein100, carbs100, fat100 }: MacrosPer100): number {
  return protein100 + carbs100 + fat100;
}

/** A food whose composition is impossible cannot be saved. */
export function hasImpossibleComposition(macros: MacrosPer100): boolean {
  return sumMacroGrams(macros) > MAX_GRAMS_PER_100 + EPSILON;
}

/** A mismatch is only a warning: alcohol, fibre and sweeteners cause real ones. */
export function hasEnergyMismatch(values: MacrosPer100 & Pick<Food, 'kcal100'>): boolean {
  const macroKcal = calculateMacroKcalPer100(values);
  return Math.abs(values.kcal100 - macroKcal) > macroKcal * ENERGY_MISMATCH_TOLERANCE + EPSILON;
}
