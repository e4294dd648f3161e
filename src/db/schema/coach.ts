import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SUGGESTION_STATUSES } from '../../domain/suggestion';

// These tables are local to the device: they are neither synced nor backed up.

/**
 * The date that fixes the window of each week's estimate. Its figures are derived from the diary on
 * each read, so no edit, sync or import can leave them stale.
 */
export const coachEstimates = sqliteTable('coach_estimates', {
  weekStart: text().primaryKey(),
  calculatedOn: text().notNull(),
});

/** Holds at most one row, because each suggestion replaces the previous one. */
export const suggestions = sqliteTable('suggestions', {
  weekStart: text().primaryKey(),
  kcal: real().notNull(),
  proteinG: real().notNull(),
  carbsG: real().notNull(),
  fatG: real().notNull(),
  createdOn: text().notNull(),
  status: text({ enum: SUGGESTION_STATUSES }).notNull(),
  targetSetId: text().notNull(),
});
