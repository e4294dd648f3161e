import { useState } from 'react';

import type { Connection } from '../../../db/database';
import { listFavouriteFoods, listOwnFoods } from '../../../db/repositories/foods';
import { listStockedFoods } from '../../../db/repositories/pantryItems';
import { listRecipes } from '../../../db/repositories/recipes';
import { foods, pantryItems, recipes } from '../../../db/schema/records';
import type { LogItem } from '../../../domain/logItems';
import type { Meal } from '../../../domain/records/diaryEntry';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { getText } from '../../../localization/text';
import {
  attachLastAmounts,
  listRecentItems,
  toFoodItem,
  toRecipeItem,
} from '../../../services/diary/itemLists';
import { createSection, type ItemListRow } from './ItemList';
import type { BrowseTab } from './useBrowseState';

const PAGE_SIZE = 50;

async function listItems(
  connection: Connection,
  tab: Exclude<BrowseTab, 'recents'>,
  rowLimit: number,
): Promise<LogItem[]> {
  switch (tab) {
    case 'favourites':
      return (await listFavouriteFoods(connection)).map(toFoodItem);
    case 'myFoods':
      return (await listOwnFoods(connection, rowLimit)).map(toFoodItem);
    case 'recipes':
      return (await listRecipes(connection)).map(toRecipeItem);
    case 'pantry':
      return (await listStockedFoods(connection)).map((stock) => ({ kind: 'pantry', ...stock }));
  }
}

async function listRecentRows(connection: Connection, meal: Meal): Promise<ItemListRow[]> {
  const { usual, recent } = await listRecentItems(connection, meal);
  return [
    ...createSection(getText(`addFood.usualAt.${meal}`), usual),
    ...createSection(getText('addFood.recent'), recent),
  ];
}

/** Lists grow by pages, because finding the last amounts of 2,000 foods delays the first row. */
export function useTabRows(tab: BrowseTab, meal: Meal) {
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const rows = useDatabaseQuery({
    key: ['addFoodTab', tab, meal, rowLimit],
    // New entries do not refresh the list, so rows stay where they are while the user taps them.
    tables: tab === 'pantry' ? [foods, pantryItems] : [foods, recipes],
    keepsPreviousResult: true,
    async read(connection): Promise<ItemListRow[]> {
      if (tab === 'recents') return listRecentRows(connection, meal);
      const items = await listItems(connection, tab, rowLimit);
      return attachLastAmounts(connection, items.slice(0, rowLimit));
    },
  });

  function loadNextPage(): void {
    if (rows?.length === rowLimit) setRowLimit(rowLimit + PAGE_SIZE);
  }

  return { rows, loadNextPage };
}
