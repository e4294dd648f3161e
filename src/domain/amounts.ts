import { scaleNutrients, sumNutrients, type Nutrients } from './nutrition';
import type { DiaryEntry } from './records/diaryEntry';
import type { Food } from './records/food';
import type { Recipe } from './records/recipe';

/** A basis unit (g or ml), or a serving of `servingSize` basis units with an optional name. */
export type AmountUnit = Pick<DiaryEntry, 'unit' | 'basis' | 'servingName' | 'servingSize'>;

export type Amount = AmountUnit & { quantity: number };

/** Anything that an amount of can be logged: a food, a recipe or an existing entry. */
export interface Loggable extends Pick<
  DiaryEntry,
  'name' | 'foodId' | 'recipeId' | 'isEstimate' | 'basis'
> {
  /** Nutrients per gram or millilitre, or per serving when `basis` is null. */
  nutrientsPerUnit: Nutrients;
  /** The basis unit first, if there is one, then the servings with the usual one first. */
  units: [AmountUnit, ...AmountUnit[]];
}

const DEFAULT_BASIS_QUANTITY = 100;

function createBasisUnit(basis: Food['basis']): AmountUnit {
  return { unit: basis, basis, servingName: null, servingSize: null };
}

function createServingUnit(basis: Food['basis'], name: string | null, size: number): AmountUnit {
  return { unit: 'serving', basis, servingName: name, servingSize: size };
}

export function toAmountUnit({ unit, basis, servingName, servingSize }: AmountUnit): AmountUnit {
  return { unit, basis, servingName, servingSize };
}

export function isSameUnit(first: AmountUnit, second: AmountUnit): boolean {
  return first.unit === second.unit && first.servingName === second.servingName;
}

/** Returns grams or millilitres, or the serving count when the serving's size is unknown. */
export function toBasisQuantity(amount: Amount): number {
  return amount.unit === 'serving' ? amount.quantity * (amount.servingSize ?? 1) : amount.quantity;
}

/** A change to g or ml keeps the weight. A change to a serving starts at one serving. */
export function convertToUnit(amount: Amount, unit: AmountUnit): Amount {
  return { ...unit, quantity: unit.unit === 'serving' ? 1 : toBasisQuantity(amount) };
}

export function calculateNutrients(loggable: Loggable, amount: Amount): Nutrients {
  return scaleNutrients(loggable.nutrientsPerUnit, toBasisQuantity(amount));
}

export function createFoodLoggable(food: Food): Loggable {
  const per100: Nutrients = {
    kcal: food.kcal100,
    protein: food.protein100,
    carbs: food.carbs100,
    fat: food.fat100,
    fibre: food.fibre100,
    sugar: food.sugar100,
  };
  return {
    name: food.name,
    foodId: food.id,
    recipeId: null,
    isEstimate: false,
    basis: food.basis,
    nutrientsPerUnit: scaleNutrients(per100, 1 / 100),
    units: [
      createBasisUnit(food.basis),
      ...(food.servingSize ? [createServingUnit(food.basis, null, food.servingSize)] : []),
      ...food.portions.map(({ name, amount }) => createServingUnit(food.basis, name, amount)),
    ],
  };
}

/** Weight refers to the cooked batch if it was weighed, otherwise to the sum of the ingredients. */
export function createRecipeLoggable(recipe: Recipe): Loggable {
  const ingredientGrams = recipe.ingredients.reduce((sum, { grams }) => sum + grams, 0);
  // A recipe without ingredients has no weight; 1 g keeps its nutrients finite.
  const totalGrams = recipe.cookedGrams ?? (ingredientGrams || 1);
  return {
    name: recipe.name,
    foodId: null,
    recipeId: recipe.id,
    isEstimate: recipe.isEstimate,
    basis: 'g',
    nutrientsPerUnit: scaleNutrients(sumNutrients(recipe.ingredients), 1 / totalGrams),
    units: [createBasisUnit('g'), createServingUnit('g', null, totalGrams / recipe.servings)],
  };
}

/** Scales the entry's own snapshot. `food`, if it still exists, only adds its portions as units. */
export function createEntryLoggable(entry: DiaryEntry, food: Food | null): Loggable {
  const entryUnit = toAmountUnit(entry);
  const foodUnits = food?.basis === entry.basis ? createFoodLoggable(food).units : [];
  const servingUnits = [entryUnit, ...foodUnits.filter((unit) => !isSameUnit(unit, entryUnit))];
  const hasKnownWeight = entry.unit !== 'serving' || entry.servingSize !== null;
  const basis = entry.unit === 'serving' ? entry.basis : entry.unit;
  return {
    name: entry.name,
    foodId: entry.foodId,
    recipeId: entry.recipeId,
    isEstimate: entry.isEstimate,
    basis: hasKnownWeight ? basis : null,
    nutrientsPerUnit: scaleNutrients(entry, 1 / toBasisQuantity(entry)),
    units:
      hasKnownWeight && basis
        ? [createBasisUnit(basis), ...servingUnits.filter(({ unit }) => unit === 'serving')]
        : [entryUnit],
  };
}

/** Returns `lastAmount` if its unit still exists, otherwise one usual serving, otherwise 100. */
export function getDefaultAmount(loggable: Loggable, lastAmount: Amount | null = null): Amount {
  const lastUnit = lastAmount && loggable.units.find((unit) => isSameUnit(unit, lastAmount));
  if (lastUnit) return { ...lastUnit, quantity: lastAmount.quantity };

  const usualServing = loggable.units.find(({ unit }) => unit === 'serving');
  return usualServing
    ? { ...usualServing, quantity: 1 }
    : { ...loggable.units[0], quantity: DEFAULT_BASIS_QUANTITY };
}
