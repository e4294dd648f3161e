import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import type { Targets } from '../../domain/records/targetSet';
import { createTargetsSchema, type TargetsValues } from './targetsSchema';

export type TargetsForm = ReturnType<typeof useTargetsForm>;

/** When `initialValues` change, the fields that the user has not edited follow them. */
export function useTargetsForm(suggestedTargets: Targets | null, initialValues: TargetsValues) {
  const schema = createTargetsSchema(suggestedTargets);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
  });
  const values = { ...initialValues, ...useWatch({ control }) };

  return {
    control,
    handleSubmit,
    values,
    /** Null while a field of the selected origin is invalid. */
    targets: schema.safeParse(values).data?.targets ?? null,
    /** Looking at another origin is not an edit. */
    isEdited: Object.keys(formState.dirtyFields).some((name) => name !== 'origin'),
    selectOrigin: (origin: TargetsValues['origin']) =>
      setValue('origin', origin, { shouldDirty: true }),
    selectPreset: (presetName: TargetsValues['presetName']) =>
      setValue('presetName', presetName, { shouldDirty: true }),
  };
}
