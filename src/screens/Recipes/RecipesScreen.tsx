import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { Button } from '../../components/base/Button';
import { ListCardItem } from '../../components/base/Card';
import { IconButton } from '../../components/base/IconButton';
import { Column } from '../../components/base/Stack';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { SearchField } from '../../components/form/SearchField';
import { LIST_CONTENT_STYLE, Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/ScreenHeader';
import { listRecipes } from '../../db/repositories/recipes';
import { recipes as recipesTable } from '../../db/schema/records';
import type { Food } from '../../domain/records/food';
import type { Recipe } from '../../domain/records/recipe';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getText } from '../../localization/text';
import { createScreenCallback } from '../../navigation/screenCallback';
import { matchesQuery } from '../../services/foodSearch/matchesQuery';
import { openQuantitySheet } from '../../stores/addFoodStore';
import { FoodLinks } from './FoodLinks';
import { RecipeRow } from './RecipeRow';

function RecipeList({ recipes }: { recipes: Recipe[] }) {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const matches = useMemo(
    () => recipes.filter(({ name }) => matchesQuery(name, query)),
    [recipes, query],
  );

  return (
    <FlatList
      data={matches}
      keyExtractor={(recipe) => recipe.id}
      renderItem={({ item: recipe, index }) => (
        <ListCardItem index={index} itemCount={matches.length}>
          <RecipeRow recipe={recipe} />
        </ListCardItem>
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.listHeader}>
          <SearchField
            placeholder={getText('recipes.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {/* The matches need the space above the keyboard. */}
          {query === '' && <FoodLinks />}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={getText('recipes.noMatchTitle')}
          message={getText('recipes.noMatchMessage', { query })}
        />
      }
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

export function RecipesScreen() {
  const navigation = useNavigation();
  const recipes = useDatabaseQuery({
    key: ['allRecipes'],
    tables: [recipesTable],
    read: listRecipes,
  });
  const hasRecipes = recipes !== undefined && recipes.length > 0;

  function openScanner(): void {
    const onFood = createScreenCallback((food: Food) => openQuantitySheet({ kind: 'food', food }));
    navigation.navigate('Scanner', { onFood });
  }

  return (
    <Screen
      header={
        <TabHeader
          title={getText('tabs.recipes')}
          actions={
            <IconButton
              icon="barcode-outline"
              label={getText('recipes.scan')}
              onPress={openScanner}
            />
          }
        />
      }
      footer={
        <Button
          title={getText('recipes.new')}
          icon="add"
          onPress={() => navigation.navigate('RecipeEditor', {})}
        />
      }
      hasOwnScroll={hasRecipes}
    >
      {recipes === undefined && <LoadingState />}
      {recipes?.length === 0 && (
        <>
          <FoodLinks />
          <EmptyState
            icon="restaurant-outline"
            title={getText('recipes.emptyTitle')}
            message={getText('recipes.emptyMessage')}
          />
        </>
      )}
      {hasRecipes && <RecipeList recipes={recipes} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ listHeader: { paddingBottom: spacing.md } }));
