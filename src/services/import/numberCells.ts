import { MAX_WEIGHT_KG } from '../../domain/limits';
import { KJ_PER_KCAL } from '../../domain/nutrition';
import { convertFromKg } from '../../domain/units';
import { parseDecimal } from '../../utils/parseDecimal';
import type { DecimalSeparator, ImportQuestion } from './importTypes';
import type { Table } from './readTable';
import { ROWS_PER_SLICE, type Sliced } from './slicing';

export const MAX_ROW_KCAL = 20_000;
export const MAX_ROW_NUTRIENT_GRAMS = 2000;
export const GRAM_FIELDS = ['protein', 'carbs', 'fat', 'fibre', 'sugar'] as const;

const NUMBER_AND_SUFFIX = /^([-+−]?[\d.,]+(?:[\s'’]\d{3}[\d.,]*)*)\s*(.*)$/;
/** The rest of an exponent, a fraction or a range, as in "1e2", "1 1/2", "1½" and "2-3". */
const NUMBER_CONTINUATION = /^(e[-+]?\d|[\d/¼-¾⅐-⅞-])/i;

/** Splits "4.00 medium" into "4.00" and "medium". Both are empty without a leading number. */
export function splitNumberCell(cell: string): { numberText: string; suffix: string } {
  const [, numberText = '', suffix = ''] = NUMBER_AND_SUFFIX.exec(cell) ?? [];
  return NUMBER_CONTINUATION.test(suffix) ? { numberText: '', suffix: '' } : { numberText, suffix };
}

function listMaxValues({ columns }: Table) {
  const maxWeight = convertFromKg(MAX_WEIGHT_KG, 'lb');
  return [
    ['kcal', MAX_ROW_KCAL * (columns.kcal?.unit === 'kj' ? KJ_PER_KCAL : 1)] as const,
    [columns.metric ? 'quantity' : 'weight', maxWeight] as const,
    ...GRAM_FIELDS.map((field) => [field, MAX_ROW_NUTRIENT_GRAMS] as const),
  ];
}

interface SeparatorEvidence {
  /** The decimal separators of the cells that have only one plausible reading. */
  separators: Set<DecimalSeparator>;
  /** True when one of those cells has three or more decimals. */
  hasLongFraction: boolean;
  /** The first cell such as "1,320", which is plausible both as 1320 and as 1.32. */
  ambiguousCell: string | null;
}

function* collectEvidence(table: Table): Sliced<SeparatorEvidence> {
  const evidence: SeparatorEvidence = {
    separators: new Set(),
    hasLongFraction: false,
    ambiguousCell: null,
  };
  const maxValues = listMaxValues(table);
  for (const [index, { cells }] of table.rows.entries()) {
    if (index > 0 && index % ROWS_PER_SLICE === 0) yield;
    const isOtherMetric = cells.metric !== undefined && !isWeightMetric(cells.metric);
    if (isOtherMetric) continue;
    for (const [field, maxValue] of maxValues) {
      const { numberText } = splitNumberCell(cells[field] ?? '');
      const [, mark, fraction = ''] = /([.,])(\d+)$/.exec(numberText) ?? [];
      if (mark !== '.' && mark !== ',') continue;
      if (fraction.length < 3 && evidence.separators.has(mark)) continue;
      const asFraction = parseDecimal(numberText, mark);
      if (asFraction === null) continue;
      const asThousands = parseDecimal(numberText, mark === '.' ? ',' : '.');
      if (asThousands !== null && asThousands !== asFraction && asThousands <= maxValue) {
        evidence.ambiguousCell ??= numberText;
      } else {
        evidence.separators.add(mark);
        evidence.hasLongFraction ||= fraction.length >= 3;
      }
    }
  }
  return evidence;
}

/** Cronometer appends the device to the metric, as in "Weight (Garmin)". */
export function isWeightMetric(metric: string): boolean {
  return /^weight\s*(\(.*\))?$/i.test(metric);
}

/** Decides the separator for the whole file from its cells, or from `answer` if they allow both. */
export function* resolveDecimalSeparator(
  table: Table,
  answer: DecimalSeparator | undefined,
): Sliced<DecimalSeparator | ImportQuestion> {
  const { separators, hasLongFraction, ambiguousCell } = yield* collectEvidence(table);
  const [separator] = separators;
  if (!ambiguousCell) return separator ?? '.';

  if (separator && separators.size === 1) {
    // "2.150" among cells with at most two decimals may still mean 2150.
    if (!ambiguousCell.includes(separator) || hasLongFraction) return separator;
  }
  // Software that writes decimal commas does not separate its cells with commas.
  if (!separator && table.delimiter === ',' && ambiguousCell.includes(',')) return '.';
  return answer ?? { status: 'ambiguous', option: 'decimalSeparator', example: ambiguousCell };
}
