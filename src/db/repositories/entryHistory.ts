import { desc, eq, inArray, isNotNull, max, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Amount } from '../../domain/amounts';
import type { Meal } from '../../domain/records/diaryEntry';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import type { Connection } from '../database';
import { RECORD_TABLES, ROWS_PER_STATEMENT } from '../recordRows';
import { diaryEntries } from '../schema/records';

const SOURCE_ID = sql<string>`coalesce(${diaryEntries.foodId}, ${diaryEntries.recipeId})`;

/** `sourceId` is the id of the food or the recipe. */
type SourceAmount = Amount & { sourceId: string };

function selectAmount<Table extends Record<keyof Amount, unknown>>(
  table: Table,
): Pick<Table, keyof Amount> {
  const { quantity, unit, basis, servingName, servingSize } = table;
  return { quantity, unit, basis, servingName, servingSize };
}

export async function findLatestCreatedAt(connection: Connection): Promise<string | null> {
  const [row] = await connection
    .select({ createdAt: max(diaryEntries.createdAt) })
    .from(diaryEntries);
  return row?.createdAt ?? null;
}

export interface Usage extends SourceAmount {
  mealUseCount: number;
}

/** One row per food or recipe among the latest `entryCount` entries, most recently used first. */
export function listLatestUsages(
  connection: Connection,
  entryCount: number,
  meal: Meal | null,
): Promise<Usage[]> {
  const { meal: entryMeal, createdAt } = diaryEntries;
  const entries = connection
    .select({
      sourceId: SOURCE_ID.as('source_id'),
      entryMeal,
      createdAt,
      ...selectAmount(diaryEntries),
    })
    .from(diaryEntries)
    .where(isNotNull(SOURCE_ID))
    .orderBy(desc(createdAt))
    .limit(entryCount)
    .as('entries');
  // SQLite takes the columns without an aggregate from the row that has the max().
  return connection
    .select({
      sourceId: entries.sourceId,
      mealUseCount: sql<number>`total(${entries.entryMeal} = ${meal})`,
      lastUsedAt: max(entries.createdAt),
      ...selectAmount(entries),
    })
    .from(entries)
    .groupBy(({ sourceId }) => sourceId)
    .orderBy(({ lastUsedAt }) => desc(lastUsedAt));
}

/** The amount of the latest entry for each of `ids`, found with one index seek per id. */
export async function listLastAmounts(
  connection: Connection,
  type: 'food' | 'recipe',
  ids: readonly string[],
): Promise<SourceAmount[]> {
  const sources = RECORD_TABLES[type];
  const candidates = alias(diaryEntries, 'candidates');
  const latestEntryId = connection
    .select({ id: candidates.id })
    .from(candidates)
    .where(eq(candidates[`${type}Id`], sources.id))
    .orderBy(desc(candidates.createdAt))
    .limit(1);

  const amounts = [];
  for (const chunk of splitIntoChunks(ids, ROWS_PER_STATEMENT)) {
    const rows = await connection
      .select({ sourceId: sources.id, ...selectAmount(diaryEntries) })
      .from(sources)
      .innerJoin(diaryEntries, eq(diaryEntries.id, latestEntryId))
      .where(inArray(sources.id, chunk));
    amounts.push(...rows);
  }
  return amounts;
}
