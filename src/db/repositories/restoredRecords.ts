import { and, eq, inArray, lte } from 'drizzle-orm';

import { RECORD_TYPES, type RecordType } from '../../domain/records/recordTypes';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import type { Transaction } from '../database';
import { ROWS_PER_STATEMENT } from '../recordRows';
import { recordVersions } from '../schema/recordVersions';
import { restoredRecords } from '../schema/restoredRecords';
import { upsertTableRows } from '../upsertTableRows';

interface Tombstone {
  type: RecordType;
  id: string;
  /** Epoch milliseconds. */
  updatedAt: number;
}

export function markRestored(
  transaction: Transaction,
  type: RecordType,
  ids: readonly string[],
): Promise<void> {
  const restoredAt = transaction.startedAt.getTime();
  const rows = ids.map((id) => ({ type, id, restoredAt }));
  return upsertTableRows(transaction, restoredRecords, rows);
}

async function findRestoreTimes(
  transaction: Transaction,
  type: RecordType,
  ids: readonly string[],
): Promise<Map<string, number>> {
  const restoreTimes = new Map<string, number>();
  for (const chunk of splitIntoChunks(ids, ROWS_PER_STATEMENT)) {
    const rows = await transaction
      .select()
      .from(restoredRecords)
      .where(and(eq(restoredRecords.type, type), inArray(restoredRecords.id, chunk)));
    rows.forEach(({ id, restoredAt }) => restoreTimes.set(id, restoredAt));
  }
  return restoreTimes;
}

/**
 * A restored record keeps its old `updatedAt`, so that a newer edit on the server wins. A deletion
 * from before the restore must lose: this makes the record 1 ms newer than such a tombstone, and
 * dirty. Sync calls it with the server's `tombstones` before it compares them to local versions.
 */
export async function preserveRestoredRecords(
  transaction: Transaction,
  tombstones: readonly Tombstone[],
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const tombstonesOfType = tombstones.filter((tombstone) => tombstone.type === type);
    const ids = tombstonesOfType.map(({ id }) => id);
    const restoreTimes = await findRestoreTimes(transaction, type, ids);
    for (const { id, updatedAt } of tombstonesOfType) {
      const restoredAt = restoreTimes.get(id);
      if (restoredAt === undefined || restoredAt < updatedAt) continue;
      await transaction
        .update(recordVersions)
        .set({ updatedAt: updatedAt + 1, isDirty: true })
        .where(
          and(
            eq(recordVersions.type, type),
            eq(recordVersions.id, id),
            eq(recordVersions.deleted, false),
            lte(recordVersions.updatedAt, updatedAt),
          ),
        );
    }
  }
}
