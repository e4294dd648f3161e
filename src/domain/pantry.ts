import type { Food } from './records/food';
import type { PantryItem } from './records/pantryItem';

export interface StockedFood {
  food: Food;
  pantryItem: PantryItem;
}

export function calculateServingsLeft({ packsInStock, servingsPerPack }: PantryItem): number {
  return packsInStock * servingsPerPack;
}

/** The packs that `basisQuantity` grams or millilitres take out of stock, at most all of them. */
export function calculatePacksUsed(pantryItem: PantryItem, basisQuantity: number): number {
  return Math.min(pantryItem.packsInStock, basisQuantity / pantryItem.packSize);
}
