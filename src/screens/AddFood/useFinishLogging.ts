import type { LocalDate } from '../../domain/dates';
import { useDiaryActions } from '../../hooks/useDiaryActions';
import type { DiaryChange } from '../../services/diary/insertEntries';
import { closeAddFood } from '../../stores/addFoodStore';

/** Closes the sheet and confirms the change with a toast that offers Undo. */
export function useFinishLogging() {
  const { reportAddition, reportChange } = useDiaryActions();
  return {
    finishAddition: (change: DiaryChange) => {
      closeAddFood();
      reportAddition(change);
    },
    finishUpdate: (change: DiaryChange, previousDate: LocalDate) => {
      closeAddFood();
      reportChange(change.entries[0]?.date === previousDate ? 'updated' : 'moved', change);
    },
  };
}
