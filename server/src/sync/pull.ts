import type { Session } from '../auth/sessionStore.js';
import type { Database } from '../db/database.js';
import { convertToSyncRecord, countChangedRecords, listChangedRecords } from './recordStore.js';
import { PULL_PAGE_SIZE, type PullResponse } from './schemas.js';

export async function pullRecords(
  database: Database,
  session: Session,
  sinceMs: number,
): Promise<PullResponse> {
  const { userId, lastChangedAtMs, syncGeneration } = session;
  const rows =
    sinceMs < lastChangedAtMs
      ? await listChangedRecords(database, userId, sinceMs, PULL_PAGE_SIZE)
      : [];
  const nextSinceMs = rows.at(-1)?.changedAtMs ?? sinceMs;
  const remainingCount =
    rows.length === PULL_PAGE_SIZE ? await countChangedRecords(database, userId, nextSinceMs) : 0;
  return {
    records: rows.map(convertToSyncRecord),
    nextSince: new Date(nextSinceMs).toISOString(),
    hasMore: remainingCount > 0,
    remainingCount,
    syncGeneration,
  };
}
