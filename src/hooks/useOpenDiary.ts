import { useNavigation } from '@react-navigation/native';

import type { LocalDate } from '../domain/dates';
import { selectDate } from '../stores/dateStore';

/** Returns a function that closes any pushed screen and shows a date on the Today tab. */
export function useOpenDiary(): (date: LocalDate) => void {
  const navigation = useNavigation();
  return (date) => {
    selectDate(date);
    navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
  };
}
