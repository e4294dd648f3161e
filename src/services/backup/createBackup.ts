import type { Connection } from '../../db/database';
import { readLocalValue } from '../../db/repositories/localValues';
import { listAllRecords, mapUpdatedAtById } from '../../db/repositories/wholeTables';
import { RECORD_TYPES, type RecordType } from '../../domain/records/recordTypes';
import { getToday } from '../clock';
import type { Services } from '../services';
import { SETTINGS } from '../settings/settings';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';

async function listFileRecords(connection: Connection, type: RecordType): Promise<object[]> {
  const records = await listAllRecords(connection, type);
  const updatedAtById = await mapUpdatedAtById(connection, type, { deleted: false });
  return records.map((record) => ({
    ...record,
    updatedAt: new Date(updatedAtById.get(record.id) ?? 0).toISOString(),
  }));
}

/** `SETTINGS` is the only local value in the file: it has no account, token or entitlement. */
export function createBackupText({
  database,
  clock,
}: Pick<Services, 'database' | 'clock'>): Promise<string> {
  return database.read(async (connection) => {
    const records: Partial<Record<RecordType, object[]>> = {};
    for (const type of RECORD_TYPES) records[type] = await listFileRecords(connection, type);
    return JSON.stringify({
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt: clock.getNow().toISOString(),
      settings: await readLocalValue(connection, SETTINGS),
      records,
    });
  });
}

export async function shareBackup(
  services: Pick<Services, 'database' | 'clock' | 'files'>,
): Promise<void> {
  await services.files.shareFile({
    name: `trendplate-backup-${getToday(services.clock)}.json`,
    mimeType: 'application/json',
    text: await createBackupText(services),
  });
}
