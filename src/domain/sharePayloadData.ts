import { z } from 'zod';

import { normalizeBarcode } from './barcode';
import { EPSILON } from './floatingPoint';
import { hasImpossibleComposition } from './foodValidation';
import { MAX_INGREDIENT_COUNT, MAX_PORTION_COUNT, MAX_QUANTITY } from './limits';
import {
  MAX_PACK_SIZE,
  MAX_PACKS_IN_STOCK,
  MAX_SERVINGS_PER_PACK,
  MIN_SERVINGS_PER_PACK,
  type PantryValues,
} from './pantry';
import {
  calculatePer100,
  createIngredient,
  findIngredientProblem,
  isCookedWeightTooLow,
  MAX_COOKED_GRAMS,
  type NutritionPer100,
} from './recipes';
import { allowUnknown, amountSchema } from './records/fields';
import { foodSchema, portionSchema, type Food } from './records/food';
import { pantryItemSchema } from './records/pantryItem';
import { recipeSchema, type Recipe } from './records/recipe';

export type SharedRecipe = Omit<Recipe, 'id' | 'sourcePrompt'>;
export type SharedFood = Omit<Food, 'id' | 'source' | 'favourite' | 'packSize'>;

export interface SharedPantryItem {
  food: SharedFood;
  pantryItem: PantryValues;
}

const STEPS_PER_UNIT = 100;

/** Rounds down, so that a value within the limits of a food stays within them. */
function roundNutrient(value: number): number {
  return Math.floor(value * STEPS_PER_UNIT + EPSILON) / STEPS_PER_UNIT;
}

/** A positive amount stays positive. */
function roundAmount(amount: number): number {
  return amount && Math.max(1, Math.round(amount * STEPS_PER_UNIT)) / STEPS_PER_UNIT;
}

/** JSON omits an undefined field. */
function roundIfKnown(value: number | null, roundValue: (value: number) => number) {
  return value === null ? undefined : roundValue(value);
}

function encodePer100({ kcal100, protein100, carbs100, fat100 }: NutritionPer100): number[] {
  return [kcal100, protein100, carbs100, fat100].map(roundNutrient);
}

export function encodeRecipeData(recipe: SharedRecipe) {
  return {
    name: recipe.name,
    servings: roundAmount(recipe.servings),
    cookedGrams: roundIfKnown(recipe.cookedGrams, roundAmount),
    isEstimate: recipe.isEstimate || undefined,
    ingredients: recipe.ingredients.map((ingredient) => [
      ingredient.name,
      roundAmount(ingredient.grams),
      ...encodePer100(calculatePer100(ingredient)),
    ]),
  };
}

/** The fields that make two foods without a barcode the same food. */
export function encodeFoodIdentity(food: SharedFood) {
  const { name, brand, basis } = food;
  return { name, brand: brand ?? undefined, basis, per100: encodePer100(food) };
}

export function encodePantryData({ food, pantryItem }: SharedPantryItem) {
  return {
    food: {
      ...encodeFoodIdentity(food),
      barcode: food.barcode ?? undefined,
      fibre100: roundIfKnown(food.fibre100, roundNutrient),
      sugar100: roundIfKnown(food.sugar100, roundNutrient),
      servingSize: roundIfKnown(food.servingSize, roundAmount),
      portions: food.portions.map(({ name, amount }) => [name, roundAmount(amount)]),
      category: food.category ?? undefined,
    },
    packSize: roundAmount(pantryItem.packSize),
    sizeUnit: pantryItem.sizeUnit,
    servingsPerPack: roundAmount(pantryItem.servingsPerPack),
    packsInStock: roundAmount(pantryItem.packsInStock),
  };
}

const trimmedNameSchema = z.string().trim().pipe(foodSchema.shape.name);
const quantitySchema = amountSchema.max(MAX_QUANTITY);

const PER_100_SCHEMAS = [
  foodSchema.shape.kcal100,
  foodSchema.shape.protein100,
  foodSchema.shape.carbs100,
  foodSchema.shape.fat100,
] as const;

function decodePer100([kcal100, protein100, carbs100, fat100]: [number, number, number, number]) {
  return { kcal100, protein100, carbs100, fat100 };
}

const ingredientDataSchema = z
  .tuple([trimmedNameSchema, quantitySchema, ...PER_100_SCHEMAS])
  .transform(([name, grams, ...per100]) => createIngredient(name, grams, decodePer100(per100)))
  .refine((ingredient) => findIngredientProblem(ingredient) === null);

export const recipeDataSchema: z.ZodType<SharedRecipe> = z
  .object({
    name: trimmedNameSchema,
    servings: recipeSchema.shape.servings,
    cookedGrams: allowUnknown(amountSchema.max(MAX_COOKED_GRAMS)),
    isEstimate: z.boolean().default(false),
    ingredients: z.array(ingredientDataSchema).min(1).max(MAX_INGREDIENT_COUNT),
  })
  .refine((recipe) => !isCookedWeightTooLow(recipe));

const portionDataSchema = z
  .tuple([z.string().trim().pipe(portionSchema.shape.name), quantitySchema])
  .transform(([name, amount]) => ({ name, amount }));

const foodDataSchema = foodSchema
  .pick({ brand: true, basis: true, fibre100: true, sugar100: true, category: true })
  .extend({
    name: trimmedNameSchema,
    barcode: allowUnknown(z.string().transform(normalizeBarcode).pipe(z.string())),
    per100: z.tuple(PER_100_SCHEMAS).transform(decodePer100),
    servingSize: allowUnknown(quantitySchema),
    portions: z
      .array(portionDataSchema)
      .max(MAX_PORTION_COUNT)
      .refine((portions) => new Set(portions.map(({ name }) => name)).size === portions.length)
      .default([]),
  })
  .transform(({ per100, ...fields }) => ({ ...fields, ...per100 }))
  .refine((food) => !hasImpossibleComposition(food));

export const pantryDataSchema: z.ZodType<SharedPantryItem> = z
  .object({
    food: foodDataSchema,
    packSize: pantryItemSchema.shape.packSize.max(MAX_PACK_SIZE),
    sizeUnit: pantryItemSchema.shape.sizeUnit,
    servingsPerPack: z.number().min(MIN_SERVINGS_PER_PACK).max(MAX_SERVINGS_PER_PACK),
    packsInStock: pantryItemSchema.shape.packsInStock.max(MAX_PACKS_IN_STOCK),
  })
  .transform(({ food, ...pantryItem }) => ({ food, pantryItem }));
