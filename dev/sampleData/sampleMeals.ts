import { createFoodLoggable, createRecipeLoggable } from '../../src/domain/amounts';
import type { Meal } from '../../src/domain/records/diaryEntry';
import type { Food } from '../../src/domain/records/food';
import type { Recipe } from '../../src/domain/records/recipe';
import { FOODS, RECIPES } from './sampleFoods';
import { calculateItemValues, type LoggedItem } from './sampleRecords';
import { createRandom, pickItem } from './seededRandom';

type MealItem = Omit<LoggedItem, 'meal'>;

const MIN_DAY_KCAL = 1880;
const DAY_KCAL_SPREAD = 280;

function logWeight(food: Food, quantity: number): MealItem {
  return { loggable: createFoodLoggable(food), quantity, isServing: false };
}

function logServing(source: Food | Recipe, quantity = 1): MealItem {
  const loggable =
    'ingredients' in source ? createRecipeLoggable(source) : createFoodLoggable(source);
  return { loggable, quantity, isServing: true };
}

const { banana, broccoli, chicken, flatWhite, oliveOil, rice, sourdough, tuna, yoghurt } = FOODS;

const BREAKFASTS = [
  [logWeight(FOODS.oats, 60), logWeight(yoghurt, 248), logServing(banana), logServing(flatWhite)],
  [logWeight(FOODS.oats, 60), logWeight(yoghurt, 248), logWeight(FOODS.blueberries, 80)],
  [logServing(RECIPES.overnightOats), logServing(flatWhite)],
  [logServing(FOODS.egg, 2), logServing(sourdough, 2), logServing(flatWhite)],
];

const LUNCHES = [
  [logWeight(chicken, 150), logWeight(rice, 200), logWeight(broccoli, 120), logWeight(oliveOil, 8)],
  [logWeight(tuna, 112), logServing(sourdough, 2), logWeight(FOODS.avocado, 70)],
  [logWeight(FOODS.potato, 300), logWeight(tuna, 112), logWeight(FOODS.cheddar, 30)],
  [logWeight(chicken, 120), logServing(sourdough, 2), logWeight(FOODS.avocado, 50)],
  [logServing(RECIPES.burrito)],
];

const DINNERS = [
  [logServing(RECIPES.salmonAndRice)],
  [logServing(RECIPES.chilli), logWeight(rice, 180), logWeight(FOODS.cheddar, 20)],
  [logWeight(FOODS.pasta, 220), logWeight(chicken, 130), logWeight(FOODS.tomatoes, 200)],
  [logWeight(FOODS.salmon, 150), logWeight(FOODS.potato, 250), logWeight(broccoli, 150)],
];

const SNACKS = [
  logServing(FOODS.apple),
  logServing(FOODS.proteinBar),
  logWeight(FOODS.almonds, 25),
  logServing(FOODS.skyr),
  logWeight(FOODS.chocolate, 20),
  logServing(banana),
  logWeight(FOODS.peanutButter, 20),
];

const assignMeal = (meal: Meal, items: MealItem[]) => items.map((item) => ({ ...item, meal }));

export const TODAY_ITEMS: LoggedItem[] = [
  { meal: 'breakfast', ...logServing(RECIPES.overnightOats) },
  { meal: 'lunch', ...logServing(RECIPES.burrito) },
  { meal: 'dinner', ...logServing(RECIPES.salmonAndRice), status: 'planned' },
];

/** Three main meals, then snacks until the day reaches about 2,100 kcal. */
export function generateDayItems(seed: number): LoggedItem[] {
  const getRandom = createRandom(seed);
  const items = [
    ...assignMeal('breakfast', pickItem(BREAKFASTS, getRandom)),
    ...assignMeal('lunch', pickItem(LUNCHES, getRandom)),
    ...assignMeal('dinner', pickItem(DINNERS, getRandom)),
  ];
  const minKcal = MIN_DAY_KCAL + getRandom() * DAY_KCAL_SPREAD;
  const sumKcal = () => items.reduce((sum, item) => sum + calculateItemValues(item).kcal, 0);
  const remainingSnacks = new Set(SNACKS);
  while (sumKcal() < minKcal && remainingSnacks.size > 0) {
    const snack = pickItem([...remainingSnacks], getRandom);
    remainingSnacks.delete(snack);
    items.push({ ...snack, meal: 'snacks' });
  }
  return items;
}
