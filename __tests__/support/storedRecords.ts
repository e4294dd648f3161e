import { saveRecords } from '../../src/db/recordWrites';
import { listAllRecords } from '../../src/db/repositories/wholeTables';
import { recordVersions } from '../../src/db/schema/recordVersions';
import type { RecordOf, RecordType } from '../../src/domain/records/recordTypes';
import type { Services } from '../../src/services/services';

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
