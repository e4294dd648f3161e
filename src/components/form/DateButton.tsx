import type { LocalDate } from '../../domain/dates';
import { formatRelativeDate } from '../../localization/formatDates';
import { getText } from '../../localization/text';
import { useToday } from '../../stores/dateStore';
import { showDatePicker } from '../../stores/datePickerStore';
import { Button } from '../base/Button';

interface DateButtonProps {
  value: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateButton({ value, maxDate, onChange }: DateButtonProps) {
  const title = formatRelativeDate(value, useToday());
  return (
    <Button
      title={title}
      accessibilityLabel={getText('dates.pick', { date: title })}
      variant="secondary"
      icon="calendar-outline"
      onPress={() => showDatePicker({ value, maxDate, onPick: onChange })}
    />
  );
}
