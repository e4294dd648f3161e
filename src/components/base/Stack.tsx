import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: StackProps) {
  const layoutStyle: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  // React Native flattens a view that only lays out. That drops its role and live region, and a
  // change of `aria-hidden` would then move its children to another native parent.
  const isLayoutOnly = (props.role ?? props['aria-live'] ?? props['aria-hidden']) === undefined;
  return <View collapsable={isLayoutOnly} {...props} style={[layoutStyle, style]} />;
}

export function Row({ wraps, style, ...props }: StackProps & { wraps?: boolean }) {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' };
  return <Column align="center" {...props} style={[rowStyle, style]} />;
}
