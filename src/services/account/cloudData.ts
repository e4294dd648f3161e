import { clearRejections, markAllRecordsDirty } from '../../db/repositories/recordVersions';
import type { ApiResult } from '../api/apiFailure';
import { callApi } from '../api/callApi';
import type { SyncServices } from '../sync/syncServices';
import { CURSOR_RESET, PAUSE, updateSyncState } from '../sync/syncState';
import { discardCredentials, expireSession, signOut } from './signOut';

async function sendDelete(
  services: SyncServices,
  path: '/sync' | '/account',
): Promise<ApiResult<unknown>> {
  const result = await callApi(services, (client) => client.DELETE(path));
  if (!result.ok && result.failure.kind === 'unauthorized') {
    await services.database.write(expireSession);
    await discardCredentials(services);
  }
  return result;
}

/** Removes the server's records only. Backup pauses here, and on other devices at their next sync. */
export async function deleteCloudData(services: SyncServices): Promise<ApiResult<unknown>> {
  const result = await sendDelete(services, '/sync');
  if (result.ok)
    await services.database.write((transaction) => updateSyncState(transaction, PAUSE));
  return result;
}

/** Keeps the device's records. */
export async function deleteAccount(services: SyncServices): Promise<ApiResult<unknown>> {
  const result = await sendDelete(services, '/account');
  if (result.ok) await signOut(services);
  return result;
}

export function resumeBackup({ database }: Pick<SyncServices, 'database'>): Promise<void> {
  return database.write(async (transaction) => {
    await markAllRecordsDirty(transaction);
    await updateSyncState(transaction, {
      ...CURSOR_RESET,
      syncGeneration: null,
      heldProfile: null,
      isPaused: false,
    });
  });
}

export function retryRejectedRecords({ database }: Pick<SyncServices, 'database'>): Promise<void> {
  return database.write(clearRejections);
}
