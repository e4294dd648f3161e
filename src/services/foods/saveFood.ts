import { findRecord } from '../../db/recordRows';
import { saveRecords } from '../../db/recordWrites';
import { findFoodByBarcode } from '../../db/repositories/foods';
import type { Food } from '../../domain/records/food';
import type { Services } from '../services';
import { allocateFoodId } from './allocateFoodId';

/** A new food has no `id`. */
export type FoodInput = Omit<Food, 'id'> & { id?: string };

export type SaveFoodResult =
  { status: 'saved'; food: Food } | { status: 'duplicate_barcode'; existingFood: Food };

export function saveFood(
  { database }: Pick<Services, 'database'>,
  input: FoodInput,
): Promise<SaveFoodResult> {
  return database.write(async (transaction) => {
    const savedFood = input.id ? await findRecord(transaction, 'food', input.id) : null;
    if (input.barcode !== null && input.barcode !== savedFood?.barcode) {
      const existingFood = await findFoodByBarcode(transaction, input.barcode);
      if (existingFood) return { status: 'duplicate_barcode', existingFood };
    }

    const food = { ...input, id: input.id ?? (await allocateFoodId(transaction, input.barcode)) };
    await saveRecords(transaction, 'food', [food]);
    return { status: 'saved', food };
  });
}
