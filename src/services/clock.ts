import { toLocalDate, type LocalDate } from '../domain/dates';

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

export function getToday(clock: Clock): LocalDate {
  return toLocalDate(clock.getNow());
}
