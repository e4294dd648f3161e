import { makeStyles } from '@rneui/themed';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { getText } from '../../localization/text';
import { Icon } from './Icon';
import type { TouchableProps } from './Touchable';

type DeleteActionProps = Pick<TouchableProps, 'accessibilityActions' | 'onAccessibilityAction'>;

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** Spread the parameter on the row's touchable, so that screen readers offer Delete too. */
  children: (deleteActionProps: DeleteActionProps) => ReactNode;
}

const ACTION_WIDTH = 88;
/** Beyond any screen's width, so that a swipe to the right is left to iOS's back gesture. */
const RIGHT_SWIPE_ACTIVATION_DISTANCE = 10_000;

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen() {
    onDelete();
    // The row stays mounted when the delete fails or when a list recycles it.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      dragOffsetFromLeftEdge={RIGHT_SWIPE_ACTIVATION_DISTANCE}
      rightThreshold={ACTION_WIDTH * 0.75}
      onSwipeableWillOpen={handleOpen}
      childrenContainerStyle={styles.row}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon name="trash-outline" color="error" />
        </View>
      )}
    >
      {children({
        accessibilityActions: [{ name: 'delete', label: getText('common.delete') }],
        onAccessibilityAction: onDelete,
      })}
    </Swipeable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: { backgroundColor: colors.surface },
  row: { backgroundColor: colors.surface },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.errorContainer,
  },
}));
