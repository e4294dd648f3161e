import type { Transaction } from '../../db/database';
import { saveRecords } from '../../db/recordWrites';
import { findLatestCreatedAt } from '../../db/repositories/entryHistory';
import { toLocalDate } from '../../domain/dates';
import { getStatusOnDate } from '../../domain/diary';
import { createId } from '../../domain/ids';
import type { DiaryEntry } from '../../domain/records/diaryEntry';

export type NewEntry = Omit<DiaryEntry, 'id' | 'createdAt'>;

export interface DiaryChange {
  entries: DiaryEntry[];
  undo: () => Promise<unknown>;
}

/** `createdAt` strictly increases, so entries keep their order whatever the clock says. */
export async function insertEntries(
  transaction: Transaction,
  newEntries: readonly NewEntry[],
): Promise<DiaryEntry[]> {
  const today = toLocalDate(transaction.startedAt);
  const latestCreatedAt = await findLatestCreatedAt(transaction);
  const firstCreatedAtMs = Math.max(
    transaction.startedAt.getTime(),
    latestCreatedAt ? Date.parse(latestCreatedAt) + 1 : 0,
  );
  const entries = newEntries.map((entry, index) => ({
    ...entry,
    id: createId(),
    status: getStatusOnDate(entry.date, today, entry.status),
    createdAt: new Date(firstCreatedAtMs + index).toISOString(),
  }));
  await saveRecords(transaction, 'diaryEntry', entries);
  return entries;
}

export function listIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}
