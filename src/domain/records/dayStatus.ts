import { z } from 'zod';

import { idSchema, localDateSchema } from './fields';

/** `id` is derived from `date`. `isIncomplete: false` records that the user confirmed the day. */
export const dayStatusSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  isIncomplete: z.boolean(),
});

export type DayStatus = z.infer<typeof dayStatusSchema>;
