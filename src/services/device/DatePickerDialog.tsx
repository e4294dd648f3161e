import type { PropsWithChildren } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import type { DatePickerProps } from './datePicker';

interface DatePickerDialogProps extends Pick<DatePickerProps, 'theme' | 'onCancel'> {
  label?: string;
}

export function DatePickerDialog({
  label,
  theme,
  onCancel,
  children,
}: PropsWithChildren<DatePickerDialogProps>) {
  return (
    <Modal transparent aria-label={label} animationType="fade" onRequestClose={onCancel}>
      <View style={styles.container}>
        <Pressable
          accessible={false}
          focusable={false}
          style={[StyleSheet.absoluteFill, { backgroundColor: theme.backdrop }]}
          onPress={onCancel}
        />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onCancel}
          style={[styles.card, { backgroundColor: theme.surface }]}
        >
          {children}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: { borderRadius: 24, padding: 12 },
});
