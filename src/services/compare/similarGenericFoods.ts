import type { ComparedFood } from '../../domain/comparison';
import type { Food } from '../../domain/records/food';
import {
  areInterchangeable,
  hasSameComposition,
  isSameFood,
  isSameKindOverlap,
  isSpecificCategory,
} from '../../domain/similarity';
import { getGenericFood, loadGenericFoodIndex } from '../foodSearch/genericFoods';
import { PRIORS } from '../foodSearch/priors';
import type { FoodGroup } from './foodGroup';
import { matchGenericNames, sortMatches, type NameMatch } from './matchNames';

/** Everyday foods of the same kind are all listed. Other foods only fill the list up to this. */
const FILLED_LIST_LENGTH = 5;
/** A food that is neither everyday nor of the same kind is a last resort. */
const MIN_LIST_LENGTH = 2;

function isEverydayPrior(prior: number): boolean {
  return prior > PRIORS.maxOrdinary;
}

function listEverydayFoods(): NameMatch[] {
  return loadGenericFoodIndex().priors.flatMap((prior, rowIndex) =>
    isEverydayPrior(prior) ? { food: getGenericFood(rowIndex), prior, nameOverlap: 0 } : [],
  );
}

/** A mixed category offers only foods of the same kind. */
function listCandidates(subject: ComparedFood, { category, kindName }: FoodGroup): NameMatch[] {
  const nameMatches = matchGenericNames(kindName);
  const matches = isSpecificCategory(category)
    ? [...nameMatches, ...listEverydayFoods()]
    : nameMatches.filter(({ nameOverlap }) => isSameKindOverlap(nameOverlap));
  return sortMatches(subject, matches).filter(
    ({ food, nameOverlap }) =>
      food.category === category &&
      !isSameFood(subject, food) &&
      areInterchangeable(subject, food, isSameKindOverlap(nameOverlap)),
  );
}

/** The food that is most like `subject` comes first. */
export function listSimilarGenericFoods(subject: ComparedFood, group: FoodGroup): Food[] {
  const candidates = listCandidates(subject, group);
  const foods = candidates
    .filter(({ prior, nameOverlap }) => isEverydayPrior(prior) && isSameKindOverlap(nameOverlap))
    .map(({ food }) => food);

  for (const { food, prior, nameOverlap } of candidates) {
    const isLastResort = !isEverydayPrior(prior) && !isSameKindOverlap(nameOverlap);
    if (foods.length >= (isLastResort ? MIN_LIST_LENGTH : FILLED_LIST_LENGTH)) continue;
    // The table has many variants that differ only in salt or vitamins.
    const isDuplicate = isEverydayPrior(prior)
      ? foods.includes(food)
      : [subject, ...foods].some((listedFood) => hasSameComposition(listedFood, food));
    if (!isDuplicate) foods.push(food);
  }
  return foods;
}
