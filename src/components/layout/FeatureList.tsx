import { Card } from '../base/Card';
import type { IconName } from '../base/Icon';
import { IconTile } from '../base/IconTile';
import { Column, Row } from '../base/Stack';
import { Caption, Text } from '../base/Text';

interface Feature {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function FeatureList({ features }: { features: readonly Feature[] }) {
  return (
    <Card>
      {features.map(({ icon, title, subtitle }) => (
        <Row key={title} accessible gap="md">
          <IconTile icon={icon} />
          <Column isFlexible>
            <Text variant="bodyMedium">{title}</Text>
            <Caption>{subtitle}</Caption>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
