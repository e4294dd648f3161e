import { z } from 'zod';

import { amountSchema, idSchema, localDateSchema, nutrientSchema, timestampSchema } from './fields';

export const TARGET_ORIGINS = ['suggested_start', 'preset', 'custom', 'coach'] as const;

export const targetSetSchema = z.object({
  id: idSchema,
  kcal: amountSchema,
  proteinG: nutrientSchema,
  carbsG: nutrientSchema,
  fatG: nutrientSchema,
  origin: z.enum(TARGET_ORIGINS),
  effectiveFrom: localDateSchema,
  createdAt: timestampSchema,
});

export type TargetSet = z.infer<typeof targetSetSchema>;
export type Targets = Pick<TargetSet, 'kcal' | 'proteinG' | 'carbsG' | 'fatG'>;
