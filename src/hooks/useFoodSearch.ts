import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { DECIMAL_SEPARATOR } from '../localization/locale';
import { searchItems, type SearchResult } from '../services/diary/searchItems';
import { getFoodSearch } from '../services/foodSearch/foodSearch';

/**
 * Returns a search field's focus handler, which loads the index before the first keystroke.
 * A failure surfaces in the first search.
 */
export function usePrepareFoodSearch(): () => void {
  const { database } = useServices();
  return () => {
    getFoodSearch(database)
      .prepare()
      .catch(() => undefined);
  };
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
