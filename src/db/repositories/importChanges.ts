import { and, eq, isNull, or } from 'drizzle-orm';

import type { RecordOf } from '../../domain/records/recordTypes';
import type { Connection, Transaction } from '../database';
import { importChanges } from '../schema/importChanges';
import { recordVersions } from '../schema/recordVersions';
import { upsertTableRows } from '../upsertTableRows';
import { findVersions } from './recordVersions';

export type ImportedType = (typeof importChanges.$inferSelect)['type'];

interface ImportChange<Type extends ImportedType> {
  id: string;
  previousRecord: RecordOf<Type> | null;
}

/** Call it after writing the records with `ids`, at most `ROWS_PER_STATEMENT` at a time. */
export async function logImportChanges<Type extends ImportedType>(
  transaction: Transaction,
  type: Type,
  ids: readonly string[],
  previousRecords: readonly RecordOf<Type>[],
): Promise<void> {
  const previousById = new Map(previousRecords.map((record) => [record.id, record]));
  const versions = await findVersions(transaction, type, ids);
  await upsertTableRows(
    transaction,
    importChanges,
    versions.map(({ id, updatedAt }) => ({
      type,
      id,
      updatedAt,
      previousRecord: previousById.get(id) ?? null,
    })),
  );
}

/**
 * Omits the records that were edited or deleted after the import. A record without a version is
 * included: it is a tombstone that the first sign-in to an account removed.
 */
export async function listUndoableChanges<Type extends ImportedType>(
  connection: Connection,
  type: Type,
): Promise<ImportChange<Type>[]> {
  const changes = await connection
    .select({ id: importChanges.id, previousRecord: importChanges.previousRecord })
    .from(importChanges)
    .leftJoin(
      recordVersions,
      and(eq(recordVersions.type, importChanges.type), eq(recordVersions.id, importChanges.id)),
    )
    .where(
      and(
        eq(importChanges.type, type),
        or(eq(recordVersions.updatedAt, importChanges.updatedAt), isNull(recordVersions.id)),
      ),
    );
  return changes as ImportChange<Type>[];
}

export async function clearImportChanges(transaction: Transaction): Promise<void> {
  await transaction.delete(importChanges);
}
