import { listDates, shiftDate, type LocalDate } from '../../src/domain/dates';
import { getToday } from '../../src/services/clock';
import { loadCoachOverview } from '../../src/services/coach/coachOverview';
import { updateCoach } from '../../src/services/coach/suggestions';
import { buildEntry, buildProfile, buildTargetSet, buildWeighIn } from './builders';
import {
  createTestServices,
  type TestServiceOptions,
  type TestServices,
} from './createTestServices';
import { storeRecords } from './storedRecords';

/** The `dayCount` dates that end on `endDate`, oldest first. */
export function listDatesUpTo(endDate: LocalDate, dayCount: number): LocalDate[] {
  return listDates({ startDate: shiftDate(endDate, 1 - dayCount), endDate });
}

/** Logs `kcal` on each of the `dayCount` days before today, with 80 kg on each next morning. */
export async function seedFlatDays(services: TestServices, dayCount: number, kcal = 2000) {
  const dates = listDatesUpTo(getToday(services.clock), dayCount);
  const entries = dates.map((date) => buildEntry({ date: shiftDate(date, -1), kcal }));
  const weighIns = dates.map((date) => buildWeighIn({ date, kg: 80 }));
  await storeRecords(services, 'diaryEntry', entries);
  await storeRecords(services, 'weighIn', weighIns);
  return { entries, weighIns };
}

/** A user who wants to lose 0.5 % a week, on a target of 2,000 kcal. Flat days suggest 1,560. */
export async function createCoachServices(options: TestServiceOptions = {}) {
  const services = await createTestServices(options);
  await storeRecords(services, 'profile', [buildProfile()]);
  await storeRecords(services, 'targetSet', [buildTargetSet()]);
  return services;
}

/** Does what the running app does after each change, and returns what the Coach tab shows. */
export async function refreshCoach(services: TestServices) {
  await updateCoach(services);
  const today = getToday(services.clock);
  return services.database.read((connection) => loadCoachOverview(connection, today));
}
