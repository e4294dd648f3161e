import { ListRow } from '../../components/base/ListRow';
import { Text } from '../../components/base/Text';

interface StepRowProps {
  title: string;
  subtitle?: string;
  value: string;
  isResult?: boolean;
}

const VALUE_STYLE = { maxWidth: '50%' } as const;

export function StepRow({ title, subtitle, value, isResult }: StepRowProps) {
  const color = isResult ? 'primary' : 'text';
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Text variant="bodyStrong" color={color} align="right" isTabular style={VALUE_STYLE}>
          {value}
        </Text>
      }
    />
  );
}
