import type { Transaction } from '../../db/database';
import { findRecord } from '../../db/recordRows';
import { deleteRecords, saveRecordIfMissing, saveRecords } from '../../db/recordWrites';
import { calculateNutrients, toAmountUnit, toBasisQuantity } from '../../domain/amounts';
import type { Destination } from '../../domain/diary';
import { createItemLoggable, type ItemAmount } from '../../domain/logItems';
import { calculatePacksUsed } from '../../domain/pantry';
import { requirePro } from '../billing/entitlement';
import type { Services } from '../services';
import { insertEntries, listIds, type DiaryChange, type NewEntry } from './insertEntries';

interface StockUse {
  pantryItemId: string;
  packCount: number;
}

function createEntry({ item, amount }: ItemAmount, { date, meal }: Destination): NewEntry {
  const loggable = createItemLoggable(item);
  const { name, foodId, recipeId, isEstimate } = loggable;
  return {
    date,
    meal,
    name,
    foodId,
    recipeId,
    isEstimate,
    status: 'eaten',
    quantity: amount.quantity,
    ...toAmountUnit(amount),
    ...calculateNutrients(loggable, amount),
  };
}

async function takeFromStock(
  transaction: Transaction,
  pantryItemId: string,
  basisQuantity: number,
): Promise<StockUse[]> {
  const pantryItem = await findRecord(transaction, 'pantryItem', pantryItemId);
  if (!pantryItem) return [];
  const packCount = calculatePacksUsed(pantryItem, basisQuantity);
  const packsInStock = pantryItem.packsInStock - packCount;
  await saveRecords(transaction, 'pantryItem', [{ ...pantryItem, packsInStock }]);
  return [{ pantryItemId, packCount }];
}

async function returnToStock(transaction: Transaction, use: StockUse): Promise<void> {
  const pantryItem = await findRecord(transaction, 'pantryItem', use.pantryItemId);
  if (!pantryItem) return;
  const packsInStock = pantryItem.packsInStock + use.packCount;
  await saveRecords(transaction, 'pantryItem', [{ ...pantryItem, packsInStock }]);
}

/** Logs all of `itemAmounts` or none, and saves each database food on its first use. */
export async function logItems(
  services: Pick<Services, 'database' | 'clock'>,
  itemAmounts: readonly ItemAmount[],
  destination: Destination,
): Promise<DiaryChange> {
  const { database } = services;
  if (itemAmounts.some(({ item }) => item.kind === 'pantry')) await requirePro(services);

  const stockUses: StockUse[] = [];
  const entries = await database.write(async (transaction) => {
    for (const { item, amount } of itemAmounts) {
      if (item.kind === 'food') await saveRecordIfMissing(transaction, 'food', item.food);
      if (item.kind === 'pantry') {
        stockUses.push(
          ...(await takeFromStock(transaction, item.pantryItem.id, toBasisQuantity(amount))),
        );
      }
    }
    return insertEntries(
      transaction,
      itemAmounts.map((itemAmount) => createEntry(itemAmount, destination)),
    );
  });

  const undo = () =>
    database.write(async (transaction) => {
      await deleteRecords(transaction, 'diaryEntry', listIds(entries));
      for (const stockUse of stockUses) await returnToStock(transaction, stockUse);
    });
  return { entries, undo };
}
