import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../../domain/limits';
import { formatNumber, parseInputNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';

export interface NumberRules {
  /** Inclusive; defaults to 0. */
  min?: number;
  max: number;
  /** Rejects 0. */
  isPositive?: boolean;
  isInteger?: boolean;
}

function findNumberError(value: number | null, rules: NumberRules): string | null {
  const { min = 0, max, isPositive, isInteger } = rules;
  if (value === null) return getText('validation.numberInvalid');
  if (isInteger && !Number.isInteger(value)) return getText('validation.wholeNumber');
  if (isPositive && value <= 0) return getText('validation.numberPositive');
  if (value < min) return getText('validation.numberTooSmall', { min: formatNumber(min, 1) });
  if (value > max) return getText('validation.numberTooLarge', { max: formatNumber(max, 1) });
  return null;
}

/** Parses typed text to a number, or to null when the field is blank. */
export function createOptionalNumberSchema(rules: NumberRules) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parseInputNumber(text);
    const message = findNumberError(value, rules);
    if (message) context.addIssue({ code: 'custom', message });
    return value;
  });
}

export function createNumberSchema(rules: NumberRules) {
  return createOptionalNumberSchema(rules).pipe(z.number(getText('validation.numberRequired')));
}

function createTrimmedTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, getText('validation.textTooLong', { max: formatNumber(maxLength) }));
}

export function createTextSchema(maxLength = MAX_NAME_LENGTH) {
  return createTrimmedTextSchema(maxLength).min(1, getText('validation.textRequired'));
}

/** Parses blank text to null. */
export function createOptionalTextSchema(maxLength = MAX_NAME_LENGTH) {
  return createTrimmedTextSchema(maxLength).transform((text) => text || null);
}
