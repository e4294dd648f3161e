import { getTableName } from 'drizzle-orm';

import type { Database } from '../../db/database';
import {
  getFoodBucketKey,
  listFoodsInBuckets,
  listRecentFoodIds,
  readFoodBucketChecksums,
} from '../../db/repositories/foodSearch';
import { diaryEntries, foods } from '../../db/schema/records';
import { forEachSlice, yieldToEventLoop } from '../../utils/forEachSlice';
import { loadGenericFoodIndex, loadGenericFoodTable } from './genericFoods';
import type { SavedFoodIndex } from './savedFoodIndex';

/** About 60 of 2,000 saved foods, which take well under a frame to read and index. */
const BUCKETS_PER_TASK = 8;

async function loadGenericFoods(): Promise<void> {
  loadGenericFoodIndex();
  await yieldToEventLoop();
  loadGenericFoodTable();
  await yieldToEventLoop();
}

/** Returns a function that reads and indexes only the buckets that changed since its last call. */
function createFoodUpdater(database: Database, savedFoods: SavedFoodIndex): () => Promise<void> {
  const buckets = new Map<string, { checksum: string | undefined; foodIds: string[] }>();

  async function updateBuckets(bucketKeys: string[], checksums: Map<string, string>) {
    const currentFoods = await database.read((connection) =>
      listFoodsInBuckets(connection, bucketKeys),
    );
    const currentIds = new Set(currentFoods.map(({ id }) => id));
    for (const bucketKey of bucketKeys) {
      const deletedIds = buckets.get(bucketKey)?.foodIds.filter((id) => !currentIds.has(id));
      deletedIds?.forEach((id) => savedFoods.removeFood(id));
      buckets.set(bucketKey, { checksum: checksums.get(bucketKey), foodIds: [] });
    }
    for (const food of currentFoods) {
      savedFoods.saveFood(food);
      buckets.get(getFoodBucketKey(food.id))?.foodIds.push(food.id);
    }
  }

  return async () => {
    const checksums = await database.read(readFoodBucketChecksums);
    const changedKeys = [...new Set([...checksums.keys(), ...buckets.keys()])].filter(
      (bucketKey) => checksums.get(bucketKey) !== buckets.get(bucketKey)?.checksum,
    );
    await forEachSlice(changedKeys, BUCKETS_PER_TASK, (keys) => updateBuckets(keys, checksums));
  };
}

/**
 * Returns a function that brings the indexes up to date. A write only marks work as pending, so it
 * costs nothing until the next search. Work that fails stays pending.
 */
export function createIndexUpdater(
  database: Database,
  savedFoods: SavedFoodIndex,
): () => Promise<void> {
  const updateFoods = createFoodUpdater(database, savedFoods);
  const updateRecency = async () =>
    savedFoods.setRecentFoodIds(await database.read(listRecentFoodIds));

  const pendingTasks = new Set([loadGenericFoods, updateFoods, updateRecency]);
  database.subscribe((tableNames) => {
    if (tableNames.has(getTableName(foods))) pendingTasks.add(updateFoods);
    if (tableNames.has(getTableName(diaryEntries))) pendingTasks.add(updateRecency);
  });

  async function runPendingTasks(): Promise<void> {
    for (const task of pendingTasks) {
      pendingTasks.delete(task);
      try {
        await task();
      } catch (error) {
        pendingTasks.add(task);
        throw error;
      }
    }
  }

  let lastRun = Promise.resolve();
  return () => (lastRun = lastRun.then(runPendingTasks, runPendingTasks));
}
