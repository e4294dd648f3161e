import path from 'node:path';

import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { migrate } from 'drizzle-orm/sqlite-proxy/migrator';
import initSqlJs from 'sql.js';

import { createDatabase, type Database, type ExecuteSql } from '../../src/db/database';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../src/db/migrations');

/** Opens an empty in-memory SQLite database. */
export async function createSqlJsExecutor(): Promise<ExecuteSql> {
  const sqlite = new (await initSqlJs()).Database();
  return (sql, params) =>
    new Promise((resolve) => resolve(sqlite.exec(sql, params)[0]?.values ?? []));
}

interface TestDatabaseOptions {
  getNow?: () => Date;
  /** An empty database. Pass a wrapped `createSqlJsExecutor()` to inject failures. */
  executeSql?: ExecuteSql;
}

/** Returns a migrated database. It reads the migrations from disk, so it also runs under tsx. */
export async function createTestDatabase(options: TestDatabaseOptions = {}): Promise<Database> {
  const executeSql = options.executeSql ?? (await createSqlJsExecutor());
  const database = createDatabase(executeSql, options.getNow ?? (() => new Date()));
  await database.read((connection) =>
    migrate(
      connection as SqliteRemoteDatabase,
      async (statements) => {
        for (const statement of statements) await executeSql(statement, []);
      },
      { migrationsFolder: MIGRATIONS_DIRECTORY },
    ),
  );
  return database;
}
