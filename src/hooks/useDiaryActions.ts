import { showUndoToast } from '../components/feedback/toasts';
import { useServices } from '../context/ServicesContext';
import { shiftDate, type LocalDate } from '../domain/dates';
import { getLastPlannableDate } from '../domain/diary';
import type { DiaryEntry } from '../domain/records/diaryEntry';
import { formatRelativeDate } from '../localization/formatDates';
import { formatKcal } from '../localization/formatNumbers';
import { getText } from '../localization/text';
import { copyEntries, deleteEntries, updateEntries } from '../services/diary/editEntries';
import type { DiaryChange } from '../services/diary/insertEntries';
import { showDatePicker } from '../stores/datePickerStore';
import { useToday } from '../stores/dateStore';
import { runAction } from './useAction';

type ChangeName =
  'added' | 'addedOnDate' | 'planned' | 'removed' | 'eaten' | 'updated' | 'copied' | 'moved';

/** An unnamed quick add is identified by its energy. */
function describeEntry({ name, kcal }: DiaryEntry): string {
  return name === getText('quickAdd.title') ? formatKcal(kcal) : name;
}

/** Diary changes that end with a haptic and a toast that offers Undo. */
export function useDiaryActions() {
  const services = useServices();
  const today = useToday();

  function reportChange(changeName: ChangeName, { entries, undo }: DiaryChange): void {
    const [firstEntry] = entries;
    if (!firstEntry) return;
    const message = getText(`diaryChanges.${changeName}`, {
      count: entries.length,
      name: describeEntry(firstEntry),
      meal: getText(`meals.${firstEntry.meal}`),
      date: formatRelativeDate(firstEntry.date, today),
    });
    services.haptics.playLightImpact();
    showUndoToast(message, undo);
  }

  function reportAddition(change: DiaryChange): void {
    const [firstEntry] = change.entries;
    const addedName = firstEntry?.date === today ? 'added' : 'addedOnDate';
    reportChange(firstEntry?.status === 'planned' ? 'planned' : addedName, change);
  }

  function runChange(changeName: ChangeName, applyChange: () => Promise<DiaryChange>): void {
    void runAction(async () => reportChange(changeName, await applyChange()));
  }

  function pickOtherDate(entries: readonly DiaryEntry[], onPick: (date: LocalDate) => void): void {
    const value = entries[0]?.date === today ? shiftDate(today, 1) : today;
    showDatePicker({ value, maxDate: getLastPlannableDate(today), onPick });
  }

  return {
    reportChange,
    reportAddition,
    removeEntries: (entries: readonly DiaryEntry[]) =>
      runChange('removed', () => deleteEntries(services, entries)),
    markEaten: (entries: readonly DiaryEntry[]) =>
      runChange('eaten', () => updateEntries(services, entries, { status: 'eaten' })),
    copyToPickedDate: (entries: readonly DiaryEntry[]) =>
      pickOtherDate(entries, (date) =>
        runChange('copied', () => copyEntries(services, entries, date)),
      ),
    moveToPickedDate: (entries: readonly DiaryEntry[]) =>
      pickOtherDate(entries, (date) =>
        runChange('moved', () => updateEntries(services, entries, { date })),
      ),
  };
}
