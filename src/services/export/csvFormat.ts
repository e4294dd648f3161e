import Papa from 'papaparse';

const MACRO_HEADERS = ['Calories (kcal)', 'Protein (g)', 'Carbs (g)', 'Fat (g)'];

export const CSV_HEADERS = {
  diary: [
    'Date',
    'Meal',
    'Food',
    'Quantity',
    'Unit',
    'Serving name',
    'Serving size',
    ...MACRO_HEADERS,
    'Fibre (g)',
    'Sugar (g)',
    'Status',
    'Estimate',
  ],
  dailyTotals: ['Date', ...MACRO_HEADERS],
  weighInsKg: ['Date', 'Weight (kg)', 'Trend (kg)'],
  weighInsLb: ['Date', 'Weight (lb)', 'Trend (lb)'],
};

/** Text that a spreadsheet would run as a formula. Leading quotes make the escaping reversible. */
const FORMULA = /^'*[=+\-@\t\r]/;

/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

export type CsvCell = string | number | null;

/** Two decimals at most, so that no number can be mistaken for a group of thousands. */
export function formatCsvNumber(value: number, decimalSeparator: string): string {
  return String(Number(value.toFixed(2))).replace('.', decimalSeparator === ',' ? ',' : '.');
}

/** A spreadsheet in a locale with a decimal comma expects semicolons between cells. */
export function formatCsv(headers: string[], rows: CsvCell[][], decimalSeparator: string): string {
  const formatCell = (cell: CsvCell) =>
    typeof cell === 'number' ? formatCsvNumber(cell, decimalSeparator) : cell;
  const text = Papa.unparse([headers, ...rows.map((row) => row.map(formatCell))], {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    escapeFormulae: FORMULA,
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** Removes the quote that `formatCsv` puts before a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
