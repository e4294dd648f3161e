import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, StyleSheet, View } from 'react-native';

import { toLocalDate } from '../../domain/dates';
import type { DatePickerProps } from './datePicker';
import { DatePickerDialog } from './DatePickerDialog';
import { toPickerDates } from './toPickerDates';

/** The month and year wheels also change the value, so a choice needs the confirm button. */
export function PhoneDatePicker(props: DatePickerProps) {
  const { labels, theme, onPick, onCancel } = props;
  const [selectedDate, setSelectedDate] = useState(props.value);

  return (
    <DatePickerDialog theme={theme} onCancel={onCancel}>
      <DateTimePicker
        {...toPickerDates({ ...props, value: selectedDate })}
        mode="date"
        display="inline"
        themeVariant={theme.colorScheme}
        accentColor={theme.primary}
        onValueChange={(_event, instant) => setSelectedDate(toLocalDate(instant))}
      />
      <View style={styles.buttons}>
        <Button title={labels.cancel} color={theme.primary} onPress={onCancel} />
        <Button title={labels.confirm} color={theme.primary} onPress={() => onPick(selectedDate)} />
      </View>
    </DatePickerDialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'space-between', padding: 4 },
});
