import { useWatch } from 'react-hook-form';

import { Card } from '../../components/base/Card';
import { FieldRow } from '../../components/form/FieldRow';
import { FormField, NumberField } from '../../components/form/FormField';
import { getText } from '../../localization/text';
import type { FoodForm } from './useFoodForm';

export function DetailsCard({ form: { control } }: { form: FoodForm }) {
  const basis = useWatch({ control, name: 'basis' });
  const placeholder = getText('foodEditor.optional');
  return (
    <Card>
      <FieldRow>
        <FormField
          control={control}
          name="brand"
          label={getText('foodEditor.brand')}
          placeholder={placeholder}
          autoCapitalize="words"
        />
        <NumberField
          control={control}
          name="packSize"
          label={getText('foodEditor.packSize')}
          placeholder={placeholder}
          suffix={getText(`units.${basis}`)}
        />
      </FieldRow>
    </Card>
  );
}
