import { deleteRecords, saveRecordIfMissing, saveRecords } from '../../db/recordWrites';
import type { Food } from '../../domain/records/food';
import type { Recipe } from '../../domain/records/recipe';
import type { Services } from '../services';

/**
 * Creates or replaces `recipe`. The database foods among `pickedFoods` are saved with it,
 * so that their portions are available when an ingredient is edited later.
 */
export function saveRecipe(
  { database }: Pick<Services, 'database'>,
  recipe: Recipe,
  pickedFoods: readonly Food[] = [],
): Promise<void> {
  return database.write(async (transaction) => {
    for (const food of pickedFoods) {
      if (food.source === 'database') await saveRecordIfMissing(transaction, 'food', food);
    }
    await saveRecords(transaction, 'recipe', [recipe]);
  });
}

/** Diary entries are snapshots and remain. Returns a function that restores the recipe. */
export async function deleteRecipe(
  { database }: Pick<Services, 'database'>,
  recipeId: string,
): Promise<() => Promise<void>> {
  const deletedRecipes = await database.write((transaction) =>
    deleteRecords(transaction, 'recipe', [recipeId]),
  );
  return () => database.write((transaction) => saveRecords(transaction, 'recipe', deletedRecipes));
}
