import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { Food } from '../../domain/records/food';
import { getText } from '../../localization/text';
import { createScreenCallback } from '../../navigation/screenCallback';
import { ListRow } from '../base/ListRow';
import { Text } from '../base/Text';
import { ProductSearchResults } from './ProductSearchResults';

interface SearchFallbacksProps {
  query: string;
  hasLocalMatches: boolean;
  /** Open Food Facts is searched only on submit, as its rules require. */
  isSubmitted: boolean;
  onSubmit: () => void;
  onFood: (food: Food) => void;
}

/** What follows the local search results: packaged products, and entering the food by hand. */
export function SearchFallbacks({
  query,
  hasLocalMatches,
  isSubmitted,
  onSubmit,
  onFood,
}: SearchFallbacksProps) {
  const styles = useStyles();
  const navigation = useNavigation();

  function openFoodEditor() {
    const draft = { name: query.slice(0, MAX_NAME_LENGTH) };
    navigation.navigate('FoodEditor', { draft, onFood: createScreenCallback(onFood) });
  }

  return (
    <View>
      {!hasLocalMatches && (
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
          onPress={onSubmit}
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
