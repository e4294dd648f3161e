import type { FoodDraft } from '../../domain/foodDraft';
import {
  calculateMacroKcalPer100,
  hasEnergyMismatch,
  hasImpossibleComposition,
} from '../../domain/foodValidation';
import { deriveProductId } from '../../domain/ids';
import { foodSchema, type Food } from '../../domain/records/food';
import type { Product } from './results';

/** A smaller mismatch per 100 is common in beer, vegetables and sugar-free drinks. */
const MAX_UNREVIEWED_MISMATCH_KCAL = 30;

/** A `found` food can be logged, and may not be saved yet. A `draft` needs the Food Editor. */
export type FoodLookup = { status: 'found'; food: Food } | { status: 'draft'; draft: FoodDraft };

function isPlausible(food: Food): boolean {
  const mismatchKcal = Math.abs(food.kcal100 - calculateMacroKcalPer100(food));
  const hasLargeMismatch = hasEnergyMismatch(food) && mismatchKcal > MAX_UNREVIEWED_MISMATCH_KCAL;
  return !hasLargeMismatch && !hasImpossibleComposition(food);
}

export function convertProduct(product: Product): FoodLookup {
  const draft: FoodDraft = { ...product, source: 'database' };
  const { name, kcal100, protein100, carbs100, fat100 } = product;

  if (!name || protein100 === undefined || carbs100 === undefined || fat100 === undefined) {
    return { status: 'draft', draft: { ...draft, reason: 'missing_values' } };
  }
  if (kcal100 === undefined) {
    const macroKcal = calculateMacroKcalPer100({ protein100, carbs100, fat100 });
    return {
      status: 'draft',
      draft: { ...draft, kcal100: macroKcal, reason: 'calculated_energy' },
    };
  }

  const id = deriveProductId(product.barcode);
  const { data: food } = foodSchema.safeParse({ ...draft, id, favourite: false });
  return food && isPlausible(food)
    ? { status: 'found', food }
    : { status: 'draft', draft: { ...draft, reason: 'implausible_values' } };
}
