import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Small JSON values that stay on this device, such as settings. */
export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
