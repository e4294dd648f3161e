import type { Connection } from '../../db/database';
import { listEntriesByDate } from '../../db/repositories/diaryEntries';
import { filterByMeal, type Destination } from '../../domain/diary';
import { createId } from '../../domain/ids';
import { createEntryIngredient, type IngredientDraft } from '../../domain/recipes';
import type { Recipe } from '../../domain/records/recipe';

/** What an editor starts from. Its name can be blank and its ingredients incomplete. */
export type RecipeDraft = Omit<Recipe, 'ingredients'> & { ingredients: IngredientDraft[] };

export function createRecipeDraft(fields: Partial<RecipeDraft> = {}): RecipeDraft {
  return {
    id: createId(),
    name: '',
    servings: 1,
    ingredients: [],
    cookedGrams: null,
    isEstimate: false,
    sourcePrompt: null,
    ...fields,
  };
}

/** One serving of the recipe equals the meal. One estimated entry makes it an estimate. */
export async function createMealDraft(
  connection: Connection,
  { date, meal }: Destination,
): Promise<RecipeDraft> {
  const entries = filterByMeal(await listEntriesByDate(connection, date), meal);
  return createRecipeDraft({
    ingredients: entries.map(createEntryIngredient),
    isEstimate: entries.some((entry) => entry.isEstimate),
  });
}
