import type { Connection, Transaction } from '../../db/database';
import { deleteRecords, saveRecords } from '../../db/recordWrites';
import { findProfile } from '../../db/repositories/profiles';
import { findVersions, writeServerRecords } from '../../db/repositories/recordVersions';
import { listTargetSets } from '../../db/repositories/targetSets';
import { toLocalDate } from '../../domain/dates';
import { createId } from '../../domain/ids';
import { profileSchema, type Profile } from '../../domain/records/profile';
import type { TargetSet } from '../../domain/records/targetSet';
import { parseSyncRecord, type SyncRecord } from './syncRecord';
import type { SyncServices } from './syncServices';
import { readSyncState, updateSyncState, type SyncState } from './syncState';

/** A profile and its target sets, newest first. */
export interface Setup {
  profile: Profile;
  targetSets: TargetSet[];
}

export type SetupSource = 'device' | 'account';

export type SetupConflict = Record<SetupSource, Setup>;

function parseProfile(syncRecord: SyncRecord): Profile | undefined {
  return profileSchema.safeParse({ ...syncRecord.data, id: syncRecord.id }).data;
}

/** Returns the pulled profile that belongs in `SyncState.heldProfile` instead of its table. */
export function findProfileToHold(
  state: SyncState,
  pulledRecords: readonly SyncRecord[],
): SyncRecord | undefined {
  if (!state.isFirstRestore && !state.heldProfile) return undefined;
  return pulledRecords.find((record) => record.type === 'profile' && parseProfile(record));
}

/**
 * Target sets are never edited, so one that both sides hold is the account's, whichever `updatedAt`
 * is later. Overwriting the device's copy makes it clean.
 */
export async function overwriteSharedTargetSets(
  transaction: Transaction,
  pulledRecords: readonly SyncRecord[],
): Promise<void> {
  const targetSets = pulledRecords.filter(({ type, deleted }) => type === 'targetSet' && !deleted);
  await writeServerRecords(
    transaction,
    'targetSet',
    targetSets.flatMap((record) => parseSyncRecord(record) ?? []),
  );
}

/** Target sets are not pushed during a conflict, so the dirty ones are the device's own. */
export async function readSetupConflict(
  connection: Connection,
  heldProfile: SyncRecord | null,
): Promise<SetupConflict | null> {
  const accountProfile = heldProfile && parseProfile(heldProfile);
  const deviceProfile = accountProfile && (await findProfile(connection));
  if (!accountProfile || !deviceProfile) return null;

  const targetSets = await listTargetSets(connection);
  const versions = await findVersions(
    connection,
    'targetSet',
    targetSets.map(({ id }) => id),
  );
  const dirtyIds = new Set(versions.filter(({ isDirty }) => isDirty).map(({ id }) => id));
  return {
    device: { profile: deviceProfile, targetSets: targetSets.filter(({ id }) => dirtyIds.has(id)) },
    account: {
      profile: accountProfile,
      targetSets: targetSets.filter(({ id }) => !dirtyIds.has(id)),
    },
  };
}

async function overwriteProfile(
  transaction: Transaction,
  accountProfile: SyncRecord,
): Promise<void> {
  const serverRecord = parseSyncRecord(accountProfile);
  if (serverRecord) await writeServerRecords(transaction, 'profile', [serverRecord]);
}

function serializeSetup(profile: Profile, targetSet: TargetSet | undefined): string {
  const { kcal, proteinG, carbsG, fatG } = targetSet ?? {};
  return JSON.stringify([profileSchema.parse(profile), kcal, proteinG, carbsG, fatG]);
}

function hasDifference({ device, account }: SetupConflict): boolean {
  const [accountSet] = account.targetSets;
  const [deviceSet = accountSet] = device.targetSets;
  return serializeSetup(device.profile, deviceSet) !== serializeSetup(account.profile, accountSet);
}

/**
 * Adopts the account's profile when there is nothing to choose: before onboarding, or when the
 * profile and the newest targets are equal. Returns the profile that stays held, or null.
 */
export async function releaseHeldProfile(
  transaction: Transaction,
  heldProfile: SyncRecord | null,
): Promise<SyncRecord | null> {
  if (!heldProfile) return null;
  const conflict = await readSetupConflict(transaction, heldProfile);
  if (conflict && hasDifference(conflict)) return heldProfile;
  await overwriteProfile(transaction, heldProfile);
  return null;
}

/** The device's sets from before the account's first one stay, as the history of those days. */
async function keepAccountTargets(
  transaction: Transaction,
  { device, account }: SetupConflict,
): Promise<void> {
  const firstAccountSet = account.targetSets.at(-1);
  if (!firstAccountSet) return;
  const overlappingSets = device.targetSets.filter(
    ({ effectiveFrom }) => effectiveFrom >= firstAccountSet.effectiveFrom,
  );
  await deleteRecords(
    transaction,
    'targetSet',
    overlappingSets.map(({ id }) => id),
  );
}

/** The account's sets stay as history. If one of them is the newest, the device's applies from today. */
async function keepDeviceTargets(
  transaction: Transaction,
  { device }: SetupConflict,
): Promise<void> {
  const [deviceSet] = device.targetSets;
  const [newestSet] = await listTargetSets(transaction);
  if (!deviceSet || deviceSet.id === newestSet?.id) return;
  const { startedAt } = transaction;
  await saveRecords(transaction, 'targetSet', [
    {
      ...deviceSet,
      id: createId(),
      effectiveFrom: toLocalDate(startedAt),
      createdAt: startedAt.toISOString(),
    },
  ]);
}

export function resolveSetupConflict(
  { database }: Pick<SyncServices, 'database'>,
  source: SetupSource,
): Promise<void> {
  return database.write(async (transaction) => {
    const { heldProfile } = await readSyncState(transaction);
    const conflict = await readSetupConflict(transaction, heldProfile);
    if (!heldProfile || !conflict) return;

    // Also when the device's profile is kept: saving it then gives a later `updatedAt` than this.
    await overwriteProfile(transaction, heldProfile);
    if (source === 'account') {
      await keepAccountTargets(transaction, conflict);
    } else {
      await saveRecords(transaction, 'profile', [conflict.device.profile]);
      await keepDeviceTargets(transaction, conflict);
    }
    await updateSyncState(transaction, { heldProfile: null });
  });
}
