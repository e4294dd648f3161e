import { LoadingState } from '../../../components/feedback/LoadingState';
import { SearchFallbacks } from '../../../components/food/SearchFallbacks';
import { useFoodSearch } from '../../../hooks/useFoodSearch';
import { ItemList, type BrowseListProps } from './ItemList';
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

  const [part] = result.parts;
  const matches = part?.matches.slice(0, search.localResultLimit) ?? [];
  const isSubmitted = search.isSubmitted && result.text === search.text;
  return (
    <ItemList
      {...props}
      rows={matches}
      hasCredit={isSubmitted}
      footer={
        <SearchFallbacks
          query={part?.query || result.text.trim()}
          hasLocalMatches={matches.length > 0}
          isSubmitted={isSubmitted}
          onSubmit={search.submitText}
          onFood={(food) => props.onStep({ name: 'quantity', item: { kind: 'food', food } })}
        />
      }
    />
  );
}
