import type { ComparedFood } from '../../domain/comparison';
import type { Food } from '../../domain/records/food';
import { calculateSimilarity, calculateStemOverlap } from '../../domain/similarity';
import { getGenericFood, loadGenericFoodIndex } from '../foodSearch/genericFoods';
import { findMatches, WHOLE_WORD_BONUS } from '../foodSearch/searchIndex';
import { calculateStemWeights } from '../foodSearch/stemWeights';

const MATCHES_PER_STEM = 150;
const MAX_GENERIC_MATCH_COUNT = 80;
const PRIOR_WEIGHT = 0.4;

export interface NameMatch {
  food: Food;
  /** The share of the two names that is common, from 0 to 100. A head noun weighs most. */
  nameOverlap: number;
  /** A built-in food's search prior, which is highest for everyday foods. Otherwise 0. */
  prior: number;
}

export interface GenericMatch extends NameMatch {
  /** The share of the built-in food's name that the other name contains, from 0 to 100. */
  coverage: number;
}

/** Returns a function that gives the `nameOverlap` of another name with `name`. */
export function createOverlapCalculator(name: string): (otherName: string) => number {
  const weights = [...calculateStemWeights(name)];
  return (otherName) => {
    const otherWeights = calculateStemWeights(otherName);
    return weights.reduce(
      (sum, [stem, weight]) =>
        sum + calculateStemOverlap(stem, weight, otherWeights.get(stem) ?? 0),
      0,
    );
  };
}

export function matchNames(name: string, foods: readonly Food[]): NameMatch[] {
  const calculateOverlap = createOverlapCalculator(name);
  return foods.map((food) => ({ food, nameOverlap: calculateOverlap(food.name), prior: 0 }));
}

/** Returns the built-in foods whose name or synonyms overlap most with `name`. */
export function matchGenericNames(name: string): GenericMatch[] {
  const index = loadGenericFoodIndex();
  const sumsByRow = new Map<number, { nameOverlap: number; coverage: number }>();
  calculateStemWeights(name).forEach((weight, stem) => {
    const term = { stem, prefix: null, irregularStems: [] };
    findMatches(index, [term], MATCHES_PER_STEM).forEach(({ itemIndex, relevance }) => {
      const genericWeight = relevance - WHOLE_WORD_BONUS;
      const sums = sumsByRow.get(itemIndex) ?? { nameOverlap: 0, coverage: 0 };
      sums.nameOverlap += calculateStemOverlap(stem, weight, genericWeight);
      sums.coverage += calculateStemOverlap(stem, genericWeight, genericWeight);
      sumsByRow.set(itemIndex, sums);
    });
  });
  return [...sumsByRow]
    .sort(([, first], [, second]) => second.nameOverlap - first.nameOverlap)
    .slice(0, MAX_GENERIC_MATCH_COUNT)
    .map(([rowIndex, sums]) => ({
      food: getGenericFood(rowIndex),
      ...sums,
      prior: index.priors[rowIndex] ?? 0,
    }));
}

/** The match that is most like `subject` comes first. */
export function sortMatches<Match extends NameMatch>(
  subject: ComparedFood,
  matches: readonly Match[],
): Match[] {
  const calculateScore = ({ food, nameOverlap, prior }: Match) =>
    calculateSimilarity(subject, food, nameOverlap) + PRIOR_WEIGHT * prior;
  return [...matches].sort((first, second) => calculateScore(second) - calculateScore(first));
}
