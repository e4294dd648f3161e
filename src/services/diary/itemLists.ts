import type { Connection } from '../../db/database';
import { findRecords } from '../../db/recordRows';
import { listLastAmounts, listLatestUsages, type Usage } from '../../db/repositories/entryHistory';
import { getDefaultAmount, type Amount } from '../../domain/amounts';
import {
  createItemLoggable,
  getItemSource,
  type ItemAmount,
  type LogItem,
} from '../../domain/logItems';
import { rankRecents } from '../../domain/recents';
import type { Meal } from '../../domain/records/diaryEntry';
import type { Food } from '../../domain/records/food';
import type { Recipe } from '../../domain/records/recipe';

/** About three weeks of logging. The bound keeps the cost independent of the diary's size. */
const USAGE_SAMPLE_SIZE = 250;

export function toFoodItem(food: Food): LogItem {
  return { kind: 'food', food };
}

export function toRecipeItem(recipe: Recipe): LogItem {
  return { kind: 'recipe', recipe };
}

function toItemAmount(item: LogItem, lastAmount: Amount | undefined): ItemAmount {
  return { item, amount: getDefaultAmount(createItemLoggable(item), lastAmount) };
}

/** Pairs each item with the amount it was last logged in, or with its default amount. */
export async function attachLastAmounts(
  connection: Connection,
  items: readonly LogItem[],
): Promise<ItemAmount[]> {
  const foodIds = items.flatMap((item) => (item.kind === 'recipe' ? [] : item.food.id));
  const recipeIds = items.flatMap((item) => (item.kind === 'recipe' ? item.recipe.id : []));
  const lastAmounts = [
    ...(await listLastAmounts(connection, 'food', foodIds)),
    ...(await listLastAmounts(connection, 'recipe', recipeIds)),
  ];
  const amountsById = new Map(lastAmounts.map((amount) => [amount.sourceId, amount]));
  return items.map((item) => toItemAmount(item, amountsById.get(getItemSource(item).id)));
}

/** Foods and recipes that have been deleted since are left out. */
export async function listRecentItems(
  connection: Connection,
  meal: Meal | null,
): Promise<{ usual: ItemAmount[]; recent: ItemAmount[] }> {
  const { usual, recent } = rankRecents(
    await listLatestUsages(connection, USAGE_SAMPLE_SIZE, meal),
  );
  const ids = [...usual, ...recent].map(({ sourceId }) => sourceId);
  const items = [
    ...(await findRecords(connection, 'food', ids)).map(toFoodItem),
    ...(await findRecords(connection, 'recipe', ids)).map(toRecipeItem),
  ];
  const itemsById = new Map(items.map((item) => [getItemSource(item).id, item]));
  const selectItems = (usages: Usage[]) =>
    usages.flatMap((usage) => {
      const item = itemsById.get(usage.sourceId);
      return item ? toItemAmount(item, usage) : [];
    });
  return { usual: selectItems(usual), recent: selectItems(recent) };
}
