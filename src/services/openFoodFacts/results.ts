import type { LookupFailure } from '../../domain/foodDraft';
import type { ParsedProduct } from './parseProduct';

export type Product = ParsedProduct & { barcode: string };

export interface FailedResult {
  status: 'failed';
  reason: LookupFailure;
}

export type ProductResult =
  { status: 'found'; product: Product } | { status: 'not_found' } | FailedResult;

/** A hit often lacks nutrients that reading its barcode returns. */
export type SearchResult = { status: 'ok'; hits: Product[]; hasNextPage: boolean } | FailedResult;

export function createFailedResult(reason: LookupFailure): FailedResult {
  return { status: 'failed', reason };
}
