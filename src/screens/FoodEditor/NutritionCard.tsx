import type { ComponentProps } from 'react';
import { useWatch } from 'react-hook-form';

import { Card } from '../../components/base/Card';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { Column } from '../../components/base/Stack';
import { Caption } from '../../components/base/Text';
import { FieldRow } from '../../components/form/FieldRow';
import { NumberField } from '../../components/form/FormField';
import type { FoodDraft } from '../../domain/foodDraft';
import { LABEL_NUTRIENTS, type LabelNutrient } from '../../domain/nutritionLabel';
import { BASES } from '../../domain/records/fields';
import { getText } from '../../localization/text';
import { convertPrefilledLabel, type FoodFormValues } from './foodFormValues';
import { LabelSummary } from './LabelChecks';
import type { FoodForm } from './useFoodForm';

interface NutritionCardProps {
  form: FoodForm;
  draft: FoodDraft;
  hasOptionalFields: boolean;
}

function UnitControl<Value>(props: ComponentProps<typeof SegmentedControl<Value>>) {
  return (
    <Column gap="xs">
      <Caption aria-hidden>{props.label}</Caption>
      <SegmentedControl {...props} />
    </Column>
  );
}

export function NutritionCard({ form, draft, hasOptionalFields }: NutritionCardProps) {
  const { control } = form;
  const [basis, isPerServing, energyUnit] = useWatch({
    control,
    name: ['basis', 'isPerServing', 'energyUnit'],
  });
  const basisUnit = getText(`units.${basis}`);
  const energyUnits = { kcal: getText('units.kcal'), kj: getText('foodEditor.kj') };
  const optional = getText('foodEditor.optional');

  function changeFormat(change: Partial<Pick<FoodFormValues, 'isPerServing' | 'energyUnit'>>) {
    const values = form.getValues();
    const nextValues = { ...values, ...change };
    form.setValue('label', convertPrefilledLabel(values, nextValues, draft));
    form.setValue('isPerServing', nextValues.isPerServing);
    form.setValue('energyUnit', nextValues.energyUnit);
    form.clearErrors(['label', 'servingSize']);
  }

  function renderField(nutrient: LabelNutrient, label: string, placeholder?: string) {
    const nextNutrient = LABEL_NUTRIENTS[LABEL_NUTRIENTS.indexOf(nutrient) + 1];
    return (
      <NumberField
        control={control}
        name={`label.${nutrient}`}
        label={label}
        placeholder={placeholder}
        suffix={nutrient === 'kcal100' ? energyUnits[energyUnit] : getText('units.g')}
        returnKeyType={nextNutrient ? 'next' : 'done'}
        onSubmitEditing={() => nextNutrient && form.setFocus(`label.${nextNutrient}`)}
      />
    );
  }

  return (
    <Card>
      <SegmentedControl
        label={getText('foodEditor.valuesPer')}
        options={[
          { value: false, label: getText('foodEditor.per100', { unit: basisUnit }) },
          { value: true, label: getText('foodEditor.perServing') },
        ]}
        value={isPerServing}
        onChange={(value) => changeFormat({ isPerServing: value })}
      />
      <FieldRow>
        <NumberField
          control={control}
          name="servingSize"
          label={getText('foodEditor.servingSize')}
          placeholder={isPerServing ? undefined : optional}
          suffix={basisUnit}
        />
        <UnitControl
          label={getText('foodEditor.basis')}
          options={BASES.map((value) => ({ value, label: getText(`units.${value}`) }))}
          value={basis}
          onChange={(value) => form.setValue('basis', value, { shouldDirty: true })}
        />
      </FieldRow>
      <FieldRow>
        {renderField(
          'kcal100',
          getText(energyUnit === 'kcal' ? 'nutrients.kcal' : 'foodEditor.energy'),
        )}
        <UnitControl
          label={getText('foodEditor.energyUnit')}
          options={(['kcal', 'kj'] as const).map((value) => ({ value, label: energyUnits[value] }))}
          value={energyUnit}
          onChange={(value) => changeFormat({ energyUnit: value })}
        />
      </FieldRow>
      <FieldRow>
        {renderField('fat100', getText('nutrients.fat'))}
        {renderField('carbs100', getText('nutrients.carbs'))}
        {renderField('protein100', getText('nutrients.protein'))}
      </FieldRow>
      <LabelSummary form={form} draft={draft} />
      {hasOptionalFields && (
        <FieldRow>
          {renderField('sugar100', getText('nutrients.sugar'), optional)}
          {renderField('fibre100', getText('nutrients.fibre'), optional)}
        </FieldRow>
      )}
    </Card>
  );
}
