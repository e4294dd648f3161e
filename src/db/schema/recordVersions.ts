import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '../../domain/records/recordTypes';

/**
 * The sync state of each record, written in the same transaction as the record. A deleted record
 * leaves its table and keeps its row here as the tombstone, so no query has to filter it out.
 */
export const recordVersions = sqliteTable(
  'record_versions',
  {
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    /** Epoch milliseconds. Strictly increases with each local write of the record. */
    updatedAt: integer().notNull(),
    deleted: integer({ mode: 'boolean' }).notNull(),
    /** True until the server has acknowledged this `updatedAt`. */
    isDirty: integer({ mode: 'boolean' }).notNull(),
    /** Fields that a newer app version wrote. They are sent back with the record. */
    unknownFields: text({ mode: 'json' }).$type<Record<string, unknown>>(),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.id] }),
    index('record_versions_dirty').on(table.isDirty, table.type),
  ],
);
