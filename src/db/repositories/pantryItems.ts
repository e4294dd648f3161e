import { eq, sql } from 'drizzle-orm';

import type { StockedFood } from '../../domain/pantry';
import type { PantryItem } from '../../domain/records/pantryItem';
import type { Connection } from '../database';
import { foods, pantryItems } from '../schema/records';

/** Omits an item whose food has not arrived by sync yet. */
export function listStockedFoods(connection: Connection): Promise<StockedFood[]> {
  return connection
    .select({ food: foods, pantryItem: pantryItems })
    .from(pantryItems)
    .innerJoin(foods, eq(foods.id, pantryItems.foodId))
    .orderBy(sql`${foods.name} collate nocase`);
}

export async function findPantryItemByFood(
  connection: Connection,
  foodId: string,
): Promise<PantryItem | null> {
  const [pantryItem] = await connection
    .select()
    .from(pantryItems)
    .where(eq(pantryItems.foodId, foodId))
    .limit(1);
  return pantryItem ?? null;
}
