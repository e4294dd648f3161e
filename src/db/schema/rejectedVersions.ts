import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '../../domain/records/recordTypes';

/**
 * Versions that the server refused as invalid. A row applies only while its `updatedAt` equals the
 * record's, so an edited record is pushed again.
 */
export const rejectedVersions = sqliteTable(
  'rejected_versions',
  {
    type: text().$type<RecordType>().notNull(),
    id: text().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);
