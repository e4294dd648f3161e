import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../limits';

export const idSchema = z.uuid();
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const localDateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();
export const amountSchema = z.number().positive();
export const nutrientSchema = z.number().nonnegative();

export const BASES = ['g', 'ml'] as const;
export type Basis = (typeof BASES)[number];

/** A stored record represents an unknown value as null; input may also omit the field. */
export function allowUnknown<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}
