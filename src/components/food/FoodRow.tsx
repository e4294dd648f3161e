import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row } from '../base/Stack';
import { Caption, Text } from '../base/Text';
import { Touchable, type TouchableProps } from '../base/Touchable';
import { FoodTile } from './FoodTile';

interface FoodRowProps extends Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'role' | 'aria-checked'
> {
  name: string;
  badge?: ReactNode;
  details: ReactNode;
  /** Static content at the trailing edge, inside the row's touch target. */
  trailing?: ReactNode;
  /** Buttons at the trailing edge, outside the row's touch target. */
  actions?: ReactNode;
  isMuted?: boolean;
  onPress?: () => void;
}

/** The row for anything edible: a food, an entry, a recipe, an ingredient or a pantry item. */
export function FoodRow(props: FoodRowProps) {
  const { name, badge, details, trailing, actions, isMuted, onPress, ...touchableProps } = props;
  const styles = useStyles();
  const content = (
    <>
      <View style={isMuted && styles.mutedTile}>
        <FoodTile name={name} />
      </View>
      <Column isFlexible>
        <Row wraps style={styles.titleLine}>
          <Text
            variant="bodyMedium"
            color={isMuted ? 'textSecondary' : 'text'}
            numberOfLines={2}
            style={styles.name}
          >
            {name}
          </Text>
          {badge}
        </Row>
        {typeof details === 'string' ? <Caption numberOfLines={2}>{details}</Caption> : details}
      </Column>
      {trailing}
    </>
  );

  return (
    <Row style={styles.row}>
      {onPress ? (
        <Touchable {...touchableProps} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingRight: 10 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: 6,
    paddingVertical: spacing.sm,
  },
  titleLine: { columnGap: 6 },
  name: { flexShrink: 1 },
  mutedTile: { opacity: 0.55 },
}));
