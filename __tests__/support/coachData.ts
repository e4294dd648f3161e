import { saveRecords } from '../../src/db/recordWrites';
import { listDates, shiftDate, type LocalDate } from '../../src/domain/dates';
import type { RecordOf, RecordType } from '../../src/domain/records/recordTypes';
import { getToday } from '../../src/services/clock';
import { loadCoachOverview } from '../../src/services/coach/coachOverview';
import { updateCoach } from '../../src/services/coach/suggestions';
import { buildEntry, buildProfile, buildTargetSet, buildWeighIn } from './builders';
import {
  createTestServices,
  type TestServiceOptions,
  type TestServices,
} from './createTestServices';

/** The `dayCount` dates that end on `endDate`, oldest first. */
export function listDatesUpTo(endDate: LocalDate, dayCount: number): LocalDate[] {
  return listDates({ startDate: shiftDate(endDate, 1 - dayCount), endDate });
}

export function seedRecords<Type extends RecordType>(
  { database }: TestServices,
  type: Type,
  records: RecordOf<Type>[],
): Promise<void> {
  return database.write((transaction) => saveRecords(transaction, type, records));
}

/** Logs `kcal` on each of the `dayCount` days before today, with 80 kg on each next morning. */
export async function seedFlatDays(services: TestServices, dayCount: number, kcal = 2000) {
  const dates = listDatesUpTo(getToday(services.clock), dayCount);
  const entries = dates.map((date) => buildEntry({ date: shiftDate(date, -1), kcal }));
  const weighIns = dates.map((date) => buildWeighIn({ date, kg: 80 }));
  await seedRecords(services, 'diaryEntry', entries);
  await seedRecords(services, 'weighIn', weighIns);
  return { entries, weighIns };
}

/** A user who wants to lose 0.5 % a week, on a target of 2,000 kcal. Flat days suggest 1,560. */
export async function createCoachServices(options: TestServiceOptions = {}) {
  const services = await createTestServices(options);
  await seedRecords(services, 'profile', [buildProfile()]);
  await seedRecords(services, 'targetSet', [buildTargetSet()]);
  return services;
}

/** Does what the running app does after each change, and returns what the Coach tab shows. */
export async function refreshCoach(services: TestServices) {
  await updateCoach(services);
  const today = getToday(services.clock);
  return services.database.read((connection) => loadCoachOverview(connection, today));
}
