import { calculateNutrients, createFoodLoggable, type Loggable } from '../../src/domain/amounts';
import type { LocalDate } from '../../src/domain/dates';
import { deriveId, deriveWeighInId, PROFILE_ID } from '../../src/domain/ids';
import type { DiaryEntry, Meal } from '../../src/domain/records/diaryEntry';
import { foodSchema, type Food } from '../../src/domain/records/food';
import type { PantryItem } from '../../src/domain/records/pantryItem';
import { DEFAULT_GOAL_RATE_PCT_PER_WEEK, type Profile } from '../../src/domain/records/profile';
import type { Recipe, RecipeIngredient } from '../../src/domain/records/recipe';
import type { RecordOf, RecordType } from '../../src/domain/records/recordTypes';
import type { TargetSet } from '../../src/domain/records/targetSet';
import type { WeighIn } from '../../src/domain/records/weighIn';
import { calculatePresetTargets } from '../../src/domain/targets';

export type Sample = { [Type in RecordType]?: RecordOf<Type>[] };

export type Per100 = [
  kcal: number,
  protein: number,
  carbs: number,
  fat: number,
  fibre?: number,
  sugar?: number,
];

/** `quantity` counts the usual serving if `isServing`, otherwise grams or millilitres. */
export interface LoggedItem {
  meal: Meal;
  loggable: Loggable;
  quantity: number;
  isServing: boolean;
  status?: DiaryEntry['status'];
}

export const SAMPLE_PROFILE: Profile = {
  id: PROFILE_ID,
  sex: 'male',
  birthYear: 1990,
  heightCm: 178,
  activity: 1.375,
  goal: 'lose',
  goalRatePctPerWeek: DEFAULT_GOAL_RATE_PCT_PER_WEEK,
  goalWeightKg: null,
};

const deriveSampleId = (name: string) => deriveId(`sample:${name}`);

/** Just after local midnight, so that a record that the user adds on `date` sorts later. */
function createTimestamp(date: LocalDate, sequenceIndex = 0): string {
  return new Date(new Date(`${date}T00:00:00`).getTime() + sequenceIndex).toISOString();
}

export function createTargetSet(effectiveFrom: LocalDate, kcal = 2100): TargetSet {
  return {
    id: deriveSampleId(`targetSet:${effectiveFrom}`),
    ...calculatePresetTargets('balanced', kcal),
    origin: 'preset',
    effectiveFrom,
    createdAt: createTimestamp(effectiveFrom),
  };
}

export function createWeighIn(date: LocalDate, kg: number): WeighIn {
  return { id: deriveWeighInId(date), date, kg: Math.round(kg * 10) / 10 };
}

export function createFood(name: string, per100: Per100, fields: Partial<Food> = {}): Food {
  const [kcal100, protein100, carbs100, fat100, fibre100, sugar100] = per100;
  return foodSchema.parse({
    id: deriveSampleId(`food:${name}`),
    name,
    basis: 'g',
    source: 'custom',
    favourite: false,
    ...{ kcal100, protein100, carbs100, fat100, fibre100, sugar100 },
    ...fields,
  });
}

export function createIngredient(food: Food, grams: number): RecipeIngredient {
  const loggable = createFoodLoggable(food);
  const amount = { ...loggable.units[0], quantity: grams };
  const { kcal, protein, carbs, fat } = calculateNutrients(loggable, amount);
  const macros = { protein: protein ?? 0, carbs: carbs ?? 0, fat: fat ?? 0 };
  return { foodId: food.id, name: food.name, grams, kcal, ...macros };
}

export function createRecipe(
  name: string,
  ingredients: RecipeIngredient[],
  fields: Partial<Recipe> = {},
): Recipe {
  const defaults = { servings: 1, cookedGrams: null, isEstimate: false, sourcePrompt: null };
  return { id: deriveSampleId(`recipe:${name}`), name, ingredients, ...defaults, ...fields };
}

export function createPantryItem(
  food: Food,
  servingsPerPack: number,
  packsInStock: number,
): PantryItem {
  if (food.packSize === null) throw new Error(`packSize of food "${food.name}" is null`);
  return {
    id: deriveSampleId(`pantryItem:${food.id}`),
    foodId: food.id,
    packSize: food.packSize,
    sizeUnit: food.basis,
    servingsPerPack,
    packsInStock,
  };
}

export function calculateItemValues({ loggable, quantity, isServing }: LoggedItem) {
  const unit = loggable.units[isServing ? 1 : 0];
  if (!unit) throw new Error(`isServing is true but "${loggable.name}" has no serving`);
  const amount = { ...unit, quantity };
  return { ...amount, ...calculateNutrients(loggable, amount) };
}

export function createEntries(date: LocalDate, items: readonly LoggedItem[]): DiaryEntry[] {
  return items.map((item, itemIndex) => {
    const { name, foodId, recipeId, isEstimate } = item.loggable;
    return {
      id: deriveSampleId(`diaryEntry:${date}:${itemIndex}`),
      date,
      meal: item.meal,
      ...{ name, foodId, recipeId, isEstimate },
      ...calculateItemValues(item),
      status: item.status ?? 'eaten',
      createdAt: createTimestamp(date, itemIndex),
    };
  });
}
