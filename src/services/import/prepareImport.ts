import { startOfDay } from 'date-fns';

import { listAllEntryDates, listAllRecords } from '../../db/repositories/wholeTables';
import { parseLocalDate, shiftDate, type LocalDate } from '../../domain/dates';
import { deriveId, deriveWeighInId } from '../../domain/ids';
import { MAX_PLANNING_DAYS } from '../../domain/limits';
import type { DiaryEntry } from '../../domain/records/diaryEntry';
import type { WeighIn } from '../../domain/records/weighIn';
import { forEachSlice } from '../../utils/forEachSlice';
import { getToday } from '../clock';
import type { Services } from '../services';
import type { ParsedEntry, ParsedFile, RowOrigin, SkippedRow } from './importTypes';
import { ROWS_PER_SLICE } from './slicing';

interface Candidate<Record> {
  origin: RowOrigin;
  record: Record;
}

/** A file's rows as records, with what the database held when they were created. */
export interface PreparedImport {
  entries: Candidate<DiaryEntry>[];
  weighIns: Candidate<WeighIn>[];
  skippedRows: SkippedRow[];
  existingEntries: Pick<DiaryEntry, 'id' | 'date'>[];
  existingWeighIns: WeighIn[];
}

/** Names a row that has no food name. `mealName` is null for a whole day's total. */
type GetTotalName = (mealName: string | null) => string;

/**
 * Ids come from a row's content and its occurrence index, so a second import of a file yields the
 * same ids while identical rows stay distinct. Ids are synced, so this name format never changes.
 */
function createIdDeriver(): (entry: ParsedEntry) => string {
  const occurrenceCounts = new Map<string, number>();
  return ({ date, meal, name, kcal }) => {
    const content = `${date}:${meal}:${kcal.toFixed(2)}:${name ?? ''}`;
    const occurrenceIndex = occurrenceCounts.get(content) ?? 0;
    occurrenceCounts.set(content, occurrenceIndex + 1);
    // The uuid package rejects unpaired surrogates, which JSON escapes.
    return deriveId(`import:${occurrenceIndex}:${JSON.stringify(content)}`);
  };
}

function createEntry(
  { origin, mealName, ...fields }: ParsedEntry,
  { id, today, getTotalName }: { id: string; today: LocalDate; getTotalName: GetTotalName },
): DiaryEntry {
  const isFuture = fields.date > today;
  // The start of the entry's own day keeps it behind the user's recent foods; the row number,
  // as milliseconds, keeps the file's order.
  const dayStart = startOfDay(parseLocalDate(isFuture ? today : fields.date));
  return {
    id,
    ...fields,
    name: fields.name ?? getTotalName(mealName),
    foodId: null,
    recipeId: null,
    status: fields.status ?? (isFuture ? 'planned' : 'eaten'),
    createdAt: new Date(dayStart.getTime() + origin.rowNumber).toISOString(),
  };
}

export async function prepareImport(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  file: ParsedFile,
  getTotalName: GetTotalName,
): Promise<PreparedImport> {
  const today = getToday(clock);
  const lastPlanningDate = shiftDate(today, MAX_PLANNING_DAYS);
  const deriveEntryId = createIdDeriver();
  const entries: PreparedImport['entries'] = [];
  const weighIns: PreparedImport['weighIns'] = [];
  const skippedRows = [...file.skippedRows];

  await forEachSlice(file.entries, ROWS_PER_SLICE, (slice) => {
    for (const entry of slice) {
      const { origin } = entry;
      if (entry.date > lastPlanningDate) {
        skippedRows.push({ ...origin, reason: 'futureDate' });
      } else {
        const id = deriveEntryId(entry);
        entries.push({ origin, record: createEntry(entry, { id, today, getTotalName }) });
      }
    }
  });
  await forEachSlice(file.weighIns, ROWS_PER_SLICE, (slice) => {
    for (const { origin, date, kg } of slice) {
      if (date > today) skippedRows.push({ ...origin, reason: 'futureDate' });
      else weighIns.push({ origin, record: { id: deriveWeighInId(date), date, kg } });
    }
  });

  return database.read(async (connection) => ({
    entries,
    weighIns,
    skippedRows,
    existingEntries: await listAllEntryDates(connection),
    existingWeighIns: await listAllRecords(connection, 'weighIn'),
  }));
}
