import { desc, eq, inArray, isNotNull, max, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Amount } from '../../domain/amounts';
import type { Usage } from '../../domain/recents';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import type { Connection } from '../database';
import { RECORD_TABLES, ROWS_PER_STATEMENT } from '../recordRows';
import { diaryEntries } from '../schema/records';

const SOURCE_ID = sql<string>`coalesce(${diaryEntries.foodId}, ${diaryEntries.recipeId})`;

export async function findLatestCreatedAt(connection: Connection): Promise<string | null> {
  const [row] = await connection
    .select({ createdAt: max(diaryEntries.createdAt) })
    .from(diaryEntries);
  return row?.createdAt ?? null;
}

/** The latest uses of foods and recipes, newest first. */
export function listLatestUsages(connection: Connection, limit: number): Promise<Usage[]> {
  return connection
    .select({ sourceId: SOURCE_ID, meal: diaryEntries.meal })
    .from(diaryEntries)
    .where(isNotNull(SOURCE_ID))
    .orderBy(desc(diaryEntries.createdAt))
    .limit(limit);
}

/** The amount of the latest entry for each of `ids`, found with one index seek per id. */
export async function listLastAmounts(
  connection: Connection,
  type: 'food' | 'recipe',
  ids: readonly string[],
): Promise<(Amount & { sourceId: string })[]> {
  const sources = RECORD_TABLES[type];
  const candidates = alias(diaryEntries, 'candidates');
  const latestEntryId = connection
    .select({ id: candidates.id })
    .from(candidates)
    .where(eq(candidates[`${type}Id`], sources.id))
    .orderBy(desc(candidates.createdAt))
    .limit(1);
  const { quantity, unit, basis, servingName, servingSize } = diaryEntries;

  const amounts = [];
  for (const chunk of splitIntoChunks(ids, ROWS_PER_STATEMENT)) {
    const rows = await connection
      .select({ sourceId: sources.id, quantity, unit, basis, servingName, servingSize })
      .from(sources)
      .innerJoin(diaryEntries, eq(diaryEntries.id, latestEntryId))
      .where(inArray(sources.id, chunk));
    amounts.push(...rows);
  }
  return amounts;
}
