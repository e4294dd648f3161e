import { useController, useFormContext } from 'react-hook-form';

import { SEXES } from '../../domain/records/profile';
import type { UnitSystem } from '../../domain/units';
import { getText } from '../../localization/text';
import { SegmentedControl } from '../base/SegmentedControl';
import { Column, Row } from '../base/Stack';
import { Caption } from '../base/Text';
import { NumberField } from '../form/FormField';
import { FieldError } from '../form/TextField';
import type { BodyValues } from './bodySchema';

function SexField() {
  const { field, fieldState } = useController<BodyValues, 'sex'>({ name: 'sex' });
  return (
    <Column gap="xs">
      <Caption aria-hidden>{getText('profile.sex')}</Caption>
      <SegmentedControl
        label={getText('profile.sex')}
        options={SEXES.map((value) => ({ value, label: getText(`profile.sexes.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

function ImperialHeightFields() {
  const { control } = useFormContext<BodyValues>();
  return (
    <Column gap="xs">
      <Caption aria-hidden>{getText('profile.height')}</Caption>
      <Row gap="sm" align="flex-start">
        {(['feet', 'inches'] as const).map((unit) => (
          <NumberField
            key={unit}
            control={control}
            name={`height.${unit}`}
            label={getText(`profile.${unit}.label`)}
            suffix={getText(`profile.${unit}.suffix`)}
            keyboardType="number-pad"
            isLabelHidden
            isFlexible
          />
        ))}
      </Row>
    </Column>
  );
}

/** Needs a `FormProvider` whose values include `BodyValues`. */
export function BodyFields({ unitSystem }: { unitSystem: UnitSystem }) {
  const { control } = useFormContext<BodyValues>();
  return (
    <>
      <SexField />
      <NumberField
        control={control}
        name="birthYear"
        label={getText('profile.birthYear')}
        keyboardType="number-pad"
        maxLength={4}
      />
      {unitSystem === 'metric' ? (
        <NumberField
          control={control}
          name="height.cm"
          label={getText('profile.height')}
          suffix={getText('profile.cm')}
        />
      ) : (
        <ImperialHeightFields />
      )}
    </>
  );
}
