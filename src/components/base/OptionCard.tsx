import type { ReactNode } from 'react';

import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export function RadioIcon({ isSelected }: { isSelected: boolean }) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="textSecondary" />
  );
}

interface OptionCardProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a `radiogroup`. */
export function OptionCard({ title, subtitle, trailing, isSelected, onPress }: OptionCardProps) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Card isHighlighted={isSelected}>
        <Row gap="md">
          <RadioIcon isSelected={isSelected} />
          <Column isFlexible>
            <Text variant="bodyMedium">{title}</Text>
            {subtitle ? <Caption>{subtitle}</Caption> : null}
          </Column>
          {trailing}
        </Row>
      </Card>
    </Touchable>
  );
}
