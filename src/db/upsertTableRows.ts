import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoChunks } from '../utils/splitIntoChunks';
import type { SqlParameter, Transaction } from './database';

/** Below SQLite's limit of 32,766. */
const MAX_PARAMETER_COUNT = 10_000;

/**
 * Inserts `rows`, with null for an omitted column. On a primary key conflict every column takes its
 * new value, or its SQL expression in `conflictExpressions`.
 *
 * The statement is assembled here because Drizzle's builder takes over three times as long per row
 * as SQLite takes to store it.
 */
export async function upsertTableRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  conflictExpressions: Partial<Record<keyof Table['$inferSelect'], string>> = {},
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).map(([key, column]) => ({
    key,
    column,
    name: `"${toSnakeCase(key)}"`,
  }));
  const names = columns.map(({ name }) => name).join();
  const rowPlaceholders = `(${columns.map(() => '?').join()})`;
  const assignments = columns
    .map(({ key, name }) => `${name} = ${conflictExpressions[key] ?? `excluded.${name}`}`)
    .join();
  const maxRowCount = Math.floor(MAX_PARAMETER_COUNT / columns.length);

  for (const chunk of splitIntoChunks<Record<string, unknown>>(rows, maxRowCount)) {
    const params: SqlParameter[] = [];
    for (const row of chunk) {
      for (const { key, column } of columns) {
        const value = row[key] ?? null;
        params.push(value === null ? null : (column.mapToDriverValue(value) as SqlParameter));
      }
    }
    const values = chunk.map(() => rowPlaceholders).join();
    await transaction.executeSql(
      `insert into "${getTableName(table)}" (${names}) values ${values} on conflict do update set ${assignments}`,
      params,
    );
  }
}
