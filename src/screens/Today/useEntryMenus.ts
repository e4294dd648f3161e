import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext';
import { filterByStatus, type Destination } from '../../domain/diary';
import type { DiaryEntry } from '../../domain/records/diaryEntry';
import { runAction } from '../../hooks/useAction';
import type { Day } from '../../hooks/useDay';
import { useDiaryActions } from '../../hooks/useDiaryActions';
import { formatDate } from '../../localization/formatDates';
import { getText } from '../../localization/text';
import { setDayIncomplete } from '../../services/coach/dayStatus';
import { useToday } from '../../stores/dateStore';
import { showMenu, type MenuItem } from '../../stores/dialogStore';

export function useEntryMenus() {
  const services = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const actions = useDiaryActions();

  function listEntryItems(entries: DiaryEntry[]): MenuItem[] {
    if (entries.length === 0) return [];
    const plannedEntries = filterByStatus(entries, 'planned');
    const markEatenItem: MenuItem = {
      label: getText('today.menu.markAllEaten'),
      icon: 'checkmark-done-outline',
      onPress: () => actions.markEaten(plannedEntries),
    };
    return [
      ...(plannedEntries.length > 0 ? [markEatenItem] : []),
      {
        label: getText('today.menu.copy'),
        icon: 'copy-outline',
        onPress: () => actions.copyToPickedDate(entries),
      },
      {
        label: getText('today.menu.move'),
        icon: 'arrow-redo-outline',
        onPress: () => actions.moveToPickedDate(entries),
      },
    ];
  }

  function showMealMenu(destination: Destination, entries: DiaryEntry[]): void {
    showMenu(getText(`meals.${destination.meal}`), [
      ...listEntryItems(entries),
      {
        label: getText('today.menu.saveAsRecipe'),
        icon: 'restaurant-outline',
        onPress: () => navigation.navigate('RecipeEditor', { fromMeal: destination }),
      },
      {
        label: getText('today.menu.deleteAll'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => actions.removeEntries(entries),
      },
    ]);
  }

  function showDayMenu({ date, entries, isIncomplete }: Day): void {
    const completenessItem: MenuItem = {
      label: getText(isIncomplete ? 'today.menu.markComplete' : 'today.menu.markIncomplete'),
      icon: isIncomplete ? 'checkmark-circle-outline' : 'remove-circle-outline',
      onPress: () => void runAction(() => setDayIncomplete(services, date, !isIncomplete)),
    };
    showMenu(formatDate(date, 'long'), [
      ...listEntryItems(entries),
      ...(date <= today ? [completenessItem] : []),
      {
        label: getText('today.menu.details'),
        icon: 'list-outline',
        onPress: () => navigation.navigate('DayDetails', { date }),
      },
      {
        label: getText('today.menu.targets'),
        icon: 'flag-outline',
        onPress: () => navigation.navigate('Targets'),
      },
    ]);
  }

  return { showMealMenu, showDayMenu };
}
