import type { RecipeIngredient } from '../../domain/records/recipe';
import type { Food } from '../../domain/records/food';
import type { ScreenCallback } from '../screenCallback';

export type PantryParams = {
  Pantry: undefined;
  Compare: {
    swap?: { ingredient: RecipeIngredient; servings: number; onFood: ScreenCallback<Food> };
  };
};
