import { weightKgSchema } from '../../domain/records/weighIn';
import { convertToKg, type WeightUnit } from '../../domain/units';
import { parseDecimal } from '../../utils/parseDecimal';
import { parseUnit } from './columns';
import { parseSecondOfDay, type DateCell } from './dateCells';
import type { DecimalSeparator, ImportQuestion, ParsedWeighIn, SkippedRow } from './importTypes';
import { isWeightMetric, splitNumberCell } from './numberCells';
import type { Row, Table } from './readTable';
import { createOrigin, createSkippedRow } from './rowCells';

/** Libra states the unit above the header, as "#Units: kg". */
const PREAMBLE_UNIT = /\bunits?:\s*(\w+)/i;

export interface TimedWeighIn extends ParsedWeighIn {
  secondOfDay: number | null;
}

interface WeightFormat {
  decimalSeparator: DecimalSeparator;
  /** The unit of the rows that state none. */
  defaultUnit: string | undefined;
}

export function getFileWeightUnit({ columns, preamble }: Table): string | undefined {
  return columns.weight?.unit ?? PREAMBLE_UNIT.exec(preamble)?.[1];
}

function parseWeightUnit(text: string): WeightUnit | null {
  const unit = parseUnit(text.replace(/\.$/, ''));
  return unit === 'kg' || unit === 'lb' ? unit : null;
}

/** Returns null when the row has no weight or a weight of zero. */
export function readWeighIn(
  row: Row,
  { date, secondOfDay }: DateCell,
  format: WeightFormat,
): TimedWeighIn | SkippedRow | ImportQuestion | null {
  const { cells } = row;
  if (cells.metric && !isWeightMetric(cells.metric)) return createSkippedRow(row, 'otherMetric');
  const cell = cells.metric ? cells.quantity : cells.weight;
  if (cell === undefined) return null;

  const { numberText, suffix } = splitNumberCell(cell);
  const weight = parseDecimal(numberText, format.decimalSeparator);
  if (weight === null) return createSkippedRow(row, 'invalidNumber', cell);
  if (weight === 0) return null;

  // Beside a food's name, the unit column belongs to the food's amount.
  const unitText = suffix || ((cells.name ? undefined : cells.unit) ?? format.defaultUnit);
  if (!unitText) return { status: 'ambiguous', option: 'weightUnit', example: cell };
  const unit = parseWeightUnit(unitText);
  if (!unit) return createSkippedRow(row, 'unknownWeightUnit', `${numberText} ${unitText}`);

  const kg = convertToKg(weight, unit);
  if (!weightKgSchema.safeParse(kg).success) {
    return createSkippedRow(row, 'weightOutOfRange', `${numberText} ${unit}`);
  }
  return {
    origin: createOrigin(row, `${numberText} ${unit}`),
    date,
    kg,
    secondOfDay: parseSecondOfDay(cells.time ?? '') ?? secondOfDay,
  };
}
