import { FormProvider } from 'react-hook-form';

import { Card } from '../../components/base/Card';
import { NumberField } from '../../components/form/FormField';
import { UnitSystemControl } from '../../components/form/UnitSystemControl';
import { BodyFields } from '../../components/profile/BodyFields';
import { getWeightUnit } from '../../domain/units';
import { formatDate } from '../../localization/formatDates';
import { formatWeight } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import type { BodyStepState } from './useBodyStep';

export function BodyStep({ state }: { state: BodyStepState }) {
  const { form, unitSystem, importedWeighIn, changeUnitSystem } = state;
  const weightUnit = getWeightUnit(unitSystem);
  const weightHint = importedWeighIn
    ? getText('onboarding.importedWeight', {
        weight: formatWeight(importedWeighIn.kg, weightUnit),
        date: formatDate(importedWeighIn.date, 'withYear'),
      })
    : undefined;

  return (
    <FormProvider {...form}>
      <UnitSystemControl value={unitSystem} onChange={changeUnitSystem} />
      <Card>
        <BodyFields unitSystem={unitSystem} />
        <NumberField
          key={weightUnit}
          control={form.control}
          name={`weight.${weightUnit}`}
          label={getText('onboarding.weight')}
          suffix={getText(`units.${weightUnit}`)}
          hint={weightHint}
        />
      </Card>
    </FormProvider>
  );
}
