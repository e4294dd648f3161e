import type { Amount } from '../../src/domain/amounts';
import { createId, deriveWeighInId, PROFILE_ID } from '../../src/domain/ids';
import type { DiaryEntry } from '../../src/domain/records/diaryEntry';
import type { Food } from '../../src/domain/records/food';
import type { PantryItem } from '../../src/domain/records/pantryItem';
import type { Profile } from '../../src/domain/records/profile';
import type { Recipe, RecipeIngredient } from '../../src/domain/records/recipe';
import type { TargetSet } from '../../src/domain/records/targetSet';
import type { WeighIn } from '../../src/domain/records/weighIn';

/** The date of the test clock, unless a test sets `now`. */
export const TODAY = '2027-01-14';

export function buildFood(overrides: Partial<Food> = {}): Food {
  return {
    id: createId(),
    name: 'Lentil stew',
    brand: null,
    barcode: null,
    basis: 'g',
    kcal100: 200,
    protein100: 10,
    carbs100: 22,
    fat100: 8,
    fibre100: null,
    sugar100: null,
    servingSize: null,
    portions: [],
    packSize: null,
    category: null,
    source: 'custom',
    favourite: false,
    ...overrides,
  };
}

export function buildEntry(overrides: Partial<DiaryEntry> = {}): DiaryEntry {
  return {
    id: createId(),
    date: TODAY,
    meal: 'lunch',
    name: 'Lentil stew',
    foodId: null,
    recipeId: null,
    quantity: 100,
    unit: 'g',
    basis: 'g',
    servingName: null,
    servingSize: null,
    kcal: 200,
    protein: 10,
    carbs: 22,
    fat: 8,
    fibre: null,
    sugar: null,
    status: 'eaten',
    isEstimate: false,
    createdAt: `${TODAY}T08:00:00.000Z`,
    ...overrides,
  };
}

export function buildIngredient(overrides: Partial<RecipeIngredient> = {}): RecipeIngredient {
  return {
    foodId: null,
    name: 'Lentils',
    grams: 100,
    kcal: 200,
    protein: 10,
    carbs: 22,
    fat: 8,
    ...overrides,
  };
}

export function buildRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    id: createId(),
    name: 'Dal',
    servings: 2,
    ingredients: [buildIngredient()],
    cookedGrams: null,
    isEstimate: false,
    sourcePrompt: null,
    ...overrides,
  };
}

export function buildPantryItem(overrides: Partial<PantryItem> = {}): PantryItem {
  return {
    id: createId(),
    foodId: createId(),
    packSize: 500,
    sizeUnit: 'g',
    servingsPerPack: 5,
    packsInStock: 2,
    ...overrides,
  };
}

export function buildWeighIn(overrides: Partial<WeighIn> = {}): WeighIn {
  const date = overrides.date ?? TODAY;
  return { id: deriveWeighInId(date), date, kg: 80, ...overrides };
}

export function buildTargetSet(overrides: Partial<TargetSet> = {}): TargetSet {
  return {
    id: createId(),
    kcal: 2000,
    proteinG: 140,
    carbsG: 225,
    fatG: 60,
    origin: 'custom',
    effectiveFrom: '2027-01-01',
    createdAt: '2027-01-01T08:00:00.000Z',
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: PROFILE_ID,
    sex: 'male',
    birthYear: 1990,
    heightCm: 180,
    activity: 1.375,
    goal: 'lose',
    goalRatePctPerWeek: 0.5,
    goalWeightKg: null,
    ...overrides,
  };
}

export function buildGramAmount(quantity: number): Amount {
  return { quantity, unit: 'g', basis: 'g', servingName: null, servingSize: null };
}
