import { showUndoToast } from '../components/feedback/toasts';
import { useServices } from '../context/ServicesContext';
import type { StockedFood } from '../domain/pantry';
import { getText } from '../localization/text';
import { deletePantryItem, savePantryItem } from '../services/pantry/editPantry';

/** Returns a function that deletes a pantry item and offers Undo. */
export function useDeletePantryItem(): (stockedFood: StockedFood) => Promise<void> {
  const services = useServices();
  return async ({ food, pantryItem }) => {
    const deletedItem = await deletePantryItem(services, pantryItem.id);
    if (!deletedItem) return;
    services.haptics.playLightImpact();
    showUndoToast(getText('common.removed', { name: food.name }), () =>
      savePantryItem(services, food, deletedItem),
    );
  };
}
