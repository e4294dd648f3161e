import { z } from 'zod';

import type { Transaction } from '../../db/database';
import { findRecords } from '../../db/recordRows';
import { deleteRecords, saveRecords } from '../../db/recordWrites';
import {
  clearImportChanges,
  listUndoableChanges,
  logImportChanges,
  type ImportedType,
} from '../../db/repositories/importChanges';
import { writeLocalValue, type LocalValue } from '../../db/repositories/localValues';
import type { RecordOf } from '../../domain/records/recordTypes';
import { forEachSlice } from '../../utils/forEachSlice';
import type { Services } from '../services';
import type { ImportPlan } from './planImport';
import { ROWS_PER_SLICE } from './slicing';

const importSummarySchema = z.object({
  fileName: z.string(),
  entryCount: z.int(),
  weighInCount: z.int(),
});

export type ImportSummary = z.infer<typeof importSummarySchema>;

/** Describes the import that `undoImport` would undo. */
export const LAST_IMPORT: LocalValue<ImportSummary | null> = {
  key: 'lastImport',
  schema: importSummarySchema.nullable(),
  defaultValue: null,
};

async function saveAndLog<Type extends ImportedType>(
  transaction: Transaction,
  type: Type,
  records: RecordOf<Type>[],
): Promise<void> {
  const ids = records.map(({ id }) => id);
  const previousRecords = await findRecords(transaction, type, ids);
  await saveRecords(transaction, type, records);
  await logImportChanges(transaction, type, ids, previousRecords);
}

async function deleteAndLogEntries(transaction: Transaction, ids: string[]): Promise<void> {
  const deletedEntries = await deleteRecords(transaction, 'diaryEntry', ids);
  if (deletedEntries.length === 0) return;
  const deletedIds = deletedEntries.map(({ id }) => id);
  await logImportChanges(transaction, 'diaryEntry', deletedIds, deletedEntries);
}

/**
 * Writes `plan` and its undo log in one transaction, so a failure or a crash imports nothing.
 * `onProgress` receives the written fraction, from 0 to 1.
 */
export function applyImport(
  { database }: Pick<Services, 'database'>,
  plan: ImportPlan,
  { fileName, onProgress }: { fileName: string; onProgress?: (fraction: number) => void },
): Promise<ImportSummary> {
  const { entries, weighIns, deletedEntryIds } = plan;
  const totalCount = entries.length + weighIns.length + deletedEntryIds.length;
  let writtenCount = 0;

  const writeInSlices = <Item>(items: Item[], writeSlice: (slice: Item[]) => Promise<void>) =>
    forEachSlice(items, ROWS_PER_SLICE, async (slice) => {
      await writeSlice(slice);
      writtenCount += slice.length;
      onProgress?.(writtenCount / totalCount);
    });

  return database.write(async (transaction) => {
    await clearImportChanges(transaction);
    await writeInSlices(deletedEntryIds, (ids) => deleteAndLogEntries(transaction, ids));
    await writeInSlices(entries, (slice) => saveAndLog(transaction, 'diaryEntry', slice));
    await writeInSlices(weighIns, (slice) => saveAndLog(transaction, 'weighIn', slice));
    const summary = { fileName, entryCount: entries.length, weighInCount: weighIns.length };
    await writeLocalValue(transaction, LAST_IMPORT, summary);
    return summary;
  });
}

async function undoChanges<Type extends ImportedType>(transaction: Transaction, type: Type) {
  const changes = await listUndoableChanges(transaction, type);
  await forEachSlice(changes, ROWS_PER_SLICE, async (slice) => {
    const createdIds = slice.filter(({ previousRecord }) => !previousRecord).map(({ id }) => id);
    const previousRecords = slice.flatMap(({ previousRecord }) =>
      previousRecord ? [previousRecord] : [],
    );
    await deleteRecords(transaction, type, createdIds);
    await saveRecords(transaction, type, previousRecords);
  });
}

/** Deletes what the last import added and restores what it replaced. Later edits are kept. */
export function undoImport({ database }: Pick<Services, 'database'>): Promise<void> {
  return database.write(async (transaction) => {
    await undoChanges(transaction, 'diaryEntry');
    await undoChanges(transaction, 'weighIn');
    await clearImportChanges(transaction);
    await writeLocalValue(transaction, LAST_IMPORT, null);
  });
}
