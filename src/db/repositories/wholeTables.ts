import { and, eq, gt } from 'drizzle-orm';

import type { RecordOf, RecordType } from '../../domain/records/recordTypes';
import type { Connection, Transaction } from '../database';
import { RECORD_TABLES, upsertRows } from '../recordRows';
import { diaryEntries } from '../schema/records';
import { recordVersions } from '../schema/recordVersions';
import { upsertTableRows } from '../upsertTableRows';

// Backup, export and import work on whole tables. Screens read only the rows that they show.

const ROWS_PER_PAGE = 2000;

export interface TimestampedRecord<Type extends RecordType = RecordType> {
  record: RecordOf<Type>;
  /** Epoch milliseconds. */
  updatedAt: number;
}

/** Ordered by id. It reads in pages, so that the JavaScript thread is never busy for long. */
export async function listAllRecords<Type extends RecordType>(
  connection: Connection,
  type: Type,
): Promise<RecordOf<Type>[]> {
  const table = RECORD_TABLES[type];
  const records: RecordOf<Type>[] = [];
  for (;;) {
    const page = await connection
      .select()
      .from(table)
      .where(gt(table.id, records.at(-1)?.id ?? ''))
      .orderBy(table.id)
      .limit(ROWS_PER_PAGE);
    records.push(...(page as RecordOf<Type>[]));
    if (page.length < ROWS_PER_PAGE) return records;
  }
}

export function listAllEntryDates(connection: Connection): Promise<{ id: string; date: string }[]> {
  return connection.select({ id: diaryEntries.id, date: diaryEntries.date }).from(diaryEntries);
}

/** Maps the id of each live record, or of each tombstone, to its `updatedAt`. */
export async function mapUpdatedAtById(
  connection: Connection,
  type: RecordType,
  { deleted }: { deleted: boolean },
): Promise<Map<string, number>> {
  const versions = await connection
    .select({ id: recordVersions.id, updatedAt: recordVersions.updatedAt })
    .from(recordVersions)
    .where(and(eq(recordVersions.type, type), eq(recordVersions.deleted, deleted)));
  return new Map(versions.map(({ id, updatedAt }) => [id, updatedAt]));
}

/** Like `saveRecords`, but each record gets the given `updatedAt` instead of the current time. */
export async function saveTimestampedRecords(
  transaction: Transaction,
  type: RecordType,
  items: readonly TimestampedRecord[],
): Promise<void> {
  const records = items.map(({ record }) => record);
  const versions = items.map(({ record, updatedAt }) => ({
    type,
    id: record.id,
    updatedAt,
    deleted: false,
    isDirty: true,
  }));
  await upsertRows(transaction, type, records);
  await upsertTableRows(transaction, recordVersions, versions, { unknownFields: 'unknown_fields' });
}
