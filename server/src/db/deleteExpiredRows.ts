import { lte } from 'drizzle-orm';
import { getSessionExpiryCutoff } from '../auth/sessionStore.js';
import type { Database } from './database.js';
import { rateLimits, sessions, signInCodes } from './schema.js';

/** Only reclaims space: every read checks expiry itself. Tombstones are never purged. */
export async function deleteExpiredRows(database: Database): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, new Date()));
  await database.delete(sessions).where(lte(sessions.lastUsedAt, getSessionExpiryCutoff()));
  await database.delete(rateLimits).where(lte(rateLimits.expiresAtMs, Date.now()));
}
