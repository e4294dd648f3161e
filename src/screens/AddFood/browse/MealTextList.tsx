import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { makeStyles } from '@rneui/themed';
import { useState } from 'react';

import { Button } from '../../../components/base/Button';
import { Column } from '../../../components/base/Stack';
import { Text } from '../../../components/base/Text';
import { Notice } from '../../../components/feedback/Notice';
import { OpenFoodFactsCredit } from '../../../components/food/OpenFoodFactsCredit';
import { MacroLine } from '../../../components/nutrition/MacroLine';
import { useServices } from '../../../context/ServicesContext';
import { calculateNutrients } from '../../../domain/amounts';
import type { Destination } from '../../../domain/diary';
import { createItemLoggable, isProductItem } from '../../../domain/logItems';
import { sumNutrients } from '../../../domain/nutrition';
import { useAction } from '../../../hooks/useAction';
import { useDiaryActions } from '../../../hooks/useDiaryActions';
import { formatKcal } from '../../../localization/formatNumbers';
import { getText } from '../../../localization/text';
import { logItems } from '../../../services/diary/logItems';
import type { SearchPart } from '../../../services/diary/searchItems';
import { closeAddFood } from '../../../stores/addFoodStore';
import { SheetFooter } from '../SheetFooter';
import { useUnsavedInput } from '../unsavedInput';
import { MealTextRow } from './MealTextRow';
import { createRowStates, toItemAmount, type MealTextRowState } from './mealTextRows';

interface MealTextListProps {
  parts: SearchPart[];
  destination: Destination;
  /** Receives the parts that matched nothing, after the others are logged. */
  onUnmatchedText: (text: string) => void;
}

/** Several foods typed into the search box, as one editable list with one Add button. */
export function MealTextList({ parts, destination, onUnmatchedText }: MealTextListProps) {
  const styles = useStyles();
  const services = useServices();
  const { reportAddition } = useDiaryActions();
  const [list, setList] = useState(() => ({ parts, rows: createRowStates(parts) }));
  if (list.parts !== parts) setList({ parts, rows: createRowStates(parts, list) });
  const { rows } = list;
  const setRows = (nextRows: MealTextRowState[]) => setList({ parts, rows: nextRows });
  const unmatchedTexts = parts
    .filter(({ matches }) => matches.length === 0)
    .map(({ text }) => text);
  const itemAmounts = rows.flatMap((row) => toItemAmount(row) ?? []);
  const totals = sumNutrients(
    itemAmounts.map(({ item, amount }) => calculateNutrients(createItemLoggable(item), amount)),
  );
  useUnsavedInput(rows.length > 0);

  const addAction = useAction(async () => {
    reportAddition(await logItems(services, itemAmounts, destination));
    if (unmatchedTexts.length === 0) {
      closeAddFood();
      return;
    }
    setRows([]);
    onUnmatchedText(unmatchedTexts.join(', '));
  });

  return (
    <>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {unmatchedTexts.map((text, index) => (
          <Column key={index} style={styles.notice}>
            <Notice tone="warning" message={getText('mealText.noMatch', { text })} />
          </Column>
        ))}
        {rows.map((row) => (
          <MealTextRow
            key={row.index}
            row={row}
            onChange={(changedRow) =>
              setRows(rows.map((other) => (other === row ? changedRow : other)))
            }
            onRemove={() => setRows(rows.filter((other) => other !== row))}
          />
        ))}
        {rows.some(({ item }) => isProductItem(item)) && <OpenFoodFactsCredit />}
      </BottomSheetScrollView>
      {rows.length > 0 && (
        <SheetFooter>
          <Column isFlexible>
            <Text variant="bodyStrong">
              {getText('mealText.foodCount', { count: rows.length })}
            </Text>
            <MacroLine prefix={formatKcal(totals.kcal)} grams={totals} />
          </Column>
          <Button
            title={getText('mealText.add', { count: rows.length })}
            isDisabled={itemAmounts.length < rows.length}
            isLoading={addAction.isPending}
            onPress={addAction.run}
          />
        </SheetFooter>
      )}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
