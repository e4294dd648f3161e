import type { Food } from '../../src/domain/records/food';
import { getGenericFood, loadGenericFoodTable } from '../../src/services/foodSearch/genericFoods';
import {
  createFood,
  createIngredient,
  createPantryItem,
  createRecipe,
  type Per100,
} from './sampleRecords';

/** `tableNumber` is the built-in food's number in USDA Standard Reference 28. */
function copyGenericFood(tableNumber: string, fields: Partial<Food> = {}): Food {
  const rowIndex = loadGenericFoodTable().rows.findIndex((row) => row.startsWith(tableNumber));
  if (rowIndex < 0) throw new Error(`No built-in food has tableNumber ${tableNumber}`);
  return { ...getGenericFood(rowIndex), ...fields };
}

function createProduct(brand: string, name: string, per100: Per100, fields: Partial<Food>) {
  return createFood(name, per100, { brand, source: 'label', ...fields });
}

const createPortions = (name: string, amount: number) => [{ name, amount }];

export const FOODS = {
  oats: copyGenericFood('08120', { name: 'Rolled oats' }),
  banana: copyGenericFood('09040', { favourite: true }),
  apple: copyGenericFood('09003'),
  egg: copyGenericFood('01129'),
  blueberries: copyGenericFood('09050'),
  avocado: copyGenericFood('09037'),
  almonds: copyGenericFood('12061'),
  chicken: copyGenericFood('05064'),
  salmon: copyGenericFood('15237'),
  rice: copyGenericFood('20045'),
  pasta: copyGenericFood('20121'),
  potato: copyGenericFood('11674'),
  broccoli: copyGenericFood('11091'),
  cheddar: copyGenericFood('01009'),
  oliveOil: copyGenericFood('04053'),
  flatWhite: createFood('Flat white', [46, 2.5, 3.6, 2.4, 0, 3.6], {
    basis: 'ml',
    portions: createPortions('cup', 240),
    favourite: true,
  }),
  sourdough: createFood('Seeded sourdough', [258, 10, 41, 5, 5.5, 1.5], {
    portions: createPortions('slice', 48),
  }),
  beef: createFood('Lean beef mince', [131, 21.5, 0, 5, 0, 0]),
  yoghurt: createProduct('Meadow Lane', 'Greek yoghurt 2%', [73, 10, 4, 2, 0, 4], {
    category: 'en:yogurts',
    servingSize: 170,
    packSize: 500,
    favourite: true,
  }),
  skyr: createProduct('Fjordly', 'Skyr natural yoghurt', [63, 11, 4, 0.2, 0, 4], {
    category: 'en:yogurts',
    servingSize: 150,
    packSize: 450,
  }),
  richYoghurt: createProduct('Meadow Lane', 'Greek style yoghurt', [124, 4, 4.5, 10, 0, 4.5], {
    category: 'en:yogurts',
    packSize: 500,
  }),
  oatDrink: createProduct('Northfield', 'Oat drink', [46, 1, 6.7, 1.5, 0.8, 4], {
    category: 'en:plant-based-milk-alternatives',
    basis: 'ml',
    servingSize: 250,
    packSize: 1000,
  }),
  peanutButter: createProduct('Northfield', 'Peanut butter', [610, 26, 13, 49, 7.5, 5], {
    category: 'en:nut-butters',
    packSize: 340,
  }),
  tuna: createProduct('Harbour', 'Tuna in spring water', [109, 25, 0, 1, 0, 0], {
    category: 'en:fishes',
    packSize: 112,
  }),
  beans: createProduct('Harbour', 'Kidney beans', [100, 7, 16, 0.6, 6, 0.5], {
    category: 'en:legumes',
    packSize: 240,
  }),
  tomatoes: createProduct('Harbour', 'Chopped tomatoes', [22, 1.2, 3.8, 0.2, 1, 3.5], {
    category: 'en:vegetables',
    packSize: 400,
  }),
  proteinBar: createProduct('Summit', 'Protein bar', [355, 35, 31, 10, 9, 3], {
    category: 'en:cereal-bars',
    portions: createPortions('bar', 55),
    packSize: 330,
    favourite: true,
  }),
  chocolate: createProduct('Summit', 'Dark chocolate 70%', [566, 9.5, 34, 41, 11, 29], {
    category: 'en:chocolates',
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
