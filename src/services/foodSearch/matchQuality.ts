import { PRIORS } from './priors';
import type { FoodMatch } from './rankFoods';
import { WHOLE_WORD_BONUS } from './searchIndex';
import { FULL_COVERAGE } from './stemWeights';

const FULL_RELEVANCE = FULL_COVERAGE + WHOLE_WORD_BONUS;
/** Leaves room for a minor word such as "raw" or "plain". */
const MIN_EXACT_RELEVANCE = FULL_RELEVANCE - 10;
/** The query covers a little over half of the name: "milk" for "Oat milk", not for "Milk roll". */
const MIN_CLOSE_RELEVANCE = WHOLE_WORD_BONUS + 55;

/** True if the query is the whole name or a synonym of an everyday or a saved food. */
export function isExactMatch({ prior, relevance }: FoodMatch): boolean {
  return prior > PRIORS.maxOrdinary && relevance >= MIN_EXACT_RELEVANCE;
}

/** Returns the best-ranked match that is the food which the query names, not just contains it. */
export function findClosestMatch(matches: FoodMatch[]): FoodMatch | undefined {
  const closeMatch = matches.find(
    ({ prior, relevance }) => prior > PRIORS.maxOrdinary && relevance >= MIN_CLOSE_RELEVANCE,
  );
  return closeMatch ?? matches[0];
}
