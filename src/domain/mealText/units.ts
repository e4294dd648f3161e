import { getStem } from '../words';

export const GRAMS_PER_WEIGHT_UNIT = new Map([
  ['g', 1],
  ['kg', 1000],
  ['oz', 28.35],
  ['lb', 453.59],
]);

/** US measures, which the built-in foods use. A pint differs by country, so it is a portion. */
export const ML_PER_VOLUME_UNIT = new Map([
  ['ml', 1],
  ['cl', 10],
  ['dl', 100],
  ['l', 1000],
  ['fl oz', 29.57],
  ['cup', 236.59],
  ['tbsp', 14.79],
  ['tsp', 4.93],
]);

export const SIZE_UNITS = ['small', 'medium', 'large', 'extra large'];

/** Each unit with its other names. Plurals need no entry. */
const UNIT_ALIASES: Record<string, string[]> = {
  g: ['gr', 'gm', 'gram', 'gramme'],
  kg: ['kgs', 'kilo', 'kilogram'],
  oz: ['ounce'],
  lb: ['lbs', 'pound'],
  ml: ['mls', 'millilitre', 'milliliter'],
  l: ['ltr', 'litre', 'liter'],
  'fl oz': ['floz', 'fluid ounce'],
  tbsp: ['tbs', 'tablespoon'],
  tsp: ['teaspoon'],
  slice: ['rasher'],
  serving: ['portion'],
  piece: ['pc', 'pcs'],
  can: ['tin'],
  pack: ['packet', 'package'],
  pot: ['tub'],
};

const PORTION_UNITS = (
  'bag bar bottle bowl clove fillet glass handful mug pinch pint scoop shot splash square ' +
  'stalk can pack piece pot serving slice'
).split(' ');

function getUnitKey(text: string): string {
  return text.toLowerCase().replaceAll('.', '').split(' ').map(getStem).join(' ');
}

const UNITS_BY_KEY = new Map(
  [
    ...GRAMS_PER_WEIGHT_UNIT.keys(),
    ...ML_PER_VOLUME_UNIT.keys(),
    ...SIZE_UNITS,
    ...PORTION_UNITS,
  ].flatMap((unit) =>
    [unit, ...(UNIT_ALIASES[unit] ?? [])].map((name) => [getUnitKey(name), unit] as const),
  ),
);

/** Returns the canonical name of the unit that `text` names: "Tablespoons" gives "tbsp". */
export function parseUnit(text: string): string | null {
  return UNITS_BY_KEY.get(getUnitKey(text)) ?? null;
}

/** A measure is a fixed weight or volume. The size of any other unit depends on the food. */
export function isMeasureUnit(unit: string): boolean {
  return GRAMS_PER_WEIGHT_UNIT.has(unit) || ML_PER_VOLUME_UNIT.has(unit);
}
