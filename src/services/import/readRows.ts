import { createDateParser } from './dateCells';
import type {
  DateOrder,
  DecimalSeparator,
  ImportOptions,
  ImportQuestion,
  ParsedEntry,
  SkippedRow,
  SkipReason,
} from './importTypes';
import { readEntry } from './readEntry';
import type { Row, Table } from './readTable';
import { getFileWeightUnit, readWeighIn, type TimedWeighIn } from './readWeighIn';
import { createSkippedRow, isTrueCell } from './rowCells';
import { ROWS_PER_SLICE, type Sliced } from './slicing';

interface FileFormat extends Pick<ImportOptions, 'weightUnit'> {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
}

interface RowValues {
  status: 'read';
  entries: ParsedEntry[];
  weighIns: TimedWeighIn[];
  skippedRows: SkippedRow[];
}

/** Returns a function that reports a row whose cells may not line up with the header. */
function createShapeCheck({ headers, rows }: Table): (row: Row) => SkipReason | null {
  // Some programs end every data row with a delimiter, but not the header.
  const minCellCount = rows.reduce((min, row) => Math.min(min, row.cellCount), Infinity);
  const maxCellCount = Math.max(headers.length, minCellCount);
  const completeRowCount = rows.filter((row) => row.cellCount >= headers.length).length;

  return (row) => {
    if (row.filledCellCount > headers.length || row.cellCount > maxCellCount) return 'extraCells';
    const isOnlyShortRow = row.cellCount < headers.length && completeRowCount === rows.length - 1;
    return isOnlyShortRow && completeRowCount > 0 && row === rows.at(-1) ? 'truncated' : null;
  };
}

function findExclusionReason({ cells }: Row): SkipReason | null {
  if (isTrueCell(cells.deleted)) return 'deleted';
  if (cells.meal?.toLowerCase() === 'exercise') return 'exercise';
  return cells.date === undefined ? 'noDate' : null;
}

/** Every row of `table` contributes to at least one of the returned lists. */
export function* readRows(table: Table, format: FileFormat): Sliced<RowValues | ImportQuestion> {
  const { decimalSeparator } = format;
  const entryFormat = { decimalSeparator, energyUnit: table.columns.kcal?.unit ?? null };
  const weightFormat = {
    decimalSeparator,
    defaultUnit: getFileWeightUnit(table) ?? format.weightUnit,
  };
  const parseDateCell = createDateParser(format.dateOrder);
  const checkShape = createShapeCheck(table);
  const skippedRows = table.otherTableRows.map((row) => createSkippedRow(row, 'otherTable'));
  const values: RowValues = { status: 'read', entries: [], weighIns: [], skippedRows };

  for (const [index, row] of table.rows.entries()) {
    if (index > 0 && index % ROWS_PER_SLICE === 0) yield;
    const reason = checkShape(row) ?? findExclusionReason(row);
    const dateCell = reason ? null : parseDateCell(row.cells.date ?? '');
    if (!dateCell) {
      values.skippedRows.push(createSkippedRow(row, reason ?? 'invalidDate'));
      continue;
    }

    const entry = table.columns.kcal ? readEntry(row, dateCell.date, entryFormat) : null;
    if (entry && 'reason' in entry) values.skippedRows.push(entry);
    else if (entry) values.entries.push(entry);

    const weighIn = readWeighIn(row, dateCell, weightFormat);
    if (weighIn && 'option' in weighIn) return weighIn;
    if (weighIn && 'reason' in weighIn) values.skippedRows.push(weighIn);
    else if (weighIn) values.weighIns.push(weighIn);

    if (!entry && !weighIn) values.skippedRows.push(createSkippedRow(row, 'noValues'));
  }
  return values;
}
