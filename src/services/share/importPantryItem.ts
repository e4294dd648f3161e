import type { Connection } from '../../db/database';
import { findFoodByBarcode } from '../../db/repositories/foods';
import { findPantryItemByFood } from '../../db/repositories/pantryItems';
import { listFoodsByName } from '../../db/repositories/sharedContent';
import type { Food } from '../../domain/records/food';
import {
  encodeFoodIdentity,
  type SharedFood,
  type SharedPantryItem,
} from '../../domain/sharePayloadData';
import { allocateFoodId } from '../foods/allocateFoodId';
import { savePantryItem } from '../pantry/editPantry';
import type { Services } from '../services';

export interface PantryMatch {
  /** The saved food that the import uses instead of the shared one. */
  savedFood: Food | null;
  isInPantry: boolean;
}

async function findSavedFood(connection: Connection, sharedFood: SharedFood): Promise<Food | null> {
  if (sharedFood.barcode !== null) return findFoodByBarcode(connection, sharedFood.barcode);
  const serializeFood = (food: SharedFood) => JSON.stringify(encodeFoodIdentity(food));
  const candidates = await listFoodsByName(connection, sharedFood.name);
  return candidates.find((food) => serializeFood(food) === serializeFood(sharedFood)) ?? null;
}

export async function findPantryMatch(
  connection: Connection,
  sharedFood: SharedFood,
): Promise<PantryMatch> {
  const savedFood = await findSavedFood(connection, sharedFood);
  const pantryItem = savedFood && (await findPantryItemByFood(connection, savedFood.id));
  return { savedFood, isInPantry: pantryItem !== null };
}

/** Needs Pro. Never changes a saved food's nutrients or an existing item's stock. */
export async function importPantryItem(
  services: Pick<Services, 'database' | 'clock'>,
  { food: sharedFood, pantryItem }: SharedPantryItem,
): Promise<void> {
  const { savedFood, isInPantry, newFoodId } = await services.database.read(async (connection) => ({
    ...(await findPantryMatch(connection, sharedFood)),
    newFoodId: await allocateFoodId(connection, sharedFood.barcode),
  }));
  if (isInPantry) return;
  const food = savedFood ?? {
    ...sharedFood,
    id: newFoodId,
    packSize: pantryItem.packSize,
    source: 'import',
    favourite: false,
  };
  await savePantryItem(services, food, pantryItem);
}
