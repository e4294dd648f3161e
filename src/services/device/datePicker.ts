import type { ComponentType } from 'react';

import type { LocalDate } from '../../domain/dates';

interface DatePickerTheme {
  colorScheme: 'light' | 'dark';
  backdrop: string;
  surface: string;
  text: string;
  primary: string;
  onPrimary: string;
}

export interface DatePickerProps {
  value: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  labels: { confirm: string; cancel: string };
  theme: DatePickerTheme;
  onPick: (date: LocalDate) => void;
  onCancel: () => void;
}

/** A modal calendar that is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
