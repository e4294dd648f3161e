import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { getText } from '../localization/text';

export interface DialogButton<Value> {
  label: string;
  value: Value;
  variant: 'primary' | 'secondary' | 'destructive';
}

export interface MenuItem {
  label: string;
  icon: IoniconsIconName;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface Dialog {
  title: string;
  message?: string;
  buttons: (Omit<DialogButton<never>, 'value'> & { onPress: () => void })[];
  menuItems: MenuItem[];
  onDismiss?: () => void;
}

export const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

export function closeDialog(): void {
  useDialogStore.setState({ dialog: null });
}

export function dismissDialog(): void {
  const { dialog } = useDialogStore.getState();
  closeDialog();
  dialog?.onDismiss?.();
}

function openDialog(dialog: Dialog): void {
  dismissDialog();
  Keyboard.dismiss();
  useDialogStore.setState({ dialog });
}

export function showMenu(title: string, menuItems: MenuItem[]): void {
  openDialog({ title, menuItems, buttons: [] });
}

/** Resolves to the pressed button's value, or to null when the dialog is dismissed. */
export function askQuestion<Value>(question: {
  title: string;
  message?: string;
  buttons: DialogButton<Value>[];
}): Promise<Value | null> {
  return new Promise((resolve) =>
    openDialog({
      ...question,
      menuItems: [],
      buttons: question.buttons.map((button) => ({
        ...button,
        onPress: () => resolve(button.value),
      })),
      onDismiss: () => resolve(null),
    }),
  );
}

export async function askConfirmation(question: {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = question;
  const answer = await askQuestion({
    title,
    message,
    buttons: [
      { label: confirmLabel, value: true, variant: isDestructive ? 'destructive' : 'primary' },
      { label: cancelLabel ?? getText('common.cancel'), value: false, variant: 'secondary' },
    ],
  });
  return answer ?? false;
}
