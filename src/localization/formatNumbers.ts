import { convertFromKg, type WeightUnit } from '../domain/units';
import { parseDecimal } from '../utils/parseDecimal';
import { DECIMAL_SEPARATOR, LOCALE_TAG } from './locale';
import { getText } from './text';

type Unit = 'g' | 'ml' | 'kcal' | WeightUnit;

// Constructing an Intl formatter is slow on Hermes, so each one is created once.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(minimumFractionDigits: number, maximumFractionDigits: number) {
  const key = `${minimumFractionDigits}:${maximumFractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(LOCALE_TAG, { minimumFractionDigits, maximumFractionDigits });
  numberFormats.set(key, numberFormat);
  return numberFormat;
}

function roundNumber(value: number, fractionDigits: number): number {
  // Adding 0 turns a negative zero into 0.
  return Number(value.toFixed(fractionDigits)) + 0;
}

export function formatNumber(value: number, maxFractionDigits = 0): string {
  return getNumberFormat(0, maxFractionDigits).format(roundNumber(value, maxFractionDigits));
}

/** Keeps trailing zeros, so figures in a column line up. */
export function formatFixed(value: number, fractionDigits: number): string {
  return getNumberFormat(fractionDigits, fractionDigits).format(roundNumber(value, fractionDigits));
}

export function appendUnit(formattedValue: string, unit: Unit): string {
  return getText('units.valueWithUnit', { value: formattedValue, unit: getText(`units.${unit}`) });
}

export function formatKcal(kcal: number): string {
  return appendUnit(formatNumber(kcal), 'kcal');
}

/** Shows a dash for an unknown value. */
export function formatGrams(grams: number | null, maxFractionDigits = 0): string {
  if (grams === null) return getText('nutrients.unknown');
  return appendUnit(formatNumber(grams, maxFractionDigits), 'g');
}

export function formatWeight(kg: number, unit: WeightUnit): string {
  return appendUnit(formatFixed(convertFromKg(kg, unit), 1), unit);
}

/** The text to prefill a number field with: no grouping, and empty for an unknown value. */
export function formatInputNumber(value: number | null | undefined, maxFractionDigits = 2): string {
  if (value === null || value === undefined) return '';
  return String(roundNumber(value, maxFractionDigits)).replace('.', DECIMAL_SEPARATOR);
}

export function parseInputNumber(text: string): number | null {
  return parseDecimal(text, DECIMAL_SEPARATOR);
}
