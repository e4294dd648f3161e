import { z } from 'zod';

import type { Connection, Transaction } from '../../db/database';
import {
  readLocalValue,
  writeLocalValue,
  type LocalValue,
} from '../../db/repositories/localValues';
import { syncRecordSchema } from './syncRecord';

const accountSchema = z.object({ userId: z.string(), email: z.string() });

const syncStateSchema = z.object({
  /** `id` is new for each sign-in. The token is in the secure store, and is unused without this. */
  session: accountSchema.extend({ id: z.string() }).nullable(),
  /** The address of a session that ended without the user signing out. */
  expiredSessionEmail: z.string().nullable(),
  /** The account that the device's records and the fields below belong to. It outlives sign-out. */
  owner: accountSchema.nullable(),
  syncGeneration: z.number().nullable(),
  cursor: z.string().nullable(),
  /** The value of `getSchemaId` when `cursor` was written. */
  schemaId: z.string().nullable(),
  /** Set from a cursor reset until the last page has been pulled. */
  restoreProgress: z.object({ receivedCount: z.number(), totalCount: z.number() }).nullable(),
  /** True until the first restore from `owner` has finished. */
  isFirstRestore: z.boolean(),
  /**
   * The account's profile, until the first restore has finished and, if the device has its own,
   * the user has chosen one. Onboarding ends when a profile exists, so it ends on a complete diary.
   */
  heldProfile: syncRecordSchema.nullable(),
  isPaused: z.boolean(),
  /** The server answered `pro_required` in the last sync, although the device has Pro. */
  isProRefused: z.boolean(),
  lastSyncAt: z.string().nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;
export type Session = NonNullable<SyncState['session']>;

/** Makes the next sync pull every record again. */
export const CURSOR_RESET = {
  cursor: null,
  restoreProgress: { receivedCount: 0, totalCount: 0 },
} satisfies Partial<SyncState>;

/** The server no longer holds what it acknowledged. The user decides whether to upload it again. */
export const PAUSE = { isPaused: true, lastSyncAt: null } satisfies Partial<SyncState>;

export const INITIAL_SYNC_STATE: SyncState = {
  session: null,
  expiredSessionEmail: null,
  owner: null,
  syncGeneration: null,
  schemaId: null,
  ...CURSOR_RESET,
  isFirstRestore: true,
  heldProfile: null,
  isPaused: false,
  isProRefused: false,
  lastSyncAt: null,
};

export const SYNC_STATE: LocalValue<SyncState> = {
  key: 'syncState',
  schema: syncStateSchema,
  defaultValue: INITIAL_SYNC_STATE,
};

export function readSyncState(connection: Connection): Promise<SyncState> {
  return readLocalValue(connection, SYNC_STATE);
}

export async function updateSyncState(
  transaction: Transaction,
  changes: Partial<SyncState>,
): Promise<void> {
  const state = await readSyncState(transaction);
  await writeLocalValue(transaction, SYNC_STATE, { ...state, ...changes });
}

/** False when signed out, paused, or holding another account's records. */
export function isSyncEnabled({ session, owner, isPaused }: SyncState): boolean {
  return session !== null && session.userId === owner?.userId && !isPaused;
}
