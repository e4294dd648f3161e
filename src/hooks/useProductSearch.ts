import { useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import type { LookupFailure } from '../domain/foodDraft';

class ProductSearchError extends Error {
  constructor(readonly reason: LookupFailure) {
    super(`The product search failed with reason=${reason}.`);
  }
}

/** Searches Open Food Facts. `loadNextPage` also retries the page that failed. */
export function useProductSearch(query: string) {
  const { openFoodFacts } = useServices();
  const { data, error, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['productSearch', query],
    initialPageParam: 1,
    async queryFn({ pageParam }) {
      const result = await openFoodFacts.searchProducts(query, pageParam);
      if (result.status === 'failed') throw new ProductSearchError(result.reason);
      return result;
    },
    getNextPageParam: (lastPage, pages) => (lastPage.hasNextPage ? pages.length + 1 : undefined),
  });

  // The index can change between two requests, so a product can be on both pages.
  const hitsByBarcode = new Map(
    data?.pages.flatMap((page) => page.hits).map((hit) => [hit.barcode, hit]),
  );
  return {
    hits: [...hitsByBarcode.values()],
    failure: error instanceof ProductSearchError && !isFetching ? error.reason : null,
    isLoading: isFetching,
    hasNextPage,
    loadNextPage: () => void fetchNextPage(),
  };
}
