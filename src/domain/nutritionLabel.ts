import { MAX_GRAMS_PER_100 } from './foodValidation';
import { MAX_KCAL_PER_100 } from './limits';
import { KJ_PER_KCAL } from './nutrition';

/** In the order of a printed label. */
export const LABEL_NUTRIENTS = [
  'kcal100',
  'fat100',
  'carbs100',
  'protein100',
  'sugar100',
  'fibre100',
] as const;

export type LabelNutrient = (typeof LABEL_NUTRIENTS)[number];

/** How a label states its values. */
export interface LabelFormat {
  /** The grams or millilitres that the values refer to: 100, or the serving size. Positive. */
  referenceAmount: number;
  energyUnit: 'kcal' | 'kj';
}

function getLabelFactor(nutrient: LabelNutrient, format: LabelFormat): number {
  const unitFactor = nutrient === 'kcal100' && format.energyUnit === 'kj' ? KJ_PER_KCAL : 1;
  return (format.referenceAmount / 100) * unitFactor;
}

export function convertToLabel(
  nutrient: LabelNutrient,
  valuePer100: number,
  format: LabelFormat,
): number {
  return valuePer100 * getLabelFactor(nutrient, format);
}

/** Removes floating-point error, which would push a value at its limit over it. */
function roundToTwelveDigits(value: number): number {
  return Number(value.toPrecision(12));
}

export function convertFromLabel(
  nutrient: LabelNutrient,
  labelValue: number,
  format: LabelFormat,
): number {
  return roundToTwelveDigits(labelValue / getLabelFactor(nutrient, format));
}

export function getMaxLabelValue(nutrient: LabelNutrient, format: LabelFormat): number {
  const maxPer100 = nutrient === 'kcal100' ? MAX_KCAL_PER_100 : MAX_GRAMS_PER_100;
  return roundToTwelveDigits(convertToLabel(nutrient, maxPer100, format));
}
