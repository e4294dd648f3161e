import type { z } from 'zod';

import type { Connection, Transaction } from '../../db/database';
import type { ApiFailure } from '../api/apiFailure';
import { callApi } from '../api/callApi';
import type { ApiRequest } from '../api/sendRequest';
import type { SyncServices } from './syncServices';
import { readSyncState, updateSyncState, type SyncState } from './syncState';

export class SyncFailureError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`Sync failed with kind=${failure.kind}.`);
  }
}

export class StaleSyncStateError extends Error {
  constructor() {
    super('The sync state was changed outside the running sync.');
  }
}

type StateChanges = Partial<SyncState>;

/**
 * One sync's access to the database. `read` and `write` throw `StaleSyncStateError` once anything
 * else has changed the sync state (a sign-out, a pause), so a late response is discarded.
 */
export interface SyncRun {
  readonly state: SyncState;
  read<Result>(callback: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** Commits the state changes that `callback` returns together with its writes. */
  write(
    callback: (transaction: Transaction) => Promise<StateChanges | void> | StateChanges,
  ): Promise<void>;
}

/** Throws `SyncFailureError` unless the server answers with a body that matches `responseSchema`. */
export type SendSyncRequest = <Body>(
  request: ApiRequest<unknown>,
  responseSchema: z.ZodType<Body>,
) => Promise<Body>;

export function createSyncRun(
  { database }: Pick<SyncServices, 'database'>,
  initialState: SyncState,
): SyncRun {
  let state = initialState;

  async function assertStateUnchanged(connection: Connection): Promise<void> {
    const storedState = await readSyncState(connection);
    if (JSON.stringify(storedState) !== JSON.stringify(state)) throw new StaleSyncStateError();
  }

  return {
    get state() {
      return state;
    },
    read: (callback) =>
      database.read(async (connection) => {
        await assertStateUnchanged(connection);
        return callback(connection);
      }),
    async write(callback) {
      state = await database.write(async (transaction) => {
        await assertStateUnchanged(transaction);
        const changes = await callback(transaction);
        if (changes) await updateSyncState(transaction, changes);
        return readSyncState(transaction);
      });
    },
  };
}

/** `token` is fixed, so a sign-in during the sync cannot send its records to another account. */
export function createRequestSender(services: SyncServices, token: string): SendSyncRequest {
  return async (request, responseSchema) => {
    const result = await callApi(services, request, { token });
    if (!result.ok) throw new SyncFailureError(result.failure);
    const body = responseSchema.safeParse(result.data);
    if (!body.success) throw new SyncFailureError({ kind: 'unavailable' });
    return body.data;
  };
}
