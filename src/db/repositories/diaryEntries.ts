import { and, between, count, eq, sql } from 'drizzle-orm';

import type { DateRange, LocalDate } from '../../domain/dates';
import type { DiaryEntry } from '../../domain/records/diaryEntry';
import type { Connection } from '../database';
import { diaryEntries } from '../schema/records';

export interface DailyTotal {
  date: LocalDate;
  kcal: number;
  /** Null when any of the day's entries lacks the macro. */
  protein: number | null;
  carbs: number | null;
  fat: number | null;
}

export function listEntriesByDate(connection: Connection, date: LocalDate): Promise<DiaryEntry[]> {
  return connection
    .select()
    .from(diaryEntries)
    .where(eq(diaryEntries.date, date))
    .orderBy(diaryEntries.createdAt, diaryEntries.id);
}

function sumIfComplete(macro: 'protein' | 'carbs' | 'fat') {
  const column = diaryEntries[macro];
  return sql<number | null>`case when ${count(column)} = ${count()} then sum(${column}) end`;
}

/** Sums eaten entries per day, oldest first. Days without an eaten entry are omitted. */
export function listDailyTotals(connection: Connection, range: DateRange): Promise<DailyTotal[]> {
  return connection
    .select({
      date: diaryEntries.date,
      kcal: sql<number>`sum(${diaryEntries.kcal})`,
      protein: sumIfComplete('protein'),
      carbs: sumIfComplete('carbs'),
      fat: sumIfComplete('fat'),
    })
    .from(diaryEntries)
    .where(
      and(
        between(diaryEntries.date, range.startDate, range.endDate),
        eq(diaryEntries.status, 'eaten'),
      ),
    )
    .groupBy(diaryEntries.date)
    .orderBy(diaryEntries.date);
}
