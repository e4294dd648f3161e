import type { Food } from './records/food';

const LOOKUP_FAILURES = ['offline', 'timeout', 'rate_limited', 'unavailable'] as const;

export type LookupFailure = (typeof LOOKUP_FAILURES)[number];

/** Why a barcode lookup produced a draft instead of a food. */
export type FoodDraftReason =
  'not_found' | 'missing_values' | 'calculated_energy' | 'implausible_values' | LookupFailure;

/** The Food Editor's prefill. It is JSON-serialisable, and its values may be invalid. */
export type FoodDraft = Partial<Food> & { reason?: FoodDraftReason };

export function isLookupFailure(reason: FoodDraftReason): reason is LookupFailure {
  return LOOKUP_FAILURES.some((failure) => failure === reason);
}
