import { inArray } from 'drizzle-orm';

import type { RecordOf, RecordType } from '../domain/records/recordTypes';
import { splitIntoChunks } from '../utils/splitIntoChunks';
import type { Connection, Transaction } from './database';
import * as tables from './schema/records';
import { upsertTableRows } from './upsertTableRows';

/** The number of ids in one `in` list. SQLite allows 32,766 parameters in a statement. */
export const ROWS_PER_STATEMENT = 500;

export const RECORD_TABLES = {
  profile: tables.profiles,
  targetSet: tables.targetSets,
  weighIn: tables.weighIns,
  dayStatus: tables.dayStatuses,
  food: tables.foods,
  recipe: tables.recipes,
  pantryItem: tables.pantryItems,
  diaryEntry: tables.diaryEntries,
} satisfies { [Type in RecordType]: { $inferSelect: RecordOf<Type> } };

type RecordTable = (typeof RECORD_TABLES)[RecordType];

/** Omits ids that have no live record. The order of the result is unspecified. */
export async function findRecords<Type extends RecordType>(
  connection: Connection,
  type: Type,
  ids: readonly string[],
): Promise<RecordOf<Type>[]> {
  const table: RecordTable = RECORD_TABLES[type];
  const records = [];
  for (const chunk of splitIntoChunks(ids, ROWS_PER_STATEMENT)) {
    records.push(...(await connection.select().from(table).where(inArray(table.id, chunk))));
  }
  return records as RecordOf<Type>[];
}

export async function findRecord<Type extends RecordType>(
  connection: Connection,
  type: Type,
  id: string,
): Promise<RecordOf<Type> | null> {
  const [record] = await findRecords(connection, type, [id]);
  return record ?? null;
}

/** Does not write `recordVersions`. A local edit uses `saveRecords` instead. */
export function upsertRows<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: readonly RecordOf<Type>[],
): Promise<void> {
  const table: RecordTable = RECORD_TABLES[type];
  return upsertTableRows(transaction, table, records);
}

/** Does not write `recordVersions`. A local delete uses `deleteRecords` instead. */
export async function deleteRows(
  transaction: Transaction,
  type: RecordType,
  ids: readonly string[],
): Promise<void> {
  const table = RECORD_TABLES[type];
  for (const chunk of splitIntoChunks(ids, ROWS_PER_STATEMENT)) {
    await transaction.delete(table).where(inArray(table.id, chunk));
  }
}
