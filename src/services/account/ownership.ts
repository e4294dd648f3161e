import type { Transaction } from '../../db/database';
import { deleteAllRows } from '../../db/deleteAllRows';
import { readLocalValue, writeLocalValue } from '../../db/repositories/localValues';
import { deleteTombstones, markAllRecordsDirty } from '../../db/repositories/recordVersions';
import { CACHED_ENTITLEMENT } from '../billing/entitlement';
import { SETTINGS } from '../settings/settings';
import type { SyncServices } from '../sync/syncServices';
import {
  INITIAL_SYNC_STATE,
  readSyncState,
  updateSyncState,
  type Session,
} from '../sync/syncState';

/** Makes the next sync restore the session's account and then upload every record to it. */
export async function assignOwner(transaction: Transaction, session: Session): Promise<void> {
  // Weigh-in ids repeat across accounts, so an earlier tombstone would delete this account's record.
  await deleteTombstones(transaction);
  await markAllRecordsDirty(transaction);
  const owner = { userId: session.userId, email: session.email };
  await updateSyncState(transaction, { ...INITIAL_SYNC_STATE, session, owner });
}

export function mergeIntoAccount({ database }: Pick<SyncServices, 'database'>): Promise<void> {
  return database.write(async (transaction) => {
    const { session } = await readSyncState(transaction);
    if (session) await assignOwner(transaction, session);
  });
}

/** Removes the previous owner's records, and everything calculated from them, from this device. */
export function replaceWithAccount({ database }: Pick<SyncServices, 'database'>): Promise<void> {
  return database.write(async (transaction) => {
    const { session } = await readSyncState(transaction);
    if (!session) return;
    const settings = await readLocalValue(transaction, SETTINGS);
    const entitlement = await readLocalValue(transaction, CACHED_ENTITLEMENT);
    await deleteAllRows(transaction);
    await writeLocalValue(transaction, SETTINGS, settings);
    await writeLocalValue(transaction, CACHED_ENTITLEMENT, entitlement);
    await assignOwner(transaction, session);
  });
}
