import { z } from 'zod';

import { createWeightSchema, formatInputWeight } from '../../components/form/weightSchema';
import {
  createBodySchema,
  formatInputHeight,
  HEIGHT_SCHEMAS,
  type BodyValues,
  type HeightText,
} from '../../components/profile/bodySchema';
import { getWeightUnit, type UnitSystem, type WeightUnit } from '../../domain/units';

type WeightText = Record<WeightUnit, string>;
type Measurements = { height: HeightText; weight: WeightText };

type BodyStepValues = BodyValues & Measurements;

const weightTextSchema = z.object({ kg: z.string(), lb: z.string() });

/** Parses `WeightText` to kg. */
const WEIGHT_SCHEMAS: Record<UnitSystem, z.ZodType<number, WeightText>> = {
  metric: weightTextSchema.extend({ kg: createWeightSchema('kg') }).transform(({ kg }) => kg),
  imperial: weightTextSchema.extend({ lb: createWeightSchema('lb') }).transform(({ lb }) => lb),
};

export function formatWeightText(kg: number | undefined): WeightText {
  return { kg: formatInputWeight(kg, 'kg'), lb: formatInputWeight(kg, 'lb') };
}

export const EMPTY_BODY_STEP_VALUES: BodyStepValues = {
  sex: null,
  birthYear: '',
  height: formatInputHeight(undefined),
  weight: formatWeightText(undefined),
};

export function createBodyStepSchema(unitSystem: UnitSystem, currentYear: number) {
  return createBodySchema(unitSystem, currentYear).extend({ weight: WEIGHT_SCHEMAS[unitSystem] });
}

/** Fills both unit systems' text from the text of `unitSystem`. Invalid text gives blank text. */
function deriveMeasurements(
  { height, weight }: Measurements,
  unitSystem: UnitSystem,
): Measurements {
  return {
    height: formatInputHeight(HEIGHT_SCHEMAS[unitSystem].safeParse(height).data),
    weight: formatWeightText(WEIGHT_SCHEMAS[unitSystem].safeParse(weight).data),
  };
}

/**
 * Converts the text typed in `source` to `destination`. Text that `source` was itself converted
 * from is kept, so switching there and back adds no rounding error.
 */
export function convertMeasurements(
  measurements: Measurements,
  source: UnitSystem,
  destination: UnitSystem,
): Measurements {
  const { height, weight } = measurements;
  const converted = deriveMeasurements(measurements, source);
  const reverted = deriveMeasurements(measurements, destination);
  const heightFields = source === 'metric' ? (['cm'] as const) : (['feet', 'inches'] as const);
  const weightUnit = getWeightUnit(source);
  const isHeightEdited = heightFields.some((field) => reverted.height[field] !== height[field]);
  const isWeightEdited = reverted.weight[weightUnit] !== weight[weightUnit];
  return {
    height: isHeightEdited ? converted.height : height,
    weight: isWeightEdited ? converted.weight : weight,
  };
}
