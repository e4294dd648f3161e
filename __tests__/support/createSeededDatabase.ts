import type { Database } from '../../src/db/database';
import { saveRecords } from '../../src/db/recordWrites';
import type { RecordOf, RecordType } from '../../src/domain/records/recordTypes';
import { createTestDatabase } from './createTestDatabase';

export async function createSeededDatabase<Type extends RecordType>(
  type: Type,
  records: readonly RecordOf<Type>[],
): Promise<Database> {
  const database = await createTestDatabase();
  await database.write((transaction) => saveRecords(transaction, type, records));
  return database;
}
