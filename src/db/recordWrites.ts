import { RECORD_SCHEMAS, type RecordOf, type RecordType } from '../domain/records/recordTypes';
import type { Transaction } from './database';
import { deleteRows, findRecords, upsertRows } from './recordRows';
import { recordVersions } from './schema/recordVersions';
import { upsertTableRows } from './upsertTableRows';

const EARLIEST_UPDATED_AT = 0;

/** Sets `updatedAt` to at least 1 ms after its previous value, so a wrong clock loses no edit. */
function markChanged(
  transaction: Transaction,
  type: RecordType,
  ids: readonly string[],
  change: { updatedAt: number; deleted: boolean },
): Promise<void> {
  const versions = ids.map((id) => ({ type, id, ...change, isDirty: true }));
  return upsertTableRows(transaction, recordVersions, versions, {
    updatedAt: 'max(excluded.updated_at, updated_at + 1)',
    unknownFields: 'unknown_fields',
  });
}

async function writeRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: readonly RecordOf<Type>[],
  updatedAt: number,
): Promise<void> {
  // An invalid record would later be rejected by sync and by the restore of a backup file.
  records.forEach((record) => RECORD_SCHEMAS[type].parse(record));
  await upsertRows(transaction, type, records);
  const ids = records.map((record) => record.id);
  await markChanged(transaction, type, ids, { updatedAt, deleted: false });
}

/** Creates, replaces or restores `records` as a local edit. */
export function saveRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: readonly RecordOf<Type>[],
): Promise<void> {
  return writeRecords(transaction, type, records, transaction.startedAt.getTime());
}

/**
 * Saves a record with a derived id that the app creates by itself, unless it exists. It gets the
 * earliest possible `updatedAt`, so it never overwrites another device's edit of the same id.
 */
export async function saveRecordIfMissing<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  record: RecordOf<Type>,
): Promise<void> {
  const existingRecords = await findRecords(transaction, type, [record.id]);
  if (existingRecords.length > 0) return;
  await writeRecords(transaction, type, [record], EARLIEST_UPDATED_AT);
}

/** Leaves tombstones. Returns the deleted records, which `saveRecords` restores. */
export async function deleteRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  ids: readonly string[],
): Promise<RecordOf<Type>[]> {
  const records = await findRecords(transaction, type, ids);
  const existingIds = records.map((record) => record.id);
  await deleteRows(transaction, type, existingIds);
  const updatedAt = transaction.startedAt.getTime();
  await markChanged(transaction, type, existingIds, { updatedAt, deleted: true });
  return records;
}
