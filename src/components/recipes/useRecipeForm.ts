import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createId } from '../../domain/ids';
import {
  MAX_INGREDIENT_COUNT,
  MAX_RECIPE_SERVINGS,
  MIN_RECIPE_SERVINGS,
} from '../../domain/limits';
import {
  findIngredientProblem,
  isCookedWeightTooLow,
  MAX_COOKED_GRAMS,
  type IngredientDraft,
} from '../../domain/recipes';
import type { Food } from '../../domain/records/food';
import { recipeSchema } from '../../domain/records/recipe';
import { formatInputNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import type { RecipeDraft } from '../../services/recipes/recipeDraft';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  createTextSchema,
} from '../form/fieldSchemas';

export interface IngredientItem extends IngredientDraft {
  /** Identifies the row while the form is open; the same food can appear twice. */
  key: string;
  /** Set if the food was picked in this form, because it may not be saved yet. */
  pickedFood: Food | null;
}

export const servingsSchema = createNumberSchema({
  min: MIN_RECIPE_SERVINGS,
  max: MAX_RECIPE_SERVINGS,
});

const formFieldsSchema = z
  .object({
    name: createTextSchema(),
    servings: servingsSchema,
    cookedGrams: createOptionalNumberSchema({ isPositive: true, max: MAX_COOKED_GRAMS }),
    ingredients: z
      .array(z.custom<IngredientItem>())
      .min(1, getText('recipeEditor.errors.noIngredients'))
      .max(
        MAX_INGREDIENT_COUNT,
        getText('recipeEditor.errors.tooManyIngredients', { max: MAX_INGREDIENT_COUNT }),
      )
      .refine(
        (items) => items.every((item) => findIngredientProblem(item) === null),
        getText('recipeEditor.errors.unfinishedIngredients'),
      ),
  })
  .refine((fields) => !isCookedWeightTooLow(fields), {
    path: ['cookedGrams'],
    message: getText('recipeEditor.errors.cookedWeightTooLow'),
  });

export function createIngredientItem(
  ingredient: IngredientDraft,
  pickedFood: Food | null,
): IngredientItem {
  return { ...ingredient, key: createId(), pickedFood };
}

export type RecipeForm = ReturnType<typeof useRecipeForm>;

/** Submits a recipe that keeps the draft's id, Estimate flag and prompt. */
export function useRecipeForm(draft: RecipeDraft) {
  const [defaultValues] = useState(() => ({
    name: draft.name,
    servings: formatInputNumber(draft.servings),
    cookedGrams: formatInputNumber(draft.cookedGrams),
    ingredients: draft.ingredients.map((ingredient) => createIngredientItem(ingredient, null)),
  }));
  const formSchema = formFieldsSchema.transform((fields) => ({
    recipe: recipeSchema.parse({ ...draft, ...fields }),
    pickedFoods: fields.ingredients.flatMap(({ pickedFood }) => pickedFood ?? []),
  }));
  return useForm({ resolver: zodResolver(formSchema), defaultValues });
}
