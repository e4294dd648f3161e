import { Switch } from '@rneui/themed';
import { Platform } from 'react-native';

import { useColors } from '../../theme/useColors';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  // By default Android's thumb has the accent colour in both states, and so has the active track.
  const androidProps = Platform.OS === 'android' && {
    thumbColor: value ? colors.primary : colors.textSecondary,
    trackColor: { true: colors.primaryContainer, false: colors.track },
  };
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          color={colors.primary}
          value={value}
          onValueChange={onChange}
          {...androidProps}
        />
      }
    />
  );
}
