import { sql } from 'drizzle-orm';
import { sqliteTable } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './database';

const MIGRATIONS_TABLE_NAME = '__drizzle_migrations';

/**
 * Empties every app table and leaves no tombstones. The table names come from SQLite's catalogue,
 * so a table added by a later migration is included.
 */
export async function deleteAllRows(transaction: Transaction): Promise<void> {
  const rows = await transaction.values<[string]>(sql`
    select name from sqlite_master
    where type = 'table' and name not glob 'sqlite_*' and name <> ${MIGRATIONS_TABLE_NAME}
  `);
  for (const [tableName] of rows) {
    await transaction.delete(sqliteTable(tableName, {}));
  }
}
