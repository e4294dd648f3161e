import { create } from 'zustand';

import type { LocalDate } from '../domain/dates';

interface DateState {
  today: LocalDate;
  /** The day that the Today tab shows. */
  selectedDate: LocalDate;
}

/** `useDayRollover` sets both dates before any screen mounts. */
export const useDateStore = create<DateState>(() => ({ today: '', selectedDate: '' }));

export function useToday(): LocalDate {
  return useDateStore((state) => state.today);
}

export function selectDate(selectedDate: LocalDate): void {
  useDateStore.setState({ selectedDate });
}

/** A new day also becomes the selected one, so a morning entry never lands on an old date. */
export function setToday(today: LocalDate): void {
  useDateStore.setState({ today, selectedDate: today });
}
