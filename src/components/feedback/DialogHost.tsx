import { makeStyles } from '@rneui/themed';
import { useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { getText } from '../../localization/text';
import { closeDialog, dismissDialog, useDialogStore } from '../../stores/dialogStore';
import { ANIMATION_DURATION_MS, radii, spacing } from '../../theme/tokens';
import { Button } from '../base/Button';
import { ListRow } from '../base/ListRow';
import { Column } from '../base/Stack';
import { Heading, Text } from '../base/Text';

function closeAndRun(onPress: () => void): void {
  closeDialog();
  onPress();
}

/** An overlay, not a native modal, so that a choice can open a system picker at once on iOS. */
export function DialogHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dialog = useDialogStore((state) => state.dialog);
  useAndroidBack(dialog !== null, dismissDialog);
  useEffect(() => dismissDialog, []);
  if (!dialog) return null;

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={dialog.title}
      onAccessibilityEscape={dismissDialog}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label={getText('common.close')}
          onPress={dismissDialog}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View entering={FadeInDown.duration(ANIMATION_DURATION_MS)} style={styles.panel}>
        <ScrollView
          bounces={false}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
        >
          <Column gap="sm" style={styles.header}>
            <Heading numberOfLines={3}>{dialog.title}</Heading>
            {dialog.message ? <Text color="textSecondary">{dialog.message}</Text> : null}
          </Column>
          {dialog.menuItems.map(({ label, icon, isDestructive, onPress }, index) => (
            <ListRow
              key={index}
              title={label}
              icon={icon}
              isDestructive={isDestructive}
              onPress={() => closeAndRun(onPress)}
            />
          ))}
          <Column gap="sm" style={styles.buttons}>
            {dialog.buttons.map(({ label, variant, onPress }) => (
              <Button
                key={label}
                title={label}
                variant={variant}
                onPress={() => closeAndRun(onPress)}
              />
            ))}
          </Column>
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { justifyContent: 'flex-end' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  panel: {
    maxHeight: '85%',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  buttons: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
