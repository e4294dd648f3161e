import type { Food } from './records/food';

export type LookupFailure = 'offline' | 'timeout' | 'rate_limited' | 'unavailable';

/** Why a barcode lookup produced a draft instead of a food. */
export type FoodDraftReason =
  'not_found' | 'missing_values' | 'calculated_energy' | 'implausible_values' | LookupFailure;

/** The Food Editor's prefill. It is JSON-serialisable, and its values may be invalid. */
export type FoodDraft = Partial<Food> & { reason?: FoodDraftReason };
