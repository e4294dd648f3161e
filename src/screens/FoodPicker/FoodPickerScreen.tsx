import { makeStyles } from '@rneui/themed';

import { ListCard } from '../../components/base/Card';
import { IconButton } from '../../components/base/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { FoodRow } from '../../components/food/FoodRow';
import { OpenFoodFactsCredit } from '../../components/food/OpenFoodFactsCredit';
import { SearchFallbacks, splitMatches } from '../../components/food/SearchFallbacks';
import { SearchField } from '../../components/form/SearchField';
import { Column } from '../../components/base/Stack';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { foods as foodsTable } from '../../db/schema/records';
import type { LogItem } from '../../domain/logItems';
import { isOpenFoodFactsProduct, type Food } from '../../domain/records/food';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFoodSearch, usePrepareFoodSearch } from '../../hooks/useFoodSearch';
import { useSearchText, type SearchText } from '../../hooks/useSearchText';
import { formatKcalPer100, joinDetails } from '../../localization/formatAmounts';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { createScreenCallback, runScreenCallback } from '../../navigation/screenCallback';
import { listRecentItems } from '../../services/diary/itemLists';

interface FoodListProps {
  onFood: (food: Food) => void;
}

function selectFoods(matches: readonly { item: LogItem }[]): Food[] {
  return matches.flatMap(({ item }) => (item.kind === 'food' ? item.food : []));
}

function FoodList({ label, foods, onFood }: FoodListProps & { label?: string; foods: Food[] }) {
  if (foods.length === 0) return null;
  return (
    <>
      {label ? <SectionLabel>{label}</SectionLabel> : null}
      <ListCard>
        {foods.map((food) => (
          <FoodRow
            key={food.id}
            name={food.name}
            details={joinDetails(food.brand, formatKcalPer100(food))}
            onPress={() => onFood(food)}
          />
        ))}
      </ListCard>
      {foods.some(isOpenFoodFactsProduct) && <OpenFoodFactsCredit />}
    </>
  );
}

function RecentFoods({ onFood }: FoodListProps) {
  const foods = useDatabaseQuery({
    key: ['recentFoods'],
    tables: [foodsTable],
    read: async (connection) => selectFoods((await listRecentItems(connection, null)).recent),
  });
  if (!foods) return <LoadingState />;
  if (foods.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={getText('foodPicker.emptyTitle')}
        message={getText('foodPicker.emptyMessage')}
      />
    );
  }
  return <FoodList label={getText('addFood.recent')} foods={foods} onFood={onFood} />;
}

function MatchingFoods({ search, onFood }: FoodListProps & { search: SearchText }) {
  const result = useFoodSearch(search.text);
  if (!result) return <LoadingState />;
  const { topMatches, otherMatches } = splitMatches(selectFoods(result.parts[0]?.matches ?? []));
  return (
    <>
      <FoodList foods={topMatches} onFood={onFood} />
      <ListCard>
        <SearchFallbacks search={search} result={result} onFood={onFood} />
      </ListCard>
      <FoodList label={getText('addFood.moreMatches')} foods={otherMatches} onFood={onFood} />
    </>
  );
}

export function FoodPickerScreen({ navigation, route }: ScreenProps<'FoodPicker'>) {
  const styles = useStyles();
  const search = useSearchText();
  const prepareFoodSearch = usePrepareFoodSearch();

  function returnFood(food: Food) {
    if (!navigation.isFocused()) return;
    navigation.goBack();
    runScreenCallback(route.params.onFood, food);
  }

  const header = (
    <>
      <ScreenHeader
        title={route.params.title}
        isDismissible
        actions={
          <IconButton
            icon="barcode-outline"
            label={getText('addFood.scan')}
            onPress={() =>
              navigation.navigate('Scanner', { onFood: createScreenCallback(returnFood) })
            }
          />
        }
      />
      <Column style={styles.search}>
        <SearchField
          placeholder={getText('addFood.search')}
          value={search.text}
          onChangeText={search.setText}
          onFocus={prepareFoodSearch}
          onSubmitEditing={search.submitText}
          autoFocus
        />
      </Column>
    </>
  );

  return (
    <Screen header={header}>
      {search.isBlank ? (
        <RecentFoods onFood={returnFood} />
      ) : (
        <MatchingFoods search={search} onFood={returnFood} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
