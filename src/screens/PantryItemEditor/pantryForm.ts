import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createNumberSchema } from '../../components/form/fieldSchemas';
import { preserveUnchanged } from '../../components/form/preserveUnchanged';
import {
  MAX_PACK_SIZE,
  MAX_PACKS_IN_STOCK,
  MAX_SERVINGS_PER_PACK,
  MIN_SERVINGS_PER_PACK,
  type PantryDraft,
  type PantryValues,
} from '../../domain/pantry';
import { BASES } from '../../domain/records/fields';
import { formatInputNumber } from '../../localization/formatNumbers';

export const pantryFormSchema = z.object({
  packSize: createNumberSchema({ max: MAX_PACK_SIZE, isPositive: true }),
  sizeUnit: z.enum(BASES),
  servingsPerPack: createNumberSchema({ min: MIN_SERVINGS_PER_PACK, max: MAX_SERVINGS_PER_PACK }),
  packsInStock: createNumberSchema({ max: MAX_PACKS_IN_STOCK }),
});

type PantryFormValues = z.input<typeof pantryFormSchema>;

export type PantryForm = UseFormReturn<PantryFormValues, unknown, PantryValues>;

export function createFormValues(draft: PantryDraft): PantryFormValues {
  return {
    packSize: formatInputNumber(draft.packSize),
    sizeUnit: draft.sizeUnit,
    servingsPerPack: formatInputNumber(draft.servingsPerPack),
    packsInStock: formatInputNumber(draft.packsInStock),
  };
}

export function restorePrecision(values: PantryValues, draft: PantryDraft): PantryValues {
  return {
    packSize: preserveUnchanged(values.packSize, draft.packSize),
    sizeUnit: values.sizeUnit,
    servingsPerPack: preserveUnchanged(values.servingsPerPack, draft.servingsPerPack),
    packsInStock: preserveUnchanged(values.packsInStock, draft.packsInStock),
  };
}
