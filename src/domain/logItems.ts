import { createFoodLoggable, createRecipeLoggable, type Amount, type Loggable } from './amounts';
import type { StockedFood } from './pantry';
import { isOpenFoodFactsProduct, type Food } from './records/food';
import type { Recipe } from './records/recipe';

/** What the user picks to log. Logging a `pantry` item also takes it out of stock. */
export type LogItem =
  | { kind: 'food'; food: Food }
  | { kind: 'recipe'; recipe: Recipe }
  | ({ kind: 'pantry' } & StockedFood);

export interface ItemAmount {
  item: LogItem;
  amount: Amount;
}

export function getItemSource(item: LogItem): Food | Recipe {
  return item.kind === 'recipe' ? item.recipe : item.food;
}

export function isProductItem(item: LogItem): boolean {
  return item.kind !== 'recipe' && isOpenFoodFactsProduct(item.food);
}

export function createItemLoggable(item: LogItem): Loggable {
  switch (item.kind) {
    case 'food':
      return createFoodLoggable(item.food);
    case 'recipe':
      return createRecipeLoggable(item.recipe);
    case 'pantry': {
      const { packSize, servingsPerPack } = item.pantryItem;
      return createFoodLoggable({ ...item.food, servingSize: packSize / servingsPerPack });
    }
  }
}
