import { LoadingState } from '../../../components/feedback/LoadingState';
import { SearchFallbacks, splitMatches } from '../../../components/food/SearchFallbacks';
import { resolveTypedAmount } from '../../../domain/mealText/typedAmount';
import type { Food } from '../../../domain/records/food';
import { useFoodSearch } from '../../../hooks/useFoodSearch';
import { getText } from '../../../localization/text';
import { createSection, ItemList, type BrowseListProps } from './ItemList';
import { MealTextList } from './MealTextList';

export function SearchResults(props: BrowseListProps) {
  const { search } = props.state;
  const result = useFoodSearch(search.text);
  if (!result) return <LoadingState />;

  if (result.parts.length > 1) {
    return (
      <MealTextList
        parts={result.parts}
        destination={props.destination}
        onUnmatchedText={search.setText}
      />
    );
  }

  const { matches = [], typedAmount } = result.parts[0] ?? {};
  const { topMatches, otherMatches } = splitMatches(matches);

  function openQuantityStep(food: Food) {
    const amount = (typedAmount && resolveTypedAmount(food, typedAmount)) ?? undefined;
    props.onStep({ name: 'quantity', item: { kind: 'food', food }, amount });
  }

  const fallbacks = <SearchFallbacks search={search} result={result} onFood={openQuantityStep} />;
  return (
    <ItemList
      {...props}
      rows={[
        ...topMatches,
        { key: 'fallbacks', element: fallbacks },
        ...createSection(getText('addFood.moreMatches'), otherMatches),
      ]}
    />
  );
}
