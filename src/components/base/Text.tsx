import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '../../theme/colors';
import { FONT_SCALE_LIMIT, typography, type TextVariant } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives digits equal widths, for figures in a column. */
  isTabular?: boolean;
}

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={FONT_SCALE_LIMIT}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && TABULAR_STYLE,
        style,
      ]}
    />
  );
}

export function Caption(props: TextProps) {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

export function Heading(props: TextProps) {
  return <Text role="heading" variant="section" {...props} />;
}
