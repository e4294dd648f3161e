import { z } from 'zod';

import { SEXES } from '../../domain/records/profile';
import { convertFromCm, convertToCm, type UnitSystem } from '../../domain/units';
import { formatInputNumber, parseInputNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { createNumberSchema, createOptionalNumberSchema } from '../form/fieldSchemas';

const MIN_AGE = 13;
const MAX_AGE = 120;

/** The metric range contains the imperial one, so a saved height is valid in cm. */
const HEIGHT_RULES = {
  cm: { min: 90, max: 275 },
  feet: { min: 3, max: 8, isInteger: true },
  inches: { max: 11, isInteger: true },
};

/** Holds the text of both unit systems. Only the active system's text is validated. */
export type HeightText = { cm: string; feet: string; inches: string };

const heightTextSchema = z.object({ cm: z.string(), feet: z.string(), inches: z.string() });

/** Parses `HeightText` to cm. */
export const HEIGHT_SCHEMAS: Record<UnitSystem, z.ZodType<number, HeightText>> = {
  metric: heightTextSchema
    .extend({ cm: createNumberSchema(HEIGHT_RULES.cm) })
    .transform(({ cm }) => cm),
  imperial: heightTextSchema
    .extend({
      feet: createNumberSchema(HEIGHT_RULES.feet),
      inches: createOptionalNumberSchema(HEIGHT_RULES.inches),
    })
    .transform(({ feet, inches }) => convertToCm(feet, inches ?? 0)),
};

export function formatInputHeight(heightCm: number | undefined): HeightText {
  if (heightCm === undefined) return { cm: '', feet: '', inches: '' };
  const { feet, inches } = convertFromCm(heightCm);
  return { cm: formatInputNumber(heightCm, 1), feet: String(feet), inches: String(inches) };
}

function createBirthYearSchema(currentYear: number) {
  const min = currentYear - MAX_AGE;
  const max = currentYear - MIN_AGE;
  const message = getText('profile.errors.birthYear', { min, max });
  return z
    .string()
    .transform(parseInputNumber)
    .pipe(z.int(message).min(min, message).max(max, message));
}

/** The fields of `BodyFields`. */
export function createBodySchema(unitSystem: UnitSystem, currentYear: number) {
  return z.object({
    sex: z
      .enum(SEXES)
      .nullable()
      .pipe(z.enum(SEXES, getText('profile.errors.choice'))),
    birthYear: createBirthYearSchema(currentYear),
    height: HEIGHT_SCHEMAS[unitSystem],
  });
}

export type BodyValues = z.input<ReturnType<typeof createBodySchema>>;
