import { LoadingState } from '../../../components/feedback/LoadingState';
import { SearchFallbacks, splitMatches } from '../../../components/food/SearchFallbacks';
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
        key={result.text}
        parts={result.parts}
        destination={props.destination}
        onUnmatchedText={search.setText}
      />
    );
  }

  const { topMatches, otherMatches } = splitMatches(result.parts[0]?.matches ?? []);
  const fallbacks = (
    <SearchFallbacks
      search={search}
      result={result}
      onFood={(food) => props.onStep({ name: 'quantity', item: { kind: 'food', food } })}
    />
  );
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
