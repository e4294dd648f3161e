import { calculatePer100, createFoodIngredient } from './recipes';
import type { Food } from './records/food';
import type { RecipeIngredient } from './records/recipe';

/** A food, or a recipe ingredient that has no food. */
export type ComparedFood = Pick<
  Food,
  | 'name'
  | 'brand'
  | 'barcode'
  | 'source'
  | 'basis'
  | 'category'
  | 'kcal100'
  | 'protein100'
  | 'carbs100'
  | 'fat100'
> & { id: string | null };

type Energy = Pick<Food, 'kcal100' | 'protein100'>;

/** Below it, label rounding dominates the ratio: black coffee would seem richer than milk. */
const MIN_KCAL_FOR_RATIO = 5;

/** Null for a food with almost no energy. */
export function calculateProteinPer100Kcal({ kcal100, protein100 }: Energy): number | null {
  return kcal100 < MIN_KCAL_FOR_RATIO ? null : (protein100 * 100) / kcal100;
}

/** Most protein per 100 kcal first. Ties at the displayed 0.1 g go by fewest kcal. */
export function sortByProteinDensity<Item extends Energy>(foods: readonly Item[]): Item[] {
  const getDensity = (food: Item) => Math.round((calculateProteinPer100Kcal(food) ?? 0) * 10);
  return [...foods].sort(
    (first, second) => getDensity(second) - getDensity(first) || first.kcal100 - second.kcal100,
  );
}

/** The nutrients are the ingredient's snapshot. `food` supplies the other fields. */
export function createComparedIngredient(
  ingredient: RecipeIngredient,
  food: Food | null,
): ComparedFood {
  return {
    id: ingredient.foodId,
    name: ingredient.name,
    brand: food?.brand ?? null,
    barcode: food?.barcode ?? null,
    source: food?.source ?? 'custom',
    basis: food?.basis ?? 'g',
    category: food?.category ?? null,
    ...calculatePer100(ingredient),
  };
}

/** The change in one serving when the same weight of `food` replaces `ingredient`. */
export function calculateSwapChange(ingredient: RecipeIngredient, food: Food, servings: number) {
  const replacement = createFoodIngredient(food, ingredient.grams);
  return {
    kcal: (replacement.kcal - ingredient.kcal) / servings,
    protein: (replacement.protein - ingredient.protein) / servings,
  };
}
