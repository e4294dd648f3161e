import { z } from 'zod';

import { parseProduct } from './parseProduct';
import { createFailedResult, type ProductResult, type SearchResult } from './results';

export interface JsonResponse {
  httpStatus: number;
  body: unknown;
}

const productBodySchema = z.object({ status: z.literal([0, 1]), product: z.unknown().optional() });

const searchBodySchema = z.object({
  hits: z.array(z.unknown()),
  page: z.number(),
  page_count: z.number(),
  timed_out: z.boolean().optional(),
});

/** Only the service's own `status: 0` means not found; a proxy's 404 does not. */
export function parseProductResponse(
  { httpStatus, body }: JsonResponse,
  barcode: string,
  language: string,
): ProductResult {
  const { data } = productBodySchema.safeParse(body);
  if (!data || ![200, 404].includes(httpStatus)) return createFailedResult('unavailable');
  if (data.status === 0) return { status: 'not_found' };
  return { status: 'found', product: { ...parseProduct(data.product, language), barcode } };
}

/** Omits hits that have no barcode to read or no name to show. */
export function parseSearchResponse(
  { httpStatus, body }: JsonResponse,
  language: string,
): SearchResult {
  const { data } = searchBodySchema.safeParse(body);
  if (!data || httpStatus !== 200) return createFailedResult('unavailable');

  const hits = data.hits.flatMap((hit) => {
    const { barcode, ...product } = parseProduct(hit, language);
    return barcode && product.name ? [{ ...product, barcode }] : [];
  });
  if (data.timed_out && hits.length === 0) return createFailedResult('timeout');
  return { status: 'ok', hits, hasNextPage: data.page < data.page_count };
}
