import { between } from 'drizzle-orm';

import type { DateRange, LocalDate } from '../../domain/dates';
import { deriveDayStatusId } from '../../domain/ids';
import type { DayStatus } from '../../domain/records/dayStatus';
import type { Connection } from '../database';
import { findRecord } from '../recordRows';
import { dayStatuses } from '../schema/records';

export function findDayStatus(connection: Connection, date: LocalDate): Promise<DayStatus | null> {
  return findRecord(connection, 'dayStatus', deriveDayStatusId(date));
}

export function listDayStatuses(connection: Connection, range: DateRange): Promise<DayStatus[]> {
  return connection
    .select()
    .from(dayStatuses)
    .where(between(dayStatuses.date, range.startDate, range.endDate));
}
