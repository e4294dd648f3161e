import { findRecords } from '../../db/recordRows';
import { deleteRecords, saveRecords } from '../../db/recordWrites';
import { toLocalDate, type LocalDate } from '../../domain/dates';
import { getStatusOnDate, type Destination } from '../../domain/diary';
import type { Nutrients } from '../../domain/nutrition';
import type { DiaryEntry } from '../../domain/records/diaryEntry';
import type { Services } from '../services';
import { insertEntries, listIds, type DiaryChange, type NewEntry } from './insertEntries';

type DiaryServices = Pick<Services, 'database'>;

export type QuickEntryValues = Pick<DiaryEntry, 'name'> & Omit<Nutrients, 'fibre' | 'sugar'>;

async function addEntries(
  { database }: DiaryServices,
  newEntries: readonly NewEntry[],
): Promise<DiaryChange> {
  const entries = await database.write((transaction) => insertEntries(transaction, newEntries));
  const undo = () =>
    database.write((transaction) => deleteRecords(transaction, 'diaryEntry', listIds(entries)));
  return { entries, undo };
}

function createRestoringUndo({ database }: DiaryServices, entries: readonly DiaryEntry[]) {
  return () => database.write((transaction) => saveRecords(transaction, 'diaryEntry', entries));
}

export function addQuickEntry(
  services: DiaryServices,
  values: QuickEntryValues,
  destination: Destination,
): Promise<DiaryChange> {
  return addEntries(services, [
    {
      ...values,
      ...destination,
      foodId: null,
      recipeId: null,
      quantity: 1,
      unit: 'serving',
      basis: null,
      servingName: null,
      servingSize: null,
      fibre: null,
      sugar: null,
      status: 'eaten',
      isEstimate: false,
    },
  ]);
}

export function copyEntries(
  services: DiaryServices,
  entries: readonly DiaryEntry[],
  date: LocalDate,
): Promise<DiaryChange> {
  return addEntries(
    services,
    entries.map((entry) => ({ ...entry, date })),
  );
}

/**
 * Applies `changes` to the stored entries. One that moves to a future date becomes planned.
 * The result omits entries that already have `changes`, so a repeated call offers no Undo.
 */
export function updateEntries(
  services: DiaryServices,
  entries: readonly DiaryEntry[],
  changes: Partial<NewEntry>,
): Promise<DiaryChange> {
  return services.database.write(async (transaction) => {
    const today = toLocalDate(transaction.startedAt);
    const storedEntries = (await findRecords(transaction, 'diaryEntry', listIds(entries))).filter(
      (entry) => JSON.stringify({ ...entry, ...changes }) !== JSON.stringify(entry),
    );
    const updatedEntries = storedEntries.map((storedEntry) => {
      const entry = { ...storedEntry, ...changes };
      if (entry.date === storedEntry.date) return entry;
      return { ...entry, status: getStatusOnDate(entry.date, today, entry.status) };
    });
    await saveRecords(transaction, 'diaryEntry', updatedEntries);
    return { entries: updatedEntries, undo: createRestoringUndo(services, storedEntries) };
  });
}

export async function deleteEntries(
  services: DiaryServices,
  entries: readonly DiaryEntry[],
): Promise<DiaryChange> {
  const deletedEntries = await services.database.write((transaction) =>
    deleteRecords(transaction, 'diaryEntry', listIds(entries)),
  );
  return { entries: deletedEntries, undo: createRestoringUndo(services, deletedEntries) };
}
