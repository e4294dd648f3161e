import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { toLocalDate } from '../../domain/dates';
import type { DatePickerProps } from './datePicker';
import { toPickerDates } from './toPickerDates';

/** Android's system dialog. iOS resolves `PhoneDatePicker.ios.tsx` instead. */
export function PhoneDatePicker(props: DatePickerProps) {
  const pickDate = useEffectEvent((instant: Date) => props.onPick(toLocalDate(instant)));
  const cancelPicker = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode: 'date',
      positiveButton: { label: props.labels.confirm },
      negativeButton: { label: props.labels.cancel },
      onValueChange: (_event, instant) => pickDate(instant),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    }),
  );

  // The library's component reopens the dialog, and resets the selection, on each new callback.
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
