import { convertFromKg, type WeightUnit } from '../domain/units';
import { appendUnit, formatFixed, formatNumber, formatWeight } from './formatNumbers';
import { getText } from './text';

/** "+0.25" or "−0.25", without a sign if the value rounds to 0. */
export function formatSignedNumber(value: number, maxFractionDigits = 0): string {
  const magnitude = formatNumber(Math.abs(value), maxFractionDigits);
  if (magnitude === formatNumber(0)) return magnitude;
  return `${value < 0 ? '−' : '+'}${magnitude}`;
}

export function formatWeightChange(changeKg: number, unit: WeightUnit): string {
  return appendUnit(formatSignedNumber(convertFromKg(changeKg, unit), 2), unit);
}

/** "to lose 0.4 kg a week". `goalKgPerWeek` is negative for a loss. */
export function formatGoalPurpose(goalKgPerWeek: number, unit: WeightUnit): string {
  if (goalKgPerWeek === 0) return getText('coach.purpose.maintain');
  const weight = formatWeight(Math.abs(goalKgPerWeek), unit);
  return getText(goalKgPerWeek < 0 ? 'coach.purpose.lose' : 'coach.purpose.gain', { weight });
}

/** A weight in `unit`, without the unit's name. */
export function formatWeightValue(kg: number, unit: WeightUnit): string {
  return formatFixed(convertFromKg(kg, unit), 1);
}
