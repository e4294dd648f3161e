import { createFoodLoggable } from '../../src/domain/amounts';
import { shiftDate, type LocalDate } from '../../src/domain/dates';
import type { Food } from '../../src/domain/records/food';
import type { WeighIn } from '../../src/domain/records/weighIn';
import { FOODS, PANTRY_ITEMS, RECIPES } from './sampleFoods';
import { generateDayItems, TODAY_ITEMS } from './sampleMeals';
import {
  createEntries,
  createTargetSet,
  createWeighIn,
  createFood,
  SAMPLE_PROFILE,
  type LoggedItem,
  type Sample,
} from './sampleRecords';
import { createRandom, pickItem } from './seededRandom';

// A day index counts back from today, which is 0. Each day depends only on its index, so samples
// of different lengths have the same recent days.
const UNLOGGED_DAY_INDEXES = new Set([9, 17, 38, 39, 61]);
const HALF_LOGGED_DAY_INDEX = 12;
const DIET_DAY_COUNT = 84;
const CURRENT_WEIGHT_KG = 79.4;
const DAILY_LOSS_KG = 0.057;

const FIVE_YEAR_DAY_COUNT = 1826;
const FIVE_YEAR_COUNTS = { entries: 22_000, ownFoods: 2000, weighIns: 1800 };
const FLAVOURS = 'Plain Smoked Spicy Honey Garlic Lemon Herb Salted Sesame Tomato'.split(' ');
const BRANDS = 'Alder Birch Cedar Elm Hazel Larch Maple Oak Rowan Willow'.split(' ');
const PRODUCTS = (
  'crackers hummus soup granola wrap pesto falafel noodles crisps dressing ' +
  'bagel tofu sausage couscous flatbread popcorn salsa muesli dip pretzels'
).split(' ');

function listDayItems(dayIndex: number): LoggedItem[] {
  if (dayIndex === 0) return TODAY_ITEMS;
  if (UNLOGGED_DAY_INDEXES.has(dayIndex)) return [];
  const items = generateDayItems(dayIndex);
  if (dayIndex !== HALF_LOGGED_DAY_INDEX) return items;
  return items.filter(({ meal }) => meal === 'breakfast' || meal === 'lunch');
}

/** A steady loss during the diet, a seasonal cycle before it, and AR(1) water noise. */
function generateWeighIns(today: LocalDate, dayCount: number): WeighIn[] {
  const getRandom = createRandom(1);
  const weighIns: WeighIn[] = [];
  let waterKg = 0;
  for (let dayIndex = 0; dayIndex <= dayCount; dayIndex++) {
    waterKg = 0.5 * waterKg + (getRandom() - 0.5) * 1.1;
    const dietDayCount = Math.min(dayIndex, DIET_DAY_COUNT);
    const seasonalKg = 1.5 * Math.sin((2 * Math.PI * (dayIndex - dietDayCount)) / 365);
    const kg = CURRENT_WEIGHT_KG + dietDayCount * DAILY_LOSS_KG + seasonalKg + waterKg;
    const isSkipped = dayIndex < DIET_DAY_COUNT && dayIndex % 11 === 9;
    if (!isSkipped) weighIns.push(createWeighIn(shiftDate(today, -dayIndex), kg));
  }
  return weighIns;
}

/** Today and the `dayCount` days before it, for a person who is losing weight. */
export function createRealisticSample(
  today: LocalDate,
  dayCount: number,
  listItems = listDayItems,
) {
  return {
    profile: [{ ...SAMPLE_PROFILE, goalWeightKg: 75 }],
    targetSet: [createTargetSet(shiftDate(today, -dayCount))],
    weighIn: generateWeighIns(today, dayCount),
    food: Object.values(FOODS),
    recipe: Object.values(RECIPES),
    pantryItem: PANTRY_ITEMS,
    diaryEntry: Array.from({ length: dayCount + 1 }, (_, dayIndex) =>
      createEntries(shiftDate(today, -dayIndex), listItems(dayIndex)),
    ).flat(),
  } satisfies Sample;
}

function generateOwnFoods(foodCount: number): Food[] {
  const getRandom = createRandom(2);
  const generateGrams = (maxGrams: number) => Math.round(getRandom() * maxGrams);
  return BRANDS.flatMap((brand) =>
    FLAVOURS.flatMap((flavour) => PRODUCTS.map((product) => `${brand} ${flavour} ${product}`)),
  )
    .slice(0, foodCount)
    .map((name) => {
      const [protein, carbs, fat] = [generateGrams(20), generateGrams(50), generateGrams(15)];
      return createFood(name, [4 * protein + 4 * carbs + 9 * fat, protein, carbs, fat]);
    });
}

/** Adds small snacks of generated foods before the diet, to reach the exact record counts. */
export function createFiveYearSample(today: LocalDate): Sample {
  const ownFoodCount = Object.values(FOODS).filter(({ source }) => source !== 'database').length;
  const extraFoods = generateOwnFoods(FIVE_YEAR_COUNTS.ownFoods - ownFoodCount);
  const days = Array.from({ length: FIVE_YEAR_DAY_COUNT + 1 }, (_, index) => listDayItems(index));
  const daysBeforeDiet = days.slice(DIET_DAY_COUNT + 1);
  const getRandom = createRandom(3);
  for (let count = days.flat().length; count < FIVE_YEAR_COUNTS.entries; count++) {
    const loggable = createFoodLoggable(pickItem(extraFoods, getRandom));
    const snack: LoggedItem = { meal: 'snacks', loggable, quantity: 60, isServing: false };
    daysBeforeDiet[count % daysBeforeDiet.length]?.push(snack);
  }
  const sample = createRealisticSample(today, FIVE_YEAR_DAY_COUNT, (index) => days[index] ?? []);
  return {
    ...sample,
    food: [...sample.food, ...extraFoods],
    weighIn: sample.weighIn.slice(0, FIVE_YEAR_COUNTS.weighIns),
  };
}
