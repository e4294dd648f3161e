import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '../../components/base/Button';
import { ListCardItem } from '../../components/base/Card';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OpenFoodFactsCredit } from '../../components/food/OpenFoodFactsCredit';
import { SearchField } from '../../components/form/SearchField';
import { LIST_CONTENT_STYLE } from '../../components/layout/Screen';
import { isOpenFoodFactsProduct, type Food } from '../../domain/records/food';
import { getText } from '../../localization/text';
import { matchesQuery } from '../../services/foodSearch/matchesQuery';
import { MyFoodRow } from './MyFoodRow';

/** Uses FlatList: FlashList can throw when a filter shrinks its data (Shopify/flash-list#2291). */
export function MyFoodList({ foods }: { foods: Food[] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const matches = useMemo(
    () =>
      query === ''
        ? foods
        : foods.filter(({ name, brand }) => matchesQuery(`${name} ${brand ?? ''}`, query)),
    [foods, query],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder={getText('myFoods.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        data={matches}
        keyExtractor={(food) => food.id}
        renderItem={({ item: food, index }) => (
          <ListCardItem index={index} itemCount={matches.length}>
            <MyFoodRow
              food={food}
              onPress={() => navigation.navigate('FoodEditor', { foodId: food.id })}
            />
          </ListCardItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={getText('myFoods.noMatchTitle')}
            message={getText('myFoods.noMatchMessage', { query })}
          >
            <Button
              title={getText('myFoods.createNamed')}
              variant="secondary"
              onPress={() => navigation.navigate('FoodEditor', { draft: { name: query } })}
            />
          </EmptyState>
        }
        ListFooterComponent={matches.some(isOpenFoodFactsProduct) ? <OpenFoodFactsCredit /> : null}
        // Each row has a swipe gesture, which makes the default of 21 screens slow to mount.
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
