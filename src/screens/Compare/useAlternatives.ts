import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { ComparedFood } from '../../domain/comparison';
import type { Food } from '../../domain/records/food';
import { ProRequiredError } from '../../services/billing/entitlement';
import { listSimilarFoods } from '../../services/compare/similarFoods';
import { searchSimilarProducts } from '../../services/compare/similarProducts';

export type Alternatives = ReturnType<typeof useAlternatives>;

function isUnexpectedError(error: Error): boolean {
  return !(error instanceof ProRequiredError);
}

function omitListed(foods: Food[], listedFoods: Food[]): Food[] {
  return foods.filter((food) => !listedFoods.some(({ id }) => id === food.id));
}

/** The foods to compare `subject` with. Writes do not refresh them, so rows keep their order. */
export function useAlternatives(subject: ComparedFood) {
  const services = useServices();
  const [addedFoods, setAddedFoods] = useState<Food[]>([]);
  const [chosenFood, setChosenFood] = useState<Food | null>(null);

  const localQuery = useQuery({
    queryKey: ['similarFoods', subject],
    queryFn: () => listSimilarFoods(services, subject),
    throwOnError: isUnexpectedError,
  });
  const productQuery = useQuery({
    queryKey: ['similarProducts', subject],
    queryFn: () => searchSimilarProducts(services, subject),
    throwOnError: isUnexpectedError,
  });

  const productResult = productQuery.isFetching ? undefined : productQuery.data;
  const localFoods = [...addedFoods, ...omitListed(localQuery.data ?? [], addedFoods)];
  const similarProducts = productResult?.status === 'ok' ? productResult : null;
  const products = omitListed(similarProducts?.foods ?? [], localFoods);
  const incompleteHits = (similarProducts?.incompleteHits ?? []).filter(
    (hit) => !localFoods.some(({ barcode }) => barcode === hit.barcode),
  );

  return {
    // Pro can expire while the screen is open.
    isLocked: localQuery.isError || productQuery.isError,
    isLoading: localQuery.isPending,
    localFoods,
    products,
    incompleteHits,
    isSearching: productQuery.isFetching,
    searchFailure: productResult?.status === 'failed' ? productResult.reason : null,
    retrySearch: () => void productQuery.refetch(),
    // Products arrive later, and must not change a selection that the user has already seen.
    selectedFood: chosenFood ?? localFoods[0] ?? products[0] ?? null,
    chooseFood: setChosenFood,
    addFood(food: Food): void {
      setAddedFoods((foods) => [food, ...omitListed(foods, [food])]);
      setChosenFood(food);
    },
  };
}
