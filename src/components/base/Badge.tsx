import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { getText } from '../../localization/text';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: 'primary' | 'estimate' | 'warning';
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
      {icon && <Icon name={icon} size={11} color={tone} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}

export function EstimateBadge() {
  return <Badge label={getText('common.estimate')} tone="estimate" />;
}

/** Marks a Pro entry point for a free user. */
export function ProLockBadge() {
  return <Badge label={getText('common.pro')} icon="lock-closed" />;
}

const useStyles = makeStyles(({ spacing }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
}));
