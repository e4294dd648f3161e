import { randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database.js';
import { sessions, users } from '../db/schema.js';
import { hashSha256 } from '../hash.js';
import { DAY_MS, HOUR_MS } from '../time.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
/** `last_used_at` is written at most this often, so that most requests only read. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

/** It includes the user's sync state, so that an idle pull needs no second query. */
export interface Session {
  userId: string;
  syncGeneration: number;
  lastChangedAtMs: number;
}

export type SessionFinder = (token: string) => Promise<Session | undefined>;

/** A session last used at or before this time has expired. */
export function getSessionExpiryCutoff(): Date {
  return new Date(Date.now() - SESSION_IDLE_TIMEOUT_MS);
}

export async function createSession(transaction: Transaction, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await transaction
    .insert(sessions)
    .values({ tokenHash: hashSha256(token), userId, lastUsedAt: new Date() });
  return token;
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashSha256(token)));
}

/** Finding a session counts as using it, which postpones its expiry. */
export function createSessionFinder(database: Database): SessionFinder {
  const sessionQuery = database
    .select({
      userId: users.id,
      syncGeneration: users.syncGeneration,
      lastChangedAtMs: users.lastChangedAtMs,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async function findSession(token) {
    const tokenHash = hashSha256(token);
    const [session] = await sessionQuery.execute({ tokenHash });
    if (!session || session.lastUsedAt <= getSessionExpiryCutoff()) {
      return undefined;
    }
    if (Date.now() - session.lastUsedAt.getTime() >= LAST_USED_RESOLUTION_MS) {
      await database
        .update(sessions)
        .set({ lastUsedAt: new Date() })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return session;
  };
}
