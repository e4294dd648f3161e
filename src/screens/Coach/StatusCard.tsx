import type { ReactNode } from 'react';

import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import type { IconName } from '../../components/base/Icon';
import { IconTile } from '../../components/base/IconTile';
import { Column, Row } from '../../components/base/Stack';
import { Caption, Heading } from '../../components/base/Text';

interface StatusCardProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { title: string; onPress: () => void };
  children?: ReactNode;
}

export function StatusCard({ icon, title, message, action, children }: StatusCardProps) {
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
      {action && <Button {...action} variant="secondary" isCompact />}
    </Card>
  );
}
