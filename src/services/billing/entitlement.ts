import { z } from 'zod';

import {
  readLocalValue,
  writeLocalValue,
  type LocalValue,
} from '../../db/repositories/localValues';
import type { Services } from '../services';
import type { Entitlement } from './billing';

export const CACHED_ENTITLEMENT: LocalValue<Entitlement | null> = {
  key: 'entitlement',
  schema: z.object({ pro: z.boolean(), expiresAt: z.string().nullable(), checkedAt: z.string() }),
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

export function cacheEntitlement(
  { database }: Pick<Services, 'database'>,
  entitlement: Entitlement,
): Promise<void> {
  return database.write((transaction) =>
    writeLocalValue(transaction, CACHED_ENTITLEMENT, entitlement),
  );
}

/** Never rejects: if the check cannot be made, the cached entitlement holds until it expires. */
export async function refreshEntitlement(
  services: Pick<Services, 'database' | 'billing'>,
): Promise<'refreshed' | 'unavailable'> {
  try {
    await cacheEntitlement(services, await services.billing.getEntitlement());
    return 'refreshed';
  } catch {
    return 'unavailable';
  }
}
