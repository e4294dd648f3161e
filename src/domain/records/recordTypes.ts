import type { z } from 'zod';

import { dayStatusSchema } from './dayStatus';
import { diaryEntrySchema } from './diaryEntry';
import { foodSchema } from './food';
import { pantryItemSchema } from './pantryItem';
import { profileSchema } from './profile';
import { recipeSchema } from './recipe';
import { targetSetSchema } from './targetSet';
import { weighInSchema } from './weighIn';

/** Every type that is synced and backed up, keyed by its name in the API and the backup file. */
export const RECORD_SCHEMAS = {
  profile: profileSchema,
  targetSet: targetSetSchema,
  weighIn: weighInSchema,
  dayStatus: dayStatusSchema,
  food: foodSchema,
  recipe: recipeSchema,
  pantryItem: pantryItemSchema,
  diaryEntry: diaryEntrySchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Type extends RecordType> = z.infer<(typeof RECORD_SCHEMAS)[Type]>;

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];
