import type { LocalDate } from '../../domain/dates';
import type { Meal } from '../../domain/records/diaryEntry';
import type { Food } from '../../domain/records/food';
import type { PantryItem } from '../../domain/records/pantryItem';
import type { Recipe } from '../../domain/records/recipe';

export type RecipesParams = {
  RecipeEditor: { recipeId?: string; fromMeal?: { date: LocalDate; meal: Meal } };
  ShareQr: {
    content:
      { type: 'recipe'; recipe: Recipe } | { type: 'pantry'; food: Food; pantryItem: PantryItem };
  };
  ImportPreview: { payloadText: string };
  Estimate: { date: LocalDate; meal: Meal };
};
