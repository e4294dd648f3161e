import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';

import { Button } from '../../../components/base/Button';
import { IconButton } from '../../../components/base/IconButton';
import { SegmentedControl } from '../../../components/base/SegmentedControl';
import { Column, Row } from '../../../components/base/Stack';
import { DateButton } from '../../../components/form/DateButton';
import { getLastPlannableDate } from '../../../domain/diary';
import { MEALS, type DiaryEntry } from '../../../domain/records/diaryEntry';
import type { Action } from '../../../hooks/useAction';
import { useDiaryActions } from '../../../hooks/useDiaryActions';
import { getText } from '../../../localization/text';
import { closeAddFood } from '../../../stores/addFoodStore';
import { useToday } from '../../../stores/dateStore';
import { formatAddTitle } from '../destinationText';
import { SheetFooter } from '../SheetFooter';
import type { StepProps } from '../stepProps';
import { useUnsavedInput } from '../unsavedInput';

interface EntryLayoutProps extends StepProps {
  /** The entry being edited, or null for a new one. */
  entry: DiaryEntry | null;
  heading: ReactNode;
  isDirty: boolean;
  saveAction: Action<[]>;
  /** Shown below the meal picker. */
  note?: ReactNode;
  children: ReactNode;
}

/** The frame of every step that writes one entry: heading, fields, meal, date and save. */
export function EntryLayout(props: EntryLayoutProps) {
  const { entry, destination, onDestinationChange, saveAction } = props;
  const styles = useStyles();
  const today = useToday();
  const { removeEntries } = useDiaryActions();
  const isMoved =
    entry !== null && (entry.date !== destination.date || entry.meal !== destination.meal);
  useUnsavedInput(props.isDirty || isMoved);

  return (
    <Column isFlexible>
      <Row style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={getText('common.back')}
          variant="plain"
          onPress={props.onBack}
        />
        {props.heading}
        {entry && (
          <IconButton
            icon="trash-outline"
            label={getText('quantity.deleteEntry')}
            variant="plain"
            onPress={() => {
              closeAddFood();
              removeEntries([entry]);
            }}
          />
        )}
      </Row>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {props.children}
        <SegmentedControl
          label={getText('addFood.meal')}
          options={MEALS.map((meal) => ({ value: meal, label: getText(`meals.${meal}`) }))}
          value={destination.meal}
          onChange={(meal) => onDestinationChange({ ...destination, meal })}
        />
        {props.note}
      </BottomSheetScrollView>
      <SheetFooter>
        <DateButton
          value={destination.date}
          maxDate={getLastPlannableDate(today)}
          onChange={(date) => onDestinationChange({ ...destination, date })}
        />
        <Button
          title={entry ? getText('common.save') : formatAddTitle(destination, today)}
          isFlexible
          isLoading={saveAction.isPending}
          onPress={saveAction.run}
        />
      </SheetFooter>
    </Column>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.md },
}));
