import type { Amount, AmountUnit } from '../domain/amounts';
import type { Food } from '../domain/records/food';
import { appendUnit, formatInputNumber, formatKcal, formatNumber } from './formatNumbers';
import { pluralizePortion } from './pluralizePortion';
import { getText } from './text';

const MAX_FRACTION_DIGITS = 6;

/** Raises `fractionDigits` so that a small `quantity` does not round to 0. */
function getFractionDigits(quantity: number, fractionDigits: number): number {
  const firstDigitPosition = Math.ceil(-Math.log10(quantity));
  return Math.max(fractionDigits, Math.min(firstDigitPosition, MAX_FRACTION_DIGITS));
}

export function formatInputQuantity(quantity: number): string {
  return formatInputNumber(quantity, getFractionDigits(quantity, 2));
}

export function formatServings(servingCount: number, maxFractionDigits = 1): string {
  const count = Number(servingCount.toFixed(maxFractionDigits));
  return getText('units.servingCount', { count, quantity: formatNumber(count, maxFractionDigits) });
}

/** "150 g", "2 servings", "2 large", "2 slices", or "2 × 1/2 pack" for an unknown plural. */
export function formatAmount({ quantity, unit, servingName }: Amount): string {
  if (unit !== 'serving')
    return appendUnit(formatNumber(quantity, getFractionDigits(quantity, 1)), unit);
  const fractionDigits = getFractionDigits(quantity, 2);
  if (!servingName) return formatServings(quantity, fractionDigits);
  const value = formatNumber(quantity, fractionDigits);
  const pluralName = pluralizePortion(servingName);
  return pluralName
    ? getText('units.valueWithUnit', { value, unit: quantity > 1 ? pluralName : servingName })
    : getText('units.portionCount', { count: quantity, quantity: value, name: servingName });
}

/** "g", "serving" or the portion's name. */
export function formatUnitName({ unit, servingName }: AmountUnit): string {
  return servingName ?? getText(`units.${unit}`);
}

/** The name of the amount's unit, in the plural for more than one serving or portion. */
export function formatCountedUnitName(amount: Amount): string {
  const name = formatUnitName(amount);
  const isPlural = amount.unit === 'serving' && amount.quantity > 1;
  return (isPlural && pluralizePortion(name)) || name;
}

/** "g", "serving (170 g)" or "medium (118 g)". */
export function formatUnitWithSize(amountUnit: AmountUnit): string {
  const { servingSize, basis } = amountUnit;
  const name = formatUnitName(amountUnit);
  if (servingSize === null || basis === null) return name;
  return `${name} (${appendUnit(formatNumber(servingSize, servingSize < 10 ? 1 : 0), basis)})`;
}

export function formatKcalPer100({ kcal100, basis }: Pick<Food, 'kcal100' | 'basis'>): string {
  return getText('nutrients.per100', {
    kcal: formatKcal(kcal100),
    unit: getText(`units.${basis}`),
  });
}

/** Joins the parts of a caption with a middle dot and skips the empty ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
