import { z } from 'zod';

import type { Transaction } from '../../db/database';
import { adoptRecords } from './adoptRecords';
import { findProfileToHold, overwriteSharedTargetSets, releaseHeldProfile } from './setupConflict';
import { syncRecordSchema } from './syncRecord';
import { SyncFailureError, type SendSyncRequest, type SyncRun } from './syncRun';
import type { SyncState } from './syncState';

const pageSchema = z.object({
  records: z.array(syncRecordSchema),
  nextSince: z.string(),
  hasMore: z.boolean(),
  remainingCount: z.number(),
  syncGeneration: z.number(),
});

type Page = z.infer<typeof pageSchema>;

function getRestoreProgress(
  { restoreProgress }: SyncState,
  page: Page,
): SyncState['restoreProgress'] {
  if (!restoreProgress || !page.hasMore) return null;
  const receivedCount = restoreProgress.receivedCount + page.records.length;
  return { receivedCount, totalCount: receivedCount + page.remainingCount };
}

async function storePage(
  transaction: Transaction,
  state: SyncState,
  page: Page,
): Promise<Partial<SyncState>> {
  const profileToHold = findProfileToHold(state, page.records);
  if (state.isFirstRestore) await overwriteSharedTargetSets(transaction, page.records);
  await adoptRecords(
    transaction,
    page.records.filter((record) => record !== profileToHold),
    { rewritesUnchanged: state.restoreProgress !== null },
  );
  const heldProfile = profileToHold ?? state.heldProfile;
  return {
    cursor: page.nextSince,
    syncGeneration: page.syncGeneration,
    restoreProgress: getRestoreProgress(state, page),
    isFirstRestore: state.isFirstRestore && page.hasMore,
    heldProfile: page.hasMore ? heldProfile : await releaseHeldProfile(transaction, heldProfile),
  };
}

/** Commits each page with its cursor, so it resumes after a crash. Returns the sync generation. */
export async function pullRecords(run: SyncRun, sendRequest: SendSyncRequest): Promise<number> {
  let page: Page;
  do {
    const { state } = run;
    const query = { since: state.cursor ?? undefined };
    page = await sendRequest((client) => client.GET('/sync', { params: { query } }), pageSchema);
    if (state.syncGeneration !== null && state.syncGeneration !== page.syncGeneration) {
      throw new SyncFailureError({ kind: 'stale_sync_generation' });
    }
    await run.write((transaction) => storePage(transaction, state, page));
  } while (page.hasMore);
  return page.syncGeneration;
}
