import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import type { ColorName } from '../../theme/colors';
import { ANIMATION_DURATION_MS } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { clampFraction } from '../../utils/clampFraction';

interface ProgressRingProps {
  fraction: number;
  size: number;
  strokeWidth: number;
  color?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color = 'primary',
  children,
}: ProgressRingProps) {
  const styles = useStyles();
  const colors = useColors();
  const percent = clampFraction(fraction) * 100;
  return (
    <View style={{ width: size, height: size }}>
      <AnimatedCircularProgress
        size={size}
        width={strokeWidth}
        prefill={percent}
        fill={percent}
        duration={useReducedMotion() ? 0 : ANIMATION_DURATION_MS}
        rotation={0}
        lineCap="round"
        tintColor={colors[color]}
        backgroundColor={colors.track}
      />
      <View style={[StyleSheet.absoluteFill, styles.center, { padding: strokeWidth }]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles({ center: { alignItems: 'center', justifyContent: 'center' } });
