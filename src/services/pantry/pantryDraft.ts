import type { Connection } from '../../db/database';
import { findRecord } from '../../db/recordRows';
import { readLocalValue, type LocalValue } from '../../db/repositories/localValues';
import { findPantryItemByFood } from '../../db/repositories/pantryItems';
import { createPantryDraft, type PackDetails, type PantryDraft } from '../../domain/pantry';
import type { Food } from '../../domain/records/food';
import { pantryItemSchema, type PantryItem } from '../../domain/records/pantryItem';

export interface PantryEditorData {
  food: Food;
  /** Null when `food` is not in the pantry. */
  pantryItem: PantryItem | null;
  draft: PantryDraft;
}

const packDetailsSchema = pantryItemSchema.pick({
  packSize: true,
  sizeUnit: true,
  servingsPerPack: true,
});

/** The pack that was last entered for a food. It outlives the pantry item. */
export function definePreviousPack(foodId: string): LocalValue<PackDetails | null> {
  return { key: `previousPack:${foodId}`, schema: packDetailsSchema, defaultValue: null };
}

/** `pickedFood` need not be saved. Its saved version wins. */
export async function readPantryEditorData(
  connection: Connection,
  pickedFood: Food,
): Promise<PantryEditorData> {
  const food = (await findRecord(connection, 'food', pickedFood.id)) ?? pickedFood;
  const pantryItem = await findPantryItemByFood(connection, food.id);
  const previousPack = await readLocalValue(connection, definePreviousPack(food.id));
  return { food, pantryItem, draft: pantryItem ?? createPantryDraft(food, previousPack) };
}
