import { MAX_GRAMS_PER_100 } from '../../src/domain/foodValidation';
import { MAX_KCAL_PER_100 } from '../../src/domain/limits';
import { splitIntoWords } from '../../src/domain/words';
import {
  encodeRow,
  type GenericFood,
  type GenericFoodIndex,
  type GenericFoodTable,
} from '../../src/services/foodSearch/genericFoodRow';
import { PRIORS } from '../../src/services/foodSearch/priors';
import { addEntry, createSearchIndex } from '../../src/services/foodSearch/searchIndex';
import { calculateStemWeights } from '../../src/services/foodSearch/stemWeights';
import { findCategory } from './categories';
import { hasBrand, normalizeName } from './normalizeName';
import { calculateDrinkDensity, listPortions } from './portions';
import { readEverydayFoods, readUsdaFoods, type EverydayFood, type UsdaFood } from './readSources';

/** Baby foods, and Alaska Native and American Indian foods. */
const SPECIALIST_GROUPS = ['0300', '3500'];
const SPECIALIST_FORM = /powder|dehydrated|imitation|industrial|commodity|dry mix|unprepared/i;
const PREPARATION_WORDS =
  /\b(?:raw|fresh|plain|regular|whole|cooked|boiled|baked|roasted|canned|dry|frozen|fish)\b/gi;

interface SourceFood {
  usdaFood: UsdaFood;
  everydayFood?: EverydayFood;
}

function convertFood({ usdaFood, everydayFood }: SourceFood): GenericFood {
  const density = calculateDrinkDensity(usdaFood);
  const convertValue = (per100Grams: number) => Number((per100Grams * (density ?? 1)).toFixed(2));
  return {
    tableNumber: usdaFood.tableNumber,
    name: everydayFood?.name ?? normalizeName(usdaFood.description),
    category: findCategory(usdaFood),
    basis: density ? 'ml' : 'g',
    kcal100: Math.min(MAX_KCAL_PER_100, Number(convertValue(usdaFood.kcal).toFixed(1))),
    protein100: convertValue(usdaFood.protein),
    carbs100: convertValue(usdaFood.carbs),
    // Two oils add up to slightly more than 100 g, which the Food Editor would refuse to save.
    fat100: convertValue(
      Math.min(usdaFood.fat, MAX_GRAMS_PER_100 - usdaFood.protein - usdaFood.carbs),
    ),
    fibre100: usdaFood.fibre === null ? null : convertValue(usdaFood.fibre),
    sugar100: usdaFood.sugar === null ? null : convertValue(usdaFood.sugar),
    portions: listPortions(usdaFood, density, everydayFood?.portions ?? []),
  };
}

function calculatePrior({ usdaFood, everydayFood }: SourceFood, name: string): number {
  const tierPrior = everydayFood && PRIORS.everydayTiers[everydayFood.tier - 1];
  if (tierPrior) return tierPrior;

  const { group, description } = usdaFood;
  const penalty =
    splitIntoWords(name).length +
    (hasBrand(description) ? 20 : 0) +
    (SPECIALIST_GROUPS.includes(group) ? 35 : 0) +
    (SPECIALIST_FORM.test(description) ? 15 : 0);
  return Math.max(1, PRIORS.maxOrdinary - penalty);
}

/** Returns the stem weights of the food's name and of each synonym. */
function listEntries({ usdaFood, everydayFood }: SourceFood, food: GenericFood) {
  const { description } = usdaFood;
  if (!everydayFood) return [calculateStemWeights(food.name, { context: description })];

  const context = [
    food.name,
    ...(description.match(PREPARATION_WORDS) ?? []),
    ...everydayFood.portions.map(({ name }) => name),
  ].join(' ');
  return [food.name, ...everydayFood.synonyms].map((name) =>
    calculateStemWeights(name, { context }),
  );
}

/** Everyday foods come first and keep their order, because earlier rows win ties. */
function readSourceFoods(): SourceFood[] {
  const usdaFoods = new Map(readUsdaFoods().map((food) => [food.tableNumber, food]));
  const everydaySources = readEverydayFoods().map((everydayFood) => {
    const { tableNumber, name } = everydayFood;
    const usdaFood = usdaFoods.get(tableNumber);
    if (!usdaFood) throw new Error(`Table number ${tableNumber} of "${name}" is unknown or reused`);
    usdaFoods.delete(tableNumber);
    return { usdaFood, everydayFood };
  });
  return [...everydaySources, ...[...usdaFoods.values()].map((usdaFood) => ({ usdaFood }))];
}

export function buildTables(): { table: GenericFoodTable; index: GenericFoodIndex } {
  const index = { ...createSearchIndex(), everydayEntryCount: 0 };
  const foods = readSourceFoods().map((source, rowIndex) => {
    const food = convertFood(source);
    index.priors.push(calculatePrior(source, food.name));
    listEntries(source, food).forEach((stemWeights) => addEntry(index, rowIndex, stemWeights));
    if (source.everydayFood) index.everydayEntryCount = index.itemIndexes.length;
    return food;
  });
  const categories = [...new Set(foods.map(({ category }) => category))];
  return { table: { categories, rows: foods.map((food) => encodeRow(food, categories)) }, index };
}
