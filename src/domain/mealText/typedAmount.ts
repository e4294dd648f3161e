import { createFoodLoggable, type Amount, type AmountUnit } from '../amounts';
import { MAX_QUANTITY } from '../limits';
import type { Food, Portion } from '../records/food';
import { splitIntoStems } from '../words';
import {
  GRAMS_PER_WEIGHT_UNIT,
  isMeasureUnit,
  ML_PER_VOLUME_UNIT,
  parseUnit,
  SIZE_UNITS,
} from './units';

/** The unit of "2x" and "a": a number of items, however large. */
export const COUNT_UNIT = 'count';

export interface TypedAmount {
  quantity: number;
  /** A result of `parseUnit`, a portion's name, `COUNT_UNIT`, or null for a bare number. */
  unit: string | null;
}

/** From here on, a bare number means grams or millilitres: "150 rice". */
const MIN_BARE_BASIS_QUANTITY = 20;
/** Small items are still counted up to here: "30 almonds". */
const MAX_BARE_SMALL_ITEM_COUNT = 40;
const MAX_SMALL_ITEM_GRAMS = 5;
/** "2 rice" can mean cups, but "10 rice" is unclear. */
const MAX_BARE_MEASURE_COUNT = 4;
/** Portions that are scooped from the food, unlike one egg or one slice. */
const BULK_UNITS = ['handful', 'bowl', 'serving'];

/** "large" gives "large", and "cup grated" gives "cup". */
function getServingUnit({ servingName }: AmountUnit): string | null {
  if (servingName === null) return 'serving';
  return parseUnit(servingName) ?? parseUnit(servingName.split(/[\s,]/)[0] ?? '');
}

function isMeasureServing(serving: AmountUnit): boolean {
  return isMeasureUnit(getServingUnit(serving) ?? '');
}

/** Returns the usual portion if it is one item, otherwise a portion named after the food. */
function findItemServing(food: Food, servings: AmountUnit[]): AmountUnit | undefined {
  const [usualServing] = servings;
  if (!usualServing?.servingName) return usualServing;
  const isBulk = BULK_UNITS.includes(getServingUnit(usualServing) ?? '');
  if (!isBulk && !isMeasureServing(usualServing)) return usualServing;

  const nameStems = splitIntoStems(food.name);
  return (
    servings.find(({ servingName }) =>
      nameStems.includes(splitIntoStems(servingName ?? '').join()),
    ) ?? servings.find((serving) => SIZE_UNITS.includes(getServingUnit(serving) ?? ''))
  );
}

function resolveCount(food: Food, servings: AmountUnit[], quantity: number): Amount | null {
  const serving = findItemServing(food, servings) ?? servings[0];
  if (!serving || getServingUnit(serving)?.endsWith('oz')) return null;
  if (isMeasureServing(serving) && quantity > MAX_BARE_MEASURE_COUNT) return null;
  return { ...serving, quantity };
}

function isBareCount(food: Food, servings: AmountUnit[], quantity: number): boolean {
  const itemGrams = findItemServing(food, servings)?.servingSize ?? Infinity;
  const isSmallItem = itemGrams <= MAX_SMALL_ITEM_GRAMS;
  return isSmallItem ? quantity <= MAX_BARE_SMALL_ITEM_COUNT : quantity < MIN_BARE_BASIS_QUANTITY;
}

/** Returns how many of the food's basis units one `unit` is, or null if that is unknown. */
function calculateUnitSize(food: Food, servings: AmountUnit[], unit: string): number | null {
  // Ounces of a drink are fluid ounces. Otherwise a gram of a drink counts as a millilitre.
  const unitMl = ML_PER_VOLUME_UNIT.get(food.basis === 'ml' && unit === 'oz' ? 'fl oz' : unit);
  if (!unitMl) return GRAMS_PER_WEIGHT_UNIT.get(unit) ?? null;
  if (food.basis === 'ml') return unitMl;

  for (const serving of servings) {
    const servingMl = ML_PER_VOLUME_UNIT.get(getServingUnit(serving) ?? '');
    if (servingMl && serving.servingSize) return (unitMl * serving.servingSize) / servingMl;
  }
  return null;
}

function convertAmount(food: Food, { quantity, unit }: TypedAmount): Amount | null {
  const [basisUnit, ...servings] = createFoodLoggable(food).units;
  if (unit === null && !isBareCount(food, servings, quantity)) return { ...basisUnit, quantity };
  if (unit === null || unit === COUNT_UNIT) return resolveCount(food, servings, quantity);

  const isOunce = unit.endsWith('oz');
  const serving =
    servings.find(({ servingName }) => servingName === unit) ??
    servings.find((candidate) => getServingUnit(candidate) === unit);
  if (serving && !isOunce) return { ...serving, quantity };
  if (unit === 'serving') return servings[0] ? { ...servings[0], quantity } : null;
  if (unit === 'piece') {
    const itemServing = findItemServing(food, servings);
    return itemServing ? { ...itemServing, quantity } : null;
  }

  const unitSize = calculateUnitSize(food, servings, unit);
  if (unitSize === null) return null;
  return { ...basisUnit, quantity: Number((quantity * unitSize).toFixed(2)) };
}

/** Returns null if `food` has no such unit, or if the quantity is 0 or over `MAX_QUANTITY`. */
export function resolveTypedAmount(food: Food, typedAmount: TypedAmount): Amount | null {
  const amount = convertAmount(food, typedAmount);
  return amount && amount.quantity > 0 && amount.quantity <= MAX_QUANTITY ? amount : null;
}

/** Makes a count refer to the portion that `query` names: "3 cucumber slices" is not 3 cucumbers. */
export function applyPortionInQuery(food: Food, query: string, amount: TypedAmount): TypedAmount {
  const isCount =
    amount.unit === COUNT_UNIT ||
    (amount.unit === null && amount.quantity < MIN_BARE_BASIS_QUANTITY);
  if (!isCount) return amount;

  const isNamedIn = (text: string, { name }: Portion) => {
    const textStems = splitIntoStems(text);
    return splitIntoStems(name).every((stem) => textStems.includes(stem));
  };
  const portion = food.portions.find(
    (candidate) => isNamedIn(query, candidate) && !isNamedIn(food.name, candidate),
  );
  return portion ? { ...amount, unit: portion.name } : amount;
}
