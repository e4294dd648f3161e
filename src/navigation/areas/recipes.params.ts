import type { LocalDate } from '../../domain/dates';
import type { Meal } from '../../domain/records/diaryEntry';

export type RecipesParams = {
  RecipeEditor: { recipeId?: string; fromMeal?: { date: LocalDate; meal: Meal } };
  ImportPreview: { payloadText: string };
  Estimate: { date: LocalDate; meal: Meal };
};
