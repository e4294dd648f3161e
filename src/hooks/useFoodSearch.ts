import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { DECIMAL_SEPARATOR } from '../localization/locale';
import { searchItems, type SearchResult } from '../services/diary/searchItems';
import { getFoodSearch } from '../services/foodSearch/foodSearch';

/** Loads the search index while the user has not typed yet. A failure surfaces in the first search. */
export function usePreparedFoodSearch(): void {
  const { database } = useServices();
  useEffect(() => {
    getFoodSearch(database)
      .prepare()
      .catch(() => undefined);
  }, [database]);
}

/** Writes do not refresh the result, so rows stay where they are while the user taps them. */
export function useFoodSearch(text: string): SearchResult | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ['foodSearch', text],
    queryFn: () => searchItems(services, text, DECIMAL_SEPARATOR),
    placeholderData: keepPreviousData,
    throwOnError: true,
  }).data;
}
