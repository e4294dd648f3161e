import { findRecords } from '../../db/recordRows';
import { listOwnFoods } from '../../db/repositories/foods';
import { sortByProteinDensity, type ComparedFood } from '../../domain/comparison';
import type { Food } from '../../domain/records/food';
import {
  areInterchangeable,
  isSameFood,
  isSameKindOverlap,
  isSpecificCategory,
} from '../../domain/similarity';
import { requirePro } from '../billing/entitlement';
import type { Services } from '../services';
import { findFoodGroup, type FoodGroup } from './foodGroup';
import { matchNames, sortMatches, type NameMatch } from './matchNames';
import { listSimilarGenericFoods } from './similarGenericFoods';

const MAX_FOOD_COUNT = 8;
const MAX_OWN_FOOD_COUNT = 4;
/** Finding a food's group takes a search per word, so only the closest foods are tested. */
const MAX_TESTED_OWN_FOOD_COUNT = 20;

function isInSameGroup(group: FoodGroup | null, { food, nameOverlap }: NameMatch): boolean {
  const foodGroup = findFoodGroup(food);
  if (!group || !foodGroup) return isSameKindOverlap(nameOverlap);
  return (
    foodGroup.category === group.category &&
    (isSpecificCategory(group.category) || isSameKindOverlap(nameOverlap))
  );
}

function selectOwnFoods(subject: ComparedFood, group: FoodGroup | null, ownFoods: Food[]): Food[] {
  const candidates = ownFoods.filter(
    (food) => !isSameFood(subject, food) && areInterchangeable(subject, food, true),
  );
  const hasSameCategory = ({ category }: Food) =>
    isSpecificCategory(category) && category === subject.category;
  return sortMatches(subject, matchNames(subject.name, candidates))
    .filter(
      (match, index) =>
        hasSameCategory(match.food) ||
        (index < MAX_TESTED_OWN_FOOD_COUNT && isInSameGroup(group, match)),
    )
    .slice(0, MAX_OWN_FOOD_COUNT)
    .map(({ food }) => food);
}

/** Lists the user's foods and built-in foods, most protein per 100 kcal first. Works offline. */
export async function listSimilarFoods(
  services: Pick<Services, 'database' | 'clock'>,
  subject: ComparedFood,
): Promise<Food[]> {
  await requirePro(services);
  const group = findFoodGroup(subject);
  const genericFoods = group ? listSimilarGenericFoods(subject, group) : [];
  const genericIds = genericFoods.map(({ id }) => id);
  const { ownFoods, savedCopies } = await services.database.read(async (connection) => ({
    ownFoods: await listOwnFoods(connection),
    savedCopies: await findRecords(connection, 'food', genericIds),
  }));

  const foods = [
    ...selectOwnFoods(subject, group, ownFoods),
    ...genericFoods.map((food) => savedCopies.find(({ id }) => id === food.id) ?? food),
  ];
  // A built-in food that the user has edited can be in both lists.
  const uniqueFoods = [...new Map(foods.map((food) => [food.id, food])).values()];
  return sortByProteinDensity(uniqueFoods.slice(0, MAX_FOOD_COUNT));
}
