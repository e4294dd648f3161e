import Papa from 'papaparse';

import { mapColumns, parseUnit, type Columns, type Field } from './columns';
import type { ImportFailure } from './importTypes';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 100_000;
const MISSING_VALUE = /^(#?n\/?a|null|nan|none|[-–—]+)$/i;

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
}

/** Returns every row near the top that has a date column, under each delimiter. */
function listHeaderCandidates(text: string): Header[] {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  return DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return data.flatMap((cells, index) => {
      const headers = cells.map((cell) => cell.trim());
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

/** Keeps only the mapped cells of each row, so memory does not grow with the number of columns. */
export function readTable(fileText: string): Table | ImportFailure {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if ('status' in header) return header;

  const mappedColumns = Object.entries(header.columns);
  const rows: Row[] = [];
  let rowNumber = 0;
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
        const cell = data[index]?.trim();
        const isMissing = !cell || (field !== 'name' && MISSING_VALUE.test(cell));
        if (!isMissing) cells[field as Field] = cell;
      }
      rows.push({ rowNumber, cells, cellCount: data.length, filledCellCount });
    },
  });

  if (failure) return failure;
  if (!rows[0]) return { status: 'failed', problem: 'noRows' };
  applyUnitRow(header.columns, rows[0]);
  return { status: 'read', ...header, rows };
}
