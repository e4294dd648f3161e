import type { Amount, AmountUnit } from '../domain/amounts';
import type { Food } from '../domain/records/food';
import { appendUnit, formatKcal, formatNumber } from './formatNumbers';
import { getText } from './text';

export function formatServings(servingCount: number, maxFractionDigits = 1): string {
  const count = Number(servingCount.toFixed(maxFractionDigits));
  return getText('units.servingCount', { count, quantity: formatNumber(count, maxFractionDigits) });
}

/** "150 g", "2 servings", "1 medium" or "2 × slice". */
export function formatAmount({ quantity, unit, servingName }: Amount): string {
  if (unit !== 'serving') return appendUnit(formatNumber(quantity, 1), unit);
  if (!servingName) return formatServings(quantity, 2);
  const values = { count: quantity, quantity: formatNumber(quantity, 2), name: servingName };
  return getText('units.portionCount', values);
}

/** "g", "serving" or the portion's name. */
export function formatUnitName({ unit, servingName }: AmountUnit): string {
  return servingName ?? getText(`units.${unit}`);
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
