/** Limits `fraction` to the range 0 to 1. NaN, as from 0 / 0, becomes 0. */
export function clampFraction(fraction: number): number {
  return Number.isNaN(fraction) ? 0 : Math.min(1, Math.max(0, fraction));
}
