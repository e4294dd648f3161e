import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '../../domain/records/recordTypes';

/** The records that a backup file contained, with the time of their latest restore. */
export const restoredRecords = sqliteTable(
  'restored_records',
  {
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    /** Epoch milliseconds. */
    restoredAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);
