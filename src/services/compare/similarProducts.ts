import type { Connection } from '../../db/database';
import { findFoodByBarcode } from '../../db/repositories/foods';
import { sortByProteinDensity, type ComparedFood } from '../../domain/comparison';
import type { Food } from '../../domain/records/food';
import {
  areInterchangeable,
  isSameFood,
  isSameKindOverlap,
  isSpecificCategory,
} from '../../domain/similarity';
import { requirePro } from '../billing/entitlement';
import { allocateFoodId } from '../foods/allocateFoodId';
import { convertProduct } from '../openFoodFacts/convertProduct';
import type { FailedResult, Product } from '../openFoodFacts/results';
import type { Services } from '../services';
import { findFoodGroup } from './foodGroup';
import { matchNames, sortMatches } from './matchNames';

/** Of this many most similar hits, those with the most protein per 100 kcal are listed. */
const MAX_CANDIDATE_COUNT = 20;
const MAX_PRODUCT_COUNT = 8;

export type SimilarProductsResult = { status: 'ok'; foods: Food[] } | FailedResult;

/** Omits hits whose nutrients are missing or implausible. */
function selectProducts(subject: ComparedFood, category: string, hits: Product[]): Food[] {
  const foods = hits
    .map(convertProduct)
    .flatMap((lookup) => (lookup.status === 'found' ? lookup.food : []))
    .filter((food) => !isSameFood(subject, food) && areInterchangeable(subject, food, true));
  const candidates = sortMatches(subject, matchNames(subject.name, foods))
    .filter(({ nameOverlap }) => isSpecificCategory(category) || isSameKindOverlap(nameOverlap))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ food }) => food);
  return sortByProteinDensity(candidates).slice(0, MAX_PRODUCT_COUNT);
}

/** A saved food wins over the product, as it does after a scan. */
async function resolveProduct(connection: Connection, product: Food): Promise<Food> {
  const savedFood = product.barcode && (await findFoodByBarcode(connection, product.barcode));
  return savedFood || { ...product, id: await allocateFoodId(connection, product.barcode) };
}

/** Sends one Open Food Facts request, or none if `subject` belongs to no known category. */
export async function searchSimilarProducts(
  services: Pick<Services, 'database' | 'clock' | 'openFoodFacts'>,
  subject: ComparedFood,
): Promise<SimilarProductsResult> {
  await requirePro(services);
  const category = isSpecificCategory(subject.category)
    ? subject.category
    : (findFoodGroup(subject)?.category ?? subject.category);
  if (category === null) return { status: 'ok', foods: [] };

  const result = await services.openFoodFacts.searchCategory(category);
  if (result.status === 'failed') return result;

  const foods: Food[] = [];
  await services.database.read(async (connection) => {
    for (const product of selectProducts(subject, category, result.hits)) {
      foods.push(await resolveProduct(connection, product));
    }
  });
  return { status: 'ok', foods: sortByProteinDensity(foods.filter(({ id }) => id !== subject.id)) };
}
