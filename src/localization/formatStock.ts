import { calculateServingsLeft, countPacks, type PantryValues } from '../domain/pantry';
import { formatServings, joinDetails } from './formatAmounts';
import { appendUnit, formatNumber } from './formatNumbers';
import { getText } from './text';

export function formatPackSize({ packSize, sizeUnit }: PantryValues): string {
  return appendUnit(formatNumber(packSize, 1), sizeUnit);
}

/** "7 servings left · 2 packs", or "Out of stock". */
export function formatStock(stock: PantryValues): string {
  const count = countPacks(stock);
  if (count === 0) return getText('pantry.outOfStock');
  return joinDetails(
    getText('addFood.servingsLeft', {
      servings: formatServings(calculateServingsLeft(stock)),
    }),
    getText('pantry.packCount', { count, quantity: formatNumber(count) }),
  );
}
