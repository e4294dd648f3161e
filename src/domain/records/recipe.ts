import { z } from 'zod';

import {
  MAX_ESTIMATE_TEXT_LENGTH,
  MAX_INGREDIENT_COUNT,
  MAX_RECIPE_SERVINGS,
  MIN_RECIPE_SERVINGS,
} from '../limits';
import { allowUnknown, amountSchema, idSchema, nameSchema, nutrientSchema } from './fields';

/** A snapshot: nutrients are totals for `grams`. One millilitre counts as one gram. */
export const recipeIngredientSchema = z.object({
  foodId: allowUnknown(idSchema),
  name: nameSchema,
  grams: amountSchema,
  kcal: nutrientSchema,
  protein: nutrientSchema,
  carbs: nutrientSchema,
  fat: nutrientSchema,
});

export const recipeSchema = z.object({
  id: idSchema,
  name: nameSchema,
  servings: z.number().min(MIN_RECIPE_SERVINGS).max(MAX_RECIPE_SERVINGS),
  ingredients: z.array(recipeIngredientSchema).max(MAX_INGREDIENT_COUNT),
  cookedGrams: allowUnknown(amountSchema),
  isEstimate: z.boolean(),
  sourcePrompt: allowUnknown(z.string().max(MAX_ESTIMATE_TEXT_LENGTH)),
});

export type RecipeIngredient = z.infer<typeof recipeIngredientSchema>;
export type Recipe = z.infer<typeof recipeSchema>;
