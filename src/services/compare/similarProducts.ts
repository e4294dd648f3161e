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
import { getHeadStem } from '../foodSearch/stemWeights';
import { convertProduct } from '../openFoodFacts/convertProduct';
import type { FailedResult, Product } from '../openFoodFacts/results';
import type { Services } from '../services';
import { findFoodGroup } from './foodGroup';
import { createOverlapCalculator, matchNames, sortMatches } from './matchNames';

/** Of this many most similar hits, those with the most protein per 100 kcal are listed. */
const MAX_CANDIDATE_COUNT = 20;
const MAX_PRODUCT_COUNT = 8;

/** `incompleteHits` fill the rest of the list. Each needs a product read for its nutrients. */
export type SimilarProductsResult =
  { status: 'ok'; foods: Food[]; incompleteHits: Product[] } | FailedResult;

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

function lacksNutrients(hit: Product): boolean {
  const lookup = convertProduct(hit);
  return lookup.status === 'draft' && lookup.draft.reason !== 'implausible_values';
}

/**
 * Most hits lack nutrients, so their composition cannot be compared. A product's own category is
 * narrow enough without it; in any other category the name must match. Ties go by popularity.
 */
function selectIncompleteHits(subject: ComparedFood, category: string, hits: Product[]): Product[] {
  const hasNarrowCategory = subject.barcode !== null && isSpecificCategory(subject.category);
  const headStem = getHeadStem(subject.name);
  const calculateOverlap = createOverlapCalculator(subject.name);
  return hits
    .filter((hit) => hit.barcode !== subject.barcode && lacksNutrients(hit))
    .map((hit) => ({ hit, nameOverlap: calculateOverlap(hit.name ?? '') }))
    .filter(
      ({ hit, nameOverlap }) =>
        hasNarrowCategory ||
        isSameKindOverlap(nameOverlap) ||
        (isSpecificCategory(category) && getHeadStem(hit.name ?? '') === headStem),
    )
    .sort((first, second) => second.nameOverlap - first.nameOverlap)
    .map(({ hit }) => hit);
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
  if (category === null) return { status: 'ok', foods: [], incompleteHits: [] };

  const result = await services.openFoodFacts.searchCategory(category);
  if (result.status === 'failed') return result;

  const foods: Food[] = [];
  await services.database.read(async (connection) => {
    for (const product of selectProducts(subject, category, result.hits)) {
      foods.push(await resolveProduct(connection, product));
    }
  });
  return {
    status: 'ok',
    foods: sortByProteinDensity(foods.filter(({ id }) => id !== subject.id)),
    incompleteHits: selectIncompleteHits(subject, category, result.hits).slice(
      0,
      MAX_PRODUCT_COUNT - foods.length,
    ),
  };
}
