import type { Transaction } from '../../db/database';
import { findRecord } from '../../db/recordRows';
import { deleteRecords, saveRecordIfMissing, saveRecords } from '../../db/recordWrites';
import { writeLocalValue } from '../../db/repositories/localValues';
import { findPantryItemByFood } from '../../db/repositories/pantryItems';
import { derivePantryItemId, MAX_PACKS_IN_STOCK, type PantryValues } from '../../domain/pantry';
import type { Food } from '../../domain/records/food';
import type { PantryItem } from '../../domain/records/pantryItem';
import { requirePro } from '../billing/entitlement';
import type { Services } from '../services';
import { definePreviousPack } from './pantryDraft';

type PantryServices = Pick<Services, 'database' | 'clock'>;

/** The food's `packSize` is synced, so a later scan fills it in on every device. */
async function savePackDetails(transaction: Transaction, pantryItem: PantryItem): Promise<void> {
  const { foodId, packSize, sizeUnit, servingsPerPack } = pantryItem;
  const food = await findRecord(transaction, 'food', foodId);
  if (food && food.packSize !== packSize) {
    await saveRecords(transaction, 'food', [{ ...food, packSize }]);
  }
  const packDetails = { packSize, sizeUnit, servingsPerPack };
  await writeLocalValue(transaction, definePreviousPack(foodId), packDetails);
}

/** Creates or replaces the one item of `food`, and saves `food` if it is not saved yet. */
export async function savePantryItem(
  services: PantryServices,
  food: Food,
  values: PantryValues,
): Promise<PantryItem> {
  await requirePro(services);
  return services.database.write(async (transaction) => {
    const existingItem = await findPantryItemByFood(transaction, food.id);
    const id = existingItem?.id ?? derivePantryItemId(food.id);
    const pantryItem = { ...values, id, foodId: food.id };
    await saveRecordIfMissing(transaction, 'food', food);
    await saveRecords(transaction, 'pantryItem', [pantryItem]);
    await savePackDetails(transaction, pantryItem);
    return pantryItem;
  });
}

/** Adds `packDelta` to the stored stock, within its limits. Returns the change that was made. */
export async function adjustStock(
  services: PantryServices,
  pantryItemId: string,
  packDelta: number,
): Promise<number> {
  await requirePro(services);
  return services.database.write(async (transaction) => {
    const pantryItem = await findRecord(transaction, 'pantryItem', pantryItemId);
    if (!pantryItem) return 0;
    const packsInStock = Math.min(
      MAX_PACKS_IN_STOCK,
      Math.max(0, pantryItem.packsInStock + packDelta),
    );
    await saveRecords(transaction, 'pantryItem', [{ ...pantryItem, packsInStock }]);
    return packsInStock - pantryItem.packsInStock;
  });
}

/** The food remains. Returns the deleted item, which `savePantryItem` restores, or null. */
export async function deletePantryItem(
  services: PantryServices,
  pantryItemId: string,
): Promise<PantryItem | null> {
  await requirePro(services);
  const [deletedItem] = await services.database.write((transaction) =>
    deleteRecords(transaction, 'pantryItem', [pantryItemId]),
  );
  return deletedItem ?? null;
}
