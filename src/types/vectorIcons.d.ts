// React Native Elements' types import this module, which the app does not install.
declare module 'react-native-vector-icons/Icon' {
  import type { TextProps } from 'react-native';

  export interface IconProps extends TextProps {
    name: string;
    size?: number;
    color?: string;
  }
  export type IconButtonProps = IconProps;
}
