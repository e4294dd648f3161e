import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { createWeightSchema, formatInputWeight } from '../../components/form/weightSchema';
import { useServices } from '../../context/ServicesContext';
import { findWeighIn } from '../../db/repositories/weighIns';
import { localDateSchema } from '../../domain/records/fields';
import type { WeighIn } from '../../domain/records/weighIn';
import type { WeightUnit } from '../../domain/units';
import { useAction } from '../../hooks/useAction';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDeleteWeighIn } from '../../hooks/useDeleteWeighIn';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { formatWeight } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { saveWeighIn } from '../../services/weight/weighIns';
import { useToday } from '../../stores/dateStore';
import { askConfirmation } from '../../stores/dialogStore';

function confirmUnusualWeight(kg: number, trendKg: number, unit: WeightUnit): Promise<boolean> {
  return askConfirmation({
    title: getText('weighInEditor.confirmTitle', { weight: formatWeight(kg, unit) }),
    message: getText('weighInEditor.confirmMessage', { trend: formatWeight(trendKg, unit) }),
    confirmLabel: getText('weighInEditor.confirm'),
    cancelLabel: getText('weighInEditor.change'),
  });
}

/** `weighIn` is null when the form adds one. */
export function useWeighInForm(weighIn: WeighIn | null, unit: WeightUnit) {
  const services = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const deleteWeighIn = useDeleteWeighIn();
  const form = useForm({
    resolver: zodResolver(z.object({ weight: createWeightSchema(unit), date: localDateSchema })),
    defaultValues: { weight: formatInputWeight(weighIn?.kg, unit), date: weighIn?.date ?? today },
  });
  const { isDirty, dirtyFields } = form.formState;
  const disableGuard = useDiscardGuard(isDirty);

  const date = useWatch({ control: form.control, name: 'date' });
  const replacedWeighIn = useDatabaseQuery({
    key: ['replacedWeighIn', date, weighIn?.date],
    tables: [],
    read: async (connection) => (date === weighIn?.date ? null : findWeighIn(connection, date)),
  });

  function closeEditor() {
    disableGuard();
    navigation.goBack();
  }

  const saveAction = useAction(
    form.handleSubmit(async (values) => {
      // The field shows a rounded value, which must not replace an unedited weight.
      const kg = weighIn && !dirtyFields.weight ? weighIn.kg : values.weight;
      const input = { date: values.date, kg, previousDate: weighIn?.date };
      const result = await saveWeighIn(services, { ...input, isConfirmed: !!weighIn && !isDirty });
      if (result.status === 'farFromTrend') {
        if (!(await confirmUnusualWeight(kg, result.trendKg, unit))) return;
        await saveWeighIn(services, { ...input, isConfirmed: true });
      }
      services.haptics.playLightImpact();
      closeEditor();
    }),
  );

  const deleteAction = useAction(async (weighInDate: string) => {
    await deleteWeighIn(weighInDate);
    closeEditor();
  });

  return { form, date, replacedWeighIn, saveAction, deleteAction };
}
