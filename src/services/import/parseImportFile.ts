import { yieldToEventLoop } from '../../utils/forEachSlice';
import { resolveDateOrder } from './dateCells';
import { detectProblemByContent } from './detectFileProblem';
import { detectSource } from './detectSource';
import type { ImportOptions, ParseResult } from './importTypes';
import { resolveDecimalSeparator } from './numberCells';
import { readRows } from './readRows';
import { readTable, type Table } from './readTable';
import { removeLaterWeighIns, removeTotals } from './removeDoubleCounts';
import type { Sliced } from './slicing';

function listIgnoredColumns({ headers, columns }: Table): string[] {
  const mappedIndexes = new Set(Object.values(columns).map(({ index }) => index));
  return headers.filter((header, index) => header !== '' && !mappedIndexes.has(index));
}

function* parseSlices(text: string, options: ImportOptions): Sliced<ParseResult> {
  const problem = detectProblemByContent(text);
  if (problem) return { status: 'failed', problem };
  const table = readTable(text);
  if (table.status === 'failed') return table;

  const dateCells = new Set(table.rows.flatMap(({ cells }) => cells.date ?? []));
  const dateOrder = resolveDateOrder(dateCells, options.dateOrder);
  if (typeof dateOrder !== 'string') return dateOrder;
  const decimalSeparator = yield* resolveDecimalSeparator(table, options.decimalSeparator);
  if (typeof decimalSeparator !== 'string') return decimalSeparator;

  const values = yield* readRows(table, {
    dateOrder,
    decimalSeparator,
    weightUnit: options.weightUnit,
  });
  if (values.status === 'ambiguous') return values;
  const entries = removeTotals(values.entries);
  const weighIns = removeLaterWeighIns(values.weighIns);
  return {
    status: 'parsed',
    source: detectSource(table.headers),
    entries: entries.items,
    weighIns: weighIns.items,
    skippedRows: [...values.skippedRows, ...entries.skippedRows, ...weighIns.skippedRows],
    ignoredColumns: listIgnoredColumns(table),
    hasDamagedNames: entries.items.some(({ name }) => name?.includes('\uFFFD')),
  };
}

/**
 * Reads a CSV file of diary entries, daily totals or weigh-ins. When the result is `ambiguous`,
 * call it again with the user's answer added to `options`.
 */
export function parseImportFile(text: string, options: ImportOptions = {}): ParseResult {
  const slices = parseSlices(text, options);
  let slice = slices.next();
  while (!slice.done) slice = slices.next();
  return slice.value;
}

/** `parseImportFile` for the UI: it yields to the event loop between slices of rows. */
export async function parseImportFileAsync(
  text: string,
  options: ImportOptions,
): Promise<ParseResult> {
  const slices = parseSlices(text, options);
  let slice = slices.next();
  while (!slice.done) {
    await yieldToEventLoop();
    slice = slices.next();
  }
  return slice.value;
}
