import type { TimestampedRecord } from '../../db/repositories/wholeTables';
import type { RecordType } from '../../domain/records/recordTypes';
import type { Settings } from '../settings/settings';

export const BACKUP_FORMAT = 'trendplate-backup';

/** Increment it when an older app would lose data by restoring the file. */
export const BACKUP_VERSION = 1;

export interface Backup {
  createdAt: string;
  settings: Settings;
  records: { [Type in RecordType]: TimestampedRecord<Type>[] };
}
