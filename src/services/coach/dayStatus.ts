import { deleteRecords, saveRecords } from '../../db/recordWrites';
import type { LocalDate } from '../../domain/dates';
import { deriveDayStatusId } from '../../domain/ids';
import type { Services } from '../services';

/** `isIncomplete: false` confirms the day, so the coach stops asking about it. */
export function setDayIncomplete(
  { database }: Pick<Services, 'database'>,
  date: LocalDate,
  isIncomplete: boolean,
): Promise<void> {
  return database.write((transaction) =>
    saveRecords(transaction, 'dayStatus', [{ id: deriveDayStatusId(date), date, isIncomplete }]),
  );
}

/** Undoes `setDayIncomplete` for a day that had no status. */
export async function clearDayStatus(
  { database }: Pick<Services, 'database'>,
  date: LocalDate,
): Promise<void> {
  await database.write((transaction) =>
    deleteRecords(transaction, 'dayStatus', [deriveDayStatusId(date)]),
  );
}
