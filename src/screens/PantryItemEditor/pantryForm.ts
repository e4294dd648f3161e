import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createNumberSchema } from '../../components/form/fieldSchemas';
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

/** A field shows two decimals. If it is unedited, the unrounded value of `draft` applies. */
export function restorePrecision(values: PantryValues, draft: PantryDraft): PantryValues {
  function selectValue(field: 'packSize' | 'servingsPerPack' | 'packsInStock'): number {
    const draftValue = draft[field];
    const isUnedited = formatInputNumber(draftValue) === formatInputNumber(values[field], 6);
    return draftValue !== null && isUnedited ? draftValue : values[field];
  }
  return {
    packSize: selectValue('packSize'),
    sizeUnit: values.sizeUnit,
    servingsPerPack: selectValue('servingsPerPack'),
    packsInStock: selectValue('packsInStock'),
  };
}
