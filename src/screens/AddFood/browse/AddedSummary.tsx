import { makeStyles } from '@rneui/themed';

import { Button } from '../../../components/base/Button';
import { Column } from '../../../components/base/Stack';
import { Text } from '../../../components/base/Text';
import { MacroLine } from '../../../components/nutrition/MacroLine';
import { sumNutrients } from '../../../domain/nutrition';
import type { DiaryEntry } from '../../../domain/records/diaryEntry';
import { formatKcal } from '../../../localization/formatNumbers';
import { getText } from '../../../localization/text';
import { closeAddFood } from '../../../stores/addFoodStore';
import { SheetFooter } from '../SheetFooter';

/** The totals of what "+" has logged since the sheet opened. */
export function AddedSummary({ entries }: { entries: DiaryEntry[] }) {
  const styles = useStyles();
  if (entries.length === 0) return null;
  const totals = sumNutrients(entries);
  return (
    <SheetFooter>
      <Column isFlexible role="status">
        <Text variant="bodyStrong">{getText('addFood.addedCount', { count: entries.length })}</Text>
        <MacroLine prefix={formatKcal(totals.kcal)} grams={totals} />
      </Column>
      <Button title={getText('common.done')} onPress={closeAddFood} style={styles.doneButton} />
    </SheetFooter>
  );
}

const useStyles = makeStyles({ doneButton: { minWidth: 120 } });
