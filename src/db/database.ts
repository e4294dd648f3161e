import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export type SqlParameter = string | number | null;

/** Runs one statement on the device's single SQLite connection and returns its rows. */
export type ExecuteSql = (sql: string, params: SqlParameter[]) => Promise<unknown[][]>;

export type Connection = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

export type Transaction = Connection & { startedAt: Date; executeSql: ExecuteSql };

/**
 * Calls run one at a time, in order. Inside a callback use its parameter: a nested `read` or
 * `write` would wait for the callback and deadlock.
 */
export interface Database {
  read<Result>(callback: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** Commits when `callback` resolves and rolls back when it rejects. */
  write<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit that wrote to a table. Returns the unsubscribe function. */
  subscribe(listener: (tableNames: ReadonlySet<string>) => void): () => void;
}

const WRITE_STATEMENT = /^(?:insert into|update|delete from) "(\w+)"/;

export function createDatabase(executeSql: ExecuteSql, getNow: () => Date): Database {
  const listeners = new Set<(tableNames: ReadonlySet<string>) => void>();
  let writtenTableNames = new Set<string>();
  let queueTail: Promise<unknown> = Promise.resolve();

  const executeAndTrack: ExecuteSql = (sql, params) => {
    const tableName = WRITE_STATEMENT.exec(sql)?.[1];
    if (tableName) writtenTableNames.add(tableName);
    return executeSql(sql, params);
  };

  const executeInTransaction: ExecuteSql = (sql, params) =>
    executeAndTrack(sql, params).catch((error: Error) => {
      throw new DrizzleQueryError(sql, params, error);
    });

  const connection = drizzle(
    async (sql, params: SqlParameter[], method) => {
      const rows = await executeAndTrack(sql, params);
      // Drizzle expects the row itself, or undefined, for `get`.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );

  /** Drizzle's `transaction` would replace the callback's error with that of a failed rollback. */
  async function runTransaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    try {
      // This fails if an earlier rollback left its transaction open, which the one below then ends.
      await executeInTransaction('begin', []);
      const result = await callback(
        Object.assign(connection, { startedAt: getNow(), executeSql: executeInTransaction }),
      );
      await executeInTransaction('commit', []);
      return result;
    } catch (error) {
      // On a full disk or an I/O error SQLite has already rolled back, and rejects this statement.
      await executeSql('rollback', []).catch(() => undefined);
      throw error;
    }
  }

  /** A listener's error must not reject a committed write: the caller's retry would duplicate it. */
  function notifyListeners(tableNames: ReadonlySet<string>): void {
    for (const listener of listeners) {
      try {
        listener(tableNames);
      } catch (error) {
        console.error('A database listener threw after a commit.', error);
      }
    }
  }

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: (callback) => enqueueTask(() => callback(connection)),
    write: (callback) =>
      enqueueTask(async () => {
        const tableNames = new Set<string>();
        writtenTableNames = tableNames;
        const result = await runTransaction(callback);
        if (tableNames.size > 0) notifyListeners(tableNames);
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
