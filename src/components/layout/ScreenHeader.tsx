import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getText } from '../../localization/text';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { IconButton } from '../base/IconButton';
import { Row } from '../base/Stack';
import { Heading } from '../base/Text';

interface ScreenHeaderProps {
  title?: string;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
  /** Widens the leading side to match two actions, so that the title stays centred. */
  hasTwoActions?: boolean;
  /** Shows a cross, for a screen that interrupts a task. */
  isDismissible?: boolean;
  onBack?: () => void;
}

/** The header of a pushed screen. */
export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, actions, hasTwoActions, isDismissible, onBack } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.header}>
      <Row style={[styles.side, hasTwoActions && styles.wideSide]}>
        <IconButton
          icon={isDismissible ? 'close' : 'chevron-back'}
          label={getText(isDismissible ? 'common.close' : 'common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      </Row>
      {title ? (
        <Heading align="center" numberOfLines={2} style={styles.title}>
          {title}
        </Heading>
      ) : null}
      <Row gap="sm" justify="flex-end" style={styles.side}>
        {actions || <View style={styles.spacer} />}
      </Row>
    </Row>
  );
}

/** The header of a tab. */
export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.header}>
      <Heading variant="title" style={styles.tabTitle}>
        {title}
      </Heading>
      {actions}
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { minHeight: 60, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  side: { flexGrow: 1 },
  wideSide: { width: 2 * MIN_TOUCH_TARGET + spacing.sm, minWidth: MIN_TOUCH_TARGET, flexShrink: 1 },
  // Balances the back button, so that the title is centred.
  spacer: { width: MIN_TOUCH_TARGET },
  title: { flexShrink: 1 },
  tabTitle: { flex: 1 },
}));
