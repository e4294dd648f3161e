import { findFoodByBarcode } from '../../db/repositories/foods';
import { expandUpcE } from '../../domain/barcode';
import { convertProduct, type FoodLookup } from '../openFoodFacts/convertProduct';
import type { Product } from '../openFoodFacts/results';
import type { Services } from '../services';
import { allocateFoodId } from './allocateFoodId';

type LookupServices = Pick<Services, 'database' | 'openFoodFacts'>;

async function resolveProduct({ database }: LookupServices, product: Product): Promise<FoodLookup> {
  const lookup = convertProduct(product);
  if (lookup.status === 'draft') return lookup;
  const id = await database.read((connection) => allocateFoodId(connection, product.barcode));
  return { status: 'found', food: { ...lookup.food, id } };
}

/** A saved food wins over Open Food Facts. A UPC-E code is tried as scanned, then expanded. */
export async function lookUpBarcode(
  services: LookupServices,
  normalizedBarcode: string,
): Promise<FoodLookup> {
  const barcodes = [normalizedBarcode, expandUpcE(normalizedBarcode)].filter(
    (barcode) => barcode !== null,
  );

  for (const barcode of barcodes) {
    const food = await services.database.read((connection) =>
      findFoodByBarcode(connection, barcode),
    );
    if (food) return { status: 'found', food };
  }

  for (const barcode of barcodes) {
    const result = await services.openFoodFacts.readProduct(barcode);
    if (result.status === 'found') return resolveProduct(services, result.product);
    if (result.status === 'failed') {
      return { status: 'draft', draft: { barcode: normalizedBarcode, reason: result.reason } };
    }
  }
  return { status: 'draft', draft: { barcode: normalizedBarcode, reason: 'not_found' } };
}

/** Reads the product, because the search index lags. If the read fails, the hit's values apply. */
export async function resolveSearchHit(
  services: LookupServices,
  hit: Product,
): Promise<FoodLookup> {
  const lookup = await lookUpBarcode(services, hit.barcode);
  if (lookup.status === 'found' || lookup.draft.source === 'database') return lookup;

  const fallback = await resolveProduct(services, hit);
  if (fallback.status === 'found' || lookup.draft.reason === 'not_found') return fallback;
  return { status: 'draft', draft: { ...fallback.draft, reason: lookup.draft.reason } };
}
