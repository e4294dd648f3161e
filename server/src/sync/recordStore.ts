import { and, eq, gt, sql } from 'drizzle-orm';
import { type Database, runTransaction, type Transaction } from '../db/database.js';
import { records, users } from '../db/schema.js';
import type { RecordKey, ValidRecord } from './parseRecord.js';
import type { SyncRecord } from './schemas.js';

type RecordRow = typeof records.$inferSelect;

export function convertToSyncRecord({ type, id, updatedAtMs, data }: RecordRow): SyncRecord {
  return { type, id, updatedAt: new Date(updatedAtMs).toISOString(), deleted: data === null, data };
}

/** Serialises the user's writes until the transaction ends. Undefined if the account is deleted. */
export async function lockUser(transaction: Transaction, userId: string) {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return user;
}

/**
 * Writes each record that is new or strictly later than the stored one, and returns their keys.
 * `user` must be locked and `batch` free of duplicate keys. The lock makes cursor order equal
 * commit order, so a reader that has passed a cursor value can never miss a record before it.
 */
export async function upsertRecords(
  transaction: Transaction,
  user: { id: string; lastChangedAtMs: number },
  batch: ValidRecord[],
): Promise<RecordKey[]> {
  const firstChangedAtMs = Math.max(Date.now(), user.lastChangedAtMs + 1);
  const appliedRows = await transaction
    .insert(records)
    // One array per column keeps the statement at six parameters, whatever the batch size.
    .select(
      sql`select ${user.id}::uuid, type, id, updated_at_ms, ${firstChangedAtMs}::bigint + ordinal - 1, data
          from unnest(
            ${sql.param(batch.map((record) => record.type))}::text[],
            ${sql.param(batch.map((record) => record.id))}::uuid[],
            ${sql.param(batch.map((record) => record.updatedAtMs))}::bigint[],
            ${sql.param(batch.map((record) => record.dataJson))}::json[]
          ) with ordinality as batch (type, id, updated_at_ms, data, ordinal)`,
    )
    .onConflictDoUpdate({
      target: [records.userId, records.type, records.id],
      set: {
        updatedAtMs: sql`excluded.updated_at_ms`,
        changedAtMs: sql`excluded.changed_at_ms`,
        data: sql`excluded.data`,
      },
      setWhere: sql`excluded.updated_at_ms > ${records.updatedAtMs}`,
    })
    .returning({ type: records.type, id: records.id, changedAtMs: records.changedAtMs });

  if (appliedRows.length > 0) {
    const lastChangedAtMs = Math.max(...appliedRows.map((row) => row.changedAtMs));
    await transaction.update(users).set({ lastChangedAtMs }).where(eq(users.id, user.id));
  }
  return appliedRows;
}

export async function findRecords(
  transaction: Transaction,
  userId: string,
  keys: RecordKey[],
): Promise<RecordRow[]> {
  if (keys.length === 0) {
    return [];
  }
  const matchesKeys = sql`(${records.type}, ${records.id}) in (select * from unnest(
    ${sql.param(keys.map((key) => key.type))}::text[],
    ${sql.param(keys.map((key) => key.id))}::uuid[]))`;
  return transaction
    .select()
    .from(records)
    .where(and(eq(records.userId, userId), matchesKeys));
}

function buildChangedAfterFilter(userId: string, sinceMs: number) {
  return and(eq(records.userId, userId), gt(records.changedAtMs, sinceMs));
}

export function listChangedRecords(
  database: Database,
  userId: string,
  sinceMs: number,
  limit: number,
): Promise<RecordRow[]> {
  return database
    .select()
    .from(records)
    .where(buildChangedAfterFilter(userId, sinceMs))
    .orderBy(records.changedAtMs)
    .limit(limit);
}

export async function countChangedRecords(
  database: Database,
  userId: string,
  sinceMs: number,
): Promise<number> {
  return database.$count(records, buildChangedAfterFilter(userId, sinceMs));
}

/** `last_changed_at_ms` is kept, so the cursor never moves backwards. */
export async function deleteAllRecords(database: Database, userId: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    // The update comes first because it takes the lock that pushes take.
    await transaction
      .update(users)
      .set({ syncGeneration: sql`${users.syncGeneration} + 1` })
      .where(eq(users.id, userId));
    await transaction.delete(records).where(eq(records.userId, userId));
  });
}

/**
 * For use after restoring a backup; returns the user count. Adding 1 could repeat a generation
 * that phones saw after the backup was taken, so the new value is the current time in ms.
 */
export async function resetSyncGenerations(database: Database): Promise<number> {
  const { rowCount } = await database
    .update(users)
    .set({ syncGeneration: sql`greatest(${users.syncGeneration} + 1, ${Date.now()})` });
  return rowCount ?? 0;
}
