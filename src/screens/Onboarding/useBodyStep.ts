import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { findLatestWeighIn } from '../../db/repositories/weighIns';
import { weighIns } from '../../db/schema/records';
import type { UnitSystem } from '../../domain/units';
import { useCurrentYear } from '../../hooks/useCurrentYear';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { USES_IMPERIAL_UNITS } from '../../localization/locale';
import {
  convertMeasurements,
  createBodyStepSchema,
  EMPTY_BODY_STEP_VALUES,
  formatWeightText,
} from './bodyStepValues';

export type BodyStepState = ReturnType<typeof useBodyStep>;

export function useBodyStep() {
  const [unitSystem, setUnitSystem] = useState<UnitSystem>(
    USES_IMPERIAL_UNITS ? 'imperial' : 'metric',
  );
  const importedWeighIn = useDatabaseQuery({
    key: ['latestWeighIn'],
    tables: [weighIns],
    read: findLatestWeighIn,
  });
  const form = useForm({
    resolver: zodResolver(createBodyStepSchema(unitSystem, useCurrentYear())),
    defaultValues: EMPTY_BODY_STEP_VALUES,
  });

  function prefillWeight(): void {
    const { kg, lb } = form.getValues('weight');
    if (importedWeighIn && kg === '' && lb === '') {
      form.setValue('weight', formatWeightText(importedWeighIn.kg));
    }
  }

  function changeUnitSystem(nextUnitSystem: UnitSystem): void {
    if (nextUnitSystem === unitSystem) return;
    const { height, weight } = convertMeasurements(form.getValues(), unitSystem, nextUnitSystem);
    form.setValue('height', height);
    form.setValue('weight', weight);
    form.clearErrors(['height', 'weight']);
    setUnitSystem(nextUnitSystem);
  }

  return { form, unitSystem, importedWeighIn, prefillWeight, changeUnitSystem };
}
