import { memo } from 'react';

import { EstimateBadge } from '../../components/base/Badge';
import { IconButton } from '../../components/base/IconButton';
import { SwipeToDelete } from '../../components/base/SwipeToDelete';
import { Text } from '../../components/base/Text';
import { FoodRow } from '../../components/food/FoodRow';
import { MacroLine } from '../../components/nutrition/MacroLine';
import type { DiaryEntry } from '../../domain/records/diaryEntry';
import { useDiaryActions } from '../../hooks/useDiaryActions';
import { formatAmount, joinDetails } from '../../localization/formatAmounts';
import { formatKcal, formatNumber } from '../../localization/formatNumbers';
import { getText } from '../../localization/text';
import { openAddFood } from '../../stores/addFoodStore';

/** Memoised: a refetch keeps the identity of unchanged entries, and each row owns a gesture. */
export const EntryRow = memo(function EntryRow({ entry }: { entry: DiaryEntry }) {
  const { removeEntries, markEaten } = useDiaryActions();
  const amount = formatAmount(entry);

  const statusProps =
    entry.status === 'planned'
      ? {
          isMuted: true,
          details: joinDetails(getText('today.planned'), amount, formatKcal(entry.kcal)),
          actions: (
            <IconButton
              icon="checkmark-circle-outline"
              iconSize={30}
              label={getText('today.markEaten', { name: entry.name })}
              variant="accent"
              onPress={() => markEaten([entry])}
            />
          ),
        }
      : {
          details: <MacroLine prefix={amount} grams={entry} />,
          trailing: (
            <Text variant="bodyStrong" isTabular accessibilityLabel={formatKcal(entry.kcal)}>
              {formatNumber(entry.kcal)}
            </Text>
          ),
        };

  return (
    <SwipeToDelete onDelete={() => removeEntries([entry])}>
      {(deleteActionProps) => (
        <FoodRow
          name={entry.name}
          badge={entry.isEstimate && <EstimateBadge />}
          onPress={() =>
            openAddFood({ name: 'edit', entry }, { date: entry.date, meal: entry.meal })
          }
          {...statusProps}
          {...deleteActionProps}
        />
      )}
    </SwipeToDelete>
  );
});
