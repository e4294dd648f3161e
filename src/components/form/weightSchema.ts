import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../../domain/limits';
import { convertFromKg, convertToKg, type WeightUnit } from '../../domain/units';
import { formatInputNumber } from '../../localization/formatNumbers';
import { createNumberSchema } from './fieldSchemas';

/** Parses a weight typed in `unit` to kg, after rounding it to one decimal of that unit. */
export function createWeightSchema(unit: WeightUnit) {
  // The limits are rounded inwards, so every accepted value is within the limits in kg.
  const min = Math.ceil(convertFromKg(MIN_WEIGHT_KG, unit) * 10) / 10;
  const max = Math.floor(convertFromKg(MAX_WEIGHT_KG, unit) * 10) / 10;
  return createNumberSchema({ min, max }).transform((weight) =>
    convertToKg(Math.round(weight * 10) / 10, unit),
  );
}

export function formatInputWeight(kg: number | null | undefined, unit: WeightUnit): string {
  return formatInputNumber(kg && convertFromKg(kg, unit), 1);
}
