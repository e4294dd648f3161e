import { showUndoToast } from '../components/feedback/toasts';
import { useServices } from '../context/ServicesContext';
import type { Recipe } from '../domain/records/recipe';
import { getText } from '../localization/text';
import { deleteRecipe } from '../services/recipes/recipeWrites';

/** Returns a function that deletes a recipe and offers Undo. */
export function useDeleteRecipe(): (recipe: Pick<Recipe, 'id' | 'name'>) => Promise<void> {
  const services = useServices();
  return async ({ id, name }) => {
    const restoreRecipe = await deleteRecipe(services, id);
    services.haptics.playLightImpact();
    showUndoToast(getText('common.removed', { name }), restoreRecipe);
  };
}
