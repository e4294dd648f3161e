import { render, screen } from '@testing-library/react-native';
import { useKeyboardState, type IKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { ToastHost } from '../../../src/components/feedback/ToastHost';

describe('ToastHost', () => {
  it('positions toasts above an open keyboard and its footer', () => {
    const keyboardState = { isVisible: true, height: 300 } as IKeyboardState;
    jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(keyboardState));
    render(<ToastHost />);
    expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBe(380);
  });
});
