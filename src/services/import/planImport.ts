import type { DateRange, LocalDate } from '../../domain/dates';
import type { DiaryEntry } from '../../domain/records/diaryEntry';
import type { WeighIn } from '../../domain/records/weighIn';
import type { SkippedRow } from './importTypes';
import type { PreparedImport } from './prepareImport';

/**
 * What happens on a date that already has entries or a weigh-in. `add` keeps its entries and
 * `replace` deletes them; both replace its weigh-in, since a date has only one.
 */
export const OVERLAP_POLICIES = ['skip', 'add', 'replace'] as const;
export type OverlapPolicy = (typeof OVERLAP_POLICIES)[number];

/** Weights that differ by less are the same after rounding in a CSV file. */
const WEIGHT_TOLERANCE_KG = 0.006;

export interface ImportPlan {
  entries: DiaryEntry[];
  weighIns: WeighIn[];
  deletedEntryIds: string[];
  replacedWeighInCount: number;
  /** Ordered by row number. */
  skippedRows: SkippedRow[];
  /** The number of dates that the `OverlapPolicy` affects. */
  overlapDayCount: number;
  /** The dates of `entries` and `weighIns`; null when both are empty. */
  range: DateRange | null;
}

function planEntries({ entries, existingEntries }: PreparedImport, policy: OverlapPolicy) {
  const existingIds = new Set(existingEntries.map(({ id }) => id));
  const existingDates = new Set(existingEntries.map(({ date }) => date));
  const records: DiaryEntry[] = [];
  const skippedRows: SkippedRow[] = [];
  const overlapDates = new Set<LocalDate>();
  for (const { origin, record } of entries) {
    if (existingIds.has(record.id)) {
      skippedRows.push({ ...origin, reason: 'alreadyImported' });
      continue;
    }
    const isOverlap = existingDates.has(record.date);
    if (isOverlap) overlapDates.add(record.date);
    if (isOverlap && policy === 'skip') skippedRows.push({ ...origin, reason: 'dayHasEntries' });
    else records.push(record);
  }

  const fileIds = new Set(entries.map(({ record }) => record.id));
  const deletedIds = existingEntries
    .filter(({ id, date }) => policy === 'replace' && overlapDates.has(date) && !fileIds.has(id))
    .map(({ id }) => id);
  return { records, skippedRows, overlapDates, deletedIds };
}

function planWeighIns({ weighIns, existingWeighIns }: PreparedImport, policy: OverlapPolicy) {
  const existingKgByDate = new Map(existingWeighIns.map(({ date, kg }) => [date, kg]));
  const records: WeighIn[] = [];
  const skippedRows: SkippedRow[] = [];
  const overlapDates = new Set<LocalDate>();
  for (const { origin, record } of weighIns) {
    const existingKg = existingKgByDate.get(record.date);
    if (existingKg !== undefined && Math.abs(existingKg - record.kg) < WEIGHT_TOLERANCE_KG) {
      skippedRows.push({ ...origin, reason: 'alreadyImported' });
      continue;
    }
    const isOverlap = existingKg !== undefined;
    if (isOverlap) overlapDates.add(record.date);
    if (isOverlap && policy === 'skip') skippedRows.push({ ...origin, reason: 'dayHasWeighIn' });
    else records.push(record);
  }
  return { records, skippedRows, overlapDates };
}

function findDateRange(records: readonly { date: LocalDate }[]): DateRange | null {
  const dates = [...new Set(records.map(({ date }) => date))].sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  return startDate && endDate ? { startDate, endDate } : null;
}

export function planImport(prepared: PreparedImport, policy: OverlapPolicy): ImportPlan {
  const entries = planEntries(prepared, policy);
  const weighIns = planWeighIns(prepared, policy);
  return {
    entries: entries.records,
    weighIns: weighIns.records,
    deletedEntryIds: entries.deletedIds,
    replacedWeighInCount: policy === 'skip' ? 0 : weighIns.overlapDates.size,
    skippedRows: [...prepared.skippedRows, ...entries.skippedRows, ...weighIns.skippedRows].sort(
      (first, second) => first.rowNumber - second.rowNumber,
    ),
    overlapDayCount: new Set([...entries.overlapDates, ...weighIns.overlapDates]).size,
    range: findDateRange([...entries.records, ...weighIns.records]),
  };
}
