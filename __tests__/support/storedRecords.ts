import { saveRecords } from '../../src/db/recordWrites';
import { listEntriesByDate } from '../../src/db/repositories/diaryEntries';
import { findTargetSetForDate } from '../../src/db/repositories/targetSets';
import { listAllRecords } from '../../src/db/repositories/wholeTables';
import { recordVersions } from '../../src/db/schema/recordVersions';
import type { LocalDate } from '../../src/domain/dates';
import type { RecordOf, RecordType } from '../../src/domain/records/recordTypes';
import type { Services } from '../../src/services/services';
import { TODAY } from './builders';

type DatabaseServices = Pick<Services, 'database'>;

export function storeRecords<Type extends RecordType>(
  { database }: DatabaseServices,
  type: Type,
  records: readonly RecordOf<Type>[],
): Promise<void> {
  return database.write((transaction) => saveRecords(transaction, type, records));
}

export function listStoredRecords<Type extends RecordType>(
  { database }: DatabaseServices,
  type: Type,
): Promise<RecordOf<Type>[]> {
  return database.read((connection) => listAllRecords(connection, type));
}

export function listStoredVersions({ database }: DatabaseServices) {
  return database.read((connection) =>
    connection.select().from(recordVersions).orderBy(recordVersions.type, recordVersions.id),
  );
}

export function listStoredEntries({ database }: DatabaseServices, date: LocalDate = TODAY) {
  return database.read((connection) => listEntriesByDate(connection, date));
}

export function findStoredTargetSet({ database }: DatabaseServices, date: LocalDate) {
  return database.read((connection) => findTargetSetForDate(connection, date));
}
