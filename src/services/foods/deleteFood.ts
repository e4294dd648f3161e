import { deleteRecords, saveRecords } from '../../db/recordWrites';
import { listPantryItemIdsByFood } from '../../db/repositories/foodPantryItems';
import type { Food } from '../../domain/records/food';
import type { PantryItem } from '../../domain/records/pantryItem';
import type { Services } from '../services';

export interface FoodDeletion {
  foods: Food[];
  pantryItems: PantryItem[];
}

/** Also deletes the food's pantry items. Diary entries and recipes are snapshots and remain. */
export function deleteFood(
  { database }: Pick<Services, 'database'>,
  foodId: string,
): Promise<FoodDeletion> {
  return database.write(async (transaction) => {
    const pantryItemIds = await listPantryItemIdsByFood(transaction, foodId);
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
