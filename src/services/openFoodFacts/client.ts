import { runWithTimeout, TimeoutError } from '../../utils/runWithTimeout';
import type { Clock } from '../clock';
import { parseProductResponse, parseSearchResponse, type JsonResponse } from './parseResponses';
import { createRateLimiter, type RateLimiter } from './rateLimiter';
import { createResultCache } from './resultCache';
import {
  createFailedResult,
  type FailedResult,
  type ProductResult,
  type SearchResult,
} from './results';

/** No method rejects: every failure is a result with the status `failed`. */
export interface OpenFoodFactsClient {
  readProduct(normalizedBarcode: string): Promise<ProductResult>;
  /** `page` starts at 1. The service forbids calling this on each keystroke. */
  searchProducts(query: string, page: number): Promise<SearchResult>;
  /** Returns the most popular products of `category`, a tag such as `en:yogurts`. */
  searchCategory(category: string): Promise<SearchResult>;
}

export interface OpenFoodFactsOptions {
  clock: Clock;
  /** ISO 639-1. */
  language: string;
  appVersion: string;
  /** Open Food Facts asks for an address in the User-Agent header. */
  contactEmail?: string;
  productBaseUrl?: string;
  searchBaseUrl?: string;
  timeoutMs?: number;
}

export const OPEN_FOOD_FACTS_URL = 'https://world.openfoodfacts.org';
export const REQUEST_TIMEOUT_MS = 8000;
export const SEARCH_PAGE_SIZE = 20;

const SEARCH_URL = 'https://search.openfoodfacts.org';
/** Larger than a search page, because most hits lack the nutrients that a comparison needs. */
const CATEGORY_PAGE_SIZE = 100;
const READS_PER_MINUTE = 15;
const SEARCHES_PER_MINUTE = 10;
const LUCENE_SYNTAX = /[+\-&|!(){}[\]^"~*?:\\/<>=\s]+/g;

const COMMON_FIELDS = [
  'code',
  'product_name',
  'generic_name',
  'brands',
  'nutriments',
  'nutrition_data_per',
  'no_nutrition_data',
  'serving_quantity',
  'serving_quantity_unit',
  'product_quantity',
  'product_quantity_unit',
  'compared_to_category',
];

export function createOpenFoodFactsClient({
  clock,
  language,
  appVersion,
  contactEmail,
  productBaseUrl = OPEN_FOOD_FACTS_URL,
  searchBaseUrl = SEARCH_URL,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: OpenFoodFactsOptions): OpenFoodFactsClient {
  const userAgent = `Trendplate/${appVersion}${contactEmail ? ` (${contactEmail})` : ''}`;
  const languages = [...new Set([language, 'en'])];
  const fields = [...COMMON_FIELDS, ...languages.map((code) => `product_name_${code}`)];
  const readLimiter = createRateLimiter(clock, READS_PER_MINUTE);
  const searchLimiter = createRateLimiter(clock, SEARCHES_PER_MINUTE);
  const getOrLoadProduct = createResultCache<ProductResult>(clock);
  const getOrLoadSearch = createResultCache<SearchResult>(clock);

  async function requestJson<Result>(
    url: string,
    limiter: RateLimiter,
    parseResponse: (response: JsonResponse) => Result,
  ): Promise<Result | FailedResult> {
    if (!limiter.tryAcquire()) return createFailedResult('rate_limited');
    try {
      return await runWithTimeout(timeoutMs, async (signal) => {
        const response = await fetch(url, { headers: { 'User-Agent': userAgent }, signal });
        const body: unknown = await response.json().catch(() => undefined);
        if (response.status !== 429) return parseResponse({ httpStatus: response.status, body });
        limiter.exhaust();
        return createFailedResult('rate_limited');
      });
    } catch (error) {
      if (error instanceof TimeoutError) return createFailedResult('timeout');
      limiter.release();
      return createFailedResult('offline');
    }
  }

  function requestSearch(parameters: Record<string, string>): Promise<SearchResult> {
    const url = `${searchBaseUrl}/search?${new URLSearchParams({
      ...parameters,
      langs: [...languages, 'main'].join(','),
      fields: [...fields, 'categories'].join(','),
    })}`;
    return getOrLoadSearch(url, () =>
      requestJson(url, searchLimiter, (response) => parseSearchResponse(response, language)),
    );
  }

  return {
    readProduct(barcode) {
      const query = new URLSearchParams({ fields: [...fields, 'categories_tags'].join(',') });
      const url = `${productBaseUrl}/api/v2/product/${barcode}.json?${query}`;
      return getOrLoadProduct(url, () =>
        requestJson(url, readLimiter, (response) =>
          parseProductResponse(response, barcode, language),
        ),
      );
    },
    async searchProducts(query, page) {
      // Lower case keeps AND, OR and NOT from being read as operators.
      const words = query.toLowerCase().replace(LUCENE_SYNTAX, ' ').trim();
      if (!words) return { status: 'ok', hits: [], hasNextPage: false };
      return requestSearch({ q: words, page: String(page), page_size: String(SEARCH_PAGE_SIZE) });
    },
    searchCategory(category) {
      return requestSearch({
        q: `categories:${JSON.stringify(category)}`,
        sort_by: '-popularity_key',
        page_size: String(CATEGORY_PAGE_SIZE),
      });
    },
  };
}
