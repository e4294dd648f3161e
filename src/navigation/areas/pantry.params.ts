import type { Food } from '../../domain/records/food';
import type { RecipeIngredient } from '../../domain/records/recipe';
import type { ScreenCallback } from '../screenCallback';

export type PantryParams = {
  Pantry: undefined;
  /** Edits the item of `food`, or adds one. `food` need not be saved. */
  PantryItemEditor: { food: Food };
  Compare: {
    swap?: { ingredient: RecipeIngredient; servings: number; onFood: ScreenCallback<Food> };
  };
};
