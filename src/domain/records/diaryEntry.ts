import { z } from 'zod';

import { MAX_PORTION_NAME_LENGTH, MAX_QUANTITY } from '../limits';
import {
  allowUnknown,
  amountSchema,
  BASES,
  idSchema,
  localDateSchema,
  nameSchema,
  nutrientSchema,
  timestampSchema,
} from './fields';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snacks'] as const;
export const ENTRY_UNITS = ['g', 'ml', 'serving'] as const;
export const ENTRY_STATUSES = ['planned', 'eaten'] as const;

/** A snapshot: nutrients are unrounded totals for `quantity` and outlive the food or recipe. */
export const diaryEntrySchema = z.object({
  id: idSchema,
  date: localDateSchema,
  meal: z.enum(MEALS),
  name: nameSchema,
  foodId: allowUnknown(idSchema),
  recipeId: allowUnknown(idSchema),
  quantity: amountSchema.max(MAX_QUANTITY),
  unit: z.enum(ENTRY_UNITS),
  /** The unit of `servingSize`; null when the weight is unknown, as in a quick add. */
  basis: allowUnknown(z.enum(BASES)),
  servingName: allowUnknown(z.string().max(MAX_PORTION_NAME_LENGTH)),
  servingSize: allowUnknown(amountSchema),
  kcal: nutrientSchema,
  protein: allowUnknown(nutrientSchema),
  carbs: allowUnknown(nutrientSchema),
  fat: allowUnknown(nutrientSchema),
  fibre: allowUnknown(nutrientSchema),
  sugar: allowUnknown(nutrientSchema),
  status: z.enum(ENTRY_STATUSES),
  isEstimate: z.boolean(),
  createdAt: timestampSchema,
});

export type Meal = (typeof MEALS)[number];
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;
