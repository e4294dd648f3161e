import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { IconTile } from '../../components/base/IconTile';
import { Column, Row } from '../../components/base/Stack';
import { Caption, Text } from '../../components/base/Text';
import type { LocalDate } from '../../domain/dates';
import { getText } from '../../localization/text';
import { openAddFood } from '../../stores/addFoodStore';
import { useToday } from '../../stores/dateStore';

export function EmptyDayCard({ date }: { date: LocalDate }) {
  const isFuture = date > useToday();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="restaurant-outline" />
        <Column isFlexible>
          <Text variant="bodyStrong">{getText('today.emptyTitle')}</Text>
          <Caption>{getText(isFuture ? 'today.emptyFutureMessage' : 'today.emptyMessage')}</Caption>
        </Column>
        <Button
          title={getText('common.add')}
          isCompact
          onPress={() => openAddFood({ name: 'browse' }, { date })}
        />
      </Row>
    </Card>
  );
}
