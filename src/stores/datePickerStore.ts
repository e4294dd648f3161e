import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { DatePickerProps } from '../services/device/datePicker';

type DatePickerRequest = Pick<DatePickerProps, 'value' | 'minDate' | 'maxDate' | 'onPick'>;

export const useDatePickerStore = create<{ request: DatePickerRequest | null }>(() => ({
  request: null,
}));

export function showDatePicker(request: DatePickerRequest): void {
  Keyboard.dismiss();
  useDatePickerStore.setState({ request });
}

export function closeDatePicker(): void {
  useDatePickerStore.setState({ request: null });
}
