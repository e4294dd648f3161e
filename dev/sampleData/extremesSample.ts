import { createFoodLoggable, createRecipeLoggable } from '../../src/domain/amounts';
import { listDates, shiftDate, type LocalDate } from '../../src/domain/dates';
import { MAX_QUANTITY, MAX_RECIPE_SERVINGS } from '../../src/domain/limits';
import {
  createEntries,
  createFood,
  createIngredient,
  createPantryItem,
  createRecipe,
  createTargetSet,
  createWeighIn,
  SAMPLE_PROFILE,
  type LoggedItem,
  type Sample,
} from './sampleRecords';

const DAY_COUNT = 42;
const START_WEIGHT_KG = 388.8;

const granola = createFood(
  'Organic stone-ground wholegrain granola with Madagascan vanilla, toasted macadamia nuts, ' +
    'freeze-dried raspberries and dark Belgian chocolate curls, limited winter edition',
  [488.8, 18.8, 48.8, 24.8, 12.8, 28.8],
  {
    brand: 'The Extraordinarily Traditional Family Bakery and Milling Company of Northumberland',
    portions: [{ name: 'generously heaped family-size breakfast bowl', amount: 288.8 }],
    packSize: 4888,
    favourite: true,
  },
);

const drink = createFood(
  'Erdbeerrhabarbervollmilchjoghurtfrühstücksgetränkezubereitungskonzentrat',
  [128, 8.8, 14.8, 3.8, 0.8, 13.8],
  { basis: 'ml', servingSize: 1888, packSize: 5000, favourite: true },
);

const feast = createRecipe(
  'Great-grandmother’s slow-cooked twelve-hour celebration casserole for the whole extended ' +
    'family, with all the trimmings and second helpings',
  [granola, drink, granola, drink].map((food) => createIngredient(food, MAX_QUANTITY)),
  { servings: MAX_RECIPE_SERVINGS, cookedGrams: 18_888, isEstimate: true },
);

const DAY_ITEMS: LoggedItem[] = [
  { meal: 'breakfast', loggable: createFoodLoggable(granola), quantity: 1.75, isServing: true },
  { meal: 'lunch', loggable: createRecipeLoggable(feast), quantity: 3.5, isServing: true },
  { meal: 'snacks', loggable: createFoodLoggable(drink), quantity: 1888.5, isServing: false },
];

const TODAY_ITEMS: LoggedItem[] = [
  ...DAY_ITEMS,
  { meal: 'lunch', loggable: createFoodLoggable(granola), quantity: 2888, isServing: false },
  {
    meal: 'dinner',
    loggable: createRecipeLoggable(feast),
    quantity: 28.5,
    isServing: true,
    status: 'planned',
  },
];

/** Very long names and large numbers, for checking layouts. */
export function createExtremesSample(today: LocalDate): Sample {
  const startDate = shiftDate(today, -DAY_COUNT);
  const dates = listDates({ startDate, endDate: today });
  return {
    profile: [{ ...SAMPLE_PROFILE, heightCm: 218, activity: 1.725, goalWeightKg: 188.8 }],
    targetSet: [createTargetSet(startDate, 8880)],
    weighIn: dates.map((date, index) => createWeighIn(date, START_WEIGHT_KG - index * 0.25)),
    food: [granola, drink],
    recipe: [feast],
    pantryItem: [createPantryItem(granola, 88, 88), createPantryItem(drink, 100, 12.75)],
    diaryEntry: dates.flatMap((date) =>
      createEntries(date, date === today ? TODAY_ITEMS : DAY_ITEMS),
    ),
  };
}
