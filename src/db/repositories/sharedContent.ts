import { eq } from 'drizzle-orm';

import type { Food } from '../../domain/records/food';
import type { Recipe } from '../../domain/records/recipe';
import type { Connection } from '../database';
import { foods, recipes } from '../schema/records';

export function listRecipesByName(connection: Connection, name: string): Promise<Recipe[]> {
  return connection.select().from(recipes).where(eq(recipes.name, name));
}

export function listFoodsByName(connection: Connection, name: string): Promise<Food[]> {
  return connection.select().from(foods).where(eq(foods.name, name)).orderBy(foods.id);
}
