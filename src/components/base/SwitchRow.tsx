import { Switch } from '@rneui/themed';

import { useColors } from '../../theme/useColors';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const { primary } = useColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch aria-label={title} color={primary} value={value} onValueChange={onChange} />
      }
    />
  );
}
