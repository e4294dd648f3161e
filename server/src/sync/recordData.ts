import { z } from 'zod';

// These schemas must never be stricter than the app's own rules: a record that the app saves
// and the server rejects is not backed up. Unknown fields, from a newer app, are accepted.

const name = z.string().min(1).max(200);
const date = z.iso.date();
const timestamp = z.iso.datetime({ offset: true });
const basis = z.enum(['g', 'ml']);
const gramsPer100 = z.number().min(0).max(100);
const optionalNumber = z.number().nullish();
const optionalString = z.string().nullish();

const food = z.looseObject({
  name,
  brand: z.string().max(200).nullish(),
  barcode: z.string().max(64).nullish(),
  basis,
  kcal100: z.number().min(0).max(900),
  protein100: gramsPer100,
  carbs100: gramsPer100,
  fat100: gramsPer100,
  fibre100: optionalNumber,
  sugar100: optionalNumber,
  servingSize: optionalNumber,
  portions: z
    .array(z.looseObject({ name: z.string().max(100), amount: z.number().positive() }))
    .max(20)
    .nullish(),
  packSize: optionalNumber,
  category: z.string().max(200).nullish(),
  source: z.enum(['custom', 'database', 'label', 'import']),
  favourite: z.boolean(),
});

const diaryEntry = z.looseObject({
  date,
  meal: z.enum(['breakfast', 'lunch', 'dinner', 'snacks']),
  name,
  foodId: optionalString,
  recipeId: optionalString,
  quantity: z.number().positive().max(5000),
  unit: z.enum(['g', 'ml', 'serving']),
  basis: basis.nullish(),
  servingName: optionalString,
  servingSize: optionalNumber,
  kcal: z.number().nonnegative(),
  protein: optionalNumber,
  carbs: optionalNumber,
  fat: optionalNumber,
  fibre: optionalNumber,
  sugar: optionalNumber,
  status: z.enum(['planned', 'eaten']),
  isEstimate: z.boolean(),
  createdAt: timestamp,
});

const recipeIngredient = z.looseObject({
  foodId: optionalString,
  name: z.string(),
  grams: z.number().positive(),
  kcal: z.number(),
  protein: z.number(),
  carbs: z.number(),
  fat: z.number(),
});

const recipe = z.looseObject({
  name: z.string(),
  servings: z.number().min(1).max(100),
  ingredients: z.array(recipeIngredient).max(100),
  isEstimate: z.boolean(),
  sourcePrompt: z.string().max(500).nullish(),
  cookedGrams: optionalNumber,
});

const pantryItem = z.looseObject({
  foodId: z.string(),
  packSize: z.number().positive(),
  sizeUnit: basis,
  servingsPerPack: z.number().positive(),
  packsInStock: z.number().nonnegative(),
});

const weighIn = z.looseObject({ date, kg: z.number().min(20).max(400) });

const dayStatus = z.looseObject({ date, isIncomplete: z.boolean() });

const targetSet = z.looseObject({
  kcal: z.number().positive(),
  proteinG: z.number().nonnegative(),
  carbsG: z.number().nonnegative(),
  fatG: z.number().nonnegative(),
  origin: z.enum(['suggested_start', 'preset', 'custom', 'coach']),
  effectiveFrom: date,
  createdAt: timestamp,
});

const profile = z.looseObject({
  sex: z.enum(['female', 'male']),
  birthYear: z.number(),
  heightCm: z.number(),
  activity: z.literal([1.2, 1.375, 1.55, 1.725]),
  goal: z.enum(['lose', 'maintain', 'gain']),
  goalRatePctPerWeek: z.number(),
  goalWeightKg: optionalNumber,
});

export const DATA_SCHEMA_BY_TYPE = {
  food,
  diaryEntry,
  weighIn,
  targetSet,
  profile,
  dayStatus,
  recipe,
  pantryItem,
};

export type RecordType = keyof typeof DATA_SCHEMA_BY_TYPE;

export const RECORD_TYPES = Object.keys(DATA_SCHEMA_BY_TYPE) as RecordType[];

export const PRO_RECORD_TYPES: ReadonlySet<RecordType> = new Set(['recipe', 'pantryItem']);
