import { discardCredentials, expireSession } from '../account/signOut';
import type { ApiFailure } from '../api/apiFailure';
import { readCredentials } from '../api/credentials';
import { isPro } from '../billing/entitlement';
import { pullRecords } from './pullRecords';
import { listPushableTypes, pushRecords } from './pushRecords';
import { getSchemaId } from './syncRecord';
import {
  createRequestSender,
  createSyncRun,
  StaleSyncStateError,
  SyncFailureError,
  type SyncRun,
} from './syncRun';
import type { SyncServices } from './syncServices';
import { CURSOR_RESET, isSyncEnabled, PAUSE, readSyncState } from './syncState';

/** `skipped` means that sync is not enabled, or stopped being enabled while it ran. */
export type SyncResult =
  { status: 'synced' } | { status: 'skipped' } | { status: 'failed'; failure: ApiFailure };

async function exchangeRecords(services: SyncServices, run: SyncRun): Promise<void> {
  const credentials = await readCredentials(services.secureStore);
  // A device backup can bring the database back without its token, or beside another account's.
  if (!credentials || credentials.userId !== run.state.session?.userId) {
    throw new SyncFailureError({ kind: 'unauthorized' });
  }
  const sendRequest = createRequestSender(services, credentials.token);

  const schemaId = getSchemaId();
  if (run.state.schemaId !== schemaId) await run.write(() => ({ ...CURSOR_RESET, schemaId }));

  // A restore comes before the push, because it can reveal a setup conflict.
  const { restoreProgress, syncGeneration: storedGeneration } = run.state;
  const syncGeneration =
    restoreProgress || storedGeneration === null
      ? await pullRecords(run, sendRequest)
      : storedGeneration;
  const types = listPushableTypes(run.state, await isPro(services));
  const { isProRefused } = await pushRecords({ run, sendRequest, syncGeneration }, types);
  await pullRecords(run, sendRequest);
  await run.write(({ startedAt }) => ({ isProRefused, lastSyncAt: startedAt.toISOString() }));
}

async function handleFailure(
  services: SyncServices,
  run: SyncRun,
  failure: ApiFailure,
): Promise<SyncResult> {
  switch (failure.kind) {
    case 'unauthorized':
      await run.write(expireSession);
      await discardCredentials(services);
      return { status: 'skipped' };
    case 'stale_sync_generation':
      await run.write(() => PAUSE);
      return { status: 'skipped' };
    default:
      return { status: 'failed', failure };
  }
}

/** Pushes and pulls once. It rejects only when the device's own storage fails. */
export async function runSync(services: SyncServices): Promise<SyncResult> {
  const state = await services.database.read(readSyncState);
  if (!isSyncEnabled(state)) return { status: 'skipped' };

  const run = createSyncRun(services, state);
  return exchangeRecords(services, run)
    .then((): SyncResult => ({ status: 'synced' }))
    .catch((error: unknown) => {
      if (error instanceof SyncFailureError) return handleFailure(services, run, error.failure);
      throw error;
    })
    .catch((error: unknown): SyncResult => {
      if (error instanceof StaleSyncStateError) return { status: 'skipped' };
      throw error;
    });
}
