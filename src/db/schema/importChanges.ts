import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DiaryEntry } from '../../domain/records/diaryEntry';
import type { WeighIn } from '../../domain/records/weighIn';

/** The undo log of the latest import: one row for each record that it saved or deleted. */
export const importChanges = sqliteTable(
  'import_changes',
  {
    type: text({ enum: ['diaryEntry', 'weighIn'] }).notNull(),
    id: text().notNull(),
    /** The record's `updatedAt` after the import. A different value means a later edit. */
    updatedAt: integer().notNull(),
    /** Null when the import created the record. */
    previousRecord: text({ mode: 'json' }).$type<DiaryEntry | WeighIn>(),
  },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);
