import { count, desc, eq, inArray, isNotNull, sql } from 'drizzle-orm';

import type { Food } from '../../domain/records/food';
import type { Connection } from '../database';
import { diaryEntries, foods } from '../schema/records';
import { recordVersions } from '../schema/recordVersions';

/** Foods fall into 256 buckets by the first two hexadecimal digits of their id. */
const BUCKET_KEY_LENGTH = 2;
const RECENT_ENTRY_COUNT = 300;

export function getFoodBucketKey(foodId: string): string {
  return foodId.slice(0, BUCKET_KEY_LENGTH);
}

function selectBucketKey(idColumn: typeof foods.id | typeof recordVersions.id) {
  return sql<string>`substr(${idColumn}, 1, ${sql.raw(String(BUCKET_KEY_LENGTH))})`;
}

/**
 * Returns a checksum by bucket key. Every write of a food adds a version row or raises its
 * `updatedAt`, and so changes the checksum of its bucket and of no other.
 */
export async function readFoodBucketChecksums(
  connection: Connection,
): Promise<Map<string, string>> {
  const bucketKey = selectBucketKey(recordVersions.id);
  const rows = await connection
    .select({
      bucketKey,
      checksum: sql<string>`${count()} || ':' || sum(${recordVersions.updatedAt} + ${recordVersions.deleted})`,
    })
    .from(recordVersions)
    .where(eq(recordVersions.type, 'food'))
    .groupBy(bucketKey);
  return new Map(rows.map((row) => [row.bucketKey, row.checksum]));
}

export function listFoodsInBuckets(connection: Connection, bucketKeys: string[]): Promise<Food[]> {
  return connection
    .select()
    .from(foods)
    .where(inArray(selectBucketKey(foods.id), bucketKeys));
}

/** Returns the distinct foods of the latest diary entries, the last logged first. */
export async function listRecentFoodIds(connection: Connection): Promise<string[]> {
  const rows = await connection
    .select({ foodId: diaryEntries.foodId })
    .from(diaryEntries)
    .where(isNotNull(diaryEntries.foodId))
    .orderBy(desc(diaryEntries.createdAt))
    .limit(RECENT_ENTRY_COUNT);
  return [...new Set(rows.flatMap(({ foodId }) => foodId ?? []))];
}
