import type { ReactNode } from 'react';

import { Card } from '../../components/base/Card';
import type { IconName } from '../../components/base/Icon';
import { IconTile } from '../../components/base/IconTile';
import { Column, Row } from '../../components/base/Stack';
import { Caption, Heading } from '../../components/base/Text';

interface StatusCardProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function StatusCard({ icon, title, message, children }: StatusCardProps) {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} />
        <Column isFlexible>
          <Heading>{title}</Heading>
          <Caption>{message}</Caption>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
