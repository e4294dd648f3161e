import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { makeStyles } from '@rneui/themed';
import { useContext, useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';

interface ScreenProps {
  header: ReactNode;
  /** The primary action. It stays above the keyboard. */
  footer?: ReactNode;
  /** Set it when `children` is a virtualised list, which scrolls by itself. */
  hasOwnScroll?: boolean;
  /** For content that scrolls the screen itself, such as a dragged row. */
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>['ref'];
  children: ReactNode;
}

/** Leaves room for a field's error message below the focused field. */
const FOCUSED_FIELD_MARGIN = 48;

/** The `contentContainerStyle` of a list in a `Screen` with `hasOwnScroll`. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg };

export function Screen({ header, footer, hasOwnScroll, scrollRef, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar already covers the bottom inset.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  // Without a footer the content scrolls under the home indicator, and ends above it.
  const contentInset = footer || hasOwnScroll ? 0 : bottomInset;
  const paddingBottom = bottomInset - contentInset;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      {header}
      {hasOwnScroll ? (
        <View style={styles.body}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + contentInset }]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { ...LIST_CONTENT_STYLE, flexGrow: 1, gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
}));
