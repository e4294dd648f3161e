import type { PropsWithChildren } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';

import type { DatePickerProps } from './datePicker';

export function DatePickerDialog({
  theme,
  onCancel,
  children,
}: PropsWithChildren<Pick<DatePickerProps, 'theme' | 'onCancel'>>) {
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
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
