import { z } from 'zod';

import { amountSchema, BASES, idSchema } from './fields';

export const pantryItemSchema = z.object({
  id: idSchema,
  foodId: idSchema,
  packSize: amountSchema,
  sizeUnit: z.enum(BASES),
  servingsPerPack: amountSchema,
  /** Fractional once a pack is opened. */
  packsInStock: z.number().nonnegative(),
});

export type PantryItem = z.infer<typeof pantryItemSchema>;
