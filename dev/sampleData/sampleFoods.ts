import { deriveGenericFoodId } from '../../src/domain/ids';
import type { Food } from '../../src/domain/records/food';
import {
  createFood,
  createIngredient,
  createPantryItem,
  createRecipe,
  type Per100,
} from './sampleRecords';

/** The saved copy of a built-in food. `tableNumber` is its number in USDA Standard Reference 28. */
function createGeneric(tableNumber: string, name: string, per100: Per100, fields?: Partial<Food>) {
  const id = deriveGenericFoodId(tableNumber);
  return createFood(name, per100, { id, source: 'database', ...fields });
}

function createPackaged(brand: string, name: string, per100: Per100, fields: Partial<Food>) {
  return createFood(name, per100, { brand, source: 'label', ...fields });
}

const listPortion = (name: string, amount: number) => [{ name, amount }];

export const FOODS = {
  oats: createGeneric('08120', 'Rolled oats', [379, 13.15, 67.7, 6.52, 10.1, 0.99]),
  banana: createGeneric('09040', 'Banana', [89, 1.09, 22.84, 0.33, 2.6, 12.23], {
    portions: listPortion('medium', 118),
    favourite: true,
  }),
  apple: createGeneric('09003', 'Apple', [52, 0.26, 13.81, 0.17, 2.4, 10.39], {
    portions: listPortion('medium', 182),
  }),
  egg: createGeneric('01129', 'Egg, boiled', [155, 12.58, 1.12, 10.61, 0, 1.12], {
    portions: listPortion('large', 50),
  }),
  blueberries: createGeneric('09050', 'Blueberries', [57, 0.74, 14.49, 0.33, 2.4, 9.96]),
  avocado: createGeneric('09037', 'Avocado', [160, 2, 8.53, 14.66, 6.7, 0.66]),
  almonds: createGeneric('12061', 'Almonds', [579, 21.15, 21.55, 49.93, 12.5, 4.35]),
  chicken: createGeneric('05064', 'Chicken breast, roasted', [165, 31.02, 0, 3.57, 0, 0]),
  salmon: createGeneric('15237', 'Salmon, cooked', [206, 22.1, 0, 12.35, 0, 0]),
  rice: createGeneric('20045', 'White rice, cooked', [130, 2.69, 28.17, 0.28, 0.4, 0.05]),
  pasta: createGeneric('20121', 'Pasta, cooked', [158, 5.8, 30.86, 0.93, 1.8, 0.56]),
  potato: createGeneric('11674', 'Potato, baked', [93, 2.5, 21.15, 0.13, 2.2, 1.18]),
  broccoli: createGeneric('11091', 'Broccoli, boiled', [35, 2.38, 7.18, 0.41, 3.3, 1.39]),
  cheddar: createGeneric('01009', 'Cheddar', [404, 22.87, 3.09, 33.31, 0, 0.48]),
  oliveOil: createGeneric('04053', 'Olive oil', [884, 0, 0, 100, 0, 0]),
  flatWhite: createFood('Flat white', [46, 2.5, 3.6, 2.4, 0, 3.6], {
    basis: 'ml',
    portions: listPortion('cup', 240),
    favourite: true,
  }),
  sourdough: createFood('Seeded sourdough', [258, 10, 41, 5, 5.5, 1.5], {
    portions: listPortion('slice', 48),
  }),
  beef: createFood('Lean beef mince', [131, 21.5, 0, 5, 0, 0]),
  yoghurt: createPackaged('Meadow Lane', 'Greek yoghurt 2%', [73, 10, 4, 2, 0, 4], {
    servingSize: 170,
    packSize: 500,
    favourite: true,
  }),
  skyr: createPackaged('Fjordly', 'Skyr natural yoghurt', [63, 11, 4, 0.2, 0, 4], {
    servingSize: 150,
    packSize: 450,
  }),
  richYoghurt: createPackaged('Meadow Lane', 'Greek style yoghurt', [124, 4, 4.5, 10, 0, 4.5], {
    packSize: 500,
  }),
  oatDrink: createPackaged('Northfield', 'Oat drink', [46, 1, 6.7, 1.5, 0.8, 4], {
    basis: 'ml',
    servingSize: 250,
    packSize: 1000,
  }),
  peanutButter: createPackaged('Northfield', 'Peanut butter', [610, 26, 13, 49, 7.5, 5], {
    packSize: 340,
  }),
  tuna: createPackaged('Harbour', 'Tuna in spring water', [109, 25, 0, 1, 0, 0], { packSize: 112 }),
  beans: createPackaged('Harbour', 'Kidney beans', [100, 7, 16, 0.6, 6, 0.5], { packSize: 240 }),
  tomatoes: createPackaged('Harbour', 'Chopped tomatoes', [22, 1.2, 3.8, 0.2, 1, 3.5], {
    packSize: 400,
  }),
  proteinBar: createPackaged('Summit', 'Protein bar', [355, 35, 31, 10, 9, 3], {
    portions: listPortion('bar', 55),
    packSize: 330,
    favourite: true,
  }),
  chocolate: createPackaged('Summit', 'Dark chocolate 70%', [566, 9.5, 34, 41, 11, 29], {
    packSize: 100,
  }),
};

const BURRITO_INGREDIENTS = [
  { name: 'Flour tortilla', grams: 70, kcal: 218, protein: 5, carbs: 36, fat: 5.5 },
  { name: 'Grilled chicken', grams: 110, kcal: 182, protein: 34, carbs: 0, fat: 4 },
  { name: 'Rice', grams: 120, kcal: 156, protein: 3, carbs: 34, fat: 0.5 },
  { name: 'Guacamole', grams: 60, kcal: 94, protein: 1, carbs: 5, fat: 8.5 },
  { name: 'Sour cream', grams: 45, kcal: 90, protein: 1, carbs: 1, fat: 8.5 },
].map((ingredient) => ({ foodId: null, ...ingredient }));

export const RECIPES = {
  overnightOats: createRecipe('Overnight oats', [
    createIngredient(FOODS.oats, 60),
    createIngredient(FOODS.yoghurt, 248),
  ]),
  burrito: createRecipe('Chicken burrito', BURRITO_INGREDIENTS, {
    isEstimate: true,
    sourcePrompt: 'chicken burrito with rice and guacamole',
  }),
  salmonAndRice: createRecipe(
    'Salmon and rice',
    [
      createIngredient(FOODS.salmon, 260),
      createIngredient(FOODS.rice, 340),
      createIngredient(FOODS.broccoli, 205),
      createIngredient(FOODS.oliveOil, 8),
    ],
    { servings: 2 },
  ),
  chilli: createRecipe(
    'Beef chilli',
    [
      createIngredient(FOODS.beef, 600),
      createIngredient(FOODS.beans, 480),
      createIngredient(FOODS.tomatoes, 800),
      createIngredient(FOODS.oliveOil, 20),
    ],
    { servings: 4, cookedGrams: 1600 },
  ),
};

export const PANTRY_ITEMS = [
  createPantryItem(FOODS.yoghurt, 3, 2),
  createPantryItem(FOODS.oatDrink, 4, 1.5),
  createPantryItem(FOODS.peanutButter, 17, 1),
  createPantryItem(FOODS.tuna, 1, 4),
  createPantryItem(FOODS.proteinBar, 6, 0.5),
  createPantryItem(FOODS.tomatoes, 2, 0),
];
