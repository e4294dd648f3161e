import type { ReactNode } from 'react';

import { Column, Row } from '../base/Stack';
import { Caption, Text } from '../base/Text';

interface HeroFigureProps {
  label: string;
  value: string;
  unit: string;
  caption?: string;
  trailing?: ReactNode;
}

/** The main figure of a card, above its chart. */
export function HeroFigure({ label, value, unit, caption, trailing }: HeroFigureProps) {
  return (
    <Column>
      <Caption>{label}</Caption>
      <Row wraps gap="xs" justify="space-between">
        <Row accessible wraps gap="xs" align="baseline" style={{ flexShrink: 1 }}>
          <Text variant="hero">{value}</Text>
          <Text color="textSecondary">{unit}</Text>
        </Row>
        {trailing}
      </Row>
      {caption ? <Caption>{caption}</Caption> : null}
    </Column>
  );
}
