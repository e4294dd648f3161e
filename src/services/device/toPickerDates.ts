import { endOfDay, startOfDay } from 'date-fns';

import { parseLocalDate } from '../../domain/dates';
import type { DatePickerProps } from './datePicker';

/** The native pickers compare instants, so each limit covers its whole day. */
export function toPickerDates({
  value,
  minDate,
  maxDate,
}: Pick<DatePickerProps, 'value' | 'minDate' | 'maxDate'>) {
  return {
    value: parseLocalDate(value),
    minimumDate: minDate ? startOfDay(parseLocalDate(minDate)) : undefined,
    maximumDate: maxDate ? endOfDay(parseLocalDate(maxDate)) : undefined,
  };
}
