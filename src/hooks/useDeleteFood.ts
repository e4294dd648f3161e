import { showUndoToast } from '../components/feedback/toasts';
import { useServices } from '../context/ServicesContext';
import type { Food } from '../domain/records/food';
import { getText } from '../localization/text';
import { deleteFood, restoreFood } from '../services/foods/deleteFood';

/** Returns a function that deletes a food and offers Undo. */
export function useDeleteFood(): (food: Food) => Promise<void> {
  const services = useServices();
  return async ({ id, name }) => {
    const deletion = await deleteFood(services, id);
    services.haptics.playLightImpact();
    showUndoToast(getText('common.removed', { name }), () => restoreFood(services, deletion));
  };
}
