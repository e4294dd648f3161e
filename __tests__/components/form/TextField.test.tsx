import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, TextInput, type HostInstance } from 'react-native';

import { TextField, type TextFieldProps } from '../../../src/components/form/TextField';
import { AppThemeProvider } from '../../../src/theme/AppThemeProvider';

function renderField(props: Partial<TextFieldProps>) {
  render(
    <AppThemeProvider preference="light">
      <TextField label="Weight" value="72.5" {...props} />
    </AppThemeProvider>,
  );
}

describe('TextField', () => {
  it('selects its text after autoFocus on iOS, and leaves that to the native input on Android', () => {
    const setSelection = jest.fn();
    jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValueOnce({ setSelection } as unknown as HostInstance);
    renderField({ autoFocus: true, selectTextOnFocus: true });
    fireEvent(screen.getByLabelText('Weight'), 'focus');
    expect(setSelection.mock.calls).toEqual(Platform.OS === 'ios' ? [[0, 4]] : []);
  });

  it('announces its error to screen readers', () => {
    renderField({ error: 'Enter a number' });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a number');
  });
});
