import type { IngredientDraft } from '../domain/recipes';
import { joinDetails } from './formatAmounts';
import { formatGrams, formatKcal } from './formatNumbers';

/** "240 g · 317 kcal", without the weight if it is unknown. */
export function formatIngredientAmount({ grams, kcal }: IngredientDraft): string {
  return joinDetails(grams !== null && formatGrams(grams, 1), formatKcal(kcal));
}
