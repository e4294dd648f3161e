import { deleteRecords, saveRecords } from '../../db/recordWrites';
import { findPantryItemByFood } from '../../db/repositories/pantryItems';
import type { Food } from '../../domain/records/food';
import type { PantryItem } from '../../domain/records/pantryItem';
import type { Services } from '../services';

export interface FoodDeletion {
  foods: Food[];
  pantryItems: PantryItem[];
}

/** Also deletes the food's pantry item. Diary entries and recipes are snapshots and remain. */
export function deleteFood(
  { database }: Pick<Services, 'database'>,
  foodId: string,
): Promise<FoodDeletion> {
  return database.write(async (transaction) => {
    const pantryItem = await findPantryItemByFood(transaction, foodId);
    const pantryItemIds = pantryItem ? [pantryItem.id] : [];
    return {
      foods: await deleteRecords(transaction, 'food', [foodId]),
      pantryItems: await deleteRecords(transaction, 'pantryItem', pantryItemIds),
    };
  });
}

export function restoreFood(
  { database }: Pick<Services, 'database'>,
  deletion: FoodDeletion,
): Promise<void> {
  return database.write(async (transaction) => {
    await saveRecords(transaction, 'food', deletion.foods);
    await saveRecords(transaction, 'pantryItem', deletion.pantryItems);
  });
}
