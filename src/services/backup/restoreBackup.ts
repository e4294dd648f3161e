import type { Connection, Transaction } from '../../db/database';
import { saveRecords } from '../../db/recordWrites';
import { writeLocalValue } from '../../db/repositories/localValues';
import { findProfile } from '../../db/repositories/profiles';
import { markRestored } from '../../db/repositories/restoredRecords';
import { listTargetSets } from '../../db/repositories/targetSets';
import {
  mapUpdatedAtById,
  saveTimestampedRecords,
  type TimestampedRecord,
} from '../../db/repositories/wholeTables';
import { toLocalDate } from '../../domain/dates';
import { RECORD_TYPES, type RecordType } from '../../domain/records/recordTypes';
import type { TargetSet } from '../../domain/records/targetSet';
import type { Services } from '../services';
import { SETTINGS } from '../settings/settings';
import { addTargetSet } from '../targets/addTargetSet';
import type { Backup } from './backupFormat';

export interface RestorePreview {
  /** Per type in the file: its records, and those of them that a restore would write. */
  counts: { type: RecordType; fileCount: number; restoredCount: number }[];
  /** The two kcal targets of a user who onboarded on this device after making the backup. */
  setupConflict: Record<SetupSource, number> | null;
}

/** Which profile, current targets and settings apply when there is a `setupConflict`. */
export const SETUP_SOURCES = ['device', 'backup'] as const;
export type SetupSource = (typeof SETUP_SOURCES)[number];

/**
 * A record keeps the file's `updatedAt`, so it loses to a newer edit here or on the server. If it
 * was deleted since, it becomes 1 ms newer than its tombstone.
 */
async function listRecordsToRestore(
  connection: Connection,
  type: RecordType,
  items: readonly TimestampedRecord[],
): Promise<TimestampedRecord[]> {
  const liveVersions = await mapUpdatedAtById(connection, type, { deleted: false });
  const tombstones = await mapUpdatedAtById(connection, type, { deleted: true });
  return items
    .filter(({ record, updatedAt }) => updatedAt > (liveVersions.get(record.id) ?? -Infinity))
    .map(({ record, updatedAt }) => ({
      record,
      updatedAt: Math.max(updatedAt, (tombstones.get(record.id) ?? -Infinity) + 1),
    }));
}

function findNewestTargetSet({ records }: Backup): TargetSet | undefined {
  const getSortKey = ({ effectiveFrom, createdAt }: TargetSet) => `${effectiveFrom} ${createdAt}`;
  return records.targetSet
    .map(({ record }) => record)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
    .at(-1);
}

async function findSetupConflict(
  connection: Connection,
  backup: Backup,
): Promise<RestorePreview['setupConflict']> {
  const deviceSets = await listTargetSets(connection);
  const [deviceSet] = deviceSets;
  const backupSet = findNewestTargetSet(backup);
  const backupIds = new Set(backup.records.targetSet.map(({ record }) => record.id));
  if (!deviceSet || !backupSet || deviceSets.some(({ id }) => backupIds.has(id))) return null;
  // If the file's targets are the newer ones, the merge makes them current anyway.
  if (backupSet.createdAt > deviceSet.createdAt) return null;
  return { device: deviceSet.kcal, backup: backupSet.kcal };
}

export function previewRestore(
  { database }: Pick<Services, 'database'>,
  backup: Backup,
): Promise<RestorePreview> {
  return database.read(async (connection) => {
    const counts: RestorePreview['counts'] = [];
    for (const type of RECORD_TYPES) {
      const items = backup.records[type];
      if (items.length === 0) continue;
      const restoredItems = await listRecordsToRestore(connection, type, items);
      counts.push({ type, fileCount: items.length, restoredCount: restoredItems.length });
    }
    return { counts, setupConflict: await findSetupConflict(connection, backup) };
  });
}

/** Saves the file's profile and newest targets as new edits. The device's targets stay in history. */
async function adoptSetup(transaction: Transaction, backup: Backup): Promise<void> {
  const profiles = backup.records.profile.map(({ record }) => record);
  await saveRecords(transaction, 'profile', profiles);
  const targetSet = findNewestTargetSet(backup);
  if (!targetSet) return;
  await addTargetSet(transaction, toLocalDate(transaction.startedAt), targetSet, targetSet.origin);
}

/** Merges `backup` in one transaction. It deletes nothing. */
export function restoreBackup(
  { database }: Pick<Services, 'database'>,
  backup: Backup,
  setupSource: SetupSource = 'device',
): Promise<void> {
  return database.write(async (transaction) => {
    // Settings have no timestamp, so they replace only those of a device that is not set up.
    const isSetUp = (await findProfile(transaction)) !== null;
    if (!isSetUp || setupSource === 'backup') {
      await writeLocalValue(transaction, SETTINGS, backup.settings);
    }
    // The user's choice holds even if the file's profile is the later edit.
    const keepsDeviceProfile =
      isSetUp &&
      setupSource === 'device' &&
      (await findSetupConflict(transaction, backup)) !== null;
    for (const type of RECORD_TYPES) {
      if (type === 'profile' && keepsDeviceProfile) continue;
      const items: TimestampedRecord[] = backup.records[type];
      const restoredItems = await listRecordsToRestore(transaction, type, items);
      await saveTimestampedRecords(transaction, type, restoredItems);
      await markRestored(
        transaction,
        type,
        items.map(({ record }) => record.id),
      );
    }
    if (setupSource === 'backup') await adoptSetup(transaction, backup);
  });
}
