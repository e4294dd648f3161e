import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { RecordType } from '../sync/recordData.js';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  syncGeneration: bigint('sync_generation', { mode: 'number' }).notNull().default(1),
  /** The greatest `changed_at_ms` ever given to one of this user's records. */
  lastChangedAtMs: bigint('last_changed_at_ms', { mode: 'number' }).notNull().default(0),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
});

function createUserIdColumn() {
  return uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: createUserIdColumn(),
    lastUsedAt: timestamp('last_used_at', { withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text('email').primaryKey(),
  codeHmac: text('code_hmac').notNull(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const entitlements = pgTable('entitlements', {
  userId: createUserIdColumn().primaryKey(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const records = pgTable(
  'records',
  {
    userId: createUserIdColumn(),
    type: text('type').$type<RecordType>().notNull(),
    id: uuid('id').notNull(),
    /** The phone's clock, which decides conflicts. An integer holds years that timestamptz rejects. */
    updatedAtMs: bigint('updated_at_ms', { mode: 'number' }).notNull(),
    /** The pull cursor: unique per user, and increasing in commit order. */
    changedAtMs: bigint('changed_at_ms', { mode: 'number' }).notNull(),
    /** Null in a tombstone. json stores the NUL and lone surrogate escapes that jsonb rejects. */
    data: json('data').$type<Record<string, unknown>>(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.id] }),
    uniqueIndex('records_cursor_index').on(table.userId, table.changedAtMs),
  ],
);

/** The column names and their order are those that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull().default(0),
  expiresAtMs: bigint('expire', { mode: 'number' }),
});
