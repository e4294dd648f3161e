import { isMeasureUnit, ML_PER_VOLUME_UNIT } from '../../src/domain/mealText/units';
import type { Portion } from '../../src/domain/records/food';
import type { Measure, UsdaFood } from './readSources';

const BEVERAGE_GROUP = '1400';
const DRINK_NAME = new RegExp(
  '^(?:milk|buttermilk|kefir|eggnog|infant formula|lemonade|limeade)\\b' +
    '|soymilk|^[^,]*\\b(?:juice|nectar|smoothie|drink)\\b|^nuts, coconut (?:water|milk)|^babyfood, juice',
  'i',
);
const UNDILUTED =
  /\b(?:powder|dry|dried|mix|concentrate|condensed|undiluted|instant|bars?|dessert(?=, frozen)|syrup$)\b/i;
const DILUTED =
  /(?<!not )\b(?:prepared|reconstituted|diluted|from concentrate|ready-to-(?:drink|feed))\b|(?:includes|not) from conc/i;
/** From milkshakes to liqueurs. A measure outside it is of the dry mix, or mistyped. */
const DENSITY_RANGE = { min: 0.65, max: 1.3 };

/** A measure that describes a purchase or a laboratory sample, not something to eat. */
const UNUSABLE_MEASURE =
  /^(?:lb|unit|recipe|cubic|quart|grams?|g|ml|milliliters?|raw|inch|bird|roast)\b|yield from 1 lb|amount to make|with refuse(?!, weighing)/i;
const MAX_PORTION_GRAMS = 1000;
const LATE_PORTION_NAMES = ['oz', 'fl oz', 'can', 'package', 'box', 'pizza', 'pie', 'chicken'];
const PORTION_NAME_REPLACEMENTS: [RegExp, string][] = [
  [/\(.*|,.*|\s(?:or|with|without|from|excluding|yields?|\d).*/, ''],
  [/^tablespoons?\b/, 'tbsp'],
  [/^teaspoons?\b/, 'tsp'],
  [/^(?:nlea serving|portion|order|entree|individual)\b.*/, 'serving'],
  [/^(?:each|item|regular|junior|thick|bscuit|figaroo|fudge|\w+ cooked)s?\b.*/, 'piece'],
  [
    /^(cup|tbsp|tsp|oz|fl oz|serving|package|piece|slice|container|can|jar|bar|envelope)s?\b.*/,
    '$1',
  ],
  [/^pattie$/, 'patty'],
  [/(patt|pastr|berr|cherr|fr|cand)ies$/, '$1y'],
  [/(lea|hal)ves$/, '$1f'],
  [/(ch|sh|to)es$/, '$1'],
  [/(?<![su])s$/, ''],
];

function parseMeasureName({ text }: Measure): string {
  return PORTION_NAME_REPLACEMENTS.reduce(
    (name, [pattern, replacement]) => name.replace(pattern, replacement).trim(),
    text.toLowerCase(),
  );
}

function isDrink({ group, description }: UsdaFood): boolean {
  const isLiquid = !UNDILUTED.test(description) || DILUTED.test(description);
  return isLiquid && (group === BEVERAGE_GROUP || DRINK_NAME.test(description));
}

/** Returns a drink's density in g/ml from its volume measures, and null for any other food. */
export function calculateDrinkDensity(food: UsdaFood): number | null {
  if (!isDrink(food)) return null;
  const densities = food.measures.flatMap((measure) => {
    const unitMl = ML_PER_VOLUME_UNIT.get(parseMeasureName(measure));
    const fluidOunces = /([\d.]+) fl oz/.exec(measure.text)?.[1];
    const statedMl = Number(fluidOunces) * (ML_PER_VOLUME_UNIT.get('fl oz') ?? 0);
    return measure.grams / (unitMl ? measure.count * unitMl : statedMl);
  });
  // A drink without a usable measure is taken to be as dense as water.
  return densities.find((value) => value >= DENSITY_RANGE.min && value <= DENSITY_RANGE.max) ?? 1;
}

function convertMeasure(measure: Measure, density: number | null): Portion[] {
  const name = parseMeasureName(measure);
  const isUsable = /^[a-z][a-z -]+$/.test(name) && !UNUSABLE_MEASURE.test(measure.text);
  if (!isUsable || measure.grams / measure.count > MAX_PORTION_GRAMS) return [];

  // "3 oz" is not a usable unit, so a measure of several ounces is one serving.
  const isOunceServing = name.endsWith('oz') && measure.count > 1;
  const grams = isOunceServing ? measure.grams : measure.grams / measure.count;
  const amount = grams / (density ?? 1);
  return [
    {
      name: isOunceServing ? 'serving' : name,
      amount: Number(amount.toFixed(amount < 30 ? 1 : 0)),
    },
  ];
}

/** An ounce or a whole package is a poor default amount, so these follow the other portions. */
function getSortRank({ name }: Portion): number {
  return LATE_PORTION_NAMES.indexOf(name);
}

/** Lists `usualPortions`, then the table's measures; a food with usual portions needs only units. */
export function listPortions(
  food: UsdaFood,
  density: number | null,
  usualPortions: Portion[],
): Portion[] {
  const tablePortions = [
    ...food.measures.flatMap((measure) => convertMeasure(measure, density)),
    ...(density ? [{ name: 'cup', amount: 237 }] : []),
  ]
    .filter(({ name }) => usualPortions.length === 0 || isMeasureUnit(name))
    .sort((first, second) => getSortRank(first) - getSortRank(second));
  return [...usualPortions, ...tablePortions].filter(
    ({ name, amount }, index, portions) =>
      amount > 0 && portions.findIndex((other) => other.name === name) === index,
  );
}
