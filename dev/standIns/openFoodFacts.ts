import {
  REQUEST_TIMEOUT_MS,
  SEARCH_PAGE_SIZE,
  type OpenFoodFactsClient,
} from '../../src/services/openFoodFacts/client';
import {
  createFailedResult,
  type FailedResult,
  type Product,
  type ProductResult,
} from '../../src/services/openFoodFacts/results';
import { SAMPLE_PRODUCTS } from './sampleProducts';

export type OpenFoodFactsMode = 'ok' | 'slow' | 'unavailable' | 'rate_limited' | 'offline';

/** Like the real search index, this one lacks the nutrients of some products: every fourth. */
const SEARCH_INDEX = SAMPLE_PRODUCTS.map((product, index): Product => {
  const { barcode, name, brand, basis, category } = product;
  return index % 4 === 3 ? { barcode, name, brand, basis, category } : product;
});

function matchesQuery({ name, brand }: Product, query: string): boolean {
  const text = `${name} ${brand}`.toLowerCase();
  const words = query.toLowerCase().replaceAll('yogurt', 'yoghurt').split(/\s+/);
  return words.every((word) => text.includes(word));
}

export function createOpenFoodFactsStandIn(getMode: () => OpenFoodFactsMode): OpenFoodFactsClient {
  async function respondWith<Result>(result: Result): Promise<Result | FailedResult> {
    const mode = getMode();
    if (mode === 'ok') return result;
    if (mode !== 'slow') return createFailedResult(mode);
    await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
    return createFailedResult('timeout');
  }

  return {
    readProduct(barcode) {
      const product = SAMPLE_PRODUCTS.find((sample) => sample.barcode === barcode);
      return respondWith<ProductResult>(
        product ? { status: 'found', product } : { status: 'not_found' },
      );
    },
    searchProducts(query, page) {
      const matches = SEARCH_INDEX.filter((hit) => matchesQuery(hit, query));
      const endIndex = page * SEARCH_PAGE_SIZE;
      const hits = matches.slice(endIndex - SEARCH_PAGE_SIZE, endIndex);
      return respondWith({ status: 'ok', hits, hasNextPage: endIndex < matches.length });
    },
    searchCategory(category) {
      const hits = SEARCH_INDEX.filter((hit) => hit.category === category);
      return respondWith({ status: 'ok', hits, hasNextPage: false });
    },
  };
}
