import type { Database } from '../../db/database';
import type { Food } from '../../domain/records/food';
import { createIndexUpdater } from './indexUpdater';
import { DEFAULT_RESULT_LIMIT, rankFoods, type FoodMatch } from './rankFoods';
import { SavedFoodIndex } from './savedFoodIndex';

/** Searches the built-in and the saved foods. Results include every committed write. */
export interface FoodSearch {
  /** Loads the indexes in short tasks, so the first search has less to wait for. Idempotent. */
  prepare(): Promise<void>;
  /** Best first. */
  search(query: string, limit?: number): Promise<Food[]>;
  /** The same results as `search`, with their scores. */
  findMatches(query: string, limit?: number): Promise<FoodMatch[]>;
}

function createFoodSearch(database: Database): FoodSearch {
  const savedFoods = new SavedFoodIndex();
  const updateIndexes = createIndexUpdater(database, savedFoods);

  async function findMatches(query: string, limit = DEFAULT_RESULT_LIMIT): Promise<FoodMatch[]> {
    await updateIndexes();
    return rankFoods(savedFoods, query, limit);
  }

  return {
    prepare: updateIndexes,
    search: async (query, limit) => (await findMatches(query, limit)).map(({ food }) => food),
    findMatches,
  };
}

const foodSearchesByDatabase = new WeakMap<Database, FoodSearch>();

export function getFoodSearch(database: Database): FoodSearch {
  const foodSearch = foodSearchesByDatabase.get(database) ?? createFoodSearch(database);
  foodSearchesByDatabase.set(database, foodSearch);
  return foodSearch;
}
