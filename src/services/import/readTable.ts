import Papa from 'papaparse';

import { mapColumns, parseUnit, type Columns, type Field } from './columns';
import type { ImportFailure } from './importTypes';
import { isDayTotalLabel } from './totalLabels';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 100_000;
const MISSING_VALUE = /^(#?n\/?a|null|nan|none|[-–—]+)$/i;
const FULL_WIDTH_ASCII = /[\uFF01-\uFF5E]+/g;

export interface Row {
  rowNumber: number;
  /** Trimmed. Blank cells are absent, and so are markers such as "n/a" except in a name. */
  cells: Partial<Record<Field, string>>;
  cellCount: number;
  /** The number of cells up to the last one that is not blank. */
  filledCellCount: number;
}

interface Header {
  delimiter: string;
  headerRowNumber: number;
  headers: string[];
  columns: Columns;
  /** The text of the rows above the header. */
  preamble: string;
}

export interface Table extends Header {
  status: 'read';
  /** Blank rows are omitted. */
  rows: Row[];
  /** The rows from a later header with other columns, until this table's header recurs. */
  otherTableRows: Row[];
}

/** NFKC applies to full-width forms only, because it would turn the amount "1½" into "11⁄2". */
function normalizeCell(cell: string): string {
  return cell.replace(FULL_WIDTH_ASCII, (text) => text.normalize('NFKC')).trim();
}

/** Returns every row near the top that has a date column, under each delimiter. */
function listHeaderCandidates(text: string): Header[] {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  return DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return data.flatMap((cells, index) => {
      const headers = cells.map(normalizeCell);
      const columns = mapColumns(headers);
      if (!columns.date) return [];
      const preamble = data.slice(0, index).flat().join(' ');
      return [{ delimiter, headerRowNumber: index + 1, headers, columns, preamble }];
    });
  });
}

function findHeader(text: string): Header | ImportFailure {
  const candidates = listHeaderCandidates(text);
  const header = candidates.find(
    ({ columns }) => columns.kcal ?? columns.weight ?? (columns.metric && columns.quantity),
  );
  if (header) return header;
  if (candidates.length === 0) return { status: 'failed', problem: 'noHeader' };
  const isFoodList = candidates.some(({ columns }) => columns.name && columns.quantity);
  return { status: 'failed', problem: isFoodList ? 'noEnergyColumn' : 'noValueColumn' };
}

/** Some spreadsheets state the units, such as "(kJ)", in a row of their own under the header. */
function applyUnitRow(columns: Columns, { cells }: Row): void {
  for (const field of ['kcal', 'weight'] as const) {
    const column = columns[field];
    if (column) column.unit ??= parseUnit(cells[field]?.replace(/[()[\]]/g, '') ?? '');
  }
}

/** Returns the columns that `data` names if it is a header row, and otherwise null. */
function parseLaterHeader(data: string[], dateCell: string | undefined): Columns | null {
  if (/\d/.test(dateCell ?? '')) return null;
  const columns = mapColumns(data.map(normalizeCell));
  return columns.date ? columns : null;
}

/** Keeps only the mapped cells of each row, so memory does not grow with the number of columns. */
export function readTable(fileText: string): Table | ImportFailure {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if ('status' in header) return header;

  const mappedColumns = Object.entries(header.columns);
  const rows: Row[] = [];
  const otherTableRows: Row[] = [];
  let rowNumber = 0;
  let isInOtherTable = false;
  let failure: ImportFailure | undefined;

  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (errors.length > 0) {
        // An unbalanced quote would merge the rows after it into one cell.
        failure = { status: 'failed', problem: 'unclosedQuote', rowNumber };
        parser.abort();
        return;
      }
      const filledCellCount = data.findLastIndex((cell) => cell.trim() !== '') + 1;
      if (rowNumber <= header.headerRowNumber || filledCellCount === 0) return;

      const cells: Row['cells'] = {};
      for (const [field, { index }] of mappedColumns) {
        const cell = normalizeCell(data[index] ?? '');
        const isMissing = !cell || (field !== 'name' && MISSING_VALUE.test(cell));
        if (!isMissing) cells[field as Field] = cell;
      }
      // An unnamed row's "Total" can be in a column that is not read, such as Description.
      if (!cells.name && !cells.meal && data.some((cell) => isDayTotalLabel(normalizeCell(cell)))) {
        cells.meal = 'Total';
      }
      const laterColumns = rows.length > 0 && parseLaterHeader(data, cells.date);
      if (laterColumns)
        isInOtherTable = JSON.stringify(laterColumns) !== JSON.stringify(header.columns);
      const row = { rowNumber, cells, cellCount: data.length, filledCellCount };
      (isInOtherTable ? otherTableRows : rows).push(row);
    },
  });

  if (failure) return failure;
  if (!rows[0]) return { status: 'failed', problem: 'noRows' };
  applyUnitRow(header.columns, rows[0]);
  return { status: 'read', ...header, rows, otherTableRows };
}
