import { useWatch } from 'react-hook-form';

import { Notice } from '../../components/feedback/Notice';
import { MacroLine } from '../../components/nutrition/MacroLine';
import type { FoodDraft } from '../../domain/foodDraft';
import {
  calculateMacroKcalPer100,
  hasEnergyMismatch,
  hasImpossibleComposition,
  sumMacroGrams,
} from '../../domain/foodValidation';
import { MAX_KCAL_PER_100 } from '../../domain/limits';
import { convertToLabel } from '../../domain/nutritionLabel';
import { formatKcalPer100 } from '../../localization/formatAmounts';
import { formatGrams, formatKcal } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { getLabelFormat, readNutrients, type FoodFormValues } from './foodFormValues';
import type { FoodForm } from './useFoodForm';

interface LabelCheckProps {
  form: FoodForm;
  draft: FoodDraft;
}

/** Returns null until all three macros are numbers. */
function useTypedLabel({ form, draft }: LabelCheckProps) {
  // Every field has a default value, so the watched values are complete.
  const values = useWatch({ control: form.control }) as FoodFormValues;
  const format = getLabelFormat(values);
  const { kcal100, protein100, carbs100, fat100 } = readNutrients(values, draft);
  if (!format || protein100 === null || carbs100 === null || fat100 === null) return null;
  return { values, format, kcal100, macros: { protein100, carbs100, fat100 } };
}

/** The reason that saving is blocked. It belongs to no single field. */
export function CompositionError(props: LabelCheckProps) {
  const label = useTypedLabel(props);
  if (!label || !hasImpossibleComposition(label.macros)) return null;
  const message = getText('foodEditor.errors.composition', {
    total: formatGrams(sumMacroGrams(label.macros), 2),
    unit: getText(`units.${label.values.basis}`),
  });
  return <Notice tone="error" message={message} />;
}

/** Shows what a converted label is stored as, and warns when its energy and macros disagree. */
export function LabelSummary(props: LabelCheckProps) {
  const label = useTypedLabel(props);
  if (!label || label.kcal100 === null || hasImpossibleComposition(label.macros)) return null;

  const { values, format, kcal100, macros } = label;
  const macroKcal = convertToLabel('kcal100', calculateMacroKcalPer100(macros), {
    ...format,
    energyUnit: 'kcal',
  });
  return (
    <>
      {(values.isPerServing || values.energyUnit === 'kj') && (
        <MacroLine
          prefix={formatKcalPer100({ kcal100, basis: values.basis })}
          grams={{ protein: macros.protein100, carbs: macros.carbs100, fat: macros.fat100 }}
        />
      )}
      {kcal100 <= MAX_KCAL_PER_100 && hasEnergyMismatch({ ...macros, kcal100 }) && (
        <Notice
          tone="warning"
          message={getText('foodEditor.energyMismatch', { energy: formatKcal(macroKcal) })}
        />
      )}
    </>
  );
}
