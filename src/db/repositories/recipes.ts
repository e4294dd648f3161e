import { sql } from 'drizzle-orm';

import type { Recipe } from '../../domain/records/recipe';
import type { Connection } from '../database';
import { recipes } from '../schema/records';

export function listRecipes(connection: Connection): Promise<Recipe[]> {
  return connection
    .select()
    .from(recipes)
    .orderBy(sql`${recipes.name} collate nocase`);
}
