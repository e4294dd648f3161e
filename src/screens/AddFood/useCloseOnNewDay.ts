import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useOnResume } from '../../hooks/useOnResume';
import { getToday } from '../../services/clock';
import { closeAddFood } from '../../stores/addFoodStore';
import { useHasUnsavedInput } from './unsavedInput';

/**
 * Closes a sheet that was left open overnight, so that breakfast is not logged to the previous
 * day's dinner. A sheet that is in use at midnight, or that has unsaved input, keeps its date.
 */
export function useCloseOnNewDay(): void {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const [openingDate] = useState(() => getToday(clock));

  useOnResume(() => {
    const isOutdated = getToday(clock) !== openingDate;
    if (isOutdated && isFocused && !useHasUnsavedInput.getState()) closeAddFood();
  });
}
