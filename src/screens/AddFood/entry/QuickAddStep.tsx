import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { Column } from '../../../components/base/Stack';
import { Caption, Heading } from '../../../components/base/Text';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormField, NumberField } from '../../../components/form/FormField';
import { useServices } from '../../../context/ServicesContext';
import { MACROS } from '../../../domain/nutrition';
import type { DiaryEntry } from '../../../domain/records/diaryEntry';
import { useAction } from '../../../hooks/useAction';
import { formatInputNumber } from '../../../localization/formatNumbers';
import { getText } from '../../../localization/text';
import { addQuickEntry, updateEntries } from '../../../services/diary/editEntries';
import type { StepProps } from '../stepProps';
import { useFinishLogging } from '../useFinishLogging';
import { EntryLayout } from './EntryLayout';
import { DayPreview } from './EntryPreview';
import { HeroNumberInput } from './HeroNumberInput';
import { createQuickAddSchema } from './quickAddSchema';

export function QuickAddStep({ entry, ...props }: StepProps & { entry: DiaryEntry | null }) {
  const services = useServices();
  const { finishAddition, finishUpdate } = useFinishLogging();
  const formSchema = createQuickAddSchema(entry);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      kcal: formatInputNumber(entry?.kcal),
      protein: formatInputNumber(entry?.protein),
      carbs: formatInputNumber(entry?.carbs),
      fat: formatInputNumber(entry?.fat),
      name: entry?.name ?? '',
    },
  });
  const { field: kcalField, fieldState: kcalState } = useController({ control, name: 'kcal' });

  const saveAction = useAction<[]>(
    handleSubmit(async (values) => {
      if (entry) {
        const changes = { ...values, ...props.destination };
        finishUpdate(await updateEntries(services, [entry], changes), entry.date);
      } else {
        finishAddition(await addQuickEntry(services, values, props.destination));
      }
    }),
  );

  const heading = (
    <Column isFlexible>
      <Heading>{getText(entry ? 'quickAdd.editTitle' : 'quickAdd.title')}</Heading>
    </Column>
  );

  return (
    <EntryLayout
      {...props}
      entry={entry}
      heading={heading}
      isDirty={formState.isDirty}
      saveAction={saveAction}
    >
      <HeroNumberInput
        label={getText('nutrients.kcal')}
        value={kcalField.value}
        suffix={getText('units.kcal')}
        error={kcalState.error?.message}
        onChangeText={kcalField.onChange}
        onSubmit={saveAction.run}
      />
      <DayPreview
        kcal={formSchema.shape.kcal.safeParse(kcalField.value).data ?? 0}
        date={props.destination.date}
        entry={entry}
      />
      <Column gap="xs">
        <FieldRow>
          {MACROS.map((macro) => (
            <NumberField
              key={macro}
              control={control}
              name={macro}
              label={getText(`nutrients.${macro}`)}
              suffix={getText('units.g')}
            />
          ))}
        </FieldRow>
        <Caption>{getText('quickAdd.macrosHint')}</Caption>
      </Column>
      <FormField control={control} name="name" label={getText('quickAdd.name')} />
    </EntryLayout>
  );
}
