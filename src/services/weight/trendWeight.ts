import type { Connection } from '../../db/database';
import { listTrendWeighIns } from '../../db/repositories/weighIns';
import type { LocalDate } from '../../domain/dates';
import { findTrendAt, smoothWeighIns } from '../../domain/trend';

/** Null when there is no weigh-in on or before `date`. */
export async function findTrendKg(connection: Connection, date: LocalDate): Promise<number | null> {
  const weighIns = await listTrendWeighIns(connection, { startDate: date, endDate: date });
  return findTrendAt(smoothWeighIns(weighIns), date)?.trendKg ?? null;
}
