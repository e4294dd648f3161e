import { showToast } from '../../components/feedback/toasts';
import { useServices } from '../../context/ServicesContext';
import type { FoodDraft } from '../../domain/foodDraft';
import type { Food } from '../../domain/records/food';
import { useAction } from '../../hooks/useAction';
import { useDeleteFood } from '../../hooks/useDeleteFood';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { runScreenCallback } from '../../navigation/screenCallback';
import { lookUpBarcode } from '../../services/foods/lookUpBarcode';
import { saveFood } from '../../services/foods/saveFood';
import type { FoodForm } from './useFoodForm';

export function useFoodEditorActions(
  { navigation, route }: ScreenProps<'FoodEditor'>,
  form: FoodForm,
  draft: FoodDraft,
) {
  const services = useServices();
  const deleteFoodWithUndo = useDeleteFood();
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const { onFood } = route.params;

  function closeEditor(): void {
    disableGuard();
    navigation.goBack();
  }

  const saveAction = useAction(
    form.handleSubmit(async (input) => {
      const result = await saveFood(services, input);
      if (result.status === 'duplicate_barcode') {
        const { name } = result.existingFood;
        const message = getText('foodEditor.errors.duplicateBarcode', { name });
        form.setError('barcode', { message }, { shouldFocus: true });
        return;
      }
      closeEditor();
      if (onFood) runScreenCallback(onFood, result.food);
      else showToast(getText('foodEditor.saved', { name: result.food.name }));
    }),
  );

  const deleteAction = useAction(async (food: Food) => {
    await deleteFoodWithUndo(food);
    closeEditor();
  });

  const retryAction = useAction(async (barcode: string) => {
    const valuesBefore = JSON.stringify(form.getValues());
    const lookup = await lookUpBarcode(services, barcode);
    // What the user typed while waiting wins over the result.
    if (!navigation.isFocused() || JSON.stringify(form.getValues()) !== valuesBefore) return;

    if (lookup.status === 'draft') {
      navigation.setParams({ draft: { ...draft, ...lookup.draft } });
    } else if (onFood) {
      closeEditor();
      runScreenCallback(onFood, lookup.food);
    } else {
      navigation.setParams({ draft: lookup.food });
    }
  });

  return { saveAction, deleteAction, retryAction };
}
