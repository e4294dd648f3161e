import type { Connection } from '../../db/database';
import {
  countPendingRecords,
  listRejectedRecords,
  type VersionedRecord,
} from '../../db/repositories/recordVersions';
import { listPushableTypes, PRO_RECORD_TYPES } from './pushRecords';
import { readSetupConflict, type SetupConflict } from './setupConflict';
import { readSyncState, type SyncState } from './syncState';

const MAX_LISTED_REJECTION_COUNT = 3;

export interface SyncStatus {
  state: SyncState;
  pendingCount: number;
  /** Recipes and pantry items that wait for Pro. They are not part of `pendingCount`. */
  proPendingCount: number;
  rejections: { records: VersionedRecord[]; totalCount: number };
  setupConflict: SetupConflict | null;
}

export async function readSyncStatus(connection: Connection, isPro: boolean): Promise<SyncStatus> {
  const state = await readSyncState(connection);
  const hasProBackup = isPro && !state.isProRefused;
  return {
    state,
    pendingCount: await countPendingRecords(connection, listPushableTypes(state, hasProBackup)),
    proPendingCount: hasProBackup
      ? 0
      : await countPendingRecords(connection, PRO_RECORD_TYPES, { includesTombstones: false }),
    rejections: await listRejectedRecords(connection, MAX_LISTED_REJECTION_COUNT),
    // Until the restore has finished, some of the account's target sets can be missing.
    setupConflict: state.restoreProgress
      ? null
      : await readSetupConflict(connection, state.heldProfile),
  };
}
