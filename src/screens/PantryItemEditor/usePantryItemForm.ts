import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { useServices } from '../../context/ServicesContext';
import type { PantryValues } from '../../domain/pantry';
import type { PantryItem } from '../../domain/records/pantryItem';
import { useAction } from '../../hooks/useAction';
import { useDeletePantryItem } from '../../hooks/useDeletePantryItem';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { savePantryItem } from '../../services/pantry/editPantry';
import type { PantryEditorData } from '../../services/pantry/pantryDraft';
import { openQuantitySheet } from '../../stores/addFoodStore';
import { createFormValues, pantryFormSchema, restorePrecision } from './pantryForm';

export function usePantryItemForm({ food, pantryItem, draft }: PantryEditorData) {
  const navigation = useNavigation();
  const services = useServices();
  const deleteItemWithUndo = useDeletePantryItem();
  const form = useForm({
    resolver: zodResolver(pantryFormSchema),
    defaultValues: createFormValues(draft),
  });
  const { isDirty } = form.formState;
  const disableGuard = useDiscardGuard(isDirty);

  /** An unedited item is not written, so it cannot overwrite stock that has synced meanwhile. */
  async function saveEdits(values: PantryValues): Promise<PantryItem> {
    if (pantryItem && !isDirty) return pantryItem;
    const savedItem = await savePantryItem(services, food, restorePrecision(values, draft));
    disableGuard();
    return savedItem;
  }

  const saveAction = useAction(
    form.handleSubmit(async (values) => {
      await saveEdits(values);
      navigation.goBack();
    }),
  );

  const logAction = useAction(
    form.handleSubmit(async (values) => {
      openQuantitySheet({ kind: 'pantry', food, pantryItem: await saveEdits(values) });
    }),
  );

  const shareAction = useAction((item: PantryItem) =>
    form.handleSubmit((values) => {
      const sharedItem = { ...item, ...restorePrecision(values, draft) };
      navigation.navigate('ShareQr', { content: { type: 'pantry', food, pantryItem: sharedItem } });
    })(),
  );

  const deleteAction = useAction(async (item: PantryItem) => {
    await deleteItemWithUndo({ food, pantryItem: item });
    disableGuard();
    navigation.goBack();
  });

  return { form, saveAction, logAction, shareAction, deleteAction };
}
