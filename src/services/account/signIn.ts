import { z } from 'zod';

import { hasLiveRecords } from '../../db/repositories/recordVersions';
import { createId } from '../../domain/ids';
import type { ApiResult } from '../api/apiFailure';
import { callApi, type ApiServices } from '../api/callApi';
import { credentialsSchema, writeCredentials } from '../api/credentials';
import { refreshEntitlement } from '../billing/entitlement';
import type { SyncServices } from '../sync/syncServices';
import { readSyncState, updateSyncState } from '../sync/syncState';
import { assignOwner } from './ownership';

export const SIGN_IN_CODE_LENGTH = 6;
export const RESEND_INTERVAL_SECONDS = 60;

/** The server's rule, and its normal form. */
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export function requestSignInCode(
  services: ApiServices,
  email: string,
): Promise<ApiResult<unknown>> {
  return callApi(services, (client) => client.POST('/auth/request', { body: { email } }));
}

/**
 * `email` is in the form that `emailSchema` returns. If the device holds another account's records,
 * sync stays off until `mergeIntoAccount` or `replaceWithAccount`.
 */
export async function signIn(
  services: SyncServices,
  email: string,
  code: string,
): Promise<ApiResult<null>> {
  const result = await callApi(services, (client) =>
    client.POST('/auth/verify', { body: { email, code } }),
  );
  if (!result.ok) return result;
  const credentials = credentialsSchema.safeParse(result.data).data;
  if (!credentials) return { ok: false, failure: { kind: 'unavailable' } };

  await writeCredentials(services.secureStore, credentials);
  await services.database.write(async (transaction) => {
    const { owner } = await readSyncState(transaction);
    const session = { id: createId(), userId: credentials.userId, email };
    await updateSyncState(transaction, { session, expiredSessionEmail: null });
    if (owner?.userId === session.userId) return;
    // The same address with a new `userId` is an account that was deleted and created again.
    const hasForeignRecords = owner && owner.email !== email && (await hasLiveRecords(transaction));
    if (!hasForeignRecords) await assignOwner(transaction, session);
  });
  await refreshEntitlement(services);
  return { ok: true, data: null };
}
