import { Button as ElementsButton, makeStyles } from '@rneui/themed';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { FONT_SCALE_LIMIT, MIN_TOUCH_TARGET, radii, typography } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  plain: { background: null, foreground: 'primary' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of its row with the other flexible buttons. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ title, onPress, variant = 'primary', icon, ...props }: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  const backgroundStyle = { backgroundColor: background ? colors[background] : 'transparent' };
  const foregroundStyle = { color: colors[foreground] };

  return (
    <ElementsButton
      title={title}
      aria-label={props.accessibilityLabel ?? title}
      onPress={() => onPress()}
      loading={props.isLoading}
      loadingProps={{ ...foregroundStyle, 'aria-hidden': true }}
      disabled={props.isDisabled}
      icon={icon && <Icon name={icon} size={20} color={foreground} />}
      radius={radii.control}
      containerStyle={[props.isFlexible && styles.flexible, props.style]}
      buttonStyle={[styles.button, props.isCompact && styles.compactButton, backgroundStyle]}
      titleProps={{ maxFontSizeMultiplier: FONT_SCALE_LIMIT }}
      titleStyle={[styles.title, props.isCompact && typography.bodyStrong, foregroundStyle]}
      disabledStyle={[backgroundStyle, styles.disabled]}
      disabledTitleStyle={foregroundStyle}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  flexible: { flex: 1 },
  button: { minHeight: 52, gap: spacing.sm, paddingHorizontal: spacing.lg },
  compactButton: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md },
  // The weight is in the font family; Android would substitute the system font for another weight.
  title: { ...typography.section, fontSize: 16, fontWeight: 'normal', flexShrink: 1 },
  disabled: { opacity: 0.45 },
}));
