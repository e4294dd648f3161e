import { deriveId } from './ids';
import type { Food } from './records/food';
import type { PantryItem } from './records/pantryItem';

export const MAX_PACK_SIZE = 50_000;
export const MIN_SERVINGS_PER_PACK = 1;
export const MAX_SERVINGS_PER_PACK = 1000;
export const MAX_PACKS_IN_STOCK = 999;

/** A smaller remainder rounds to 0 servings for display. */
const MIN_SERVINGS_LEFT = 0.05;
const LOW_STOCK_PACKS = 0.25;

export type PackDetails = Pick<PantryItem, 'packSize' | 'sizeUnit' | 'servingsPerPack'>;
export type PantryValues = Omit<PantryItem, 'id' | 'foodId'>;

/** The item editor's prefill. Null means that the user has to enter the value. */
export interface PantryDraft extends Pick<PantryItem, 'sizeUnit' | 'packsInStock'> {
  packSize: number | null;
  servingsPerPack: number | null;
}

export interface StockedFood {
  food: Food;
  pantryItem: PantryItem;
}

export function calculateServingsLeft({ packsInStock, servingsPerPack }: PantryValues): number {
  return packsInStock * servingsPerPack;
}

/** The packs that `basisQuantity` grams or millilitres take out of stock, at most all of them. */
export function calculatePacksUsed(pantryItem: PantryItem, basisQuantity: number): number {
  return Math.min(pantryItem.packsInStock, basisQuantity / pantryItem.packSize);
}

/** Two devices that add the same food create the same record. The name format never changes. */
export function derivePantryItemId(foodId: string): string {
  return deriveId(`pantryItem:${foodId}`);
}

/** An opened pack counts as one, unless only a rounding error is left of it. */
export function countPacks({ packsInStock, servingsPerPack }: PantryValues): number {
  const fullPackCount = Math.floor(packsInStock);
  const hasOpenPack = (packsInStock - fullPackCount) * servingsPerPack >= MIN_SERVINGS_LEFT;
  return fullPackCount + (hasOpenPack ? 1 : 0);
}

/** How full the remaining packs are together, from 0 to 1. */
export function calculateStockFraction(stock: PantryValues): number {
  const packCount = countPacks(stock);
  return packCount === 0 ? 0 : Math.min(1, stock.packsInStock / packCount);
}

export function isLowStock({ packsInStock }: PantryValues): boolean {
  return packsInStock <= LOW_STOCK_PACKS;
}

/** `previousPack` applies unless the food's pack size has changed since it was entered. */
export function createPantryDraft(food: Food, previousPack: PackDetails | null): PantryDraft {
  const { packSize, basis } = food;
  if (previousPack && (packSize === null || packSize === previousPack.packSize)) {
    return { ...previousPack, packsInStock: 1 };
  }
  const servingsPerPack =
    packSize !== null && food.servingSize !== null
      ? Math.max(MIN_SERVINGS_PER_PACK, packSize / food.servingSize)
      : null;
  return { packSize, sizeUnit: basis, servingsPerPack, packsInStock: 1 };
}
