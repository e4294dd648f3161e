import { z } from 'zod';

import {
  MAX_BARCODE_LENGTH,
  MAX_KCAL_PER_100,
  MAX_NAME_LENGTH,
  MAX_PORTION_COUNT,
  MAX_PORTION_NAME_LENGTH,
} from '../limits';
import { allowUnknown, amountSchema, BASES, idSchema, nameSchema, nutrientSchema } from './fields';

export const FOOD_SOURCES = ['custom', 'database', 'label', 'import'] as const;

const gramsPer100Schema = nutrientSchema.max(100);

/** `name` describes one portion ("medium", "slice"); `amount` is in the food's basis unit. */
export const portionSchema = z.object({
  name: z.string().min(1).max(MAX_PORTION_NAME_LENGTH),
  amount: amountSchema,
});

export const foodSchema = z.object({
  id: idSchema,
  name: nameSchema,
  brand: allowUnknown(z.string().max(MAX_NAME_LENGTH)),
  /** In the form that `normalizeBarcode` returns. */
  barcode: allowUnknown(z.string().max(MAX_BARCODE_LENGTH)),
  basis: z.enum(BASES),
  kcal100: nutrientSchema.max(MAX_KCAL_PER_100),
  protein100: gramsPer100Schema,
  carbs100: gramsPer100Schema,
  fat100: gramsPer100Schema,
  fibre100: allowUnknown(gramsPer100Schema),
  sugar100: allowUnknown(gramsPer100Schema),
  servingSize: allowUnknown(amountSchema),
  /** The first portion is the usual one. */
  portions: z.array(portionSchema).max(MAX_PORTION_COUNT).default([]),
  packSize: allowUnknown(amountSchema),
  category: allowUnknown(z.string().max(MAX_NAME_LENGTH)),
  source: z.enum(FOOD_SOURCES),
  favourite: z.boolean(),
});

export type Portion = z.infer<typeof portionSchema>;
export type Food = z.infer<typeof foodSchema>;

/** A database food is an Open Food Facts product if it has a barcode, otherwise a built-in food. */
export function isOpenFoodFactsProduct(food: Pick<Food, 'source' | 'barcode'>): boolean {
  return food.source === 'database' && food.barcode !== null;
}
