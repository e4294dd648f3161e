import type { Connection } from '../../db/database';
import { listRecipesByName } from '../../db/repositories/sharedContent';
import { createId } from '../../domain/ids';
import type { Recipe } from '../../domain/records/recipe';
import { encodeRecipeData, type SharedRecipe } from '../../domain/sharePayloadData';
import { saveRecipe } from '../recipes/recipeWrites';
import type { Services } from '../services';

/** Compares encoded forms, so the sender's unrounded original also counts as identical. */
export async function findIdenticalRecipe(
  connection: Connection,
  sharedRecipe: SharedRecipe,
): Promise<Recipe | null> {
  const serializeRecipe = (recipe: SharedRecipe) => JSON.stringify(encodeRecipeData(recipe));
  const sharedText = serializeRecipe(sharedRecipe);
  const candidates = await listRecipesByName(connection, sharedRecipe.name);
  return candidates.find((recipe) => serializeRecipe(recipe) === sharedText) ?? null;
}

/** Creates no foods, because an ingredient is a snapshot of its food. */
export function importRecipe(
  services: Pick<Services, 'database'>,
  sharedRecipe: SharedRecipe,
): Promise<void> {
  return saveRecipe(services, { ...sharedRecipe, id: createId(), sourcePrompt: null });
}
