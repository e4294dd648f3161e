import { eq } from 'drizzle-orm';

import type { Connection } from '../database';
import { pantryItems } from '../schema/records';

export async function listPantryItemIdsByFood(
  connection: Connection,
  foodId: string,
): Promise<string[]> {
  const rows = await connection
    .select({ id: pantryItems.id })
    .from(pantryItems)
    .where(eq(pantryItems.foodId, foodId));
  return rows.map(({ id }) => id);
}
