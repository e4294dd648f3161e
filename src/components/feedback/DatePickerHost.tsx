import { useTheme } from '@rneui/themed';
import { useEffect } from 'react';

import { getText } from '../../localization/text';
import { useServices } from '../../context/ServicesContext';
import { closeDatePicker, useDatePickerStore } from '../../stores/datePickerStore';

export function DatePickerHost() {
  const { DatePicker } = useServices();
  const request = useDatePickerStore((state) => state.request);
  const { colors, mode } = useTheme().theme;
  useEffect(() => closeDatePicker, []);
  if (!request) return null;
  return (
    <DatePicker
      {...request}
      labels={{ confirm: getText('common.done'), cancel: getText('common.cancel') }}
      theme={{ ...colors, colorScheme: mode }}
      onCancel={closeDatePicker}
      onPick={(date) => {
        closeDatePicker();
        request.onPick(date);
      }}
    />
  );
}
