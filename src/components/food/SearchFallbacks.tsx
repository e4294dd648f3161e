import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { Food } from '../../domain/records/food';
import type { SearchText } from '../../hooks/useSearchText';
import { getText } from '../../localization/text';
import { createScreenCallback } from '../../navigation/screenCallback';
import type { SearchResult } from '../../services/diary/searchItems';
import { ListRow } from '../base/ListRow';
import { Text } from '../base/Text';
import { ProductSearchResults } from './ProductSearchResults';

const TOP_MATCH_COUNT = 5;
const MAX_MATCH_COUNT = 30;

/** `SearchFallbacks` goes between the two groups, where it shows without scrolling. */
export function splitMatches<Match>(matches: Match[]) {
  return {
    topMatches: matches.slice(0, TOP_MATCH_COUNT),
    otherMatches: matches.slice(TOP_MATCH_COUNT, MAX_MATCH_COUNT),
  };
}

interface SearchFallbacksProps {
  search: SearchText;
  result: SearchResult;
  onFood: (food: Food) => void;
}

/** The alternatives to a local match: packaged products, and entering the food by hand. */
export function SearchFallbacks({ search, result, onFood }: SearchFallbacksProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [part] = result.parts;
  const query = part?.query || result.text.trim();
  // Open Food Facts is searched only on submit, as its rules require.
  const isSubmitted = search.isSubmitted && result.text === search.text;

  function openFoodEditor() {
    const draft = { name: query.slice(0, MAX_NAME_LENGTH) };
    navigation.navigate('FoodEditor', { draft, onFood: createScreenCallback(onFood) });
  }

  return (
    <View>
      {!part?.matches.length && (
        <Text color="textSecondary" numberOfLines={3} style={styles.noMatch}>
          {getText('addFood.noLocalMatch', { query })}
        </Text>
      )}
      {isSubmitted ? (
        <ProductSearchResults query={query} onPickFood={onFood} />
      ) : (
        <ListRow
          icon="globe-outline"
          title={getText('addFood.searchProducts')}
          subtitle={getText('addFood.searchProductsHint')}
          onPress={search.submitText}
        />
      )}
      <ListRow
        icon="create-outline"
        title={getText('addFood.createFood')}
        subtitle={getText('addFood.createFoodHint')}
        onPress={openFoodEditor}
      />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  noMatch: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
