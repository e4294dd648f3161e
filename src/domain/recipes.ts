import { toBasisQuantity } from './amounts';
import { EPSILON } from './floatingPoint';
import { hasImpossibleComposition } from './foodValidation';
import { MAX_KCAL_PER_100, MAX_QUANTITY } from './limits';
import { MACROS, scaleNutrients, sumNutrients, type Macro } from './nutrition';
import type { DiaryEntry } from './records/diaryEntry';
import type { Food } from './records/food';
import type { RecipeIngredient } from './records/recipe';

export const MAX_COOKED_GRAMS = 100_000;

/** Null means unknown. */
export type IngredientNutrients = { kcal: number } & Record<Macro, number | null>;

/** An ingredient in an editor. One that comes from a quick add can lack its weight or macros. */
export interface IngredientDraft extends IngredientNutrients {
  foodId: string | null;
  name: string;
  grams: number | null;
}

export type IngredientProblem = 'missingWeight' | 'missingMacros' | 'impossibleValues';

export type NutritionPer100 = Pick<Food, 'kcal100' | 'protein100' | 'carbs100' | 'fat100'>;

export function createIngredient(
  name: string,
  grams: number,
  per100: NutritionPer100,
): RecipeIngredient {
  return {
    foodId: null,
    name,
    grams,
    kcal: (per100.kcal100 * grams) / 100,
    protein: (per100.protein100 * grams) / 100,
    carbs: (per100.carbs100 * grams) / 100,
    fat: (per100.fat100 * grams) / 100,
  };
}

export function createFoodIngredient(food: Food, grams: number): RecipeIngredient {
  return { ...createIngredient(food.name, grams, food), foodId: food.id };
}

/** An unknown weight or macro stays unknown, for the user to fill in. */
export function createEntryIngredient(entry: DiaryEntry): IngredientDraft {
  const { foodId, name, kcal, protein, carbs, fat } = entry;
  const hasWeight = entry.unit !== 'serving' || entry.servingSize !== null;
  const grams = hasWeight ? toBasisQuantity(entry) : null;
  return { foodId, name, grams, kcal, protein, carbs, fat };
}

export function calculatePer100(ingredient: RecipeIngredient): NutritionPer100 {
  const { grams, kcal, protein, carbs, fat } = ingredient;
  return {
    kcal100: (kcal * 100) / grams,
    protein100: (protein * 100) / grams,
    carbs100: (carbs * 100) / grams,
    fat100: (fat * 100) / grams,
  };
}

export function isCompleteIngredient<Draft extends IngredientDraft>(
  draft: Draft,
): draft is Draft & RecipeIngredient {
  return draft.grams !== null && MACROS.every((macro) => draft[macro] !== null);
}

function exceedsMaxEnergy(kcal: number, grams: number): boolean {
  return (kcal * 100) / grams > MAX_KCAL_PER_100 + EPSILON;
}

/** Applies the limits of a typed food and quantity. A recipe with a problem cannot be saved. */
export function findIngredientProblem(draft: IngredientDraft): IngredientProblem | null {
  if (draft.grams === null) return 'missingWeight';
  if (!isCompleteIngredient(draft)) return 'missingMacros';
  const isImpossible =
    draft.grams > MAX_QUANTITY ||
    exceedsMaxEnergy(draft.kcal, draft.grams) ||
    hasImpossibleComposition(calculatePer100(draft));
  return isImpossible ? 'impossibleValues' : null;
}

/** Catches a cooked weight that was typed in kilograms. */
export function isCookedWeightTooLow(recipe: {
  ingredients: readonly IngredientNutrients[];
  cookedGrams: number | null;
}): boolean {
  const { ingredients, cookedGrams } = recipe;
  return cookedGrams !== null && exceedsMaxEnergy(sumNutrients(ingredients).kcal, cookedGrams);
}

/** A macro is null if any ingredient lacks it, because a partial sum would understate it. */
export function calculatePerServing(
  ingredients: readonly IngredientNutrients[],
  servings: number,
): IngredientNutrients {
  const perServing = scaleNutrients(sumNutrients(ingredients), 1 / servings);
  const getMacro = (macro: Macro) =>
    ingredients.some((ingredient) => ingredient[macro] === null) ? null : perServing[macro];
  return {
    kcal: perServing.kcal,
    protein: getMacro('protein'),
    carbs: getMacro('carbs'),
    fat: getMacro('fat'),
  };
}

/** Scales the nutrients to `grams`. They stay unchanged if the previous weight is unknown. */
export function resizeIngredient(draft: IngredientDraft, grams: number): IngredientDraft {
  const factor = grams / (draft.grams ?? grams);
  const { kcal, protein, carbs, fat } = scaleNutrients(sumNutrients([draft]), factor);
  return { ...draft, grams, kcal, protein, carbs, fat };
}
