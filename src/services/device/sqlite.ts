import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { ExecuteSql } from '../../db/database';

const DATABASE_NAME = 'trendplate.db';
export const MAX_CACHED_STATEMENT_COUNT = 64;

async function openDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  await database.execAsync('PRAGMA journal_mode = WAL');
  return database;
}

/** `finalizeAsync` frees the statement and then rethrows the error of its last step, if any. */
function finalizeStatement(statement: SQLiteStatement): Promise<void> {
  return statement.finalizeAsync().catch(() => undefined);
}

/**
 * The first statement opens the database, so a failed open rejects that statement and the next one
 * tries again. Calls must not overlap, because a cached statement has a single cursor.
 */
export function createSqliteExecutor(): ExecuteSql {
  let database: SQLiteDatabase | null = null;
  /** Least recently used first. A cache hit saves two calls to the native module. */
  const statementCache = new Map<string, SQLiteStatement>();

  async function cacheStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    statementCache.set(sql, statement);
    for (const [oldestSql, oldestStatement] of statementCache) {
      if (statementCache.size <= MAX_CACHED_STATEMENT_COUNT) return;
      statementCache.delete(oldestSql);
      await finalizeStatement(oldestStatement);
    }
  }

  return async (sql, params) => {
    database ??= await openDatabase();
    const statement = statementCache.get(sql) ?? (await database.prepareAsync(sql));
    statementCache.delete(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      const rows = await result.getAllAsync();
      await cacheStatement(sql, statement);
      return rows;
    } catch (error) {
      await finalizeStatement(statement);
      throw error;
    }
  };
}
