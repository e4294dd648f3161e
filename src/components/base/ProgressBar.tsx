import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ColorName } from '../../theme/colors';
import { ANIMATION_DURATION_MS, radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { clampFraction } from '../../utils/clampFraction';

interface ProgressBarProps {
  fraction: number;
  /** A larger fraction that is drawn lighter, to preview a change. */
  previewFraction?: number;
  color?: ColorName;
}

function BarFill(props: { fraction: number; color: ColorName; opacity: number }) {
  const styles = useStyles();
  const backgroundColor = useColors()[props.color];
  const percent = clampFraction(props.fraction) * 100;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <Animated.View style={[styles.fill, { backgroundColor, opacity: props.opacity }, widthStyle]} />
  );
}

/** Decorative: state the figures in text beside it. */
export function ProgressBar({ fraction, previewFraction, color = 'primary' }: ProgressBarProps) {
  return (
    <View style={useStyles().track} aria-hidden>
      {previewFraction !== undefined && (
        <BarFill fraction={previewFraction} color={color} opacity={0.4} />
      )}
      <BarFill fraction={fraction} color={color} opacity={1} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: radii.pill },
}));
