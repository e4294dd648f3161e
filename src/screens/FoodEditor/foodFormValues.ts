import type { FoodDraft } from '../../domain/foodDraft';
import {
  convertFromLabel,
  convertToLabel,
  LABEL_NUTRIENTS,
  type LabelFormat,
  type LabelNutrient,
} from '../../domain/nutritionLabel';
import type { Basis } from '../../domain/records/fields';
import { formatInputNumber, parseInputNumber } from '../../localization/formatNumbers';

export interface FoodFormValues {
  name: string;
  brand: string;
  barcode: string;
  basis: Basis;
  isPerServing: boolean;
  energyUnit: LabelFormat['energyUnit'];
  /** As printed on the label: per serving if `isPerServing`, and energy in `energyUnit`. */
  label: Record<LabelNutrient, string>;
  servingSize: string;
  packSize: string;
  portions: { name: string; amount: string }[];
  favourite: boolean;
}

const STORED_FORMAT: LabelFormat = { referenceAmount: 100, energyUnit: 'kcal' };

function mapNutrients<Value>(
  getValue: (nutrient: LabelNutrient) => Value,
): Record<LabelNutrient, Value> {
  const entries = LABEL_NUTRIENTS.map((nutrient) => [nutrient, getValue(nutrient)]);
  return Object.fromEntries(entries) as Record<LabelNutrient, Value>;
}

/** Returns null while the values are per serving and the serving size is not a positive number. */
export function getLabelFormat(values: FoodFormValues): LabelFormat | null {
  const referenceAmount = values.isPerServing ? parseInputNumber(values.servingSize) : 100;
  if (referenceAmount === null || referenceAmount <= 0) return null;
  return { referenceAmount, energyUnit: values.energyUnit };
}

function formatPrefill(draft: FoodDraft, nutrient: LabelNutrient, format: LabelFormat | null) {
  const valuePer100 = draft[nutrient] ?? null;
  if (valuePer100 === null || format === null) return '';
  return formatInputNumber(convertToLabel(nutrient, valuePer100, format));
}

export function createFormValues(draft: FoodDraft): FoodFormValues {
  return {
    name: draft.name ?? '',
    brand: draft.brand ?? '',
    barcode: draft.barcode ?? '',
    basis: draft.basis ?? 'g',
    isPerServing: false,
    energyUnit: 'kcal',
    label: mapNutrients((nutrient) => formatPrefill(draft, nutrient, STORED_FORMAT)),
    servingSize: formatInputNumber(draft.servingSize),
    packSize: formatInputNumber(draft.packSize),
    portions: (draft.portions ?? []).map(({ name, amount }) => ({
      name,
      amount: formatInputNumber(amount),
    })),
    favourite: draft.favourite ?? false,
  };
}

/**
 * Returns the label's values per 100, with null for blank or invalid text. A field that still shows
 * its prefill returns the draft's unrounded value.
 */
export function readNutrients(
  values: FoodFormValues,
  draft: FoodDraft,
): Record<LabelNutrient, number | null> {
  const format = getLabelFormat(values);
  return mapNutrients((nutrient) => {
    const text = values.label[nutrient];
    const labelValue = parseInputNumber(text);
    if (format === null || labelValue === null) return null;
    if (text === formatPrefill(draft, nutrient, format)) return draft[nutrient] ?? null;
    return convertFromLabel(nutrient, labelValue, format);
  });
}

/** Converts prefilled values to the format of `nextValues`. Typed values stay as they were typed. */
export function convertPrefilledLabel(
  values: FoodFormValues,
  nextValues: FoodFormValues,
  draft: FoodDraft,
): FoodFormValues['label'] {
  // The prefill is blanked while the serving size is unknown, and returns with the next change.
  const isBlank = Object.values(values.label).every((text) => text === '');
  return mapNutrients((nutrient) =>
    isBlank || values.label[nutrient] === formatPrefill(draft, nutrient, getLabelFormat(values))
      ? formatPrefill(draft, nutrient, getLabelFormat(nextValues))
      : values.label[nutrient],
  );
}
