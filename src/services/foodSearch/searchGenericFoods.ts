import type { Food } from '../../domain/records/food';
import { DEFAULT_RESULT_LIMIT, rankFoods } from './rankFoods';
import { SavedFoodIndex } from './savedFoodIndex';

/** Searches the built-in foods only, best first. It needs no database. */
export function searchGenericFoods(query: string, limit = DEFAULT_RESULT_LIMIT): Food[] {
  return rankFoods(new SavedFoodIndex(), query, limit).map(({ food }) => food);
}
