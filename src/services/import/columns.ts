interface ColumnRule {
  /** Normalised header names, best first. */
  names: readonly string[];
  /** The units that the header may state, best first. It may always state none. */
  units?: readonly Unit[];
}

export type Unit = 'kcal' | 'kj' | 'g' | 'ml' | 'kg' | 'lb';

const UNIT_SPELLINGS: Record<Unit, readonly string[]> = {
  kcal: ['kcal', 'kcals', 'cal', 'cals', 'calories'],
  kj: ['kj', 'kilojoules'],
  g: ['g', 'gram', 'grams'],
  ml: ['ml', 'milliliter', 'milliliters', 'millilitre', 'millilitres'],
  kg: ['kg', 'kgs', 'kilos', 'kilograms'],
  lb: ['lb', 'lbs', 'pounds'],
};

const UNITS_BY_SPELLING = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    spellings.map((spelling) => [spelling, unit as Unit]),
  ),
);

/** Names match whole headers, so "Trend Weight", "Net Carbs" and "Target Calories" match nothing. */
const COLUMN_RULES = {
  date: { names: ['date', 'date time', 'datetime', 'timestamp', 'day'] },
  time: { names: ['time'] },
  meal: { names: ['meal', 'group', 'type'] },
  name: { names: ['food name', 'food', 'food item', 'name', 'item', 'item name', 'dish'] },
  quantity: { names: ['quantity', 'amount'] },
  unit: { names: ['unit', 'units'] },
  servingName: { names: ['serving name'] },
  servingSize: { names: ['serving size'] },
  kcal: {
    names: [
      'calories',
      'energy',
      'kcal',
      'cals',
      'calories eaten',
      'calories consumed',
      'calorie intake',
      'intake',
    ],
    units: ['kcal', 'kj'],
  },
  protein: { names: ['protein', 'proteins'], units: ['g'] },
  carbs: { names: ['carbs', 'carbohydrates', 'carbohydrate'], units: ['g'] },
  fat: { names: ['fat', 'total fat', 'fats'], units: ['g'] },
  fibre: { names: ['fibre', 'fiber'], units: ['g'] },
  sugar: { names: ['sugar', 'sugars'], units: ['g'] },
  weight: {
    names: ['weight', 'body weight', 'bodyweight', 'scale weight', 'morning weight'],
    units: ['kg', 'lb'],
  },
  metric: { names: ['metric'] },
  deleted: { names: ['deleted'] },
  status: { names: ['status'] },
  isEstimate: { names: ['estimate'] },
} as const satisfies Record<string, ColumnRule>;

export type Field = keyof typeof COLUMN_RULES;

interface Column {
  index: number;
  unit: Unit | null;
}

export type Columns = Partial<Record<Field, Column>>;

export function parseUnit(text: string): Unit | null {
  return UNITS_BY_SPELLING.get(text.trim().toLowerCase()) ?? null;
}

/** "Weight (lbs)", "weight_lb" and "Weight in pounds" all give the name "weight" and the unit lb. */
export function parseHeader(header: string): { name: string; unit: Unit | null } {
  const words = header
    .replace(/\([dmy\s./-]+\)/i, '')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .match(/[a-z0-9%]+/g);
  if (!words) return { name: '', unit: null };

  const lastWord = words.length > 1 ? (words.at(-1) ?? '') : '';
  const unit = lastWord === 'calories' ? null : parseUnit(lastWord);
  const name = (unit ? words.slice(0, -1) : words).join(' ').replace(/ in$/, '');
  return { name, unit };
}

export function mapColumns(headers: readonly string[]): Columns {
  const parsedHeaders = headers.map(parseHeader);
  const columns: Columns = {};
  for (const [field, rule] of Object.entries<ColumnRule>(COLUMN_RULES)) {
    const [column] = rule.names.flatMap((name) =>
      [...(rule.units ?? []), null].flatMap((unit) => {
        const index = parsedHeaders.findIndex((item) => item.name === name && item.unit === unit);
        return index === -1 ? [] : [{ index, unit }];
      }),
    );
    if (column) columns[field as Field] = column;
  }
  // Beside a food's name and energy, a weight without a unit is the food's, not the user's.
  if (columns.name && columns.kcal && columns.weight?.unit === null) delete columns.weight;
  return columns;
}
