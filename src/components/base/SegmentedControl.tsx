import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, FIELD_HEIGHT, radii } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

const INSET = 3;

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: 'row', backgroundColor: colors.track, borderRadius: radii.control },
  // The border forms the inset, so the touch target keeps the full height of the track.
  segment: {
    flex: 1,
    minHeight: FIELD_HEIGHT,
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: INSET,
    borderColor: colors.track,
  },
  selectedSegment: { backgroundColor: colors.surface },
}));
