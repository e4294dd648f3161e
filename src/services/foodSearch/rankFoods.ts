import type { Food } from '../../domain/records/food';
import { correctTypos } from './correctTypos';
import { getGenericFood, loadGenericFoodIndex } from './genericFoods';
import { parseQuery, type QueryTerm } from './queryTerms';
import type { SavedFoodIndex } from './savedFoodIndex';
import { findMatches } from './searchIndex';

export const DEFAULT_RESULT_LIMIT = 30;

/** However many saved foods match, the best built-in food stays on the first screen. */
const MAX_INDEX_OF_BEST_GENERIC_FOOD = 5;

/** Word order counts only here, to tell "chocolate milk" from "milk chocolate". */
const SAME_NAME_BONUS = 25;

export interface FoodMatch {
  food: Food;
  prior: number;
  relevance: number;
}

function compareScores(first: FoodMatch, second: FoodMatch): number {
  return second.prior + second.relevance - first.prior - first.relevance;
}

function createSavedMatch(savedFoods: SavedFoodIndex, itemIndex: number, relevance: number) {
  const food = savedFoods.getFood(itemIndex);
  return food && { food, prior: savedFoods.index.priors[itemIndex] ?? 0, relevance };
}

/** One or two letters match thousands of foods, but the everyday ones usually fill the list. */
function findGenericRows(terms: QueryTerm[], limit: number) {
  const index = loadGenericFoodIndex();
  if (terms.every(({ stem }) => stem.length <= 2)) {
    const everydayMatches = findMatches(index, terms, limit, index.everydayEntryCount);
    if (everydayMatches.length === limit) return everydayMatches;
  }
  return findMatches(index, terms, limit);
}

/** A saved copy replaces the built-in food with its id, and is found by that food's synonyms too. */
function findGenericMatches(savedFoods: SavedFoodIndex, terms: QueryTerm[], limit: number) {
  const index = loadGenericFoodIndex();
  return findGenericRows(terms, limit).map(({ itemIndex, relevance }): FoodMatch => {
    const food = getGenericFood(itemIndex);
    const savedIndex = savedFoods.findItemIndex(food.id);
    const savedMatch =
      savedIndex === undefined ? undefined : createSavedMatch(savedFoods, savedIndex, relevance);
    return savedMatch ?? { food, prior: index.priors[itemIndex] ?? 0, relevance };
  });
}

function findFoodMatches(
  savedFoods: SavedFoodIndex,
  query: string,
  terms: QueryTerm[],
  limit: number,
) {
  const genericMatches = findGenericMatches(savedFoods, terms, limit);
  const matchesById = new Map<string, FoodMatch>();
  findMatches(savedFoods.index, terms, limit).forEach(({ itemIndex, relevance }) => {
    const match = createSavedMatch(savedFoods, itemIndex, relevance);
    if (match) matchesById.set(match.food.id, match);
  });
  genericMatches.forEach((match) => {
    const savedRelevance = matchesById.get(match.food.id)?.relevance ?? 0;
    if (match.relevance >= savedRelevance) matchesById.set(match.food.id, match);
  });

  const matches = [...matchesById.values()];
  const typedName = query.trim().toLowerCase();
  matches.forEach((match) => {
    if (match.food.name.toLowerCase() === typedName) match.relevance += SAME_NAME_BONUS;
  });
  matches.sort(compareScores);

  const bestGenericId = genericMatches[0]?.food.id;
  const bestGenericIndex = matches.findIndex(({ food }) => food.id === bestGenericId);
  if (bestGenericIndex > MAX_INDEX_OF_BEST_GENERIC_FOOD) {
    matches.splice(MAX_INDEX_OF_BEST_GENERIC_FOOD, 0, ...matches.splice(bestGenericIndex, 1));
  }
  return matches.slice(0, limit);
}

/** Ranks built-in and saved foods, best first. Typos are corrected only if nothing matches. */
export function rankFoods(savedFoods: SavedFoodIndex, query: string, limit: number): FoodMatch[] {
  const terms = parseQuery(query);
  const matches = findFoodMatches(savedFoods, query, terms, limit);
  if (matches.length > 0) return matches;

  const correctedTerms = correctTypos([loadGenericFoodIndex(), savedFoods.index], terms);
  const hasCorrection = correctedTerms.some((term, termIndex) => term !== terms[termIndex]);
  return hasCorrection ? findFoodMatches(savedFoods, query, correctedTerms, limit) : [];
}
