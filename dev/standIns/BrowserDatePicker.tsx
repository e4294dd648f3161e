import { addMonths, endOfMonth, format, getISODay, startOfMonth } from 'date-fns';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { listDates, parseLocalDate, toLocalDate } from '../../src/domain/dates';
import type { DatePickerProps } from '../../src/services/device/datePicker';
import { DatePickerDialog } from '../../src/services/device/DatePickerDialog';

const CELL_SIZE = 44;
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

interface CellProps {
  label: string;
  text: string;
  fontSize?: number;
  color: string;
  backgroundColor?: string;
  isDisabled: boolean;
  onPress: () => void;
}

function Cell({
  label,
  text,
  fontSize = 16,
  color,
  backgroundColor,
  isDisabled,
  onPress,
}: CellProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={[styles.cell, { backgroundColor }, isDisabled && styles.disabled]}
      onPress={onPress}
    >
      <Text style={[styles.text, { color, fontSize }]}>{text}</Text>
    </Pressable>
  );
}

export function BrowserDatePicker(props: DatePickerProps) {
  const { value, minDate = '0000', maxDate = '9999', labels, theme, onPick, onCancel } = props;
  const [monthStart, setMonthStart] = useState(() => startOfMonth(parseLocalDate(value)));
  const startDate = toLocalDate(monthStart);
  const endDate = toLocalDate(endOfMonth(monthStart));

  return (
    <DatePickerDialog label="Calendar" theme={theme} onCancel={onCancel}>
      <View style={styles.row}>
        <Text style={[styles.title, { color: theme.text }]}>{format(monthStart, 'MMMM yyyy')}</Text>
        <Cell
          label="Previous month"
          text="‹"
          fontSize={28}
          color={theme.primary}
          isDisabled={startDate <= minDate}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <Cell
          label="Next month"
          text="›"
          fontSize={28}
          color={theme.primary}
          isDisabled={endDate >= maxDate}
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </View>
      <View style={styles.row}>
        {WEEKDAY_NAMES.map((name) => (
          <Text key={name} style={[styles.weekday, { color: theme.text }]}>
            {name}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        <View style={{ width: (getISODay(monthStart) - 1) * CELL_SIZE }} />
        {listDates({ startDate, endDate }).map((date, dayIndex) => (
          <Cell
            key={date}
            label={date}
            text={String(dayIndex + 1)}
            color={date === value ? theme.onPrimary : theme.text}
            backgroundColor={date === value ? theme.primary : undefined}
            isDisabled={date < minDate || date > maxDate}
            onPress={() => onPick(date)}
          />
        ))}
      </View>
      <Pressable role="button" style={styles.cancelButton} onPress={onCancel}>
        <Text style={[styles.text, { color: theme.primary }]}>{labels.cancel}</Text>
      </Pressable>
    </DatePickerDialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: 10, fontSize: 17, fontWeight: '600' },
  weekday: {
    width: CELL_SIZE,
    paddingVertical: 6,
    fontSize: 12,
    textAlign: 'center',
    opacity: 0.7,
  },
  grid: { width: 7 * CELL_SIZE, flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    borderRadius: CELL_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
  text: { fontSize: 16, fontWeight: '500' },
  cancelButton: { alignSelf: 'flex-end', padding: 12 },
});
