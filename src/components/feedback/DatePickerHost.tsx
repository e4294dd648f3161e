import { useServices } from '../../context/ServicesContext';
import { closeDatePicker, useDatePickerStore } from '../../stores/datePickerStore';

export function DatePickerHost() {
  const { DatePicker } = useServices();
  const request = useDatePickerStore((state) => state.request);
  if (!request) return null;
  return (
    <DatePicker
      {...request}
      onCancel={closeDatePicker}
      onPick={(date) => {
        closeDatePicker();
        request.onPick(date);
      }}
    />
  );
}
