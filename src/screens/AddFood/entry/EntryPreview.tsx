import { makeStyles } from '@rneui/themed';

import { ProgressBar } from '../../../components/base/ProgressBar';
import { Column } from '../../../components/base/Stack';
import { Caption } from '../../../components/base/Text';
import { NutrientColumns } from '../../../components/nutrition/NutrientColumns';
import type { LocalDate } from '../../../domain/dates';
import { filterByStatus } from '../../../domain/diary';
import { sumNutrients, type Nutrients } from '../../../domain/nutrition';
import type { DiaryEntry } from '../../../domain/records/diaryEntry';
import { useDay } from '../../../hooks/useDay';
import { formatBalance } from '../../../localization/formatBalance';
import { getText } from '../../../localization/text';
import { useToday } from '../../../stores/dateStore';
import { radii } from '../../../theme/tokens';

interface DayPreviewProps {
  kcal: number;
  date: LocalDate;
  /** The entry being edited, whose stored values the preview replaces. */
  entry: DiaryEntry | null;
}

/** A planned entry is previewed together with the day's other planned entries. */
export function DayPreview({ kcal, date, entry }: DayPreviewProps) {
  const day = useDay(date);
  const isPlanned = date > useToday() || entry?.status === 'planned';
  if (!day) return null;

  const countedEntries = isPlanned ? day.entries : filterByStatus(day.entries, 'eaten');
  const otherKcal = sumNutrients(countedEntries.filter(({ id }) => id !== entry?.id)).kcal;
  const balance = formatBalance(day.targets.kcal, otherKcal + kcal);
  return (
    <Column gap="sm">
      <ProgressBar
        fraction={otherKcal / day.targets.kcal}
        previewFraction={(otherKcal + kcal) / day.targets.kcal}
      />
      <Caption>
        {getText(isPlanned ? 'balance.afterPlan' : 'balance.afterEntry', { balance })}
      </Caption>
    </Column>
  );
}

export function EntryPreview({
  nutrients,
  ...props
}: Omit<DayPreviewProps, 'kcal'> & { nutrients: Nutrients }) {
  return (
    <Column gap="md" style={useStyles().panel}>
      <NutrientColumns kcal={nutrients.kcal} grams={nutrients} />
      <DayPreview {...props} kcal={nutrients.kcal} />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  panel: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.background },
}));
