import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '../../theme/tokens';
import { Icon, type IconName } from '../base/Icon';
import { Column } from '../base/Stack';
import { Heading, Text } from '../base/Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Stands in for content that is empty, locked or failed to load. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column align="center" gap="sm" style={styles.container}>
      <View style={styles.iconTile}>
        <Icon name={icon} size={28} color="primary" />
      </View>
      <Heading align="center">{title}</Heading>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  container: { padding: spacing.xl },
  iconTile: {
    width: 60,
    height: 60,
    marginBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { marginTop: spacing.sm, minWidth: 180 },
}));
