import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_TARGET, radii } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { background: 'surface', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  plain: { background: null, foreground: 'textSecondary' },
  accent: { background: null, foreground: 'primary' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** The visible circle. The touch target is never smaller than `MIN_TOUCH_TARGET`. */
  diameter?: number;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, variant = 'surface', diameter = MIN_TOUCH_TARGET, iconSize } = props;
  const styles = useStyles();
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  const circleStyle = {
    width: diameter,
    height: diameter,
    backgroundColor: background ? colors[background] : 'transparent',
  };

  return (
    <Touchable
      aria-label={label}
      onPress={() => props.onPress()}
      disabled={props.isDisabled}
      style={styles.target}
    >
      <View style={[styles.circle, circleStyle]}>
        <Icon name={icon} color={foreground} size={iconSize} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles({
  target: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
