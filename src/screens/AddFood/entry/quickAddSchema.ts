import { z } from 'zod';

import {
  createNumberSchema,
  createOptionalNumberSchema,
  createOptionalTextSchema,
} from '../../../components/form/fieldSchemas';
import { MAX_QUICK_ADD_GRAMS, MAX_QUICK_ADD_KCAL } from '../../../domain/limits';
import type { DiaryEntry } from '../../../domain/records/diaryEntry';
import { getText } from '../../../localization/text';
import { preserveUnchanged } from '../../../components/form/preserveUnchanged';

/** An imported entry can exceed `limit`, and must still be editable. */
function createRules(limit: number, storedValue: number | null | undefined) {
  return { max: Math.max(limit, Math.ceil(storedValue ?? 0)) };
}

function createGramsSchema(storedGrams: number | null | undefined) {
  return createOptionalNumberSchema(createRules(MAX_QUICK_ADD_GRAMS, storedGrams)).transform(
    (grams) => preserveUnchanged(grams, storedGrams),
  );
}

/** `entry` is the entry being edited, or null for a new one. */
export function createQuickAddSchema(entry: DiaryEntry | null) {
  return z.object({
    kcal: createNumberSchema(createRules(MAX_QUICK_ADD_KCAL, entry?.kcal)).transform((kcal) =>
      preserveUnchanged(kcal, entry?.kcal),
    ),
    protein: createGramsSchema(entry?.protein),
    carbs: createGramsSchema(entry?.carbs),
    fat: createGramsSchema(entry?.fat),
    name: createOptionalTextSchema().transform((name) => name ?? getText('quickAdd.title')),
  });
}
