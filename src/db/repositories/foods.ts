import { eq, isNotNull, ne, or, sql } from 'drizzle-orm';

import type { Food } from '../../domain/records/food';
import type { Connection } from '../database';
import { foods } from '../schema/records';

const NO_LIMIT = -1;
const BY_NAME = sql`${foods.name} collate nocase`;

/** Every saved food, including built-in foods that the user has logged. */
export function listSavedFoods(connection: Connection): Promise<Food[]> {
  return connection.select().from(foods);
}

/** Foods that the user created, imported or scanned. */
export function listOwnFoods(connection: Connection, limit = NO_LIMIT): Promise<Food[]> {
  return connection
    .select()
    .from(foods)
    .where(or(ne(foods.source, 'database'), isNotNull(foods.barcode)))
    .orderBy(BY_NAME)
    .limit(limit);
}

export function listFavouriteFoods(connection: Connection): Promise<Food[]> {
  return connection.select().from(foods).where(eq(foods.favourite, true)).orderBy(BY_NAME);
}

/** If several foods have `normalizedBarcode`, the user's own wins over the database's. */
export async function findFoodByBarcode(
  connection: Connection,
  normalizedBarcode: string,
): Promise<Food | null> {
  const [food] = await connection
    .select()
    .from(foods)
    .where(eq(foods.barcode, normalizedBarcode))
    .orderBy(eq(foods.source, 'database'), foods.id)
    .limit(1);
  return food ?? null;
}
