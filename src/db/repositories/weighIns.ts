import { between, desc, gt, lt } from 'drizzle-orm';

import type { DateRange, LocalDate } from '../../domain/dates';
import { deriveWeighInId } from '../../domain/ids';
import type { WeighIn } from '../../domain/records/weighIn';
import { TREND_WARM_UP_COUNT, type WeightSample } from '../../domain/trend';
import type { Connection } from '../database';
import { findRecord } from '../recordRows';
import { weighIns } from '../schema/records';

const SAMPLE_COLUMNS = { date: weighIns.date, kg: weighIns.kg };

export function findWeighIn(connection: Connection, date: LocalDate): Promise<WeighIn | null> {
  return findRecord(connection, 'weighIn', deriveWeighInId(date));
}

export async function findLatestWeighIn(connection: Connection): Promise<WeighIn | null> {
  const [weighIn] = await connection.select().from(weighIns).orderBy(desc(weighIns.date)).limit(1);
  return weighIn ?? null;
}

/** Oldest first. */
export function listWeighInsAfter(
  connection: Connection,
  date: LocalDate,
  rowCount: number,
): Promise<WeightSample[]> {
  return connection
    .select(SAMPLE_COLUMNS)
    .from(weighIns)
    .where(gt(weighIns.date, date))
    .orderBy(weighIns.date)
    .limit(rowCount);
}

/** The last `rowCount` weigh-ins, oldest first; only those before `beforeDate` if it is given. */
export async function listLatestWeighIns(
  connection: Connection,
  rowCount: number,
  beforeDate?: LocalDate,
): Promise<WeightSample[]> {
  const samples = await connection
    .select(SAMPLE_COLUMNS)
    .from(weighIns)
    .where(beforeDate ? lt(weighIns.date, beforeDate) : undefined)
    .orderBy(desc(weighIns.date))
    .limit(rowCount);
  return samples.reverse();
}

/** The weigh-ins that determine the trend in `range`, oldest first: its own and the warm-up. */
export async function listTrendWeighIns(
  connection: Connection,
  range: DateRange,
): Promise<WeightSample[]> {
  const warmUpSamples = await listLatestWeighIns(connection, TREND_WARM_UP_COUNT, range.startDate);
  const rangeSamples = await connection
    .select(SAMPLE_COLUMNS)
    .from(weighIns)
    .where(between(weighIns.date, range.startDate, range.endDate))
    .orderBy(weighIns.date);
  return [...warmUpSamples, ...rangeSamples];
}
