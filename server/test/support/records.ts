import { randomUUID } from 'node:crypto';
import type { RecordType } from '../../src/sync/recordData.js';
import type { SyncRecord } from '../../src/sync/schemas.js';

const TIMESTAMP = '2026-06-03T08:00:00.000Z';
const DATE = '2026-06-03';

export const INGREDIENT = { name: 'Oats', grams: 50, kcal: 190, protein: 6.5, carbs: 30, fat: 3.5 };

/** Only the required fields of each type. */
const MINIMAL_DATA_BY_TYPE: Record<RecordType, Record<string, unknown>> = {
  food: {
    name: 'Oats',
    basis: 'g',
    kcal100: 380,
    protein100: 13,
    carbs100: 60,
    fat100: 7,
    source: 'custom',
    favourite: false,
  },
  diaryEntry: {
    date: DATE,
    meal: 'lunch',
    name: 'Oats',
    quantity: 50,
    unit: 'g',
    kcal: 190,
    status: 'eaten',
    isEstimate: false,
    createdAt: TIMESTAMP,
  },
  weighIn: { date: DATE, kg: 72.4 },
  targetSet: {
    kcal: 2100,
    proteinG: 150,
    carbsG: 210,
    fatG: 70,
    origin: 'preset',
    effectiveFrom: DATE,
    createdAt: TIMESTAMP,
  },
  profile: {
    sex: 'female',
    birthYear: 1990,
    heightCm: 168,
    activity: 1.375,
    goal: 'lose',
    goalRatePctPerWeek: 0.5,
  },
  dayStatus: { date: DATE, isIncomplete: true },
  recipe: { name: 'Porridge', servings: 2, ingredients: [INGREDIENT], isEstimate: false },
  pantryItem: {
    foodId: randomUUID(),
    packSize: 500,
    sizeUnit: 'g',
    servingsPerPack: 10,
    packsInStock: 1.5,
  },
};

export function buildRecord(
  type: RecordType = 'weighIn',
  data: Record<string, unknown> = {},
): SyncRecord {
  return {
    type,
    id: randomUUID(),
    updatedAt: TIMESTAMP,
    deleted: false,
    data: { ...MINIMAL_DATA_BY_TYPE[type], ...data },
  };
}

export function buildRecords(recordCount: number): SyncRecord[] {
  return Array.from({ length: recordCount }, () => buildRecord());
}

/** A version of `record` whose `updatedAt` is `offsetMs` later. */
export function buildEdit(
  record: SyncRecord,
  data: Record<string, unknown>,
  offsetMs = 1,
): SyncRecord {
  const updatedAt = new Date(Date.parse(record.updatedAt) + offsetMs).toISOString();
  return { ...record, updatedAt, data: { ...record.data, ...data } };
}

export function buildTombstone(record: SyncRecord): SyncRecord {
  return { ...buildEdit(record, {}), deleted: true, data: null };
}
