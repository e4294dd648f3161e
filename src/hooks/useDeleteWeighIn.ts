import { showUndoToast } from '../components/feedback/toasts';
import { useServices } from '../context/ServicesContext';
import type { LocalDate } from '../domain/dates';
import { getText } from '../localization/text';
import { deleteWeighIn } from '../services/weight/weighIns';

/** Returns a function that deletes the weigh-in of a date and offers Undo. */
export function useDeleteWeighIn(): (date: LocalDate) => Promise<void> {
  const services = useServices();
  return async (date) => {
    const undoDeletion = await deleteWeighIn(services, date);
    services.haptics.playLightImpact();
    showUndoToast(getText('common.removed', { name: getText('weight.weighIn') }), undoDeletion);
  };
}
