import { getTableName } from 'drizzle-orm';

import { localValues } from '../../db/schema/localValues';
import { recordVersions } from '../../db/schema/recordVersions';
import type { ApiFailure } from '../api/apiFailure';
import { isPro } from '../billing/entitlement';
import { runSync, type SyncResult } from './runSync';
import type { SyncServices } from './syncServices';
import { isSyncEnabled, readSyncState } from './syncState';
import { readSyncStatus } from './syncStatus';

/** Writes that follow each other within this time share one request. */
export const WRITE_DELAY_MS = 1_000;
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** `localValues` holds the entitlement: an upgrade makes recipes and pantry items pending. */
const WATCHED_TABLE_NAMES = [recordVersions, localValues].map(getTableName);

export interface SyncActivity {
  isSyncing: boolean;
  /** True from a failed sync until one that does not fail. */
  hasFailed: boolean;
}

export interface SyncEngine {
  /** Resolves when a sync that started after this call has ended. Never rejects. */
  syncNow(): Promise<void>;
  stop(): void;
}

/** Doubles with each failure. The jitter spreads out the phones that retry after an outage. */
function getRetryDelayMs(failure: ApiFailure, failureCount: number): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const retryAfterMs = failure.kind === 'rate_limited' ? failure.retryAfterSeconds * 1000 : 0;
  return Math.max(backoffMs * (1 + Math.random() / 4), retryAfterMs);
}

async function hasPendingRecords(services: SyncServices): Promise<boolean> {
  if (!isSyncEnabled(await services.database.read(readSyncState))) return false;
  const hasPro = await isPro(services);
  const status = await services.database.read((connection) => readSyncStatus(connection, hasPro));
  return status.pendingCount > 0;
}

/** Syncs after writes, on reconnect and on `syncNow`, one sync at a time, and retries with backoff. */
export function startSyncEngine(
  services: SyncServices,
  onActivityChange: (activity: SyncActivity) => void,
): SyncEngine {
  let isStopped = false;
  let failureCount = 0;
  let lastSync = Promise.resolve();
  let isSyncQueued = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  async function runQueuedSync(): Promise<void> {
    isSyncQueued = false;
    clearTimeout(retryTimer);
    if (isStopped) return;
    onActivityChange({ isSyncing: true, hasFailed: failureCount > 0 });
    // A storage error, such as a full disk or a locked keychain, is retried like an outage.
    const result = await runSync(services).catch((): SyncResult => ({
      status: 'failed',
      failure: { kind: 'unavailable' },
    }));
    if (isStopped) return;

    failureCount = result.status === 'failed' ? failureCount + 1 : 0;
    if (result.status === 'failed' && result.failure.kind !== 'offline') {
      retryTimer = setTimeout(() => void syncNow(), getRetryDelayMs(result.failure, failureCount));
    }
    onActivityChange({ isSyncing: false, hasFailed: failureCount > 0 });
  }

  function syncNow(): Promise<void> {
    if (!isSyncQueued) {
      isSyncQueued = true;
      lastSync = lastSync.then(runQueuedSync);
    }
    return lastSync;
  }

  /** After a failure it leaves the next attempt to the backoff or to the reconnect. */
  async function syncPendingRecords(): Promise<void> {
    await lastSync;
    writeTimer = undefined;
    if (isStopped || failureCount > 0) return;
    if (await hasPendingRecords(services).catch(() => true)) await syncNow();
  }

  const unsubscribeFromDatabase = services.database.subscribe((tableNames) => {
    if (WATCHED_TABLE_NAMES.some((name) => tableNames.has(name))) {
      writeTimer ??= setTimeout(() => void syncPendingRecords(), WRITE_DELAY_MS);
    }
  });
  const unsubscribeFromNetwork = services.network.subscribe((isOnline) => {
    if (isOnline) void syncNow();
  });

  return {
    syncNow,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      clearTimeout(writeTimer);
      unsubscribeFromDatabase();
      unsubscribeFromNetwork();
    },
  };
}
