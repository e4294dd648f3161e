import { z } from 'zod';

import { allowUnknown, amountSchema, idSchema } from './fields';
import { weightKgSchema } from './weighIn';

export const SEXES = ['female', 'male'] as const;
export const ACTIVITY_FACTORS = [1.2, 1.375, 1.55, 1.725] as const;
export const GOALS = ['lose', 'maintain', 'gain'] as const;
export const DEFAULT_GOAL_RATE_PCT_PER_WEEK = 0.5;

/** There is one profile, with the id `PROFILE_ID`. */
export const profileSchema = z.object({
  id: idSchema,
  sex: z.enum(SEXES),
  birthYear: z.int(),
  heightCm: amountSchema,
  activity: z.literal(ACTIVITY_FACTORS),
  goal: z.enum(GOALS),
  /** Percent of body weight: 0.5 at 80 kg is 0.4 kg a week. */
  goalRatePctPerWeek: z.number().nonnegative(),
  goalWeightKg: allowUnknown(weightKgSchema),
});

export type Profile = z.infer<typeof profileSchema>;
