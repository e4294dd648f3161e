import { useController, useWatch } from 'react-hook-form';

import { Card } from '../../components/base/Card';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { Column } from '../../components/base/Stack';
import { Caption } from '../../components/base/Text';
import { FieldRow } from '../../components/form/FieldRow';
import { NumberField } from '../../components/form/FormField';
import { BASES, type Basis } from '../../domain/records/fields';
import { appendUnit, formatInputNumber, formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { pantryFormSchema, type PantryForm } from './pantryForm';

const EXAMPLE_PACK_COUNT = 1.5;

const servingSchema = pantryFormSchema.omit({ packsInStock: true });

function useServingHint({ control }: PantryForm): string | undefined {
  const { data: pack } = servingSchema.safeParse(useWatch({ control }));
  if (!pack) return undefined;
  const size = appendUnit(formatNumber(pack.packSize / pack.servingsPerPack, 1), pack.sizeUnit);
  return getText('pantryItemEditor.servingSize', { size });
}

export function PackFields({ form, foodBasis }: { form: PantryForm; foodBasis: Basis }) {
  const { control } = form;
  const { field: unitField } = useController({ control, name: 'sizeUnit' });
  const servingHint = useServingHint(form);

  return (
    <Card>
      <FieldRow>
        <NumberField
          control={control}
          name="packSize"
          label={getText('pantryItemEditor.packSize')}
          suffix={getText(`units.${unitField.value}`)}
        />
        <Column gap="xs">
          <Caption aria-hidden>{getText('pantryItemEditor.unit')}</Caption>
          <SegmentedControl
            label={getText('pantryItemEditor.unit')}
            options={BASES.map((basis) => ({ value: basis, label: getText(`units.${basis}`) }))}
            value={unitField.value}
            onChange={unitField.onChange}
          />
        </Column>
      </FieldRow>
      {unitField.value !== foodBasis && (
        <Caption>
          {getText('pantryItemEditor.otherUnit', { basis: getText(`units.${foodBasis}`) })}
        </Caption>
      )}
      <NumberField
        control={control}
        name="servingsPerPack"
        label={getText('pantryItemEditor.servingsPerPack')}
        hint={servingHint}
      />
      <NumberField
        control={control}
        name="packsInStock"
        label={getText('pantryItemEditor.packsInStock')}
        hint={getText('pantryItemEditor.packsHint', {
          example: formatInputNumber(EXAMPLE_PACK_COUNT),
        })}
      />
    </Card>
  );
}
