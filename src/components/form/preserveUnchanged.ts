import { formatInputNumber } from '../../localization/formatNumbers';

/** A prefill is rounded for display, so a field that still shows it keeps the unrounded `original`. */
export function preserveUnchanged<Parsed extends number | null>(
  parsed: Parsed,
  original: number | null | undefined,
): Parsed | number {
  const isUnchanged = formatInputNumber(parsed) === formatInputNumber(original);
  return isUnchanged ? (original ?? parsed) : parsed;
}
