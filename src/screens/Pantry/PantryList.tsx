import { makeStyles } from '@rneui/themed';
import { FlatList } from 'react-native';

import { ListCardItem } from '../../components/base/Card';
import { OpenFoodFactsCredit } from '../../components/food/OpenFoodFactsCredit';
import { LIST_CONTENT_STYLE } from '../../components/layout/Screen';
import { ReadOnlyNotice } from '../../components/pantry/ReadOnlyNotice';
import type { StockedFood } from '../../domain/pantry';
import { isOpenFoodFactsProduct } from '../../domain/records/food';
import { PantryRow } from './PantryRow';

interface PantryListProps {
  stockedFoods: StockedFood[];
  isReadOnly: boolean;
}

export function PantryList({ stockedFoods, isReadOnly }: PantryListProps) {
  const styles = useStyles();
  const hasProducts = stockedFoods.some(({ food }) => isOpenFoodFactsProduct(food));
  return (
    <FlatList
      data={stockedFoods}
      keyExtractor={({ pantryItem }) => pantryItem.id}
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={stockedFoods.length}>
          <PantryRow stockedFood={item} isReadOnly={isReadOnly} />
        </ListCardItem>
      )}
      ListHeaderComponent={isReadOnly ? <ReadOnlyNotice /> : null}
      ListHeaderComponentStyle={styles.notice}
      ListFooterComponent={hasProducts ? <OpenFoodFactsCredit /> : null}
      windowSize={5}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({ notice: { marginBottom: spacing.md } }));
