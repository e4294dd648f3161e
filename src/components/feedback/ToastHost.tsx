import { makeStyles } from '@rneui/themed';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getText } from '../../localization/text';
import { MIN_TOUCH_TARGET, radii } from '../../theme/tokens';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import type { ToastProps } from './toasts';

/** Clears the tab bar with the docked search bar, and every screen's footer. */
const BOTTOM_OFFSET = 132;
/** Clears the footer that stays above the keyboard. */
const KEYBOARD_OFFSET = 80;

function ToastMessage({ message, onUndo }: ToastProps & { message?: string }) {
  const styles = useStyles();
  const maxLineCount = useIsLargeText() ? 4 : 2;
  return (
    <Row role="status" gap="sm" style={styles.toast}>
      <Text color="onInverseSurface" numberOfLines={maxLineCount} style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable onPress={onUndo} style={styles.undo}>
          <Text variant="bodyStrong" color="onInverseSurface">
            {getText('common.undo')}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_CONFIG = {
  message: ({ isVisible, text1, props }: ToastConfigParams<ToastProps>) =>
    isVisible && <ToastMessage message={text1} onUndo={props.onUndo} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window does not resize.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET)}
    />
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 48,
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, marginVertical: spacing.sm, marginRight: spacing.sm },
  undo: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
