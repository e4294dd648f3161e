import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE = { opacity: 0.55 };
const DISABLED_STYLE = { opacity: 0.4 };

export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, props.disabled && DISABLED_STYLE]}
    />
  );
}
