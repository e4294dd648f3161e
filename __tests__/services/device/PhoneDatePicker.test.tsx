import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../../../src/services/device/datePicker';
import { PhoneDatePicker } from '../../../src/services/device/PhoneDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const IS_IOS = Platform.OS === 'ios';

function buildProps(): DatePickerProps {
  return {
    value: '2027-01-14',
    minDate: '2027-01-01',
    maxDate: '2027-01-28',
    labels: { confirm: 'Done', cancel: 'Cancel' },
    theme: {
      colorScheme: 'light',
      backdrop: 'gray',
      surface: 'white',
      text: 'black',
      primary: 'blue',
      onPrimary: 'white',
    },
    onPick: jest.fn(),
    onCancel: jest.fn(),
  };
}

function getNativeProps() {
  const nativePicker = IS_IOS ? DateTimePicker : DateTimePickerAndroid.open;
  return (nativePicker as jest.Mock).mock.lastCall[0];
}

function confirmInstant(instant: Date) {
  act(() => getNativeProps().onValueChange({}, instant));
  if (IS_IOS) fireEvent.press(screen.getByText('Done'));
}

describe('PhoneDatePicker', () => {
  it('allows the whole of minDate and maxDate', () => {
    render(<PhoneDatePicker {...buildProps()} />);
    expect(getNativeProps()).toMatchObject({
      minimumDate: new Date('2027-01-01T00:00'),
      maximumDate: new Date('2027-01-28T23:59:59.999'),
    });
  });

  it('passes the confirmed local date to the latest onPick', () => {
    render(<PhoneDatePicker {...buildProps()} />);
    const latestProps = buildProps();
    screen.rerender(<PhoneDatePicker {...latestProps} />);
    confirmInstant(new Date('2027-01-20T23:30'));
    expect(jest.mocked(latestProps.onPick).mock.calls).toEqual([['2027-01-20']]);
  });
});
