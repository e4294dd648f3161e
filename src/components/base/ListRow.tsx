import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Text or a badge. It must not be interactive when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, trailing, onPress, hasChevron, isDestructive, ...touchableProps } =
    props;
  const styles = useStyles();
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <IconTile icon={icon} isDestructive={isDestructive} />}
      <Column isFlexible>
        <Text variant="bodyMedium" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Column>
      {typeof trailing === 'string' ? (
        <Text color="textSecondary" align="right" isTabular style={styles.value}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Row>
  );

  if (!onPress) return content;
  return (
    <Touchable {...touchableProps} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { minHeight: 52, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  value: { maxWidth: '55%' },
}));
