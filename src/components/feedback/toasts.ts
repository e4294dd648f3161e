import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { runAction } from '../../hooks/useAction';

export interface ToastProps {
  onUndo?: () => void;
}

const MESSAGE_DURATION_MS = 3000;
const UNDO_DURATION_MS = 6000;

function displayToast(message: string, visibilityTime: number, props: ToastProps): void {
  Toast.show({ type: 'message', text1: message, visibilityTime, props });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string): void {
  displayToast(message, MESSAGE_DURATION_MS, {});
}

export function showUndoToast(message: string, undoChange: () => Promise<unknown>): void {
  displayToast(message, UNDO_DURATION_MS, {
    onUndo() {
      Toast.hide();
      void runAction(undoChange);
    },
  });
}
