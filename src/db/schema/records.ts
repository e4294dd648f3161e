import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ENTRY_STATUSES, ENTRY_UNITS, MEALS } from '../../domain/records/diaryEntry';
import { BASES } from '../../domain/records/fields';
import { FOOD_SOURCES, type Portion } from '../../domain/records/food';
import { GOALS, SEXES, type Profile } from '../../domain/records/profile';
import type { RecipeIngredient } from '../../domain/records/recipe';
import { TARGET_ORIGINS } from '../../domain/records/targetSet';

// These tables hold live records only; `recordVersions` holds timestamps and tombstones.
// They have no foreign keys, because sync delivers records in any order.

export const foods = sqliteTable(
  'foods',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    brand: text(),
    barcode: text(),
    basis: text({ enum: BASES }).notNull(),
    kcal100: real().notNull(),
    protein100: real().notNull(),
    carbs100: real().notNull(),
    fat100: real().notNull(),
    fibre100: real(),
    sugar100: real(),
    servingSize: real(),
    portions: text({ mode: 'json' }).$type<Portion[]>().notNull(),
    packSize: real(),
    category: text(),
    source: text({ enum: FOOD_SOURCES }).notNull(),
    favourite: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    index('foods_barcode').on(table.barcode),
    index('foods_favourite').on(table.favourite),
    index('foods_name').on(sql`${table.name} collate nocase`),
  ],
);

export const diaryEntries = sqliteTable(
  'diary_entries',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    meal: text({ enum: MEALS }).notNull(),
    name: text().notNull(),
    foodId: text(),
    recipeId: text(),
    quantity: real().notNull(),
    unit: text({ enum: ENTRY_UNITS }).notNull(),
    basis: text({ enum: BASES }),
    servingName: text(),
    servingSize: real(),
    kcal: real().notNull(),
    protein: real(),
    carbs: real(),
    fat: real(),
    fibre: real(),
    sugar: real(),
    status: text({ enum: ENTRY_STATUSES }).notNull(),
    isEstimate: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('diary_entries_date').on(table.date, table.createdAt),
    index('diary_entries_created_at').on(table.createdAt),
    index('diary_entries_food').on(table.foodId, table.createdAt),
    index('diary_entries_recipe').on(table.recipeId, table.createdAt),
  ],
);

export const recipes = sqliteTable('recipes', {
  id: text().primaryKey(),
  name: text().notNull(),
  servings: real().notNull(),
  ingredients: text({ mode: 'json' }).$type<RecipeIngredient[]>().notNull(),
  cookedGrams: real(),
  isEstimate: integer({ mode: 'boolean' }).notNull(),
  sourcePrompt: text(),
});

export const pantryItems = sqliteTable('pantry_items', {
  id: text().primaryKey(),
  foodId: text().notNull(),
  packSize: real().notNull(),
  sizeUnit: text({ enum: BASES }).notNull(),
  servingsPerPack: real().notNull(),
  packsInStock: real().notNull(),
});

export const weighIns = sqliteTable(
  'weigh_ins',
  { id: text().primaryKey(), date: text().notNull(), kg: real().notNull() },
  (table) => [index('weigh_ins_date').on(table.date)],
);

export const dayStatuses = sqliteTable(
  'day_statuses',
  {
    id: text().primaryKey(),
    date: text().notNull(),
    isIncomplete: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('day_statuses_date').on(table.date)],
);

export const targetSets = sqliteTable(
  'target_sets',
  {
    id: text().primaryKey(),
    kcal: real().notNull(),
    proteinG: real().notNull(),
    carbsG: real().notNull(),
    fatG: real().notNull(),
    origin: text({ enum: TARGET_ORIGINS }).notNull(),
    effectiveFrom: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('target_sets_effective_from').on(table.effectiveFrom, table.createdAt)],
);

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  sex: text({ enum: SEXES }).notNull(),
  birthYear: integer().notNull(),
  heightCm: real().notNull(),
  activity: real().$type<Profile['activity']>().notNull(),
  goal: text({ enum: GOALS }).notNull(),
  goalRatePctPerWeek: real().notNull(),
  goalWeightKg: real(),
});
