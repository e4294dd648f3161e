import { z } from 'zod';

import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../limits';
import { idSchema, localDateSchema } from './fields';

export const weightKgSchema = z.number().min(MIN_WEIGHT_KG).max(MAX_WEIGHT_KG);

/** `id` is derived from `date`, so a date has at most one weigh-in. */
export const weighInSchema = z.object({ id: idSchema, date: localDateSchema, kg: weightKgSchema });

export type WeighIn = z.infer<typeof weighInSchema>;
