import type { Transaction } from '../../db/database';
import { findVersions, writeServerRecords } from '../../db/repositories/recordVersions';
import { preserveRestoredRecords } from '../../db/repositories/restoredRecords';
import { RECORD_TYPES } from '../../domain/records/recordTypes';
import { parseSyncRecord, type SyncRecord } from './syncRecord';

/**
 * Stores each record whose `updatedAt` is at least the local one, so the server wins a tie. A tie
 * with a clean record is the device's own push, pulled again. It is skipped unless
 * `rewritesUnchanged`, which lets an upgraded app fill the columns that it added.
 */
export async function adoptRecords(
  transaction: Transaction,
  syncRecords: readonly SyncRecord[],
  { rewritesUnchanged = false } = {},
): Promise<void> {
  const serverRecords = syncRecords.flatMap((syncRecord) => parseSyncRecord(syncRecord) ?? []);
  const tombstones = serverRecords.map(({ version }) => version).filter(({ deleted }) => deleted);
  await preserveRestoredRecords(transaction, tombstones);

  for (const type of RECORD_TYPES) {
    const recordsOfType = serverRecords.filter(({ version }) => version.type === type);
    if (recordsOfType.length === 0) continue;

    const localVersions = await findVersions(
      transaction,
      type,
      recordsOfType.map(({ version }) => version.id),
    );
    const localVersionById = new Map(localVersions.map((version) => [version.id, version]));
    const winningRecords = recordsOfType.filter(({ version }) => {
      const localVersion = localVersionById.get(version.id);
      if (!localVersion || version.updatedAt > localVersion.updatedAt) return true;
      return (
        version.updatedAt === localVersion.updatedAt && (localVersion.isDirty || rewritesUnchanged)
      );
    });
    await writeServerRecords(transaction, type, winningRecords);
  }
}
