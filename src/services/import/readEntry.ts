import type { Amount } from '../../domain/amounts';
import type { LocalDate } from '../../domain/dates';
import { MAX_NAME_LENGTH, MAX_PORTION_NAME_LENGTH, MAX_QUANTITY } from '../../domain/limits';
import { KJ_PER_KCAL, type Nutrients } from '../../domain/nutrition';
import { ENTRY_STATUSES, type Meal } from '../../domain/records/diaryEntry';
import { parseDecimal } from '../../utils/parseDecimal';
import { unescapeFormula } from '../export/csvFormat';
import { parseUnit, type Unit } from './columns';
import type { DecimalSeparator, ParsedEntry, SkippedRow } from './importTypes';
import { GRAM_FIELDS, MAX_ROW_KCAL, MAX_ROW_NUTRIENT_GRAMS, splitNumberCell } from './numberCells';
import type { Row } from './readTable';
import { createOrigin, createSkippedRow, isTrueCell } from './rowCells';

const MEAL_PATTERNS: readonly (readonly [RegExp, Meal])[] = [
  [/snack/i, 'snacks'],
  [/breakfast/i, 'breakfast'],
  [/lunch|brunch/i, 'lunch'],
  [/dinner|supper/i, 'dinner'],
];

const ONE_SERVING: Amount = {
  quantity: 1,
  unit: 'serving',
  basis: null,
  servingName: null,
  servingSize: null,
};

interface EntryFormat {
  decimalSeparator: DecimalSeparator;
  energyUnit: Unit | null;
}

function readText(cell: string | undefined, maxLength: number): string | null {
  if (!cell) return null;
  // Cutting between the halves of a surrogate pair would leave an invalid string.
  return unescapeFormula(cell)
    .replace(/[\s\0]+/g, ' ')
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '');
}

function readNutrients(row: Row, format: EntryFormat): Nutrients | SkippedRow {
  const nutrients: Nutrients = {
    kcal: 0,
    protein: null,
    carbs: null,
    fat: null,
    fibre: null,
    sugar: null,
  };
  for (const field of ['kcal', ...GRAM_FIELDS] as const) {
    const cell = row.cells[field];
    if (cell === undefined) continue;
    const { numberText, suffix } = splitNumberCell(cell);
    const number = parseDecimal(numberText, format.decimalSeparator);
    const columnUnit = field === 'kcal' ? (format.energyUnit ?? 'kcal') : 'g';
    const unit = suffix ? parseUnit(suffix) : columnUnit;
    const isValidUnit = field === 'kcal' ? unit === 'kcal' || unit === 'kj' : unit === 'g';
    if (number === null || !isValidUnit) return createSkippedRow(row, 'invalidNumber', cell);

    const value = unit === 'kj' ? number / KJ_PER_KCAL : number;
    const maxValue = field === 'kcal' ? MAX_ROW_KCAL : MAX_ROW_NUTRIENT_GRAMS;
    if (value < 0 || value > maxValue) return createSkippedRow(row, 'nutrientOutOfRange', cell);
    nutrients[field] = Math.abs(value);
  }
  return nutrients;
}

/** Nutrients are row totals, so an amount that cannot be read becomes one serving of the row. */
function readAmount({ cells }: Row, decimalSeparator: DecimalSeparator): Amount {
  const { numberText, suffix } = splitNumberCell(cells.quantity ?? '');
  const quantity = parseDecimal(numberText, decimalSeparator);
  if (quantity === null || quantity <= 0 || quantity > MAX_QUANTITY) {
    return { ...ONE_SERVING, servingName: readText(cells.quantity, MAX_PORTION_NAME_LENGTH) };
  }

  const unitText = cells.unit ?? suffix;
  const unit = parseUnit(unitText);
  if (unit === 'g' || unit === 'ml') return { ...ONE_SERVING, quantity, unit, basis: unit };

  const nameCell = cells.servingName ?? (/^servings?$/i.test(unitText) ? undefined : unitText);
  const serving = {
    ...ONE_SERVING,
    quantity,
    servingName: readText(nameCell, MAX_PORTION_NAME_LENGTH),
  };
  const size = splitNumberCell(cells.servingSize ?? '');
  const servingSize = parseDecimal(size.numberText, decimalSeparator) ?? 0;
  const basis = parseUnit(size.suffix);
  return servingSize > 0 && (basis === 'g' || basis === 'ml')
    ? { ...serving, servingSize, basis }
    : serving;
}

/** Returns null when the row has no food data. */
export function readEntry(
  row: Row,
  date: LocalDate,
  format: EntryFormat,
): ParsedEntry | SkippedRow | null {
  const { cells } = row;
  const nutrients = readNutrients(row, format);
  if ('reason' in nutrients) return nutrients;

  const name = readText(cells.name, MAX_NAME_LENGTH);
  // A named food can have 0 kcal. A meal or a day of 0 kcal was not logged.
  const hasEnergy = cells.kcal !== undefined && (nutrients.kcal > 0 || name !== null);
  if (!hasEnergy) {
    const hasFoodData = name !== null || GRAM_FIELDS.some((field) => nutrients[field]);
    return hasFoodData ? createSkippedRow(row, 'noEnergy') : null;
  }

  return {
    origin: createOrigin(row, cells.kcal),
    date,
    name,
    mealName: readText(cells.meal, MAX_PORTION_NAME_LENGTH),
    meal: MEAL_PATTERNS.find(([pattern]) => pattern.test(cells.meal ?? ''))?.[1] ?? 'snacks',
    status: ENTRY_STATUSES.find((status) => status === cells.status?.toLowerCase()) ?? null,
    isEstimate: isTrueCell(cells.isEstimate),
    ...nutrients,
    ...readAmount(row, format.decimalSeparator),
  };
}
