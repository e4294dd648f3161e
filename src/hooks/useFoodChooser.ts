import { useNavigation } from '@react-navigation/native';

import type { Food } from '../domain/records/food';
import { createScreenCallback } from '../navigation/screenCallback';

/** `title` heads the search screen. */
export function useFoodChooser(title: string, onFood: (food: Food) => void) {
  const navigation = useNavigation();
  return {
    openScanner: () => navigation.navigate('Scanner', { onFood: createScreenCallback(onFood) }),
    openSearch: () =>
      navigation.navigate('FoodPicker', { title, onFood: createScreenCallback(onFood) }),
  };
}
