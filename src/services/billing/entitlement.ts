import { z } from 'zod';

import type { Database } from '../../db/database';
import {
  readLocalValue,
  writeLocalValue,
  type LocalValue,
} from '../../db/repositories/localValues';
import type { Services } from '../services';
import type { Entitlement } from './billing';

export const entitlementSchema = z.object({
  pro: z.boolean(),
  expiresAt: z.string().nullable(),
  checkedAt: z.string(),
});

/** `checkedAt` is the time of the check that last changed `pro` or `expiresAt`. */
export const CACHED_ENTITLEMENT: LocalValue<Entitlement | null> = {
  key: 'entitlement',
  schema: entitlementSchema,
  defaultValue: null,
};

export class ProRequiredError extends Error {
  constructor() {
    super('The operation requires an active Pro entitlement');
  }
}

export function isEntitlementActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.pro) return false;
  return entitlement.expiresAt === null || new Date(entitlement.expiresAt) > now;
}

/** Reads the cache only, so it works offline. Do not call it inside a database callback. */
export async function isPro({
  database,
  clock,
}: Pick<Services, 'database' | 'clock'>): Promise<boolean> {
  const entitlement = await database.read((connection) =>
    readLocalValue(connection, CACHED_ENTITLEMENT),
  );
  return isEntitlementActive(entitlement, clock.getNow());
}

/** Every Pro use case calls this first. The UI answers `ProRequiredError` with the Paywall. */
export async function requirePro(services: Pick<Services, 'database' | 'clock'>): Promise<void> {
  if (!(await isPro(services))) throw new ProRequiredError();
}

/** Orders the checks by their start. `checkedAt` cannot, because the device's clock can go back. */
let lastSequenceNumber = 0;
const cachedSequenceNumbers = new WeakMap<Database, number>();

/** Ignores `entitlement` if the cache holds the result of a higher `sequenceNumber`. */
export function cacheEntitlement(
  { database }: Pick<Services, 'database'>,
  entitlement: Entitlement,
  sequenceNumber = ++lastSequenceNumber,
): Promise<void> {
  return database.write(async (transaction) => {
    if (sequenceNumber < (cachedSequenceNumbers.get(database) ?? 0)) return;
    cachedSequenceNumbers.set(database, sequenceNumber);
    const cached = await readLocalValue(transaction, CACHED_ENTITLEMENT);
    // A write makes every screen that shows a local value read it again.
    if (cached?.pro === entitlement.pro && cached.expiresAt === entitlement.expiresAt) return;
    await writeLocalValue(transaction, CACHED_ENTITLEMENT, entitlement);
  });
}

/** Never rejects: if the check cannot be made, the cached entitlement holds until it expires. */
export async function refreshEntitlement(
  services: Pick<Services, 'database' | 'billing'>,
): Promise<'refreshed' | 'unavailable'> {
  const sequenceNumber = ++lastSequenceNumber;
  try {
    await cacheEntitlement(services, await services.billing.getEntitlement(), sequenceNumber);
    return 'refreshed';
  } catch {
    return 'unavailable';
  }
}
