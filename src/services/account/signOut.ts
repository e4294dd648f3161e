import type { Transaction } from '../../db/database';
import { callApi } from '../api/callApi';
import { deleteCredentials, readCredentials } from '../api/credentials';
import { refreshEntitlement } from '../billing/entitlement';
import type { SyncServices } from '../sync/syncServices';
import { readSyncState, updateSyncState } from '../sync/syncState';

/**
 * Keeps the device's records and works offline. Once it resolves, no sync response that is still
 * in flight can write anything.
 */
export async function signOut(services: SyncServices): Promise<void> {
  await services.database.write((transaction) =>
    updateSyncState(transaction, { session: null, expiredSessionEmail: null }),
  );
  await discardCredentials(services);
}

export async function discardCredentials(services: SyncServices): Promise<void> {
  const credentials = await readCredentials(services.secureStore);
  if (!credentials) return;
  await deleteCredentials(services.secureStore);
  // Not awaited, so a slow server cannot delay sign-out. A token that is not revoked expires.
  void callApi(services, (client) => client.POST('/auth/logout'), { token: credentials.token });
  await refreshEntitlement(services);
}

/** Signs out after a 401, and keeps the address so that the user can be asked to sign in again. */
export async function expireSession(transaction: Transaction): Promise<void> {
  const { session } = await readSyncState(transaction);
  if (session)
    await updateSyncState(transaction, { session: null, expiredSessionEmail: session.email });
}

/** The iOS keychain outlives a reinstall, and its token would still give the account's Pro. */
export async function discardOrphanedCredentials(services: SyncServices): Promise<void> {
  const { session } = await services.database.read(readSyncState);
  if (!session) await discardCredentials(services);
}
