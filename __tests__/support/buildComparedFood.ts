import { calculateMacroKcal } from '../../src/domain/nutrition';
import type { Food } from '../../src/domain/records/food';
import { buildFood } from './builders';

export type MacrosPer100 = [protein: number, carbs: number, fat: number];

/** A custom food whose energy agrees with its macros. */
export function buildComparedFood(
  name: string,
  [protein, carbs, fat]: MacrosPer100,
  overrides: Partial<Food> = {},
): Food {
  return buildFood({
    name,
    kcal100: calculateMacroKcal({ protein, carbs, fat }),
    protein100: protein,
    carbs100: carbs,
    fat100: fat,
    ...overrides,
  });
}
