import { CSV_HEADERS } from '../export/csvFormat';
import { parseHeader } from './columns';
import type { ImportSource } from './importTypes';

/** The first signature whose header names are all present wins. The source is only a label. */
const SIGNATURES: readonly (readonly [ImportSource, readonly string[]])[] = [
  ['libra', ['weight trend']],
  ['loseIt', ['name', 'quantity', 'units', 'calories']],
  ['loseIt', ['weight', 'deleted']],
  ['cronometer', ['day', 'food name', 'amount']],
  ['cronometer', ['day', 'metric', 'amount']],
  ['cronometer', ['date', 'energy', 'carbs']],
  ['macroFactor', ['trend weight']],
  ['macroFactor', ['expenditure']],
  ['macroFactor', ['target calories']],
  ['withings', ['weight', 'fat mass']],
  ['myFitnessPal', ['meal', 'calories', 'carbohydrates']],
];

export function detectSource(headers: readonly string[]): ImportSource {
  const names = headers.map((header) => parseHeader(header).name);
  const isOwnExport = Object.values(CSV_HEADERS).some(
    (ownHeaders) => ownHeaders.join() === headers.join(),
  );
  if (isOwnExport) return 'trendplate';

  const signature = SIGNATURES.find(([, required]) =>
    required.every((name) => names.includes(name)),
  );
  return signature?.[0] ?? 'spreadsheet';
}
