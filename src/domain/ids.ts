import { v4 as uuidV4, v5 as uuidV5 } from 'uuid';

import type { LocalDate } from './dates';

/** Derived ids are stored and synced, so this value and the name formats below never change. */
const ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-2e7b5d90a1f4';

export function createId(): string {
  return uuidV4();
}

/** Every device derives the same id from the same `name`, so sync creates no duplicates. */
export function deriveId(name: string): string {
  return uuidV5(name, ID_NAMESPACE);
}

export const PROFILE_ID = deriveId('profile');

export function deriveWeighInId(date: LocalDate): string {
  return deriveId(`weighIn:${date}`);
}

export function deriveDayStatusId(date: LocalDate): string {
  return deriveId(`dayStatus:${date}`);
}

export function deriveProductId(normalizedBarcode: string): string {
  return deriveId(`product:${normalizedBarcode}`);
}

export function deriveGenericFoodId(tableNumber: string): string {
  return deriveId(`genericFood:${tableNumber}`);
}
