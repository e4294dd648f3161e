import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { MIN_TOUCH_TARGET, radii } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a `radiogroup`. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text
          variant="captionStrong"
          color={isSelected ? 'onPrimary' : 'text'}
          align="center"
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  target: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    backgroundColor: colors.track,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  selectedChip: { backgroundColor: colors.primary },
}));
